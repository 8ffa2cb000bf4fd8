import { useEffect, useState } from "react";

let showMessage;

/** Shows the latest toast, without the library's animation and timer. */
export default function Toast({ config }) {
  const [message, setMessage] = useState(null);
  useEffect(() => {
    showMessage = setMessage;
  }, []);
  return message && config[message.type]({ ...message, isVisible: true });
}

Toast.show = (message) => showMessage(message);

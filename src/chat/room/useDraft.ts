import { useEffect, useState } from "react";
import { userStorage } from "@/session";

/** The composer's text, which survives leaving the room and restarting the app. */
export function useDraft(conversationId: string): [string, (text: string) => void] {
  const storageKey = `chatDraft:${conversationId}`;
  const [draft, setDraft] = useState("");

  useEffect(() => {
    void userStorage
      .getItem(storageKey)
      .then((storedDraft) => setDraft((typedText) => typedText || (storedDraft ?? "")));
  }, [storageKey]);

  function saveDraft(text: string): void {
    setDraft(text);
    void (text ? userStorage.setItem(storageKey, text) : userStorage.removeItem(storageKey));
  }

  return [draft, saveDraft];
}

import { useImperativeHandle, useState } from "react";

export {
  ScrollView as BottomSheetScrollView,
  TextInput as BottomSheetTextInput,
} from "react-native";

export const useBottomSheetInternal = () => null;

/** Unlike the library's mock, this renders its content only while it is presented. */
export function BottomSheetModal({ ref, children }) {
  const [isPresented, setIsPresented] = useState(false);
  useImperativeHandle(ref, () => ({
    present: () => setIsPresented(true),
    close: () => setIsPresented(false),
  }));
  return isPresented ? children : null;
}

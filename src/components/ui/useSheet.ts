import { useState } from "react";
import type { SheetProps } from "./Sheet";

/** State for one sheet: `<Button onPress={sheet.open} />` and `<Sheet {...sheet.props} />`. */
export function useSheet(): { open(): void; close(): void; props: SheetProps } {
  const [isOpen, setIsOpen] = useState(false);
  const close = (): void => setIsOpen(false);
  return { open: () => setIsOpen(true), close, props: { isOpen, onClose: close } };
}

import type { ReactNode } from "react";
import { Appearance, TextInput, View } from "react-native";
import { enableScreens } from "react-native-screens";
import { createStore, useStore } from "@/lib/store";

export const directionStore = createStore<"ltr" | "rtl">("ltr");

/** Mirrors text alignment as phones do, and styles the stand-ins. */
const STYLES = `
  #root { max-width: 480px; margin: 0 auto; overflow: hidden; }
  body { background: #dfe3ea; }
  * { scrollbar-width: none; }
  input, textarea { outline: none; }
  textarea { field-sizing: content; }
  html[dir="rtl"] .text-left { text-align: right; }
  html[dir="rtl"] .text-right { text-align: left; }
  html[dir="rtl"] div[dir="auto"] { direction: rtl; }
  dialog { width: 260px; padding: 20px; border: 0; border-radius: 18px; font: 15px Rubik_400Regular; }
  dialog h2 { font: 17px Rubik_600SemiBold; }
  dialog p { margin-top: 8px; }
  dialog form { display: flex; flex-wrap: wrap; justify-content: end; margin-top: 12px; }
  dialog button { padding: 12px; color: #1747c4; font-family: Rubik_600SemiBold; }
`;

/** Supplies what react-native-web lacks. */
export function prepareBrowser(): void {
  document.head.append(Object.assign(document.createElement("style"), { textContent: STYLES }));
  enableScreens(true);
  Object.assign(TextInput.State, { currentlyFocusedInput: () => document.activeElement });
  Object.assign(Appearance, { setColorScheme: () => undefined });
}

export function BrowserFrame({ children }: { children: ReactNode }): ReactNode {
  const webProps = { dir: useStore(directionStore) };
  return (
    <View {...webProps} style={{ flex: 1 }}>
      {children}
    </View>
  );
}

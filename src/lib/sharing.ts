import * as Clipboard from "expo-clipboard";
import * as Linking from "expo-linking";
import { t } from "i18next";
import { showSuccessToast } from "./toast";

/** WhatsApp's click-to-chat address opens the app, or its web page where the app is missing. */
export async function shareToWhatsApp(text: string): Promise<void> {
  await Linking.openURL(`https://wa.me/?text=${encodeURIComponent(text)}`);
}

export async function copyText(text: string): Promise<void> {
  await Clipboard.setStringAsync(text);
  showSuccessToast(t("common.copied"));
}

import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { copyText, shareToWhatsApp } from "@/lib/sharing";
import { useServices } from "@/services/context";
import { useAccount } from "@/session";
import { ActionSheet, type SheetProps } from "./ui";

export type ShareContent = {
  text: string;
  /** An app path that the server has a landing page for, such as `/{clubId}/ranking`. */
  path: string;
};

export function useShareMessage({ text, path }: ShareContent): { url: string; message: string } {
  const url = useAccount().publicUrl + path;
  return { url, message: `${text}\n${url}` };
}

export function ShareSheet({ text, path, ...sheet }: SheetProps & ShareContent): ReactNode {
  const { t } = useTranslation();
  const { shareText } = useServices();
  const { url, message } = useShareMessage({ text, path });
  return (
    <ActionSheet
      {...sheet}
      title={t("common.share")}
      actions={[
        {
          label: t("common.shareOnWhatsApp"),
          icon: "logo-whatsapp",
          onPress: () => shareToWhatsApp(message),
        },
        {
          label: t("common.shareElsewhere"),
          icon: "share-outline",
          onPress: () => shareText(message),
        },
        { label: t("common.copyLink"), icon: "link-outline", onPress: () => copyText(url) },
      ]}
    />
  );
}

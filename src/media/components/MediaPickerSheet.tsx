import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActionSheet, type SheetProps } from "@/components/ui";
import type { PickedMedia } from "../display";
import { usePickMedia, type MediaSource } from "../usePickMedia";

type Props = SheetProps & { onPick(media: PickedMedia): void };

export function MediaPickerSheet({ onPick, ...sheet }: Props): ReactNode {
  const { t } = useTranslation();
  const pickMedia = usePickMedia();

  async function pickFrom(source: MediaSource): Promise<void> {
    const media = await pickMedia(source);
    if (media) {
      onPick(media);
    }
  }

  return (
    <ActionSheet
      {...sheet}
      title={t("media.pickerTitle")}
      actions={[
        { label: t("media.library"), icon: "images-outline", onPress: () => pickFrom("library") },
        {
          label: t("media.takePhoto"),
          icon: "camera-outline",
          onPress: () => pickFrom("photoCamera"),
        },
        {
          label: t("media.recordVideo"),
          subtitle: t("media.videoLimit"),
          icon: "videocam-outline",
          onPress: () => pickFrom("videoCamera"),
        },
      ]}
    />
  );
}

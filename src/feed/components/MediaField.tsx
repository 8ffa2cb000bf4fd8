import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button, Icon, Text, Touchable, useSheet } from "@/components/ui";
import { MediaPickerSheet, MediaThumbnail, toDisplayMedia, type PickedMedia } from "@/media";

function MediaPrompt({ onPress }: { onPress(): void }): ReactNode {
  const { t } = useTranslation();
  return (
    <Touchable
      onPress={() => onPress()}
      className="min-h-60 items-center justify-center gap-1 rounded-card border-[1.5px] border-dashed border-link bg-tint p-6"
    >
      <View className="mb-2 h-16 w-16 items-center justify-center rounded-full bg-primary">
        <Icon name="camera" size={30} color="onPrimary" />
      </View>
      <Text variant="heading" align="center">
        {t("feed.addMedia")}
      </Text>
      <Text variant="small" color="link" align="center">
        {t("feed.addMediaHint")}
      </Text>
    </Touchable>
  );
}

type Props = {
  value: PickedMedia | null;
  /** Set while the upload runs. */
  progress?: number;
  onChange(media: PickedMedia): void;
};

export function MediaField({ value, progress, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const sheet = useSheet();
  return (
    <View className="gap-2">
      {value ? (
        <>
          <MediaThumbnail media={toDisplayMedia(value)} progress={progress} />
          <Button
            label={t("feed.replaceMedia")}
            icon="swap-horizontal"
            variant="secondary"
            size="small"
            isDisabled={progress !== undefined}
            onPress={sheet.open}
          />
        </>
      ) : (
        <MediaPrompt onPress={sheet.open} />
      )}
      <MediaPickerSheet {...sheet.props} onPick={onChange} />
    </View>
  );
}

import { useEventListener } from "expo";
import { StatusBar } from "expo-status-bar";
import { useVideoPlayer, VideoView } from "expo-video";
import { useEffect, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Modal, View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Icon, Text, Touchable } from "@/components/ui";
import { getWritingDirection } from "@/lib/writingDirection";
import { MEDIA_COLORS } from "@/theme/mediaColors";
import type { DisplayMedia } from "../display";
import { ZoomablePhoto } from "./ZoomablePhoto";

const CONTROL_STYLE = { backgroundColor: MEDIA_COLORS.control };

function PlayingVideo({ url, onError }: { url: string; onError(): void }): ReactNode {
  const player = useVideoPlayer(url);
  useEffect(() => player.play(), [player]);
  useEventListener(player, "statusChange", ({ status }) => {
    if (status === "error") {
      onError();
    }
  });
  return (
    <VideoView
      player={player}
      contentFit="contain"
      fullscreenOptions={{ enable: false }}
      style={{ position: "absolute", width: "100%", height: "100%" }}
    />
  );
}

function ViewerContent({ media, onClose }: { media: DisplayMedia; onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const [hasFailed, setHasFailed] = useState(false);
  if (hasFailed) {
    return (
      <View role="alert" className="flex-1 items-center justify-center gap-3 px-8">
        <Icon name="cloud-offline-outline" size={40} color="onInverse" />
        <Text color="onInverse" align="center">
          {t("media.loadFailed")}
        </Text>
        <Touchable
          onPress={() => setHasFailed(false)}
          className="min-h-11 justify-center rounded-button px-6"
          style={CONTROL_STYLE}
        >
          <Text weight="semibold" color="onInverse">
            {t("common.retry")}
          </Text>
        </Touchable>
      </View>
    );
  }
  if (media.type === "photo") {
    return <ZoomablePhoto media={media} onDismiss={onClose} onError={() => setHasFailed(true)} />;
  }
  return <PlayingVideo url={media.url} onError={() => setHasFailed(true)} />;
}

type Props = {
  /** The viewer is closed while this is null. */
  media: DisplayMedia | null;
  title?: string;
  subtitle?: string;
  caption?: string;
  onClose(): void;
};

/** Shows a photo with pinch zoom, or plays a recording, on the full screen. */
export function MediaViewer({ media, title, subtitle, caption, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  if (!media) {
    return null;
  }
  return (
    <Modal
      aria-label={title ?? t("media.pickerTitle")}
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <StatusBar style="light" />
      {/* On Android a modal is outside the app's gesture root. */}
      <GestureHandlerRootView
        style={{
          flex: 1,
          backgroundColor: MEDIA_COLORS.backdrop,
          paddingTop: top,
          paddingBottom: bottom,
        }}
      >
        <View className="flex-row items-center gap-3 px-5 py-3">
          <Touchable
            aria-label={t("common.close")}
            onPress={() => onClose()}
            className="h-11 w-11 items-center justify-center rounded-full"
            style={CONTROL_STYLE}
          >
            <Icon name="close" size={22} color="onInverse" />
          </Touchable>
          <View className="flex-1">
            <Text weight="semibold" color="onInverse" numberOfLines={1}>
              {title}
            </Text>
            {!!subtitle && (
              <Text variant="caption" color="tabInactive" numberOfLines={1}>
                {subtitle}
              </Text>
            )}
          </View>
        </View>
        <View className="flex-1 overflow-hidden">
          <ViewerContent media={media} onClose={onClose} />
        </View>
        {!!caption && (
          <Text
            variant="small"
            color="onInverse"
            numberOfLines={4}
            className="px-5 py-4"
            style={{ writingDirection: getWritingDirection(caption) }}
          >
            {caption}
          </Text>
        )}
      </GestureHandlerRootView>
    </Modal>
  );
}

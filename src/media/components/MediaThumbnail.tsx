import { Image } from "expo-image";
import { useVideoPlayer, VideoView } from "expo-video";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Svg, { Circle } from "react-native-svg";
import { Icon, Text } from "@/components/ui";
import { MEDIA_COLORS } from "@/theme/mediaColors";
import {
  formatDuration,
  getThumbnailAspectRatio,
  toImageSource,
  type DisplayMedia,
} from "../display";

const RING_SIZE = 64;
const RING_RADIUS = 28;
const RING_LENGTH = 2 * Math.PI * RING_RADIUS;
const OVERLAY_STYLE = { backgroundColor: MEDIA_COLORS.overlay };

function FirstFrame({ url }: { url: string }): ReactNode {
  const player = useVideoPlayer(url);
  return (
    <VideoView
      player={player}
      nativeControls={false}
      contentFit="cover"
      // Android's default surface ignores the rounded corners of its parent.
      surfaceType="textureView"
      style={{ position: "absolute", width: "100%", height: "100%" }}
    />
  );
}

function Picture({ media, isLarge }: { media: DisplayMedia; isLarge: boolean }): ReactNode {
  const { type, url, thumbnailUrl } = media;
  if (type === "video" && !thumbnailUrl) {
    return <FirstFrame url={url} />;
  }
  const smallSource = toImageSource(thumbnailUrl ?? url);
  const hasOriginal = isLarge && type === "photo";
  return (
    <Image
      accessibilityLabel=""
      source={hasOriginal ? toImageSource(url) : smallSource}
      placeholder={hasOriginal ? smallSource : undefined}
      placeholderContentFit="cover"
      recyclingKey={smallSource.cacheKey}
      style={StyleSheet.absoluteFill}
    />
  );
}

function UploadProgress({ progress }: { progress: number }): ReactNode {
  const { t } = useTranslation();
  const percent = Math.round(progress * 100);
  const ring = {
    cx: RING_SIZE / 2,
    cy: RING_SIZE / 2,
    r: RING_RADIUS,
    strokeWidth: 3,
    fill: "none",
  };
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t("media.uploading")}
      aria-valuenow={percent}
      aria-valuemin={0}
      aria-valuemax={100}
      className="absolute items-center justify-center rounded-full"
      style={OVERLAY_STYLE}
    >
      <Svg width={RING_SIZE} height={RING_SIZE} style={{ transform: [{ rotate: "-90deg" }] }}>
        <Circle {...ring} stroke={MEDIA_COLORS.control} />
        <Circle
          {...ring}
          stroke={MEDIA_COLORS.foreground}
          strokeDasharray={[RING_LENGTH * progress, RING_LENGTH]}
          strokeLinecap="round"
        />
      </Svg>
      <Text variant="caption" weight="semibold" color="onInverse" isNumeric className="absolute">
        {t("media.percent", { percent })}
      </Text>
    </View>
  );
}

function VideoOverlay({ durationSec }: { durationSec: number | null }): ReactNode {
  return (
    <>
      <View className="h-14 w-14 items-center justify-center rounded-full" style={OVERLAY_STYLE}>
        <Icon name="play" size={26} color="onInverse" />
      </View>
      {durationSec !== null && durationSec >= 1 && (
        <View
          className="absolute bottom-2 start-2 flex-row items-center gap-1 rounded-chip px-2 py-1"
          style={OVERLAY_STYLE}
        >
          <Icon name="videocam" size={13} color="onInverse" />
          <Text variant="caption" weight="medium" color="onInverse" isNumeric>
            {formatDuration(durationSec)}
          </Text>
        </View>
      )}
    </>
  );
}

type Props = {
  media: DisplayMedia;
  /** Without it, the thumbnail fills its parent's width and loads a photo at full resolution. */
  width?: number;
  /** The uploaded fraction, from 0 to 1, while an upload runs. */
  progress?: number;
};

/** The size follows from the stored dimensions, so a list does not move when the picture loads. */
export function MediaThumbnail({ media, width, progress }: Props): ReactNode {
  const isUploading = progress !== undefined;
  return (
    <View
      className="pointer-events-none max-w-full items-center justify-center overflow-hidden rounded-button bg-border"
      style={{ width: width ?? "100%", aspectRatio: getThumbnailAspectRatio(media) }}
    >
      <Picture media={media} isLarge={width === undefined} />
      {isUploading && <UploadProgress progress={progress} />}
      {!isUploading && media.type === "video" && <VideoOverlay durationSec={media.durationSec} />}
    </View>
  );
}

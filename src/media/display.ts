import type { ImageSource } from "expo-image";
import type { Schemas } from "@/api/types";
import type { LocalFile } from "@/services/types";

const DEFAULT_ASPECT_RATIO = 4 / 3;
const MIN_ASPECT_RATIO = 4 / 5;
const MAX_ASPECT_RATIO = 16 / 9;

/** An uploaded file, or a picked one whose `url` is its local URI. */
export type DisplayMedia = Omit<Schemas["Media"], "id">;

export type PickedMedia = LocalFile & {
  type: "photo" | "video";
  width: number;
  height: number;
  durationSec: number | null;
};

export function toDisplayMedia({
  type,
  uri,
  width,
  height,
  durationSec,
}: PickedMedia): DisplayMedia {
  return { type, url: uri, thumbnailUrl: null, width, height, durationSec };
}

/** Returns the width over the height, limited so that a panorama or a screenshot fits a list. */
export function getThumbnailAspectRatio({
  width,
  height,
}: Pick<DisplayMedia, "width" | "height">): number {
  if (!width || !height) {
    return DEFAULT_ASPECT_RATIO;
  }
  return Math.min(Math.max(width / height, MIN_ASPECT_RATIO), MAX_ASPECT_RATIO);
}

/** Returns "0:14". */
export function formatDuration(durationSec: number): string {
  const totalSeconds = Math.round(durationSec);
  return `${Math.floor(totalSeconds / 60)}:${String(totalSeconds % 60).padStart(2, "0")}`;
}

/** The signature in a URL's query changes daily, and the image does not. */
export function toImageSource(url: string): ImageSource {
  return { uri: url, cacheKey: url.split("?")[0] };
}

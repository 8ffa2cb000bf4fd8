import { requestRecordingPermissionsAsync } from "expo-audio";
import * as ImagePicker from "expo-image-picker";
import { useTranslation } from "react-i18next";
import { usePermissionExplanation } from "@/lib/dialogs";
import { showToast } from "@/lib/toast";
import { resizePhoto } from "@/lib/usePickPhoto";
import type { PickedMedia } from "./display";

const MAX_PHOTO_PIXELS = 2048;
const MAX_VIDEO_DURATION_SEC = 60;
const MAX_VIDEO_SIZE_MB = 100;
const BYTES_PER_MB = 1024 * 1024;

export type MediaSource = "photoCamera" | "videoCamera" | "library";
type Permission = "camera" | "microphone" | "library";

const VIDEO_OPTIONS: ImagePicker.ImagePickerOptions = {
  videoMaxDuration: MAX_VIDEO_DURATION_SEC,
  // The server does not transcode, and not every Android phone decodes an iPhone's HEVC.
  videoExportPreset: ImagePicker.VideoExportPreset.H264_1280x720,
};

async function findDeniedPermission(source: MediaSource): Promise<Permission | undefined> {
  // The system's library picker runs outside the app and needs no permission.
  if (source === "library") {
    return undefined;
  }
  if (!(await ImagePicker.requestCameraPermissionsAsync()).granted) {
    return "camera";
  }
  if (source === "videoCamera" && !(await requestRecordingPermissionsAsync()).granted) {
    return "microphone";
  }
  return undefined;
}

function launchPicker(source: MediaSource): Promise<ImagePicker.ImagePickerResult> {
  if (source === "library") {
    return ImagePicker.launchImageLibraryAsync({
      ...VIDEO_OPTIONS,
      mediaTypes: ["images", "videos"],
    });
  }
  const mediaTypes = source === "photoCamera" ? "images" : "videos";
  return ImagePicker.launchCameraAsync({ ...VIDEO_OPTIONS, mediaTypes });
}

async function toPickedMedia(asset: ImagePicker.ImagePickerAsset): Promise<PickedMedia> {
  const { uri, width, height, duration } = asset;
  if (asset.type !== "video") {
    const file = await resizePhoto(asset, MAX_PHOTO_PIXELS);
    return { ...file, type: "photo", width, height, durationSec: null };
  }
  return {
    uri,
    name: asset.fileName ?? "video.mp4",
    mimeType: asset.mimeType ?? "video/mp4",
    type: "video",
    width,
    height,
    durationSec: duration ? duration / 1000 : null,
  };
}

/** Reading a video that is stored in iCloud fails without library access. */
async function isLibraryDenied(): Promise<boolean> {
  const { status } = await ImagePicker.getMediaLibraryPermissionsAsync();
  return status === ImagePicker.PermissionStatus.DENIED;
}

/** The returned function resolves to null if the user cancels, or after it has shown a refusal. */
export function usePickMedia(): (source: MediaSource) => Promise<PickedMedia | null> {
  const { t } = useTranslation();
  const explainPermission = usePermissionExplanation();

  async function pickMedia(source: MediaSource): Promise<PickedMedia | null> {
    const deniedPermission = await findDeniedPermission(source);
    if (deniedPermission) {
      await explainPermission(deniedPermission);
      return null;
    }
    const asset = (await launchPicker(source)).assets?.[0];
    if (asset?.type === "video" && (asset.fileSize ?? 0) > MAX_VIDEO_SIZE_MB * BYTES_PER_MB) {
      showToast("error", t("errors.file_too_large", { limit: MAX_VIDEO_SIZE_MB }));
      return null;
    }
    const picked = asset ? await toPickedMedia(asset) : null;
    // The server checks this too, but only after an upload that can take minutes.
    const duration = Math.floor(picked?.durationSec ?? 0);
    if (duration > MAX_VIDEO_DURATION_SEC) {
      showToast("error", t("errors.video_too_long", { duration, limit: MAX_VIDEO_DURATION_SEC }));
      return null;
    }
    return picked;
  }

  async function explainFailure(source: MediaSource): Promise<null> {
    if (source === "library" && (await isLibraryDenied())) {
      await explainPermission("library");
    } else {
      showToast("error", source === "library" ? t("media.readFailed") : t("media.cameraFailed"));
    }
    return null;
  }

  return (source) => pickMedia(source).catch(() => explainFailure(source));
}

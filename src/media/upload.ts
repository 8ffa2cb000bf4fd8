import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import { createVideoPlayer } from "expo-video";
import { requestApi } from "@/api/client";
import type { Schemas } from "@/api/types";
import { uploadFile } from "@/api/upload";
import type { FileService, LocalFile } from "@/services/types";

const STILL_FRAME_PIXELS = 1024;

async function createStillFrame(videoUri: string): Promise<LocalFile> {
  const player = createVideoPlayer(null);
  try {
    await player.replaceAsync(videoUri);
    const bounds = { maxWidth: STILL_FRAME_PIXELS, maxHeight: STILL_FRAME_PIXELS };
    const [frame] = await player.generateThumbnailsAsync([0], bounds);
    if (!frame) {
      throw new Error(`The video ${videoUri} has no frame at time 0`);
    }
    const image = await ImageManipulator.manipulate(frame).renderAsync();
    const { uri } = await image.saveAsync({ format: SaveFormat.JPEG });
    return { uri, name: "frame.jpeg", mimeType: "image/jpeg" };
  } finally {
    player.release();
  }
}

async function uploadStillFrame(
  files: FileService,
  videoId: string,
  videoUri: string,
): Promise<Schemas["Media"]> {
  const photo = await uploadFile(files, await createStillFrame(videoUri));
  return requestApi("put", "/media/{mediaId}/thumbnail", {
    params: { mediaId: videoId },
    body: { photoId: photo.id },
  });
}

/** Uploads a file, and a video's thumbnail with it. `onProgress` receives a fraction from 0 to 1. */
export async function uploadMedia(
  files: FileService,
  file: LocalFile,
  onProgress?: (fraction: number) => void,
): Promise<Schemas["Media"]> {
  const media = await uploadFile(files, file, onProgress);
  if (media.type !== "video") {
    return media;
  }
  // `MediaThumbnail` can do without the frame, so a failure must not discard the uploaded video.
  return uploadStillFrame(files, media.id, file.uri).catch(() => media);
}

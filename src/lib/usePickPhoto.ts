import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import * as ImagePicker from "expo-image-picker";
import type { UseMutationResult } from "@tanstack/react-query";
import { useApiMutation } from "@/api/hooks";
import type { Schemas } from "@/api/types";
import { uploadFile } from "@/api/upload";
import { useServices } from "@/services/context";
import type { LocalFile } from "@/services/types";

const SQUARE_PHOTO_PIXELS = 640;
const JPEG_QUALITY = 0.82;

/** Shrinks a picked photo and re-encodes it, because the server cannot decode HEIC. */
export async function resizePhoto(
  photo: { uri: string; width: number; height: number },
  maxPixels: number,
  format: SaveFormat.JPEG | SaveFormat.PNG = SaveFormat.JPEG,
): Promise<LocalFile> {
  const manipulation = ImageManipulator.manipulate(photo.uri);
  if (Math.max(photo.width, photo.height) > maxPixels) {
    manipulation.resize(photo.width >= photo.height ? { width: maxPixels } : { height: maxPixels });
  }
  const image = await manipulation.renderAsync();
  const { uri } = await image.saveAsync({ format, compress: JPEG_QUALITY });
  return { uri, name: `photo.${format}`, mimeType: `image/${format}` };
}

/**
 * Picks a profile photo or logo with a square crop and uploads it. The system's photo picker needs
 * no permission.
 */
export function usePickPhoto(
  onUploaded: (media: Schemas["Media"]) => void,
): UseMutationResult<void, Error, void> {
  const { files } = useServices();
  return useApiMutation({
    async mutationFn() {
      const { assets } = await ImagePicker.launchImageLibraryAsync({
        mediaTypes: "images",
        allowsEditing: true,
        aspect: [1, 1],
      });
      const photo = assets?.[0];
      if (photo) {
        // PNG keeps a logo's transparency.
        const format = photo.mimeType === "image/png" ? SaveFormat.PNG : SaveFormat.JPEG;
        onUploaded(await uploadFile(files, await resizePhoto(photo, SQUARE_PHOTO_PIXELS, format)));
      }
    },
  });
}

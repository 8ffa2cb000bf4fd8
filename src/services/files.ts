import { randomUUID } from "expo-crypto";
import { Directory, File, Paths } from "expo-file-system";
import * as Sharing from "expo-sharing";
import type { FileService } from "./types";

function getDurableDirectory(): Directory {
  const directory = new Directory(Paths.document, "outgoing");
  directory.create({ idempotent: true });
  return directory;
}

/** An iOS update moves the app's container, so a stored URI is resolved again by its file name. */
function resolveFile(uri: string): File {
  const storedFile = new File(uri);
  return storedFile.exists ? storedFile : new File(getDurableDirectory(), storedFile.name);
}

export const fileService: FileService = {
  async saveDurableCopy(file) {
    const copy = new File(getDurableDirectory(), `${randomUUID()}-${file.name}`);
    new File(file.uri).copy(copy);
    return { ...file, uri: copy.uri };
  },
  async deleteDurableCopy({ uri }) {
    const copy = resolveFile(uri);
    if (copy.exists) {
      copy.delete();
    }
  },
  async deleteAllDurableCopies() {
    getDurableDirectory().delete();
  },
  // React Native's FormData streams a file from this descriptor, which the DOM types lack.
  createFormPart: async ({ uri, name, mimeType }) =>
    ({ uri: resolveFile(uri).uri, name, type: mimeType }) as unknown as Blob,
  async shareTextFile({ name, mimeType, content }) {
    const file = new File(Paths.cache, name);
    file.create({ overwrite: true });
    file.write(content);
    await Sharing.shareAsync(file.uri, { mimeType });
  },
};

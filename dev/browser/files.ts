import type { FileService, LocalFile } from "@/services/types";

async function readBlob({ uri }: LocalFile): Promise<Blob> {
  return (await fetch(uri)).blob();
}

function encodeDataUrl(blob: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result));
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

/** A durable copy is a data URL, which is stored and deleted with the record that holds it. */
export const browserFileService: FileService = {
  async saveDurableCopy(file) {
    const blob = await readBlob(file);
    const [type] = blob.type.split(";");
    return { ...file, uri: await encodeDataUrl(new Blob([blob], { type })) };
  },
  deleteDurableCopy: async () => undefined,
  deleteAllDurableCopies: async () => undefined,
  createFormPart: async (file) => new File([await readBlob(file)], file.name),
  async shareTextFile({ name, mimeType, content }) {
    const href = URL.createObjectURL(new Blob([content], { type: mimeType }));
    Object.assign(document.createElement("a"), { href, download: name }).click();
  },
};

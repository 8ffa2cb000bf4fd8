import { readFileSync } from "node:fs";
import path from "node:path";
import { ROOT_DIRECTORY } from "./exportPreview";

export const PHOTO_PATH = path.join(ROOT_DIRECTORY, "assets/icon.png");

export function getFixturePath(fileName) {
  return path.join(ROOT_DIRECTORY, "server/test/fixtures", fileName);
}

/** Answers the open media picker sheet. `file` is a path, or `{ name, mimeType, buffer }`. */
export async function chooseFromLibrary(page, file, label = "Choose from library") {
  const fileChooser = page.waitForEvent("filechooser");
  await page.getByRole("button", { name: label }).click();
  await (await fileChooser).setFiles(file);
}

export async function createMoment(api, club, user, { filePath = PHOTO_PATH, ...input } = {}) {
  const body = new FormData();
  body.append("file", new Blob([readFileSync(filePath)]), path.basename(filePath));
  const headers = { authorization: `Bearer ${user.token}` };
  const response = await fetch(`${api.url}/media`, { method: "POST", headers, body });
  const { url: mediaUrl } = await response.json();
  return api.request(user, "POST", `/clubs/${club.id}/moments`, { mediaUrl, ...input });
}

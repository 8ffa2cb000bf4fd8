import { readFile } from "node:fs/promises";
import { getSuccessBody, uploadPhoto } from "./factories.ts";
import { createClient } from "./testServer.ts";

export function readFixture(fileName: string) {
  return readFile(new URL(`fixtures/${fileName}`, import.meta.url));
}

export function postMedia(user, file: Buffer, fileName = "upload") {
  return createClient(user).post("/media").attach("file", file, fileName);
}

export async function uploadFixture(user, fileName: string) {
  return getSuccessBody(postMedia(user, await readFixture(fileName), fileName));
}

/** Requests a signed URL anonymously. The response body is a Buffer. */
export function downloadMedia(url: string) {
  const { pathname, search } = new URL(url);
  return createClient()
    .get(pathname + search)
    .responseType("blob");
}

export async function createMoment(club, user, input = {}) {
  const photo = await uploadPhoto(user);
  return getSuccessBody(
    createClient(user)
      .post(`/clubs/${club.id}/moments`)
      .send({ mediaUrl: photo.url, ...input }),
  );
}

export function getFeed(club, user, query = {}) {
  return getSuccessBody(createClient(user).get(`/clubs/${club.id}/feed`).query(query));
}

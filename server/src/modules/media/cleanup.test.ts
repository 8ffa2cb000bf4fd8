import { existsSync } from "node:fs";
import { utimes, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { addDays, subDays } from "date-fns";
import { describe, expect, it } from "vitest";
import { createPrivateChat, postMessage } from "../../../test/chatFactories.ts";
import { createClub, createUser, uploadPhoto } from "../../../test/factories.ts";
import { createMoment } from "../../../test/mediaFactories.ts";
import { clock, context, runJobs, START_TIME } from "../../../test/testServer.ts";
import { updateProfile } from "../accounts/service.ts";
import { deleteInterruptedUploads, deleteUnattachedMedia } from "./dueWork.ts";
import { deleteUserMedia } from "./service.ts";
import { getMediaPath, getUploadDirectory } from "./storage.ts";

function isStored(mediaId: string) {
  return existsSync(getMediaPath(context, mediaId, "original"));
}

async function runCleanupAfter(dayCount: number) {
  clock.setNow(addDays(START_TIME, dayCount));
  await deleteUnattachedMedia(context);
  await runJobs();
}

async function setProfilePhoto(user) {
  const photo = await uploadPhoto(user);
  const { name, birthDate, level, language } = user;
  await updateProfile(context, user.id, {
    name,
    birthDate,
    level,
    language,
    photoMediaId: photo.id,
  });
  return photo;
}

describe("the cleanup", () => {
  it("deletes an upload that is unattached after a week", async () => {
    const photo = await uploadPhoto(await createUser());

    await runCleanupAfter(7);

    expect(isStored(photo.id)).toBe(false);
  });

  it("keeps a newer upload, which a queued message may still attach", async () => {
    const photo = await uploadPhoto(await createUser());

    await runCleanupAfter(6);

    expect(isStored(photo.id)).toBe(true);
  });

  it("keeps the file of a moment", async () => {
    const { club, manager } = await createClub();
    const moment = await createMoment(club, manager);

    await runCleanupAfter(30);

    expect(isStored(moment.media.id)).toBe(true);
  });

  it("keeps the file of a message", async () => {
    const { sender, conversation } = await createPrivateChat();
    const photo = await uploadPhoto(sender);
    await postMessage(sender, conversation, { mediaUrl: photo.url });

    await runCleanupAfter(30);

    expect(isStored(photo.id)).toBe(true);
  });

  it("keeps a profile photo", async () => {
    const photo = await setProfilePhoto(await createUser());

    await runCleanupAfter(30);

    expect(isStored(photo.id)).toBe(true);
  });

  it("deletes a profile photo that was replaced after its first check", async () => {
    const user = await createUser();
    const photo = await setProfilePhoto(user);
    await runCleanupAfter(7);
    await setProfilePhoto(user);

    await runCleanupAfter(14);

    expect(isStored(photo.id)).toBe(false);
  });

  it("deletes the temporary file of an interrupted upload", async () => {
    await uploadPhoto(await createUser());
    const path = join(getUploadDirectory(context), "interrupted");
    const modifiedAt = subDays(Date.now(), 2);
    await writeFile(path, "");
    await utimes(path, modifiedAt, modifiedAt);

    await deleteInterruptedUploads(context);

    expect(existsSync(path)).toBe(false);
  });
});

describe("deleting a user's media", () => {
  it("deletes the files", async () => {
    const user = await createUser();
    const photo = await setProfilePhoto(user);

    await deleteUserMedia(context, user.id);
    await runJobs();

    expect(isStored(photo.id)).toBe(false);
  });
});

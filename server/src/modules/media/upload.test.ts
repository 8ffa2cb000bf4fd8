import { once } from "node:events";
import { readdir } from "node:fs/promises";
import { request } from "node:http";
import { BufferSource, Input, MP4, WEBM } from "mediabunny";
import sharp from "sharp";
import { describe, expect, it } from "vitest";
import { createUser, getSuccessBody, uploadPhoto } from "../../../test/factories.ts";
import {
  downloadMedia,
  postMedia,
  readFixture,
  uploadFixture,
} from "../../../test/mediaFactories.ts";
import { context, createClient, serverUrl } from "../../../test/testServer.ts";

const MEGABYTE = 1024 * 1024;

function createImage(width = 300, height = 200) {
  const noise = { type: "gaussian", mean: 128, sigma: 30 } as const;
  return sharp({ create: { width, height, channels: 3, background: "blue", noise } });
}

function openRecording(bytes: Buffer) {
  return new Input({ formats: [MP4, WEBM], source: new BufferSource(bytes) });
}

describe("uploading a photo", () => {
  it("removes the location", async () => {
    const gpsTags = { GPSLatitudeRef: "N", GPSLatitude: "48/1 51/1 30/1" };
    const file = await createImage().withExif({ IFD3: gpsTags }).jpeg().toBuffer();
    expect((await sharp(file).metadata()).exif).toBeDefined();

    const photo = await getSuccessBody(postMedia(await createUser(), file));

    const { body } = await downloadMedia(photo.url);
    expect((await sharp(body).metadata()).exif).toBeUndefined();
  });

  it("applies the camera's orientation", async () => {
    const file = await createImage().withMetadata({ orientation: 6 }).jpeg().toBuffer();

    const photo = await getSuccessBody(postMedia(await createUser(), file));

    expect(photo).toMatchObject({ type: "photo", width: 200, height: 300 });
  });

  it("makes a thumbnail of 512 pixels", async () => {
    const file = await createImage(1024, 512).jpeg().toBuffer();

    const photo = await getSuccessBody(postMedia(await createUser(), file));

    const { body } = await downloadMedia(photo.thumbnailUrl);
    expect(await sharp(body).metadata()).toMatchObject({ width: 512, height: 256 });
  });
});

describe("uploading a video", () => {
  it("takes the type and duration from the bytes, not from the file name", async () => {
    const file = await readFixture("video-with-location.mp4");

    const video = await getSuccessBody(postMedia(await createUser(), file, "photo.jpg"));

    expect(video).toMatchObject({ type: "video", durationSec: 2, width: 64, height: 48 });
  });

  it.each([
    ["video-with-location.mp4", "loci"],
    ["portrait-with-location.mov", "+48.8584+002.2945"],
  ])("removes the location from %s", async (fileName, locationMarker) => {
    expect((await readFixture(fileName)).includes(locationMarker)).toBe(true);

    const video = await uploadFixture(await createUser(), fileName);

    expect((await downloadMedia(video.url)).body.includes(locationMarker)).toBe(false);
  });

  it("keeps the rotation of a portrait video", async () => {
    const video = await uploadFixture(await createUser(), "portrait-with-location.mov");

    const track = await openRecording((await downloadMedia(video.url)).body).getPrimaryVideoTrack();

    expect([await track.getDisplayWidth(), await track.getDisplayHeight()]).toEqual([48, 64]);
  });

  it("accepts WebM", async () => {
    const video = await uploadFixture(await createUser(), "video.webm");

    expect((await downloadMedia(video.url)).type).toBe("video/webm");
  });

  it("keeps the sound", async () => {
    const video = await uploadFixture(await createUser(), "video-with-location.mp4");

    const tracks = await openRecording((await downloadMedia(video.url)).body).getAudioTracks();

    expect(tracks).toHaveLength(1);
  });

  it("allows one second past the limit", async () => {
    const video = await uploadFixture(await createUser(), "video-60.5-seconds.mp4");

    expect(video.type).toBe("video");
  });

  it("takes a still frame as its thumbnail", async () => {
    const user = await createUser();
    const video = await uploadFixture(user, "video-with-location.mp4");
    const photo = await uploadPhoto(user);

    const response = await createClient(user)
      .put(`/media/${video.id}/thumbnail`)
      .send({ photoId: photo.id });

    expect((await downloadMedia(response.body.thumbnailUrl)).type).toBe("image/webp");
  });

  it("refuses a thumbnail for another user's video", async () => {
    const video = await uploadFixture(await createUser(), "video-with-location.mp4");
    const otherUser = await createUser();
    const photo = await uploadPhoto(otherUser);

    const response = await createClient(otherUser)
      .put(`/media/${video.id}/thumbnail`)
      .send({ photoId: photo.id });

    expect(response.status).toBe(403);
  });
});

describe("uploading a voice message", () => {
  it.each(["voice.m4a", "voice-without-duration.webm"])("measures %s", async (fileName) => {
    const voice = await uploadFixture(await createUser(), fileName);

    expect(voice).toMatchObject({ type: "voice", durationSec: 3, thumbnailUrl: null });
  });

  it("adds the duration header that a streamed recording lacks", async () => {
    const voice = await uploadFixture(await createUser(), "voice-without-duration.webm");

    const recording = openRecording((await downloadMedia(voice.url)).body);

    expect(await recording.getDurationFromMetadata()).toBeCloseTo(3, 0);
  });
});

describe("refusing an upload", () => {
  it("names the duration of a 70-second video", async () => {
    const response = await postMedia(await createUser(), await readFixture("video-70-seconds.mp4"));

    expect(response.status).toBe(413);
    expect(response.body).toMatchObject({
      code: "video_too_long",
      details: { duration: 70, limit: 60 },
    });
  });

  it("refuses a voice message longer than 5 minutes", async () => {
    const file = await readFixture("voice-310-seconds.m4a");

    const response = await postMedia(await createUser(), file);

    expect([response.status, response.body.code]).toEqual([413, "voice_too_long"]);
  });

  it.each([
    ["photo.jpg", "Bring new balls on Tuesday."],
    ["video.mp4", "Bring new balls on Tuesday."],
    ["photo.png", '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'],
    ["empty.jpg", ""],
  ])("refuses a text file renamed to %s", async (fileName, text) => {
    const response = await postMedia(await createUser(), Buffer.from(text), fileName);

    expect([response.status, response.body.code]).toEqual([422, "unsupported_file"]);
  });

  it("refuses a truncated photo", async () => {
    const file = await createImage().jpeg().toBuffer();

    const response = await postMedia(await createUser(), file.subarray(0, file.length / 2));

    expect([response.status, response.body.code]).toEqual([422, "damaged_file"]);
  });

  it.each([
    ["video-with-location.mp4", 0.1],
    ["video-with-location.mp4", 0.6],
    ["video-with-location.mp4", 0.99],
    ["portrait-with-location.mov", 0.5],
    ["voice.m4a", 0.9],
    ["video.webm", 0.6],
  ])("refuses %s truncated to %f of its bytes", async (fileName, share) => {
    const file = await readFixture(fileName);

    const response = await postMedia(await createUser(), file.subarray(0, file.length * share));

    expect([response.status, response.body.code]).toEqual([422, "damaged_file"]);
  });

  it("refuses a photo larger than 10 MB", async () => {
    const header = await createImage().jpeg().toBuffer();
    const file = Buffer.concat([header, Buffer.alloc(10 * MEGABYTE)]);

    const response = await postMedia(await createUser(), file);

    expect(response.status).toBe(413);
    expect(response.body).toMatchObject({ code: "file_too_large", details: { limit: 10 } });
  });

  it("refuses a declared size above 100 MB before the body arrives", async () => {
    const { token } = await createUser();
    const headers = {
      authorization: `Bearer ${token}`,
      "content-type": "multipart/form-data; boundary=x",
      "content-length": 200 * MEGABYTE,
    };
    const upload = request(`${serverUrl}/media`, { method: "POST", headers });

    upload.flushHeaders();
    const [response] = await once(upload, "response");
    upload.destroy();

    expect(response.statusCode).toBe(413);
  });

  it("leaves no file on disk", async () => {
    const user = await createUser();
    await uploadPhoto(user);
    const listFiles = () => readdir(context.config.MEDIA_DIRECTORY, { recursive: true });
    const expectedFiles = await listFiles();

    await postMedia(user, await readFixture("video-70-seconds.mp4"));

    expect(await listFiles()).toEqual(expectedFiles);
  });
});

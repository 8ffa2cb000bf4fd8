import { addDays } from "date-fns";
import { describe, expect, it } from "vitest";
import { createUser, uploadPhoto } from "../../../test/factories.ts";
import { downloadMedia, uploadFixture } from "../../../test/mediaFactories.ts";
import { clock, START_TIME } from "../../../test/testServer.ts";

describe("a signed URL", () => {
  it("answers a range request with those bytes", async () => {
    const { url } = await uploadFixture(await createUser(), "video-with-location.mp4");
    const { body: file } = await downloadMedia(url);

    const response = await downloadMedia(url).set("range", "bytes=100-199");

    expect(response.status).toBe(206);
    expect(response.headers["content-range"]).toBe(`bytes 100-199/${file.length}`);
    expect(response.body).toEqual(file.subarray(100, 200));
  });

  it("answers a range past the end with 416", async () => {
    const { url } = await uploadFixture(await createUser(), "voice.m4a");

    const response = await downloadMedia(url).set("range", "bytes=999999-");

    expect(response.status).toBe(416);
  });

  it("serves a voice message as audio", async () => {
    const { url } = await uploadFixture(await createUser(), "voice.m4a");

    const response = await downloadMedia(url);

    expect(response.type).toBe("audio/mp4");
  });

  it("expires after a week", async () => {
    const { url } = await uploadPhoto(await createUser());
    clock.setNow(addDays(START_TIME, 7));

    const response = await downloadMedia(url);

    expect(response.status).toBe(403);
  });

  it("does not open another file", async () => {
    const user = await createUser();
    const photo = await uploadPhoto(user);
    const otherPhoto = await uploadPhoto(user);

    const response = await downloadMedia(photo.url.replace(photo.id, otherPhoto.id));

    expect(response.status).toBe(403);
  });
});

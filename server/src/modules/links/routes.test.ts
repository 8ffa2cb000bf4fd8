import { randomUUID } from "node:crypto";
import { colord } from "colord";
import fc from "fast-check";
import sharp from "sharp";
import { describe, expect, it } from "vitest";
import { createClub, createGame, uploadPhoto } from "../../../test/factories.ts";
import { context, createClient } from "../../../test/testServer.ts";
import { getTextColor } from "./artwork.ts";
import { createAndroidAssociation } from "./associations.ts";

const LINK_PATHS = [
  "/club/{inviteCode}",
  "/{clubId}/game/{gameId}",
  "/{clubId}/result/{gameId}",
  "/{clubId}/ranking",
  "/{clubId}/tournament/{tournamentId}",
  "/result/{gameId}",
];

async function createLink(template, clubInput = {}) {
  const setup = await createClub({ playerCount: 1, ...clubInput });
  const game = await createGame(setup, { lineup: setup.players });
  return template
    .replace("{inviteCode}", setup.club.inviteCode)
    .replace("{clubId}", setup.club.id)
    .replace("{gameId}", game.id)
    .replace("{tournamentId}", randomUUID());
}

describe.each(LINK_PATHS)("the landing page of %s", (template) => {
  it("has the club's name, its color and a button that opens the same path in the app", async () => {
    const path = await createLink(template, { primaryColor: "#0F6B43" });

    const { text } = await createClient().get(path);

    expect(text).toContain('<meta property="og:title" content="Riverside">');
    expect(text).toContain("background: #0F6B43");
    expect(text).toContain(`href="netcord:/${path}"`);
  });

  it("shows no player's name", async () => {
    const { text } = await createClient().get(await createLink(template));

    expect(text).not.toMatch(/Player 1|Maya/);
  });
});

describe("landing pages", () => {
  it("keeps markup in a club's name as text", async () => {
    const { club } = await createClub({ name: 'Net <b>"&" נטו' });

    const { text } = await createClient().get(`/club/${club.inviteCode}`);

    expect(text).toContain('content="Net &lt;b&gt;&quot;&amp;&quot; נטו"');
    expect(text).not.toContain("<b>");
  });

  it("shows the initials of a club without a logo", async () => {
    const { club } = await createClub({ name: "riverside padel club" });

    const { text } = await createClient().get(`/club/${club.inviteCode}`);

    expect(text).toContain(">RP</div>");
  });

  it("shows the invite code only on the invite page", async () => {
    const { club } = await createClub();

    const { text } = await createClient().get(`/${club.id}/ranking`);

    expect(text).not.toContain(club.inviteCode);
  });

  it("follows the browser's language and its direction", async () => {
    const { text } = await createClient().get("/ranking").set("accept-language", "he-IL,en;q=0.8");

    expect(text).toContain('<html lang="he" dir="rtl">');
  });

  it("explains an unknown invite code with a page", async () => {
    const response = await createClient().get("/club/UNKNOWN2");

    expect(response.status).toBe(404);
    expect(response.text).toContain("This link no longer works");
  });

  it("has text with 4.5:1 contrast on any club color", () => {
    const channel = fc.integer({ min: 0, max: 255 });

    fc.assert(
      fc.property(fc.record({ r: channel, g: channel, b: channel }), (rgb) => {
        const color = colord(rgb);
        expect(color.contrast(getTextColor(color.toHex()))).toBeGreaterThanOrEqual(4.5);
      }),
      { numRuns: 2000 },
    );
  });
});

describe("the preview image", () => {
  it("is a JPEG of the declared size", async () => {
    const { club } = await createClub();

    const { body } = await createClient().get(`/clubs/${club.id}/preview-image`);

    expect(await sharp(body).metadata()).toMatchObject({
      format: "jpeg",
      width: 1200,
      height: 630,
    });
  });

  it("has the logo in its center", async () => {
    const { club, manager } = await createClub({ primaryColor: "#FF0000" });
    const bluePhoto = await uploadPhoto(manager);
    await createClient(manager).patch(`/clubs/${club.id}`).send({ logoMediaId: bluePhoto.id });

    const { body } = await createClient().get(`/clubs/${club.id}/preview-image`);

    const center = { left: 600, top: 315, width: 1, height: 1 };
    const [red, , blue] = await sharp(body).extract(center).raw().toBuffer();
    expect(blue - red).toBeGreaterThan(200);
  });
});

describe("association files", () => {
  it("lists the link paths for the configured iOS app", async () => {
    context.config.IOS_APP_ID = "ABCDE12345.app.netcord";

    const { body } = await createClient().get("/.well-known/apple-app-site-association");

    expect(body.applinks.details).toMatchObject([
      {
        appIDs: ["ABCDE12345.app.netcord"],
        components: expect.arrayContaining([{ "/": "/club/*" }]),
      },
    ]);
  });

  it("names the Android package and its certificates", () => {
    const config = { ...context.config, ANDROID_CERTIFICATE_FINGERPRINTS: ["AB:CD"] };

    expect(createAndroidAssociation(config)).toMatchObject([
      { target: { package_name: "app.netcord", sha256_cert_fingerprints: ["AB:CD"] } },
    ]);
  });

  it("names no Android app without a certificate", async () => {
    const { body } = await createClient().get("/.well-known/assetlinks.json");

    expect(body).toEqual([]);
  });
});

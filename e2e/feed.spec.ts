import { readFileSync } from "node:fs";
import { confirmDialog, expect, getVisibleText, test } from "./support/fixtures";
import { chooseFromLibrary, createMoment, getFixturePath, PHOTO_PATH } from "./support/media";

async function openNewMoment(openApp, { club, manager }, file) {
  const page = await openApp(manager, `/${club.id}/feed`);
  await page.getByRole("button", { name: "Add moment" }).click();
  await page.getByRole("button", { name: "Add a photo or video" }).click();
  await chooseFromLibrary(page, file);
  return page;
}

async function openPhotoViewer(api, openApp) {
  const { club, manager } = await api.createClub();
  await createMoment(api, club, manager);
  const page = await openApp(manager, `/${club.id}/feed`);
  await page.getByRole("button", { name: "Photo by Maya Levi" }).click();
  const photo = page.getByRole("dialog").getByRole("img", { name: "Photo" }).last();
  await expect(photo).toBeVisible();
  return { page, photo };
}

/** Each frame lists the `[x, y]` position of every finger. */
async function performTouchGesture(page, frames) {
  const session = await page.context().newCDPSession(page);
  for (const [index, positions] of frames.entries()) {
    await session.send("Input.dispatchTouchEvent", {
      type: index === 0 ? "touchStart" : "touchMove",
      touchPoints: positions.map(([x, y], id) => ({ x, y, id })),
    });
  }
  await session.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });
}

test("a posted photo reaches another member's open feed with its game", async ({
  api,
  openApp,
}) => {
  const setup = await api.createClub({ playerNames: ["Omar Haddad"] });
  await api.createGame(setup, { lineup: [setup.manager, ...setup.players], startsInMinutes: -180 });
  const memberPage = await openApp(setup.players[0], `/${setup.club.id}/feed`);
  await expect(memberPage.getByText("No moments yet")).toBeVisible();
  const page = await openNewMoment(openApp, setup, PHOTO_PATH);

  await page.getByLabel("Caption (optional)").fill("<b>What a rally</b> 🎾");
  await page.getByRole("button", { name: "Game (optional)" }).click();
  await page.getByRole("radio", { name: "Maya vs Omar" }).click();
  await page.getByRole("button", { name: "Post moment" }).click();

  await expect(memberPage.getByRole("button", { name: "Photo by Maya Levi" })).toBeVisible();
  await expect(memberPage.getByText("<b>What a rally</b> 🎾")).toBeVisible();
  await expect(memberPage.getByRole("link", { name: "Maya vs Omar" })).toBeVisible();
});

test("a posted video plays on the full screen", async ({ api, openApp }) => {
  const page = await openNewMoment(openApp, await api.createClub(), getFixturePath("video.webm"));
  await page.getByRole("button", { name: "Post moment" }).click();

  await page.getByRole("button", { name: "Video by Maya Levi" }).click();

  const video = page.getByRole("dialog", { name: "Maya Levi" }).locator("video");
  await expect.poll(() => video.evaluate((element) => element.currentTime)).toBeGreaterThan(0.5);
});

const REFUSED_FILES = {
  "a 70-second video": {
    buffer: readFileSync(getFixturePath("video-70-seconds.mp4")),
    message: "That video runs 70 seconds. Trim it to 60 seconds or less.",
  },
  "a truncated video": {
    buffer: readFileSync(getFixturePath("video-with-location.mp4")).subarray(0, 5000),
    message: "That file is damaged or incomplete.",
  },
  "a renamed text file": {
    buffer: Buffer.from("Bring new balls on Tuesday."),
    message: "That file isn’t a photo, video or recording",
  },
};

for (const [description, { buffer, message }] of Object.entries(REFUSED_FILES)) {
  test(`${description} is refused with the reason, and the caption stays`, async ({
    api,
    openApp,
  }) => {
    const file = { name: "rally.mp4", mimeType: "video/mp4", buffer };
    const page = await openNewMoment(openApp, await api.createClub(), file);
    await page.getByLabel("Caption (optional)").fill("Match point");

    await page.getByRole("button", { name: "Post moment" }).click();

    await expect(getVisibleText(page, message).first()).toBeVisible();
    await expect(page.getByLabel("Caption (optional)")).toHaveValue("Match point");
  });
}

test("a pinch enlarges the photo in the viewer", async ({ api, openApp }) => {
  const { page, photo } = await openPhotoViewer(api, openApp);
  const { width } = await photo.boundingBox();
  const distances = [20, 30, 45, 60, 80, 100, 130, 160];

  await performTouchGesture(
    page,
    distances.map((distance) => [
      [195 - distance, 420],
      [195 + distance, 420],
    ]),
  );

  await expect.poll(async () => (await photo.boundingBox()).width).toBeGreaterThan(width * 1.5);
});

test("a swipe down closes the viewer", async ({ api, openApp }) => {
  const { page } = await openPhotoViewer(api, openApp);

  await performTouchGesture(
    page,
    [300, 330, 380, 450, 520, 600].map((y) => [[195, y]]),
  );

  await expect(page.getByRole("dialog")).toHaveCount(0);
});

test("a reported moment that a manager removes leaves the feed", async ({ api, openApp }) => {
  const { club, manager, players } = await api.createClub({
    playerNames: ["Omar Haddad", "Dana Amir"],
  });
  await createMoment(api, club, players[0], { caption: "Rackets for sale" });
  const page = await openApp(players[1], `/${club.id}/feed`);
  await page.getByRole("button", { name: "More options" }).click();
  await page.getByRole("button", { name: "Report" }).click();
  await page.getByRole("radio", { name: "Spam or advertising" }).click();
  await page.getByRole("button", { name: "Send report" }).click();
  const managerPage = await openApp(manager, `/${club.id}/reports`);
  await expect(managerPage.getByText("Reported by Dana Amir")).toBeVisible();

  await managerPage.getByRole("button", { name: "Remove" }).click();
  await confirmDialog(managerPage, "Remove");

  await expect(managerPage.getByText("Nothing to review")).toBeVisible();
  await expect(page.getByText("No moments yet")).toBeVisible();
});

test("blocking a member hides their moments until they are unblocked", async ({ api, openApp }) => {
  const { club, manager, players } = await api.createClub({ playerNames: ["Dana Amir"] });
  await createMoment(api, club, manager);
  const page = await openApp(players[0], `/${club.id}/feed`);

  await page.getByRole("button", { name: "More options" }).click();
  await page.getByRole("button", { name: "Block Maya" }).click();
  await confirmDialog(page, "Block");
  await expect(page.getByText("No moments yet")).toBeVisible();
  await page.getByRole("tab", { name: "Me", exact: true }).click();
  await page.getByRole("button", { name: "Blocked members" }).click();
  await page.getByRole("button", { name: "Unblock Maya Levi" }).click();
  await page.getByRole("button", { name: "Back" }).click();
  await page.getByRole("tab", { name: "Feed" }).click();

  await expect(page.getByRole("button", { name: "Photo by Maya Levi" })).toBeVisible();
});

import { createPrivateChat, getComposer, getSendStateIcon, recordVoice } from "../support/chat";
import { expect, getVisibleText, test } from "../support/fixtures";

async function sendVoiceOffline(page) {
  await expect(getComposer(page)).toBeVisible();
  await page.context().setOffline(true);
  await expect(getVisibleText(page, "Offline · messages will send")).toBeVisible();
  await recordVoice(page);
  await page.getByRole("button", { name: "Send", exact: true }).click();
  await expect(getSendStateIcon(page, "Waiting to send")).toBeVisible();
}

/** Playback shows the elapsed time in place of the duration, which is two seconds or more. */
async function expectVoiceToPlay(page) {
  await page.getByRole("button", { name: "Play voice message" }).click();
  await page.getByRole("article").getByText("0:01").waitFor();
}

test("a voice message recorded offline plays at once, is queued, and is sent on reconnect", async ({
  api,
  openApp,
}) => {
  const { dana, omar, roomPath, getMessagePage } = await createPrivateChat(api);
  const page = await openApp(dana, roomPath);

  await sendVoiceOffline(page);
  await expectVoiceToPlay(page);
  expect((await getMessagePage(omar)).items).toEqual([]);
  await page.context().setOffline(false);

  await expect(getSendStateIcon(page, "Sent")).toBeVisible();
  expect((await getMessagePage(omar)).items).toMatchObject([{ type: "voice" }]);
  await expectVoiceToPlay(await openApp(omar, roomPath));
});

test("a queued voice message survives a restart of the app", async ({ api, openApp }) => {
  const { club, dana, omar, roomPath, getMessagePage } = await createPrivateChat(api);
  const page = await openApp(dana, roomPath);
  await sendVoiceOffline(page);

  await page.goto("about:blank");
  await page.context().setOffline(false);
  await page.goto(`/${club.id}/me`);

  await expect
    .poll(async () => (await getMessagePage(omar)).items)
    .toMatchObject([{ type: "voice" }]);
});

import { createPrivateChat, recordVoice } from "../support/chat";
import { expect } from "../support/fixtures";
import { defineScreenshots } from "../support/screenshots";

defineScreenshots("chat", async ({ club, player, t, openApp, capture }) => {
  const page = await openApp(player, `/${club.id}/chat`);
  const clickButton = (name) => page.getByRole("button", { name }).last().click();
  async function captureSheet(name) {
    await expect(page.getByRole("dialog")).toBeInViewport();
    await capture(page, name);
    await clickButton(t("common.close"));
    await expect(page.getByRole("dialog")).toBeHidden();
  }

  // Read marks would change the demo club's unread counts.
  await page.route("**/read-mark", (route) => route.abort());
  await capture(page, "chat-list");
  await clickButton(t("chat.newMessage"));
  await captureSheet("chat-new-message");
  await clickButton(club.name);
  await capture(page, "chat-club");
  await clickButton(t("chat.messageOptions", { time: "" }).trim());
  await captureSheet("chat-message-actions");
  await clickButton(t("common.back"));
  await clickButton(t("chat.gameTitle", { time: "" }).trim());
  await capture(page, "chat-game");
  await clickButton(t("chat.details"));
  await captureSheet("chat-details");
  await clickButton(t("common.back"));
  await clickButton(/^Omar Haddad/);
  await capture(page, "chat-private");
  await page.context().setOffline(true);
  await recordVoice(page, t("chat.voice.record"));
  await capture(page, "chat-recording", { isLoading: true });
  await page.getByRole("button", { name: t("chat.send"), exact: true }).click();
  await expect(page.getByRole("img", { name: t("chat.sendStates.queued") })).toBeVisible();
  await capture(page, "chat-offline");
});

defineScreenshots("chat states", async ({ api, t, openApp, capture }) => {
  const { club, manager, dana, omar, roomPath, postMessage } = await createPrivateChat(api);
  await capture(await openApp(manager, roomPath), "chat-error");
  const page = await openApp(dana, `/${club.id}/chat`);
  await capture(page, "chat-list-empty");
  await page.goto(roomPath);
  await capture(page, "chat-empty");

  await postMessage(omar, "Send me the picture from last night?");
  await page.getByRole("button", { name: t("chat.messageOptions", { time: "" }).trim() }).click();
  await page.getByRole("button", { name: t("chat.reply") }).click();
  await expect(page.getByRole("dialog")).toBeHidden();
  for (const [name, file] of Object.entries({
    "chat-photo": "assets/icon.png",
    "chat-failed": { name: "notes.mp4", mimeType: "video/mp4", buffer: Buffer.from("Text") },
  })) {
    await page.getByRole("button", { name: t("chat.attach") }).click();
    const fileChooser = page.waitForEvent("filechooser");
    await page.getByRole("button", { name: t("media.library") }).click();
    await (await fileChooser).setFiles(file);
    await page.getByPlaceholder(t("chat.addCaption")).fill("Here it is");
    await capture(page, `${name}-composer`);
    await page.getByRole("button", { name: t("chat.send"), exact: true }).click();
    await expect(page.getByRole("img", { name: t("chat.sendStates.queued") })).toBeHidden();
    await capture(page, name);
  }
});

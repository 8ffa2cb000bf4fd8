import path from "node:path";
import {
  chooseMessageAction,
  createPrivateChat,
  getBubble,
  getComposer,
  getSendStateIcon,
  recordVoice,
  sendText,
} from "./support/chat";
import { ROOT_DIRECTORY } from "./support/exportPreview";
import { confirmDialog, expect, getVisibleText, test } from "./support/fixtures";

async function attachFile(page, file) {
  await page.getByRole("button", { name: "Add a photo or video" }).click();
  const fileChooser = page.waitForEvent("filechooser");
  await page
    .getByRole("dialog")
    .getByRole("button", { name: /library/i })
    .click();
  await (await fileChooser).setFiles(file);
  await expect(page.getByRole("button", { name: "Remove attachment" })).toBeVisible();
}

test("a new message reaches its recipient's list, and reading it shows the sender", async ({
  api,
  openApp,
}) => {
  const { club, dana, omar } = await createPrivateChat(api);
  const omarPage = await openApp(omar, `/${club.id}/chat`);
  const danaPage = await openApp(dana, `/${club.id}/chat`);

  await danaPage.getByRole("button", { name: "New message" }).click();
  await danaPage.getByRole("button", { name: "Omar Haddad" }).click();
  await sendText(danaPage, "Rematch?");
  await omarPage.getByRole("button", { name: /Dana Amir.*Rematch\?.*1 unread message/ }).click();

  await expect(getSendStateIcon(getBubble(danaPage, "Rematch?"), "Read")).toBeVisible();
});

test("a reconnect brings the messages that were missed", async ({ api, openApp }) => {
  const { dana, omar, roomPath, postMessage } = await createPrivateChat(api);
  await postMessage(omar, "Before");
  const page = await openApp(dana, roomPath);
  await expect(getBubble(page, "Before")).toBeVisible();
  await page.context().setOffline(true);
  await expect(getVisibleText(page, "Offline")).toBeVisible();
  await postMessage(omar, "Missed");

  const response = page.waitForResponse(/afterRevision=1/);
  await page.context().setOffline(false);

  expect((await (await response).json()).items).toMatchObject([{ body: "Missed" }]);
  await expect(getBubble(page, "Missed")).toBeVisible();
});

test("200 queued messages arrive once and in order although acks are lost", async ({
  api,
  openApp,
}) => {
  test.slow();
  const { club, dana, omar, roomPath, getMessagePage } = await createPrivateChat(api);
  const { conversation } = await getMessagePage(dana);
  const createdAt = await api.getLocalTime();
  const queuedMessages = Array.from({ length: 200 }, (_, index) => ({
    id: crypto.randomUUID(),
    conversationId: conversation.id,
    body: `Message ${index + 1}`,
    attachment: null,
    replyTo: null,
    createdAt,
  }));
  const page = await openApp(dana, `/${club.id}/me`);
  let ackCount = 0;
  await page.routeWebSocket(/\/ws$/, (socket) => {
    socket.connectToServer().onMessage((frame) => {
      const isAck = JSON.parse(String(frame)).type === "ack";
      ackCount += isAck ? 1 : 0;
      return isAck && ackCount % 25 === 0 ? socket.close() : socket.send(frame);
    });
  });
  await page.evaluate(
    ([key, value]) => localStorage.setItem(key, value),
    [`user:${dana.id}:chatQueue`, JSON.stringify(queuedMessages)],
  );

  await page.goto(roomPath);

  await expect(getSendStateIcon(getBubble(page, "Message 200"), "Sent")).toBeVisible({
    timeout: 400_000,
  });
  const { items } = await getMessagePage(omar, "?afterRevision=0");
  expect(items.map(({ body }) => body).reverse()).toEqual(queuedMessages.map(({ body }) => body));
  expect(ackCount).toBeGreaterThan(200);
});

test("an older page loads without moving the messages on screen", async ({ api, openApp }) => {
  const { dana, omar, roomPath, postMessage } = await createPrivateChat(api);
  for (let messageNumber = 1; messageNumber <= 70; messageNumber += 1) {
    await postMessage(omar, `Message ${messageNumber}.`);
  }
  const page = await openApp(dana, roomPath);
  const heldRequest = new Promise((resolve) => void page.route(/cursor=/, resolve));
  await expect(getBubble(page, "Message 70.")).toBeInViewport();
  await page.mouse.move(300, 400);
  await expect(async () => {
    await page.mouse.wheel(0, -3000);
    await expect(getBubble(page, "Message 32.")).toBeInViewport({ ratio: 1, timeout: 1000 });
  }).toPass();
  const getOffset = async () => Math.round((await getBubble(page, "Message 35.").boundingBox()).y);
  const initialOffset = await getOffset();

  await (await heldRequest).continue();

  await expect(getBubble(page, "Message 31.")).toBeAttached();
  await expect.poll(getOffset).toBe(initialOffset);
});

test("a photo with a caption opens full screen for its recipient", async ({ api, openApp }) => {
  const { dana, omar, roomPath } = await createPrivateChat(api);
  const danaPage = await openApp(dana, roomPath);
  await attachFile(danaPage, path.join(ROOT_DIRECTORY, "assets/icon.png"));
  await sendText(danaPage, "Match point");

  const omarPage = await openApp(omar, roomPath);
  await getBubble(omarPage, "Match point").getByRole("button", { name: "Photo" }).click();

  await expect(omarPage.getByRole("dialog").getByText("Match point")).toBeVisible();
});

test("a refused upload shows its reason with Retry", async ({ api, openApp }) => {
  const { dana, roomPath } = await createPrivateChat(api);
  const page = await openApp(dana, roomPath);
  await attachFile(page, { name: "notes.mp4", mimeType: "video/mp4", buffer: Buffer.from("Text") });

  await sendText(page, "Watch this");

  await expect(getSendStateIcon(page, "Not sent")).toBeVisible();
  await expect(page.getByRole("alert")).toContainText("file");
  await expect(page.getByRole("button", { name: "Retry" })).toBeVisible();
});

test("a discarded recording is not sent", async ({ api, openApp }) => {
  const { dana, roomPath, getMessagePage } = await createPrivateChat(api);
  const page = await openApp(dana, roomPath);
  await recordVoice(page);

  await page.getByRole("button", { name: "Discard recording" }).click();
  await sendText(page, "Never mind");

  await expect(getSendStateIcon(getBubble(page, "Never mind"), "Sent")).toBeVisible();
  expect((await getMessagePage(dana)).items).toMatchObject([{ type: "text" }]);
});

test("a deleted message disappears from the other phone", async ({ api, openApp }) => {
  const { dana, omar, roomPath, postMessage } = await createPrivateChat(api);
  await postMessage(dana, "Wrong chat");
  const omarPage = await openApp(omar, roomPath);
  await expect(getBubble(omarPage, "Wrong chat")).toBeVisible();
  const danaPage = await openApp(dana, roomPath);

  await chooseMessageAction(danaPage, "Wrong chat", "Delete");
  await confirmDialog(danaPage, "Delete");

  await expect(omarPage.getByRole("article")).toHaveText([/This message was deleted/]);
});

test("a reported message reaches the manager", async ({ api, openApp }) => {
  const { club, manager, dana, omar, roomPath, postMessage } = await createPrivateChat(api);
  await postMessage(omar, "Buy my rackets");
  const page = await openApp(dana, roomPath);

  await chooseMessageAction(page, "Buy my rackets", "Report");
  await page.getByRole("radio", { name: /spam/i }).click();
  await page.getByRole("button", { name: "Send report" }).click();

  await expect
    .poll(async () => (await api.request(manager, "GET", `/clubs/${club.id}/reports`)).items)
    .toHaveLength(1);
});

test("a block hides a member's messages until it is lifted", async ({ api, openApp }) => {
  const { dana, omar, roomPath, postMessage } = await createPrivateChat(api);
  await postMessage(omar, "Buy my rackets");
  const page = await openApp(dana, roomPath);

  await chooseMessageAction(page, "Buy my rackets", "Block Omar Haddad");
  await confirmDialog(page, "Block");
  await expect(page.getByRole("article")).toHaveCount(0);
  await page.getByRole("button", { name: "Unblock" }).click();

  await expect(getBubble(page, "Buy my rackets")).toBeVisible();
});

test("a draft survives a restart", async ({ api, openApp }) => {
  const { dana, roomPath } = await createPrivateChat(api);
  const page = await openApp(dana, roomPath);
  await getComposer(page).fill("See you at");

  await page.reload();

  await expect(getComposer(page)).toHaveValue("See you at");
});

test("a game's chat opens from the game", async ({ api, openApp }) => {
  const setup = await createPrivateChat(api);
  const game = await api.createGame(setup, { lineup: setup.players });
  const danaPage = await openApp(setup.dana, `/${setup.club.id}/game/${game.id}`);

  await danaPage.getByRole("button", { name: "Open chat" }).click();
  await sendText(danaPage, "Court is dry");

  const omarPage = await openApp(setup.omar, `/${setup.club.id}/chat`);
  await expect(omarPage.getByRole("button", { name: /^Game.*Court is dry/ })).toBeVisible();
});

test("a profile's Message opens the chat, which can be muted", async ({ api, openApp }) => {
  const { club, dana, omar, getMessagePage } = await createPrivateChat(api);
  const page = await openApp(dana, `/${club.id}/player/${omar.id}`);

  await page.getByRole("button", { name: "Message", exact: true }).click();
  await page.getByRole("button", { name: /Omar Haddad.*Level/ }).click();
  await page.getByRole("switch", { name: "Mute notifications" }).click();

  await expect.poll(async () => (await getMessagePage(dana)).conversation.isMuted).toBe(true);
});

import { addSeconds } from "date-fns";
import { describe, expect, it } from "vitest";
import {
  createClubChat,
  createPrivateChat,
  deleteMessage,
  insertBlock,
  muteConversation,
  sendText,
  setReadMark,
} from "../../../test/chatFactories.ts";
import { listNotifications } from "../../../test/factories.ts";
import { clock, runJobs, START_TIME } from "../../../test/testServer.ts";

async function listUnreadNotifications(user) {
  await runJobs();
  const notifications = await listNotifications(user, "chat_message");
  return notifications.filter(({ isRead }) => !isRead);
}

describe("chat notifications", () => {
  it("name the sender and link to a private conversation", async () => {
    const { club, sender, recipient, conversation } = await createPrivateChat();

    await sendText(sender, conversation, "Rematch?");

    expect(await listUnreadNotifications(recipient)).toMatchObject([
      { title: "Player 1", body: "Rematch?", link: `/${club.id}/conversation/${conversation.id}` },
    ]);
  });

  it("of a private conversation do not reach a manager", async () => {
    const { manager, sender, conversation } = await createPrivateChat();

    await sendText(sender, conversation);

    expect(await listUnreadNotifications(manager)).toEqual([]);
  });

  it("of the club's chat reach everyone but the sender", async () => {
    const { manager, players, conversation } = await createClubChat();

    await sendText(manager, conversation, "Courts are dry");

    expect(await listUnreadNotifications(players[1])).toMatchObject([
      { title: "Riverside", body: "Maya Levi: Courts are dry" },
    ]);
    expect(await listUnreadNotifications(manager)).toEqual([]);
  });

  it("are written by a job, not by the sender's request", async () => {
    const { manager, players, conversation } = await createClubChat();

    await sendText(manager, conversation);

    expect(await listNotifications(players[0], "chat_message")).toEqual([]);
  });

  it("skip a muted conversation", async () => {
    const { sender, recipient, conversation } = await createPrivateChat();
    await muteConversation(recipient, conversation);

    await sendText(sender, conversation);

    expect(await listUnreadNotifications(recipient)).toEqual([]);
  });

  it("skip the open conversation", async () => {
    const { sender, recipient, conversation } = await createPrivateChat();
    await setReadMark(recipient, conversation, { sequence: 0, isOpen: true });

    await sendText(sender, conversation);

    expect(await listUnreadNotifications(recipient)).toEqual([]);
  });

  it("resume when the app stops renewing the open mark", async () => {
    const { sender, recipient, conversation } = await createPrivateChat();
    await setReadMark(recipient, conversation, { sequence: 0, isOpen: true });
    clock.setNow(addSeconds(START_TIME, 61));

    await sendText(sender, conversation);

    expect(await listUnreadNotifications(recipient)).toHaveLength(1);
  });

  it("skip a member who blocked the sender", async () => {
    const { players, conversation } = await createClubChat();
    await insertBlock(players[1], players[0]);

    await sendText(players[0], conversation);

    expect(await listUnreadNotifications(players[1])).toEqual([]);
  });

  it("are cleared by a read mark", async () => {
    const { sender, recipient, conversation } = await createPrivateChat();
    await sendText(sender, conversation);
    await runJobs();

    await setReadMark(recipient, conversation, { sequence: 1 });

    expect(await listUnreadNotifications(recipient)).toEqual([]);
  });

  it("are deleted with their message", async () => {
    const { sender, recipient, conversation } = await createPrivateChat();
    const message = await sendText(sender, conversation);
    await runJobs();

    await deleteMessage(sender, message);

    expect(await listNotifications(recipient, "chat_message")).toEqual([]);
  });
});

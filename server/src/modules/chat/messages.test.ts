import { randomUUID } from "node:crypto";
import { describe, expect, it } from "vitest";
import {
  createClubChat,
  createPrivateChat,
  deleteMessage,
  insertBlock,
  insertHistory,
  listConversations,
  listMessages,
  postMessage,
  sendText,
} from "../../../test/chatFactories.ts";
import { uploadPhoto } from "../../../test/factories.ts";
import { downloadMedia } from "../../../test/mediaFactories.ts";
import { context } from "../../../test/testServer.ts";
import { MAX_DELTA_SIZE, MESSAGE_PAGE_SIZE } from "./messageQueries.ts";
import { deleteUserMessages } from "./service.ts";

const getBodies = (page) => page.items.map(({ body }) => body);

describe("sending a message", () => {
  it("stores text as typed", async () => {
    const { sender, recipient, conversation } = await createPrivateChat();
    const body = '=1+1 <b>"שלום"</b> 🎾\n{{name}}';

    await sendText(sender, conversation, body);

    expect(getBodies(await listMessages(recipient, conversation))).toEqual([body]);
  });

  it.each([
    ["  \n", { field: "body", code: "required" }],
    ["a".repeat(4001), { field: "body", code: "too_long", limit: 4000 }],
  ])("names the reason for a refused body (%#)", async (body, expectedError) => {
    const { sender, conversation } = await createPrivateChat();

    const response = await postMessage(sender, conversation, { body });

    expect(response.body.details.fields).toEqual([expectedError]);
  });

  it("takes its type from the upload", async () => {
    const { sender, conversation } = await createPrivateChat();
    const photo = await uploadPhoto(sender);

    const response = await postMessage(sender, conversation, { mediaUrl: photo.url });

    expect(response.body).toMatchObject({ type: "photo", media: { id: photo.id } });
  });

  it("refuses another user's upload", async () => {
    const { sender, recipient, conversation } = await createPrivateChat();
    const photo = await uploadPhoto(recipient);

    expect((await postMessage(sender, conversation, { mediaUrl: photo.url })).status).toBe(403);
  });

  it("stores one message for concurrent sends of one id", async () => {
    const { sender, conversation } = await createPrivateChat();
    const input = { id: randomUUID(), body: "Once" };

    await Promise.all([1, 2, 3].map(() => postMessage(sender, conversation, input).expect(201)));

    expect(getBodies(await listMessages(sender, conversation))).toEqual(["Once"]);
  });

  it("refuses the id of another user's message", async () => {
    const { sender, recipient, conversation } = await createPrivateChat();
    const { id } = await sendText(sender, conversation);

    expect((await postMessage(recipient, conversation, { id, body: "Mine" })).status).toBe(409);
  });

  it("numbers concurrent messages without gaps", async () => {
    const { players, conversation } = await createClubChat({ playerCount: 8 });

    const messages = await Promise.all(players.map((player) => sendText(player, conversation)));

    expect(messages.map(({ sequence }) => sequence).sort()).toEqual([1, 2, 3, 4, 5, 6, 7, 8]);
  });

  it("quotes the message that it replies to", async () => {
    const { sender, recipient, conversation } = await createPrivateChat();
    const { id } = await sendText(sender, conversation, "Rematch?");

    const response = await postMessage(recipient, conversation, { body: "Yes", replyToId: id });

    expect(response.body.replyTo).toMatchObject({ id, body: "Rematch?" });
  });

  it("cannot quote a message of another conversation", async () => {
    const { club, manager, sender, conversation } = await createPrivateChat();
    const { id } = await sendText(sender, conversation);
    const [clubChat] = (await listConversations(manager, club)).items;

    expect((await postMessage(manager, clubChat, { body: "?", replyToId: id })).status).toBe(404);
  });
});

describe("listing messages", () => {
  it("continues with older messages at the cursor", async () => {
    const { sender, conversation } = await createPrivateChat();
    await insertHistory(sender, conversation, MESSAGE_PAGE_SIZE + 2);
    const { nextCursor } = await listMessages(sender, conversation);

    const olderPage = await listMessages(sender, conversation, { cursor: nextCursor });

    expect(getBodies(olderPage)).toEqual(["2", "1"]);
  });

  it("returns exactly the messages and deletions after a revision", async () => {
    const { sender, recipient, conversation } = await createPrivateChat();
    const deletedMessage = await sendText(sender, conversation, "Deleted later");
    await sendText(sender, conversation, "Already seen");
    const { revision } = await listMessages(recipient, conversation);
    await sendText(sender, conversation, "Missed");
    await deleteMessage(sender, deletedMessage);

    const delta = await listMessages(recipient, conversation, { afterRevision: revision });

    expect(delta.items).toMatchObject([{ id: deletedMessage.id }, { body: "Missed" }]);
  });

  it("returns the newest page when too much was missed", async () => {
    const { sender, conversation } = await createPrivateChat();
    await insertHistory(sender, conversation, MAX_DELTA_SIZE + 1);

    const page = await listMessages(sender, conversation, { afterRevision: 0 });

    expect([page.isDelta, page.items.length]).toEqual([false, MESSAGE_PAGE_SIZE]);
  });
});

describe("deleting a message", () => {
  it("erases its text and media for everyone", async () => {
    const { sender, recipient, conversation } = await createPrivateChat();
    const mediaUrl = (await uploadPhoto(sender)).url;
    const { body: message } = await postMessage(sender, conversation, { body: "Oops", mediaUrl });

    await deleteMessage(sender, message);

    const { items } = await listMessages(recipient, conversation);
    expect(items).toMatchObject([{ isDeleted: true, body: "", media: null, allowedActions: [] }]);
  });

  it("revokes the address of its media", async () => {
    const { sender, conversation } = await createPrivateChat();
    const mediaUrl = (await uploadPhoto(sender)).url;
    const { body: message } = await postMessage(sender, conversation, { mediaUrl });

    await deleteMessage(sender, message);

    expect((await downloadMedia(message.media.url)).status).toBe(404);
  });

  it("erases its quote in a reply", async () => {
    const { sender, recipient, conversation } = await createPrivateChat();
    const message = await sendText(sender, conversation);
    await postMessage(recipient, conversation, { body: "Yes", replyToId: message.id });
    const { revision } = await listMessages(recipient, conversation);

    await deleteMessage(sender, message);

    const { items } = await listMessages(recipient, conversation, { afterRevision: revision });
    expect(items.find(({ replyTo }) => replyTo).replyTo).toMatchObject({
      isDeleted: true,
      body: "",
    });
  });

  it("is refused to anyone but its sender", async () => {
    const { sender, recipient, conversation } = await createPrivateChat();
    const message = await sendText(sender, conversation);

    expect((await deleteMessage(recipient, message)).status).toBe(403);
  });

  it("covers only the messages of a deleted account", async () => {
    const { sender, recipient, conversation } = await createPrivateChat();
    await sendText(sender, conversation, "Erased");
    await sendText(recipient, conversation, "Kept");

    await deleteUserMessages(context, sender.id);

    expect(getBodies(await listMessages(recipient, conversation))).toEqual(["Kept", ""]);
  });
});

describe("a block", () => {
  it("hides the blocked member's messages from the blocker only", async () => {
    const { manager, players, conversation } = await createClubChat();
    await sendText(players[0], conversation);

    await insertBlock(players[1], players[0]);

    expect((await listMessages(players[1], conversation)).items).toHaveLength(0);
    expect((await listMessages(manager, conversation)).items).toHaveLength(1);
  });

  it("keeps the blocked member's messages out of the list", async () => {
    const { club, players, conversation } = await createClubChat();
    await sendText(players[0], conversation);

    await insertBlock(players[1], players[0]);

    const { items } = await listConversations(players[1], club);
    expect(items).toMatchObject([{ lastMessage: null, unreadCount: 0 }]);
  });

  it("stops private messages in both directions", async () => {
    const { sender, recipient, conversation } = await createPrivateChat();
    await insertBlock(recipient, sender);

    const fromBlocked = await postMessage(sender, conversation, { body: "Hello" });
    const fromBlocker = await postMessage(recipient, conversation, { body: "Hello" });

    expect(fromBlocked.body.code).toBe("recipient_unavailable");
    expect(fromBlocker.body.code).toBe("blocked_by_viewer");
  });
});

import { randomUUID } from "node:crypto";
import { describe, expect, it, vi } from "vitest";
import {
  createPrivateChat,
  listConversations,
  listMessages,
  sendText,
  setReadMark,
} from "../../../test/chatFactories.ts";
import { connectSocket } from "../../../test/socketClient.ts";

const WAIT_OPTIONS = { timeout: 30_000, interval: 5 };

function listAckIds(client) {
  return client.frames.filter(({ type }) => type === "ack").map(({ id }) => id);
}

/** Sends every frame at once, then drops the connection and all acks after the first `ackCount`. */
async function sendUntilDisconnected(user, frames, ackCount) {
  const client = await connectSocket(user);
  frames.forEach(client.sendFrame);
  const expectedCount = Math.min(ackCount, frames.length);
  await vi.waitUntil(() => listAckIds(client).length >= expectedCount, WAIT_OPTIONS);
  client.socket.terminate();
  return frames.slice(expectedCount);
}

describe("the message frame", () => {
  it("is acknowledged with the id of the message", async () => {
    const { sender, conversation } = await createPrivateChat();
    const client = await connectSocket(sender);

    client.sendFrame({ type: "message", conversationId: conversation.id, body: "Hello" });

    const ack = await client.waitForFrame("ack");
    expect((await listMessages(sender, conversation)).items).toMatchObject([{ id: ack.id }]);
  });

  it("is refused with its id and the reason", async () => {
    const { manager, conversation } = await createPrivateChat();
    const client = await connectSocket(manager);
    const id = randomUUID();

    client.sendFrame({ type: "message", id, conversationId: conversation.id, body: "Hello" });

    expect(await client.waitForFrame("error")).toMatchObject({ id, code: "not_in_conversation" });
  });

  it("stores 200 messages once and in order across forced disconnects", async () => {
    const { sender, recipient, conversation } = await createPrivateChat();
    const frames = Array.from({ length: 200 }, (_, index) => ({
      type: "message",
      id: randomUUID(),
      conversationId: conversation.id,
      body: `Message ${index + 1}`,
    }));
    const receivedMessages = new Map();
    let revision = 0;

    let unacknowledgedFrames = frames;
    while (unacknowledgedFrames.length > 0) {
      unacknowledgedFrames = await sendUntilDisconnected(sender, unacknowledgedFrames, 23);
      const delta = await listMessages(recipient, conversation, { afterRevision: revision });
      delta.items.forEach((message) => receivedMessages.set(message.sequence, message.body));
      revision = delta.revision;
    }

    const expectedMessages = new Map(frames.map(({ body }, index) => [index + 1, body]));
    expect(receivedMessages).toEqual(expectedMessages);
  }, 120_000);
});

describe("chat events", () => {
  it("announce a message to its recipient", async () => {
    const { sender, recipient, conversation } = await createPrivateChat();
    const client = await connectSocket(recipient);

    const message = await sendText(sender, conversation);

    expect(await client.waitForFrame("message.new")).toMatchObject({
      conversationId: conversation.id,
      messageId: message.id,
    });
  });

  it("tell the sender that a message was read", async () => {
    const { sender, recipient, conversation } = await createPrivateChat();
    await sendText(sender, conversation);
    const client = await connectSocket(sender);

    await setReadMark(recipient, conversation, { sequence: 1 });

    const event = await client.waitForFrame("message.read");
    expect(event).toMatchObject({ userId: recipient.id, sequence: 1 });
  });

  it("of a private conversation do not reach a manager", async () => {
    const { club, manager, sender, conversation } = await createPrivateChat();
    const [clubChat] = (await listConversations(manager, club)).items;
    const client = await connectSocket(manager);

    await sendText(sender, conversation);
    await sendText(sender, clubChat);

    expect((await client.waitForFrame("message.new")).conversationId).toBe(clubChat.id);
  });
});

import { ApiError, createNetworkError } from "@/api/errors";
import "@/i18n/language";
import { createStore } from "@/lib/store";
import { createSendQueue } from "../queue/sendQueue";

const VOICE = { type: "voice", uri: "file:///voice.m4a" };

function buildMessage(id, overrides = {}) {
  return { id, conversationId: "conversation-1", body: id, attachment: null, ...overrides };
}

/** `receivedIds` lists every frame that reached the server. */
function createAdapter({ isConnected = true } = {}) {
  let storedMessages = [];
  const receivedIds = [];
  return {
    receivedIds,
    connectionStore: createStore(isConnected),
    loadMessages: async () => storedMessages,
    saveMessages: async (messages) => void (storedMessages = messages),
    uploadAttachment: jest.fn(async () => "https://example.com/media/1"),
    deleteAttachment: jest.fn(async () => undefined),
    sendMessage: jest.fn(async ({ id }) => void receivedIds.push(id)),
    onStorageError: jest.fn(),
  };
}

function startQueue(adapter, messages = []) {
  const queue = createSendQueue(adapter);
  const stopSending = queue.startSending();
  messages.forEach(queue.addMessage);
  return { ...queue, stopSending };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it("sends what was queued offline, in order, on reconnect", async () => {
  const adapter = createAdapter({ isConnected: false });
  startQueue(adapter, [buildMessage("a", { attachment: VOICE }), buildMessage("b")]);
  await jest.runAllTimersAsync();

  adapter.connectionStore.setValue(true);
  await jest.runAllTimersAsync();

  expect(adapter.receivedIds).toEqual(["a", "b"]);
});

it("sends the stored messages before new ones after a restart", async () => {
  const adapter = createAdapter({ isConnected: false });
  const firstQueue = startQueue(adapter, [buildMessage("a")]);
  await jest.runAllTimersAsync();
  firstQueue.stopSending();
  adapter.connectionStore.setValue(true);

  startQueue(adapter, [buildMessage("b")]);
  await jest.runAllTimersAsync();

  expect(adapter.receivedIds).toEqual(["a", "b"]);
});

it("forgets a message and its file after the ack", async () => {
  const adapter = createAdapter();

  startQueue(adapter, [buildMessage("a", { attachment: VOICE })]);
  await jest.runAllTimersAsync();

  expect(await adapter.loadMessages()).toEqual([]);
  expect(adapter.deleteAttachment).toHaveBeenCalledWith(VOICE);
});

it("waits longer after each network failure", async () => {
  const adapter = createAdapter();
  adapter.sendMessage.mockRejectedValue(createNetworkError("No ack"));
  jest.spyOn(Math, "random").mockReturnValue(1);

  startQueue(adapter, [buildMessage("a")]);
  await jest.advanceTimersByTimeAsync(1000 + 2000 + 4000 + 7999);

  expect(adapter.sendMessage).toHaveBeenCalledTimes(4);
  jest.restoreAllMocks();
});

it("does not upload a file again after a lost ack", async () => {
  const adapter = createAdapter();
  adapter.sendMessage.mockRejectedValueOnce(createNetworkError("No ack"));

  startQueue(adapter, [buildMessage("a", { attachment: VOICE })]);
  await jest.runAllTimersAsync();

  expect(adapter.receivedIds).toEqual(["a"]);
  expect(adapter.uploadAttachment).toHaveBeenCalledTimes(1);
});

describe("a refused message", () => {
  async function queueRefusedUpload() {
    const adapter = createAdapter();
    const refusal = new ApiError(413, { code: "too_large", message: "" });
    adapter.uploadAttachment.mockRejectedValueOnce(refusal);
    const queue = startQueue(adapter, [
      buildMessage("a", { attachment: VOICE }),
      buildMessage("b"),
    ]);
    await jest.runAllTimersAsync();
    return { adapter, queue };
  }

  it("keeps its reason and lets later messages through", async () => {
    const { adapter, queue } = await queueRefusedUpload();

    expect(queue.messageStore.getValue()).toMatchObject([
      { id: "a", failureReason: "That’s too large to send." },
    ]);
    expect(adapter.receivedIds).toEqual(["b"]);
  });

  it("is sent by Retry", async () => {
    const { adapter, queue } = await queueRefusedUpload();

    queue.retryMessage("a");
    await jest.runAllTimersAsync();

    expect(adapter.receivedIds).toEqual(["b", "a"]);
  });
});

describe("during an upload", () => {
  async function startSlowUpload() {
    const adapter = createAdapter();
    adapter.uploadAttachment.mockImplementation((_attachment, onProgress) => {
      onProgress(0.4);
      return new Promise((resolve) => setTimeout(resolve, 60_000, "https://example.com/media/1"));
    });
    const queue = startQueue(adapter, [buildMessage("a", { attachment: VOICE })]);
    await jest.advanceTimersByTimeAsync(1000);
    return { adapter, queue };
  }

  it("reports the progress", async () => {
    const { queue } = await startSlowUpload();

    expect(queue.progressStore.getValue()).toEqual({ a: 0.4 });
  });

  it("holds back the same conversation only", async () => {
    const { adapter, queue } = await startSlowUpload();

    queue.addMessage(buildMessage("b"));
    queue.addMessage(buildMessage("c", { conversationId: "conversation-2" }));
    await jest.runAllTimersAsync();

    expect(adapter.receivedIds).toEqual(["c", "a", "b"]);
  });

  it("does not send a message that was deleted", async () => {
    const { adapter, queue } = await startSlowUpload();

    queue.removeMessage("a");
    await jest.runAllTimersAsync();

    expect(adapter.receivedIds).toEqual([]);
  });
});

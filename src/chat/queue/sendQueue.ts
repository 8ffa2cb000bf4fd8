import { ApiError, getErrorMessage, isRetryableError } from "@/api/errors";
import { createStore, type Store } from "@/lib/store";
import { getBackoffDelay } from "@/realtime";
import type { Attachment, QueuedMessage } from "../types";

export type QueueAdapter = {
  connectionStore: Store<boolean>;
  loadMessages(): Promise<QueuedMessage[]>;
  saveMessages(messages: QueuedMessage[]): Promise<void>;
  /** Resolves with the `mediaUrl` of the upload. */
  uploadAttachment(attachment: Attachment, onProgress: (fraction: number) => void): Promise<string>;
  deleteAttachment(attachment: Attachment): Promise<void>;
  /** Resolves with the server's ack. */
  sendMessage(message: QueuedMessage): Promise<void>;
  onStorageError(error: unknown): void;
};

export type SendQueue = {
  messageStore: Store<QueuedMessage[]>;
  /** The uploaded fraction of each message that is uploading, by id. */
  progressStore: Store<Record<string, number | undefined>>;
  /** Restores the stored messages, and sends until the returned function is called. */
  startSending(): () => void;
  addMessage(message: QueuedMessage): void;
  retryMessage(messageId: string): void;
  removeMessage(messageId: string): void;
};

/** A lapsed subscription is not the message's fault: it is sent once access returns. */
function isTemporaryFailure(error: unknown): boolean {
  return isRetryableError(error) || (error instanceof ApiError && error.status === 402);
}

/** Sends each conversation's messages in order, one at a time, and keeps them until their ack. */
export function createSendQueue(adapter: QueueAdapter): SendQueue {
  const messageStore = createStore<QueuedMessage[]>([]);
  const progressStore = createStore<Record<string, number | undefined>>({});
  const sendingConversationIds = new Set<string>();
  const failureCounts = new Map<string, number>();
  const retryTimers = new Map<string, ReturnType<typeof setTimeout>>();
  let storageTask = Promise.resolve();
  let isRunning = false;

  /** Storage operations run in order, so an earlier state never overwrites a later one. */
  function runStorageTask(task: () => Promise<void>): void {
    storageTask = storageTask.then(task).catch(adapter.onStorageError);
  }

  function setMessages(messages: QueuedMessage[]): void {
    messageStore.setValue(messages);
    runStorageTask(async () => {
      if (isRunning) {
        await adapter.saveMessages(messageStore.getValue());
      }
    });
  }

  function findMessage(messageId: string): QueuedMessage | undefined {
    return messageStore.getValue().find(({ id }) => id === messageId);
  }

  function updateMessage(messageId: string, changes: Partial<QueuedMessage>): void {
    const messages = messageStore.getValue();
    setMessages(messages.map((item) => (item.id === messageId ? { ...item, ...changes } : item)));
  }

  function removeMessage(messageId: string): void {
    const attachment = findMessage(messageId)?.attachment;
    setMessages(messageStore.getValue().filter(({ id }) => id !== messageId));
    if (attachment) {
      runStorageTask(() => adapter.deleteAttachment(attachment));
    }
  }

  async function uploadAttachment(messageId: string, attachment: Attachment): Promise<void> {
    const setProgress = (fraction?: number): void =>
      progressStore.setValue({ ...progressStore.getValue(), [messageId]: fraction });
    setProgress(0);
    try {
      const mediaUrl = await adapter.uploadAttachment(attachment, setProgress);
      updateMessage(messageId, { mediaUrl });
    } finally {
      setProgress(undefined);
    }
  }

  function scheduleRetry(conversationId: string): void {
    const failureCount = failureCounts.get(conversationId) ?? 0;
    failureCounts.set(conversationId, failureCount + 1);
    const timer = setTimeout(() => {
      retryTimers.delete(conversationId);
      void sendConversation(conversationId);
    }, getBackoffDelay(failureCount));
    retryTimers.set(conversationId, timer);
  }

  /** An upload is a step of its own, so a message that is deleted meanwhile is not sent. */
  async function runNextStep(message: QueuedMessage): Promise<void> {
    try {
      if (message.attachment && !message.mediaUrl) {
        await uploadAttachment(message.id, message.attachment);
      } else {
        await adapter.sendMessage(message);
        removeMessage(message.id);
      }
      failureCounts.delete(message.conversationId);
    } catch (error) {
      if (isTemporaryFailure(error)) {
        scheduleRetry(message.conversationId);
      } else {
        updateMessage(message.id, { failureReason: getErrorMessage(error) });
      }
    }
  }

  async function findSendableMessage(conversationId: string): Promise<QueuedMessage | undefined> {
    await storageTask;
    if (!isRunning || !adapter.connectionStore.getValue() || retryTimers.has(conversationId)) {
      return undefined;
    }
    return messageStore
      .getValue()
      .find((message) => message.conversationId === conversationId && !message.failureReason);
  }

  async function sendConversation(conversationId: string): Promise<void> {
    const message = await findSendableMessage(conversationId);
    if (!message || sendingConversationIds.has(conversationId)) {
      return;
    }
    sendingConversationIds.add(conversationId);
    await runNextStep(message);
    sendingConversationIds.delete(conversationId);
    void sendConversation(conversationId);
  }

  function cancelRetries(): void {
    retryTimers.forEach((timer) => clearTimeout(timer));
    retryTimers.clear();
  }

  function sendAllConversations(): void {
    cancelRetries();
    const conversationIds = new Set(messageStore.getValue().map((item) => item.conversationId));
    conversationIds.forEach((conversationId) => void sendConversation(conversationId));
  }

  function startSending(): () => void {
    isRunning = true;
    runStorageTask(async () => {
      const storedMessages = (await adapter.loadMessages()).filter(({ id }) => !findMessage(id));
      messageStore.setValue([...storedMessages, ...messageStore.getValue()]);
      sendAllConversations();
    });
    const unsubscribe = adapter.connectionStore.subscribe(sendAllConversations);
    return () => {
      isRunning = false;
      unsubscribe();
      cancelRetries();
    };
  }

  return {
    messageStore,
    progressStore,
    startSending,
    removeMessage,
    addMessage(message) {
      setMessages([...messageStore.getValue(), message]);
      void sendConversation(message.conversationId);
    },
    retryMessage(messageId) {
      updateMessage(messageId, { failureReason: undefined, mediaUrl: undefined });
      sendAllConversations();
    },
  };
}

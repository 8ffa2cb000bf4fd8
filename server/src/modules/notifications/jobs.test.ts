import { randomUUID } from "node:crypto";
import { describe, expect, it } from "vitest";
import {
  createClub,
  createUser,
  getSuccessBody,
  listNotifications,
} from "../../../test/factories.ts";
import { registerPushToken, sendNotification } from "../../../test/notificationFactories.ts";
import { context, createClient, outbox, runJobs } from "../../../test/testServer.ts";
import { createSession } from "../accounts/service.ts";
import { sendPushJob } from "./jobs.ts";
import { markConversationNotificationsRead } from "./service.ts";

describe("the push job", () => {
  it("sends the text and the link to the registered token", async () => {
    const setup = await createClub();
    const pushToken = await registerPushToken(setup.manager);
    await sendNotification(setup);

    await runJobs();

    expect(outbox.pushMessages).toMatchObject([
      {
        pushToken,
        title: "Title in en",
        body: "Body",
        data: { kind: "game_full", clubId: setup.club.id, link: `/${setup.club.id}/ranking` },
      },
    ]);
  });

  it("reaches each of a user's phones", async () => {
    const setup = await createClub();
    const secondSession = await createSession(context, setup.manager.identifier, "en");
    const tokens = [await registerPushToken(setup.manager), await registerPushToken(secondSession)];
    await sendNotification(setup);

    await runJobs();

    const receivingTokens = outbox.pushMessages.map(({ pushToken }) => pushToken);
    expect(receivingTokens.toSorted()).toEqual(tokens.toSorted());
  });

  it("sends nothing to a phone on which another user has registered since", async () => {
    const setup = await createClub();
    const pushToken = await registerPushToken(setup.manager);
    await registerPushToken(await createUser(), pushToken);
    await sendNotification(setup);

    await runJobs();

    expect(outbox.pushMessages).toEqual([]);
  });

  it("sends nothing after sign-out", async () => {
    const setup = await createClub();
    await registerPushToken(setup.manager);
    await getSuccessBody(createClient(setup.manager).delete("/me/session"));
    await sendNotification(setup);

    await runJobs();

    expect(outbox.pushMessages).toEqual([]);
  });

  it("skips the messages of a conversation that was read meanwhile", async () => {
    const setup = await createClub();
    const [readId, unreadId] = [randomUUID(), randomUUID()];
    await registerPushToken(setup.manager);
    await sendNotification(setup, { kind: "chat_message", conversationId: readId });
    await sendNotification(setup, { kind: "chat_message", conversationId: unreadId });
    await markConversationNotificationsRead(context, setup.manager.id, readId);

    await runJobs();

    expect(outbox.pushMessages).toMatchObject([{ data: { conversationId: unreadId } }]);
  });

  it("fails when the gateway does, so that the worker retries it", async () => {
    const setup = await createClub();
    await registerPushToken(setup.manager);
    await sendNotification(setup);
    await runJobs();
    const [notification] = await listNotifications(setup.manager, "game_full");
    const pushSender = { sendPushMessages: () => Promise.reject(new Error("Gateway timeout")) };

    const run = sendPushJob.run({ ...context, pushSender }, { notificationIds: [notification.id] });

    await expect(run).rejects.toThrow("Gateway timeout");
  });
});

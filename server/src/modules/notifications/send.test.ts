import { addDays, addMinutes } from "date-fns";
import { describe, expect, it } from "vitest";
import { createClub, createUser, listNotifications } from "../../../test/factories.ts";
import {
  buildNotification,
  putDisabledKinds,
  sendNotification,
} from "../../../test/notificationFactories.ts";
import { connectSocket } from "../../../test/socketClient.ts";
import { clock, context, START_TIME } from "../../../test/testServer.ts";
import { runInTransaction } from "../../context.ts";
import { deleteOldChatNotifications } from "./dueWork.ts";
import { sendNotifications } from "./send.ts";
import { deleteNotificationsByKeys } from "./service.ts";

describe("sendNotifications", () => {
  it("writes each recipient's language", async () => {
    const setup = await createClub();
    const hebrewUser = await createUser({ language: "he" });

    await sendNotification(setup, { userIds: [setup.manager.id, hebrewUser.id] });

    expect(await listNotifications(setup.manager, "game_full")).toMatchObject([
      { title: "Title in en" },
    ]);
    expect(await listNotifications(hebrewUser, "game_full")).toMatchObject([
      { title: "Title in he" },
    ]);
  });

  it("skips a disabled kind and keeps the others", async () => {
    const setup = await createClub();
    await putDisabledKinds(setup.manager, ["game_opened"]);

    await sendNotification(setup, { kind: "game_opened" });
    await sendNotification(setup, { kind: "game_fits" });

    expect(await listNotifications(setup.manager, "game_opened")).toHaveLength(0);
    expect(await listNotifications(setup.manager, "game_fits")).toHaveLength(1);
  });

  it("stores one notification for a deduplication key", async () => {
    const setup = await createClub();
    const overrides = { deduplicationKey: "game_full:1" };

    await Promise.all([sendNotification(setup, overrides), sendNotification(setup, overrides)]);

    expect(await listNotifications(setup.manager, "game_full")).toHaveLength(1);
  });

  it("stores nothing when the transaction rolls back", async () => {
    const setup = await createClub();

    const transaction = runInTransaction(context, async (context) => {
      await sendNotifications(context, buildNotification(setup));
      throw new Error("Rollback");
    });

    await expect(transaction).rejects.toThrow("Rollback");
    expect(await listNotifications(setup.manager, "game_full")).toEqual([]);
  });

  it("sends an event to the recipient's open app", async () => {
    const setup = await createClub();
    const socket = await connectSocket(setup.manager);

    await sendNotification(setup);

    expect(await socket.waitForFrame("notification.new")).toEqual({ type: "notification.new" });
  });
});

describe("deleting notifications", () => {
  it("removes those with the given keys", async () => {
    const setup = await createClub();
    await sendNotification(setup, { deduplicationKey: "message:1" });
    await sendNotification(setup, { deduplicationKey: "message:2" });

    await deleteNotificationsByKeys(context, ["message:1"]);

    expect(await listNotifications(setup.manager, "game_full")).toMatchObject([
      { deduplicationKey: "message:2" },
    ]);
  });

  it("removes chat notifications after a day and keeps the inbox", async () => {
    const setup = await createClub();
    await sendNotification(setup, { kind: "chat_message" });
    await sendNotification(setup);
    clock.setNow(addMinutes(addDays(START_TIME, 1), 1));

    await deleteOldChatNotifications(context);

    expect(await listNotifications(setup.manager, "chat_message")).toHaveLength(0);
    expect(await listNotifications(setup.manager, "game_full")).toHaveLength(1);
  });
});

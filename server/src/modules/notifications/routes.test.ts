import { describe, expect, it } from "vitest";
import { addMember, createClub, createUser, getSuccessBody } from "../../../test/factories.ts";
import { putDisabledKinds, sendNotification } from "../../../test/notificationFactories.ts";
import { createClient } from "../../../test/testServer.ts";
import { PAGE_SIZE } from "../../http/pagination.ts";

function getInbox(user, query = {}) {
  return getSuccessBody(createClient(user).get("/me/notifications").query(query));
}

async function getUnreadCount(user) {
  const body = await getSuccessBody(createClient(user).get("/me/notifications/unread-count"));
  return body.unreadCount;
}

function postRead(user, body = {}) {
  return getSuccessBody(createClient(user).post("/me/notifications/read").send(body));
}

describe("the inbox", () => {
  it("lists the notifications of all the user's clubs, newest first", async () => {
    const setup = await createClub();
    const { club: otherClub } = await createClub({ name: "Hillcrest", timeZone: "Europe/London" });
    await sendNotification(setup);
    await addMember(otherClub, setup.manager);

    const { items } = await getInbox(setup.manager);

    expect(items).toMatchObject([
      { kind: "membership", clubName: "Hillcrest", createdAt: "2027-01-11T08:00:00+00:00" },
      { kind: "game_full", clubName: "Riverside", link: `/${setup.club.id}/ranking` },
    ]);
  });

  it("neither lists nor counts chat messages", async () => {
    const setup = await createClub();

    await sendNotification(setup, { kind: "chat_message" });

    expect((await getInbox(setup.manager)).items).toEqual([]);
    expect(await getUnreadCount(setup.manager)).toBe(0);
  });

  it("continues on the next page among notifications with the same time", async () => {
    const setup = await createClub();
    await sendNotification(setup, { kind: "award" });
    for (let index = 0; index < PAGE_SIZE; index += 1) {
      await sendNotification(setup);
    }
    const { nextCursor } = await getInbox(setup.manager);

    const secondPage = await getInbox(setup.manager, { cursor: nextCursor });

    expect(secondPage).toMatchObject({ items: [{ kind: "award" }], nextCursor: null });
  });
});

describe("marking as read", () => {
  it("lowers the unread count by the given notification", async () => {
    const setup = await createClub();
    await sendNotification(setup);
    await sendNotification(setup);
    const { items } = await getInbox(setup.manager);

    await postRead(setup.manager, { ids: [items[0].id] });

    expect(await getUnreadCount(setup.manager)).toBe(1);
  });

  it("covers the whole inbox when no ids are given", async () => {
    const setup = await createClub();
    await sendNotification(setup);
    await sendNotification(setup);

    await postRead(setup.manager);

    expect(await getUnreadCount(setup.manager)).toBe(0);
  });

  it("ignores another user's notification", async () => {
    const setup = await createClub();
    await sendNotification(setup);
    const { items } = await getInbox(setup.manager);

    await postRead(await createUser(), { ids: [items[0].id] });

    expect(await getUnreadCount(setup.manager)).toBe(1);
  });
});

describe("the settings", () => {
  it("start with every kind on", async () => {
    const response = await createClient(await createUser()).get("/me/notification-settings");

    expect(response.body).toEqual({ disabledKinds: [] });
  });

  it("replace the earlier ones", async () => {
    const user = await createUser();
    await putDisabledKinds(user, ["award"]);

    await putDisabledKinds(user, ["card", "trade"]);

    const response = await createClient(user).get("/me/notification-settings");
    expect(response.body).toEqual({ disabledKinds: ["card", "trade"] });
  });

  it("refuse to turn off payment reminders", async () => {
    const response = await putDisabledKinds(await createUser(), ["payment_reminder"]);

    expect(response.body.details.fields).toEqual([
      { field: "disabledKinds", code: "payment_reminder_required" },
    ]);
  });
});

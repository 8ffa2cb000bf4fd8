import { describe, expect, it } from "vitest";
import { addMember, createClub, createUser, listNotifications } from "../../../test/factories.ts";
import { createClubWithDebtor, createEntry, removeMember } from "../../../test/ledgerFactories.ts";
import { clock, context, createClient } from "../../../test/testServer.ts";
import { parseLocalTime } from "../../lib/clubTime.ts";
import { sendMondayReminders } from "./dueWork.ts";

function postReminders({ club, manager }, body = {}) {
  return createClient(manager).post(`/clubs/${club.id}/payment-reminders`).send(body);
}

function listReminders(user) {
  return listNotifications(user, "payment_reminder");
}

function setClubTime(localTime: string) {
  clock.setNow(parseLocalTime(localTime, "Asia/Jerusalem"));
}

function runMondayJobAt(localTime: string) {
  setClubTime(localTime);
  return sendMondayReminders(context);
}

describe("a manager's reminder", () => {
  it("carries the payment link and opens the player's balance", async () => {
    const setup = await createClubWithDebtor();

    await postReminders(setup);

    expect(await listReminders(setup.debtor)).toMatchObject([
      {
        body: "You owe €50.00. You can pay here: https://pay.example.com/riverside",
        link: `/${setup.club.id}/balance/${setup.debtor.id}`,
      },
    ]);
  });

  it.each([
    ["JPY", "¥5,000"],
    ["USD", "$50.00"],
    ["KWD", "KWD\u00a05.000"],
  ])("writes 5000 minor units of %s as %s", async (currency, expectedAmount) => {
    const setup = await createClubWithDebtor({ currency });

    await postReminders(setup);

    const [reminder] = await listReminders(setup.debtor);
    expect(reminder.body).toContain(`${expectedAmount}. `);
  });

  it("is written in the player's language", async () => {
    const setup = await createClub();
    const player = await addMember(setup.club, await createUser({ language: "he" }));
    await createEntry({ ...setup, players: [player] });

    await postReminders(setup);

    expect(await listReminders(player)).toMatchObject([{ title: "תזכורת תשלום: Riverside" }]);
  });

  it("reaches only the chosen member", async () => {
    const setup = await createClubWithDebtor({ playerCount: 2 });
    await createEntry(setup, { userIds: [setup.players[1].id] });

    const response = await postReminders(setup, { userIds: [setup.players[1].id] });

    expect(response.body.sentCount).toBe(1);
    expect(await listReminders(setup.debtor)).toEqual([]);
  });

  it("skips a member who was reminded six calendar days ago", async () => {
    const setup = await createClubWithDebtor();
    await postReminders(setup);
    setClubTime("2027-01-17T23:59");

    const response = await postReminders(setup);

    expect(response.body).toMatchObject({
      sentCount: 0,
      skipped: [
        { skipReason: "recently_reminded", daysSinceReminder: 6, nextReminderOn: "2027-01-18" },
      ],
    });
  });

  it("is possible again from the club's midnight on the seventh day", async () => {
    const setup = await createClubWithDebtor();
    await postReminders(setup);
    setClubTime("2027-01-18T00:00");

    const response = await postReminders(setup);

    expect(response.body.sentCount).toBe(1);
  });

  it("skips a member who is not below zero", async () => {
    const setup = await createClub({ playerCount: 1 });

    const response = await postReminders(setup, { userIds: [setup.players[0].id] });

    expect(response.body.skipped).toMatchObject([{ skipReason: "not_below_zero" }]);
  });

  it("skips a removed member", async () => {
    const setup = await createClubWithDebtor();
    await removeMember(setup, setup.debtor);

    const response = await postReminders(setup);

    expect(response.body.skipped).toMatchObject([{ skipReason: "not_a_member" }]);
  });

  it("requires a payment link", async () => {
    const response = await postReminders(await createClubWithDebtor({ paymentLink: null }));

    expect(response.body.code).toBe("payment_link_required");
  });
});

describe("the Monday job", () => {
  it("sends nothing before 09:00 in the club's time zone", async () => {
    const { debtor } = await createClubWithDebtor();

    await runMondayJobAt("2027-01-18T08:59");

    expect(await listReminders(debtor)).toEqual([]);
  });

  it("sends one reminder each Monday, however often it runs", async () => {
    const { debtor } = await createClubWithDebtor();

    for (const localTime of ["01-18T09:00", "01-18T09:01", "01-21T12:00", "01-25T09:00"]) {
      await runMondayJobAt(`2027-${localTime}`);
    }

    const reminders = await listReminders(debtor);
    expect(reminders.map(({ createdAt }) => createdAt.toISOString()).toSorted()).toEqual([
      "2027-01-18T07:00:00.000Z",
      "2027-01-25T07:00:00.000Z",
    ]);
  });

  it("catches up after downtime", async () => {
    const { debtor } = await createClubWithDebtor();

    await runMondayJobAt("2027-01-20T12:00");

    expect(await listReminders(debtor)).toHaveLength(1);
  });

  it("leaves a debt that arises after the run for the next Monday", async () => {
    const setup = await createClub({ playerCount: 1 });
    await runMondayJobAt("2027-01-18T09:00");
    await createEntry(setup);

    await runMondayJobAt("2027-01-18T09:01");

    expect(await listReminders(setup.players[0])).toEqual([]);
  });

  it("skips a member whom a manager reminded that week", async () => {
    const setup = await createClubWithDebtor();
    setClubTime("2027-01-14T12:00");
    await postReminders(setup);

    await runMondayJobAt("2027-01-18T09:00");

    expect(await listReminders(setup.debtor)).toHaveLength(1);
  });

  it("sends one reminder when it races a manager's taps", async () => {
    await runMondayJobAt("2027-01-18T09:00");
    setClubTime("2027-01-17T12:00");
    const setup = await createClubWithDebtor();
    setClubTime("2027-01-18T09:00");

    await Promise.all([
      postReminders(setup),
      postReminders(setup),
      sendMondayReminders(context),
      sendMondayReminders(context),
    ]);

    expect(await listReminders(setup.debtor)).toHaveLength(1);
  });

  it("asks the manager once for a missing payment link", async () => {
    const { club, manager, debtor } = await createClubWithDebtor({ paymentLink: null });

    await runMondayJobAt("2027-01-18T09:00");
    await runMondayJobAt("2027-01-25T09:00");

    expect(await listReminders(manager)).toMatchObject([{ link: `/${club.id}/balances` }]);
    expect(await listReminders(debtor)).toEqual([]);
  });
});

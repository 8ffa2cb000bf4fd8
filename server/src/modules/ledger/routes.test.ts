import { randomUUID } from "node:crypto";
import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { addMember, createClub, createUser } from "../../../test/factories.ts";
import {
  createClubWithDebtor,
  createEntry,
  getBalance,
  getBalancePage,
  getHistory,
  postEntry,
  postReversal,
  removeMember,
} from "../../../test/ledgerFactories.ts";
import { connectSocket } from "../../../test/socketClient.ts";
import { createClient } from "../../../test/testServer.ts";
import { PAGE_SIZE } from "../../http/pagination.ts";
import { MAX_AMOUNT } from "./rules.ts";

describe("recording entries", () => {
  it("lists the history newest first with a running balance", async () => {
    const setup = await createClubWithDebtor();
    await createEntry(setup, { kind: "payment", amount: 2000, note: " Cash " });

    const history = await getHistory(setup, setup.debtor);

    expect(history.items).toMatchObject([
      { signedAmount: 2000, balanceAfter: -3000, note: "Cash", createdByName: "Maya Levi" },
      { signedAmount: -5000, balanceAfter: -5000, note: "" },
    ]);
  });

  it("charges each of several members once", async () => {
    const setup = await createClub({ playerCount: 2 });
    const [first, second] = setup.players;

    await postEntry(setup, { userIds: [first.id, second.id, first.id] });

    expect([await getBalance(setup, first), await getBalance(setup, second)]).toEqual([
      -5000, -5000,
    ]);
  });

  it("records nothing when one of the users is not a member", async () => {
    const setup = await createClub({ playerCount: 1 });
    const outsider = await createUser();

    const response = await postEntry(setup, { userIds: [setup.players[0].id, outsider.id] });

    expect(response.body.code).toBe("player_not_a_member");
    expect(await getBalance(setup, setup.players[0])).toBe(0);
  });

  it("records one entry when a request is retried, also while the first is in flight", async () => {
    const setup = await createClub({ playerCount: 1 });
    const id = randomUUID();

    const responses = await Promise.all([postEntry(setup, { id }), postEntry(setup, { id })]);

    const history = await getHistory(setup, setup.players[0]);
    expect(history.items).toHaveLength(1);
    expect(responses.map(({ body }) => body.items[0].id)).toEqual([
      history.items[0].id,
      history.items[0].id,
    ]);
  });

  it("refuses a retry whose amount differs from the stored one", async () => {
    const setup = await createClub({ playerCount: 1 });
    const id = randomUUID();
    await createEntry(setup, { id });

    const response = await postEntry(setup, { id, amount: 500 });

    expect(response.body.code).toBe("entry_already_recorded");
  });

  it.each([
    [0, "amount_not_positive"],
    [-500, "amount_not_positive"],
    [MAX_AMOUNT + 1, "amount_too_large"],
    [1e30, "amount_too_large"],
    [12.5, "invalid"],
    ["50", "invalid"],
  ])("refuses the amount %j with the field error %s", async (amount, code) => {
    const response = await postEntry(await createClub({ playerCount: 1 }), { amount });

    expect(response.body.details.fields).toEqual([{ field: "amount", code }]);
  });

  it("sends an event to the member's open app", async () => {
    const setup = await createClub({ playerCount: 1 });
    const socket = await connectSocket(setup.players[0]);

    await createEntry(setup);

    expect(await socket.waitForFrame("ledger.updated")).toMatchObject({ clubId: setup.club.id });
  });

  it("keeps the balance equal to payments minus charges", async () => {
    const setup = await createClub();
    const stepArbitrary = fc.record({
      kind: fc.constantFrom("charge", "payment"),
      amount: fc.integer({ min: 1, max: MAX_AMOUNT }),
      isReversed: fc.boolean(),
    });
    const sumKind = (entries, kind) =>
      entries.filter((entry) => entry.kind === kind).reduce((sum, { amount }) => sum + amount, 0);
    const calculateBalance = (entries) => sumKind(entries, "payment") - sumKind(entries, "charge");

    const property = fc.asyncProperty(fc.array(stepArbitrary, { maxLength: 10 }), async (steps) => {
      const player = await addMember(setup.club, await createUser());
      await Promise.all(
        steps.map(async ({ kind, amount, isReversed }) => {
          const entry = await createEntry({ ...setup, players: [player] }, { kind, amount });
          if (isReversed) {
            await postReversal(setup, entry);
          }
        }),
      );

      const { member, items } = await getHistory(setup, player);

      expect(member.balance).toBe(calculateBalance(steps.filter((step) => !step.isReversed)));
      expect(items.map(({ balanceAfter }) => balanceAfter)).toEqual(
        items.map((_, index) => calculateBalance(items.slice(index))),
      );
    });

    await fc.assert(property, { numRuns: 20 });
  });
});

describe("reversing an entry", () => {
  it("restores the balance and keeps both entries", async () => {
    const setup = await createClubWithDebtor();

    await postReversal(setup, setup.entry);

    const history = await getHistory(setup, setup.debtor);
    expect(history.items).toMatchObject([
      { isReversal: true, balanceAfter: 0, canReverse: false },
      { isReversed: true, balanceAfter: -5000, canReverse: false },
    ]);
  });

  it("stores one reversal for simultaneous requests", async () => {
    const setup = await createClubWithDebtor();

    await Promise.all([postReversal(setup, setup.entry), postReversal(setup, setup.entry)]);

    expect(await getBalance(setup, setup.debtor)).toBe(0);
  });

  it("refuses to reverse a reversal", async () => {
    const setup = await createClubWithDebtor();
    const { body: reversal } = await postReversal(setup, setup.entry);

    const response = await postReversal(setup, reversal);

    expect(response.body.code).toBe("entry_is_reversal");
  });

  it("refuses the manager of another club", async () => {
    const { entry } = await createClubWithDebtor();

    const response = await postReversal(await createClub(), entry);

    expect(response.status).toBe(403);
  });
});

describe("reading a history", () => {
  it("shows a player their own balance without the right to reverse", async () => {
    const { club, debtor } = await createClubWithDebtor();

    const response = await createClient(debtor).get(
      `/clubs/${club.id}/members/${debtor.id}/ledger-entries`,
    );

    expect(response.body).toMatchObject({
      member: { balance: -5000 },
      items: [{ canReverse: false }],
    });
  });

  it("hides a balance from other players", async () => {
    const { club, debtor, players } = await createClubWithDebtor({ playerCount: 2 });

    const response = await createClient(players[1]).get(
      `/clubs/${club.id}/members/${debtor.id}/ledger-entries`,
    );

    expect(response.status).toBe(403);
  });

  it("continues on the next page", async () => {
    const setup = await createClubWithDebtor();
    for (let index = 0; index < PAGE_SIZE; index += 1) {
      await createEntry(setup, { amount: 100 });
    }
    const { nextCursor } = await getHistory(setup, setup.debtor);

    const secondPage = await getHistory(setup, setup.debtor, { cursor: nextCursor });

    expect(secondPage).toMatchObject({ items: [{ id: setup.entry.id }], nextCursor: null });
  });
});

describe("listing balances", () => {
  it("filters to members below zero, largest debt first", async () => {
    const setup = await createClubWithDebtor({ playerCount: 3 });
    await createEntry(setup, { userIds: [setup.players[1].id], amount: 7200 });

    const page = await getBalancePage(setup, { filter: "below_zero" });

    expect(page.items.map(({ name }) => name)).toEqual(["Player 2", "Player 1"]);
  });

  it("searches without letter case and accents", async () => {
    const setup = await createClub();
    await addMember(setup.club, await createUser({ name: "Chloé Martin" }));

    const page = await getBalancePage(setup, { search: "CHLOE" });

    expect(page.items).toMatchObject([{ name: "Chloé Martin", balance: 0 }]);
  });

  it("leaves reversed entries out of the totals", async () => {
    const setup = await createClubWithDebtor({ playerCount: 2 });
    await createEntry(setup, { userIds: [setup.players[1].id], kind: "payment", amount: 1200 });
    await postReversal(setup, await createEntry(setup, { amount: 90_000 }));

    const { totals } = await getBalancePage(setup);

    expect(totals).toEqual({
      owedAmount: 5000,
      creditAmount: 1200,
      chargedAmount: 5000,
      paidAmount: 1200,
      debtorCount: 1,
      remindableCount: 1,
    });
  });

  it("lists each member once across pages", async () => {
    const setup = await createClubWithDebtor({ playerCount: PAGE_SIZE + 1 });
    const firstPage = await getBalancePage(setup);

    const secondPage = await getBalancePage(setup, { cursor: firstPage.nextCursor });

    const userIds = [...firstPage.items, ...secondPage.items].map(({ userId }) => userId);
    const expectedIds = [setup.manager, ...setup.players].map(({ id }) => id);
    expect(userIds.toSorted()).toEqual(expectedIds.toSorted());
  });

  it("keeps a removed member who owes money", async () => {
    const setup = await createClubWithDebtor();
    await removeMember(setup, setup.debtor);

    const page = await getBalancePage(setup, { filter: "below_zero" });

    expect(page.items).toMatchObject([{ userId: setup.debtor.id, isActive: false }]);
  });

  it("drops a removed member once their payment is recorded", async () => {
    const setup = await createClubWithDebtor();
    await removeMember(setup, setup.debtor);

    await createEntry(setup, { kind: "payment" });

    expect((await getBalancePage(setup)).items).toMatchObject([{ userId: setup.manager.id }]);
  });
});

import { randomUUID } from "node:crypto";
import { describe, expect, it } from "vitest";
import {
  acceptTrade,
  createCard,
  createCollectors,
  createTrade,
  listCardIds,
  listTrades,
  postTrade,
} from "../../../test/cardFactories.ts";
import { createClub, getSuccessBody, listNotifications } from "../../../test/factories.ts";
import { createClient } from "../../../test/testServer.ts";

async function createPendingTrade() {
  const setup = await createCollectors();
  const [sender, recipient, thirdMember] = setup.collectors;
  const trade = await createTrade(setup.club, sender, recipient);
  return { ...setup, sender, recipient, thirdMember, trade };
}

describe("offering a trade", () => {
  it("notifies the recipient", async () => {
    const { recipient } = await createPendingTrade();

    expect(await listNotifications(recipient, "trade")).toMatchObject([
      { body: "Player 1 wants to trade cards with you." },
    ]);
  });

  it("stores a retried request once", async () => {
    const { club, collectors } = await createCollectors();
    const id = randomUUID();
    await createTrade(club, collectors[0], collectors[1], { id });

    await createTrade(club, collectors[0], collectors[1], { id });

    expect(await listTrades(collectors[1], club)).toHaveLength(1);
  });

  it("needs a card on each side", async () => {
    const { club, collectors } = await createCollectors();

    const response = await postTrade(club, collectors[0], collectors[1], { offeredCardIds: [] });

    expect(response.body.details.fields).toEqual([{ field: "offeredCardIds", code: "required" }]);
  });

  it("refuses the sender as the recipient", async () => {
    const { club, collectors } = await createCollectors();

    const response = await postTrade(club, collectors[0], collectors[0]);

    expect(response.body.code).toBe("trade_with_self");
  });

  it("refuses a card of another club", async () => {
    const { club, collectors } = await createCollectors();
    const card = await createCard((await createClub()).club, collectors[0]);

    const response = await postTrade(club, { ...collectors[0], card }, collectors[1]);

    expect(response.body.code).toBe("card_unavailable");
  });
});

describe("accepting a trade", () => {
  it("swaps the cards", async () => {
    const { club, sender, recipient, trade } = await createPendingTrade();

    await acceptTrade(recipient, trade);

    expect(await listCardIds(sender, club)).toEqual([recipient.card.id]);
    expect(await listCardIds(recipient, club)).toEqual([sender.card.id]);
  });

  it("succeeds when the request is retried", async () => {
    const { recipient, trade } = await createPendingTrade();
    await acceptTrade(recipient, trade);

    const response = await acceptTrade(recipient, trade);

    expect(response.body.status).toBe("accepted");
  });

  it("is not open to the sender", async () => {
    const { sender, trade } = await createPendingTrade();

    expect((await acceptTrade(sender, trade)).status).toBe(403);
  });

  it("is not open to a third member", async () => {
    const { thirdMember, trade } = await createPendingTrade();

    expect((await acceptTrade(thirdMember, trade)).status).toBe(404);
  });

  it("gives 409 when a card has moved", async () => {
    const { club, sender, recipient, thirdMember, trade } = await createPendingTrade();
    await acceptTrade(thirdMember, await createTrade(club, sender, thirdMember));

    const response = await acceptTrade(recipient, trade);

    expect([response.status, response.body.message]).toEqual([409, "Card no longer available"]);
  });

  it("is no longer offered once a card has moved", async () => {
    const { club, sender, recipient, thirdMember } = await createPendingTrade();

    await acceptTrade(thirdMember, await createTrade(club, sender, thirdMember));

    expect(await listTrades(recipient, club)).toMatchObject([
      { movedCardIds: [sender.card.id], allowedActions: ["decline"] },
    ]);
  });

  it("lets one of two parallel trades for a card succeed, and keeps every card", async () => {
    const { club, collectors, sender, recipient, thirdMember, trade } = await createPendingTrade();
    const rivalTrade = await createTrade(club, sender, thirdMember);

    const responses = await Promise.all([
      acceptTrade(recipient, trade),
      acceptTrade(thirdMember, rivalTrade),
    ]);

    const collections = await Promise.all(collectors.map((user) => listCardIds(user, club)));
    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
    expect(collections.map((cardIds) => cardIds.length)).toEqual([1, 1, 1]);
    expect(collections.flat().sort()).toEqual(collectors.map(({ card }) => card.id).sort());
  });
});

describe("ending a trade", () => {
  it("notifies the sender of a declined trade", async () => {
    const { sender, recipient, trade } = await createPendingTrade();

    await createClient(recipient).post(`/trades/${trade.id}/rejection`);

    expect(await listNotifications(sender, "trade")).toMatchObject([{ title: "Trade declined" }]);
  });

  it("refuses to accept a cancelled trade", async () => {
    const { sender, recipient, trade } = await createPendingTrade();
    await createClient(sender).post(`/trades/${trade.id}/cancellation`);

    const response = await acceptTrade(recipient, trade);

    expect(response.body.code).toBe("trade_closed");
  });

  it("cancels the trades of a removed member", async () => {
    const { club, manager, sender, recipient } = await createPendingTrade();

    await createClient(manager).delete(`/clubs/${club.id}/members/${sender.id}`);

    expect(await listTrades(recipient, club)).toMatchObject([{ status: "cancelled" }]);
  });

  it("cancels the trades of a deleted account", async () => {
    const { club, sender, recipient } = await createPendingTrade();

    await getSuccessBody(createClient(recipient).post("/me/deletion").send({}));

    expect(await listTrades(sender, club)).toMatchObject([{ status: "cancelled" }]);
  });
});

import { describe, expect, it } from "vitest";
import { createGame, getSuccessBody, listNotifications } from "../../../test/factories.ts";
import {
  createDoublesProposal,
  createSinglesProposal,
  listChatProposals,
} from "../../../test/proposalFactories.ts";
import { connectSocket } from "../../../test/socketClient.ts";
import { clock, context, createClient } from "../../../test/testServer.ts";
import { removeMessage } from "../chat/service.ts";
import { announcePassedOptions } from "./dueWork.ts";

function postAcceptance(user, proposal, optionIndex = 0) {
  return createClient(user).post(`/proposals/${proposal.id}/acceptance`).send({ optionIndex });
}

function postRefusal(user, proposal) {
  return createClient(user).post(`/proposals/${proposal.id}/refusal`);
}

async function acceptAndGetGame(user, proposal, optionIndex = 0) {
  const { gameId } = await getSuccessBody(postAcceptance(user, proposal, optionIndex));
  return getSuccessBody(createClient(user).get(`/games/${gameId}`));
}

describe("accepting a proposal", () => {
  it("creates a full game of 90 minutes at the chosen time, in the players' level range", async () => {
    const { recipient, proposal } = await createSinglesProposal();

    const game = await acceptAndGetGame(recipient, proposal, 1);

    expect(game).toMatchObject({
      status: "full",
      startsAt: "2027-01-14T18:00:00+02:00",
      durationMin: 90,
      levelMin: 3.5,
      levelMax: 4.5,
    });
  });

  it("puts the two pairs on opposite sides", async () => {
    const { recipients, proposal } = await createDoublesProposal();

    const game = await acceptAndGetGame(recipients[1], proposal);

    expect(game.signups.map(({ name, side }) => `${side}: ${name}`)).toEqual([
      "A: Player 1",
      "A: Player 2",
      "B: Player 3",
      "B: Player 4",
    ]);
  });

  it("takes the first free court", async () => {
    const setup = await createSinglesProposal();
    await createGame(setup);

    const game = await acceptAndGetGame(setup.recipient, setup.proposal);

    expect(game.court.name).toBe("Court 2");
  });

  it("stays pending when no court is free", async () => {
    const setup = await createSinglesProposal({ courts: ["Only court"] });
    await createGame(setup);

    const response = await postAcceptance(setup.recipient, setup.proposal);

    expect(response.body.code).toBe("proposal_no_free_court");
    expect(await listChatProposals(setup.recipient, setup.proposal)).toMatchObject([
      { status: "pending" },
    ]);
  });

  it("names the player who has another game", async () => {
    const setup = await createSinglesProposal();
    await createGame(setup, { lineup: [setup.proposer] });

    const response = await postAcceptance(setup.recipient, setup.proposal);

    expect(response.body).toMatchObject({ code: "player_conflict", details: { name: "Player 1" } });
  });

  it("stores one of two simultaneous answers", async () => {
    const { recipients, proposal } = await createDoublesProposal();

    const responses = await Promise.all(
      recipients.map((recipient, optionIndex) => postAcceptance(recipient, proposal, optionIndex)),
    );

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
  });

  it("returns the same game when the request is retried", async () => {
    const { recipient, proposal } = await createSinglesProposal();
    const game = await acceptAndGetGame(recipient, proposal);

    const response = await postAcceptance(recipient, proposal);

    expect(response.body.gameId).toBe(game.id);
  });

  it("updates the proposer's open chat", async () => {
    const { proposer, recipient, proposal } = await createSinglesProposal();
    const socket = await connectSocket(proposer);

    await postAcceptance(recipient, proposal);

    expect(await socket.waitForFrame("proposal.updated")).toMatchObject({
      messageId: proposal.messageId,
    });
  });

  it("notifies the proposer with a link to the game", async () => {
    const { club, proposer, recipient, proposal } = await createSinglesProposal();

    const game = await acceptAndGetGame(recipient, proposal);

    expect(await listNotifications(proposer, "game_full")).toMatchObject([
      { link: `/${club.id}/game/${game.id}`, body: expect.stringContaining("Omar") },
    ]);
  });

  it.each(["proposer", "manager"])("is refused for the %s", async (role) => {
    const setup = await createSinglesProposal();

    const response = await postAcceptance(setup[role], setup.proposal);

    expect(response.status).toBe(403);
  });

  it("refuses an option that has passed", async () => {
    const { recipient, proposal } = await createSinglesProposal();
    clock.setNow(new Date(proposal.options[0].startsAt));

    const response = await postAcceptance(recipient, proposal, 0);

    expect(response.body.code).toBe("proposal_time_passed");
  });

  it("is refused after the proposer deleted the message", async () => {
    const { recipient, proposal } = await createSinglesProposal();
    await removeMessage(context, proposal.messageId);

    const response = await postAcceptance(recipient, proposal);

    expect(response.status).toBe(404);
  });
});

describe("declining a proposal", () => {
  it("shows the answer in the proposer's chat", async () => {
    const { proposer, recipient, proposal } = await createSinglesProposal();

    await postRefusal(recipient, proposal);

    expect(await listChatProposals(proposer, proposal)).toMatchObject([{ status: "declined" }]);
  });

  it("is final", async () => {
    const { recipient, proposal } = await createSinglesProposal();
    await postRefusal(recipient, proposal);

    const response = await postAcceptance(recipient, proposal);

    expect(response.body.code).toBe("proposal_answered");
  });
});

describe("a proposal whose last option has passed", () => {
  it("is expired", async () => {
    const { recipient, proposal } = await createSinglesProposal();

    clock.setNow(new Date(proposal.options[1].startsAt));

    expect(await listChatProposals(recipient, proposal)).toMatchObject([
      { status: "expired", allowedActions: [] },
    ]);
  });

  it("is announced to open chats", async () => {
    const { recipient, proposal } = await createSinglesProposal();
    const socket = await connectSocket(recipient);
    clock.setNow(new Date(proposal.options[1].startsAt));

    await announcePassedOptions(context);

    expect(await socket.waitForFrame("proposal.updated")).toMatchObject({
      messageId: proposal.messageId,
    });
  });
});

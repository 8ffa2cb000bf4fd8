import { randomUUID } from "node:crypto";
import { describe, expect, it } from "vitest";
import {
  addMember,
  createClub,
  createGame,
  createUser,
  getSuccessBody,
  listNotifications,
} from "../../../test/factories.ts";
import { connectSocket } from "../../../test/socketClient.ts";
import { clock, context, createClient } from "../../../test/testServer.ts";
import { removeMessage } from "../chat/service.ts";
import { announcePassedOptions } from "./dueWork.ts";

const LOCAL_OPTIONS = ["2027-01-12T19:00", "2027-01-14T18:00"];

function postProposal(club, proposer, input) {
  return createClient(proposer)
    .post(`/clubs/${club.id}/proposals`)
    .send({ localOptions: LOCAL_OPTIONS, ...input });
}

async function createSinglesProposal(clubInput = {}) {
  const setup = await createClub({ playerCount: 1, ...clubInput });
  const [proposer] = setup.players;
  const recipient = await addMember(setup.club, await createUser({ name: "Omar", level: 4.5 }));
  const proposal = await getSuccessBody(
    postProposal(setup.club, proposer, { toIds: [recipient.id] }),
  );
  return { ...setup, proposer, recipient, proposal };
}

async function createDoublesProposal() {
  const { club, players } = await createClub({ playerCount: 4 });
  const [proposer, partner, ...recipients] = players;
  const input = { partnerId: partner.id, toIds: recipients.map(({ id }) => id) };
  const proposal = await getSuccessBody(postProposal(club, proposer, input));
  return { proposer, partner, recipients, proposal };
}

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

async function listChatProposals(user, { conversationId }) {
  const path = `/conversations/${conversationId}/messages`;
  const { items } = await getSuccessBody(createClient(user).get(path));
  return items.map(({ proposal }) => proposal);
}

describe("proposing a match", () => {
  it("posts a card that the recipient can answer to the private chat", async () => {
    const { recipient, proposal } = await createSinglesProposal();

    const chatProposals = await listChatProposals(recipient, proposal);

    expect(chatProposals).toMatchObject([
      { id: proposal.id, status: "pending", allowedActions: ["accept", "decline"] },
    ]);
  });

  it("posts a proposal to a pair where the proposer's partner reads it too", async () => {
    const { partner, proposal } = await createDoublesProposal();

    const chatProposals = await listChatProposals(partner, proposal);

    expect(chatProposals).toMatchObject([{ format: "doubles", allowedActions: [] }]);
  });

  it("sorts the options and drops a repeated one", async () => {
    const { club, manager, players } = await createClub({ playerCount: 1 });
    const localOptions = ["2027-01-14T18:00", "2027-01-12T19:00", "2027-01-14T18:00"];

    const response = await postProposal(club, manager, { toIds: [players[0].id], localOptions });

    expect(response.body.options.map(({ startsAt }) => startsAt)).toEqual([
      "2027-01-12T19:00:00+02:00",
      "2027-01-14T18:00:00+02:00",
    ]);
  });

  it("posts a retried request once", async () => {
    const { club, manager, players } = await createClub({ playerCount: 1 });
    const input = { id: randomUUID(), toIds: [players[0].id] };
    await postProposal(club, manager, input);

    const proposal = await getSuccessBody(postProposal(club, manager, input));

    expect(await listChatProposals(manager, proposal)).toHaveLength(1);
  });

  it("names the option that is in the past", async () => {
    const { club, manager, players } = await createClub({ playerCount: 1 });
    const localOptions = ["2027-01-12T19:00", "2027-01-11T09:00"];

    const response = await postProposal(club, manager, { toIds: [players[0].id], localOptions });

    expect(response.body).toMatchObject({
      code: "proposal_option_past",
      details: { field: "localOptions", optionNumber: 2 },
    });
  });

  it("refuses a fourth option", async () => {
    const { club, manager, players } = await createClub({ playerCount: 1 });
    const localOptions = [...LOCAL_OPTIONS, "2027-01-15T18:00", "2027-01-16T18:00"];

    const response = await postProposal(club, manager, { toIds: [players[0].id], localOptions });

    expect(response.body.details.fields).toMatchObject([{ code: "too_many", limit: 3 }]);
  });

  it("requires a partner against a pair", async () => {
    const { club, manager, players } = await createClub({ playerCount: 2 });

    const response = await postProposal(club, manager, { toIds: players.map(({ id }) => id) });

    expect(response.body.details.fields).toMatchObject([{ field: "partnerId" }]);
  });

  it("refuses the proposer as the opponent", async () => {
    const { club, manager } = await createClub();

    const response = await postProposal(club, manager, { toIds: [manager.id] });

    expect(response.body.code).toBe("duplicate_player");
  });

  it("refuses an opponent from outside the club", async () => {
    const { club, manager } = await createClub();

    const response = await postProposal(club, manager, { toIds: [(await createUser()).id] });

    expect(response.body.code).toBe("player_not_a_member");
  });

  it("refuses a proposer whom the opponent has blocked", async () => {
    const { club, manager, players } = await createClub({ playerCount: 1 });
    await createClient(players[0]).put(`/clubs/${club.id}/blocks/${manager.id}`);

    const response = await postProposal(club, manager, { toIds: [players[0].id] });

    expect(response.body.code).toBe("recipient_unavailable");
  });
});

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

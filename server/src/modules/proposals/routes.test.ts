import { randomUUID } from "node:crypto";
import { describe, expect, it } from "vitest";
import { createClub, createUser, getSuccessBody } from "../../../test/factories.ts";
import {
  createDoublesProposal,
  createSinglesProposal,
  listChatProposals,
  LOCAL_OPTIONS,
  postProposal,
} from "../../../test/proposalFactories.ts";
import { createClient } from "../../../test/testServer.ts";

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

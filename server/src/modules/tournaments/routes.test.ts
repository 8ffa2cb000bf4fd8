import { randomUUID } from "node:crypto";
import { describe, expect, it } from "vitest";
import {
  createClub,
  createGame,
  getSuccessBody,
  listNotifications,
  postResult,
} from "../../../test/factories.ts";
import { clock, createClient } from "../../../test/testServer.ts";
import {
  buildTournamentInput,
  createDraft,
  createDrawnTournament,
  playMatches,
  postDraw,
  postTournament,
} from "../../../test/tournamentFactories.ts";

function listTournaments(user, club, period = "current") {
  return getSuccessBody(createClient(user).get(`/clubs/${club.id}/tournaments`).query({ period }));
}

function postCancellation({ manager, tournament }) {
  return createClient(manager).post(`/tournaments/${tournament.id}/cancellation`);
}

describe("creating a tournament", () => {
  it("previews the match count and finishing time", async () => {
    const setup = await createClub({ playerCount: 6 });

    const response = await createClient(setup.manager)
      .post(`/clubs/${setup.club.id}/tournament-preview`)
      .send(buildTournamentInput(setup));

    expect(response.body).toMatchObject({
      matchCount: 5,
      byeCount: 2,
      endsAt: "2027-01-16T13:00:00+02:00",
    });
  });

  it("names the minimum when there are too few entrants", async () => {
    const response = await postTournament(await createClub({ playerCount: 1 }));

    expect(response.body).toMatchObject({ code: "too_few_entrants", details: { limit: 2 } });
  });

  it("names a player who is entered twice", async () => {
    const setup = await createClub({ playerCount: 3 });
    const [first, second, third] = setup.players.map(({ id }) => id);

    const response = await postTournament(setup, {
      format: "doubles",
      entrants: [
        [first, second],
        [third, second],
      ],
    });

    expect(response.body).toMatchObject({ code: "entered_twice", details: { name: "Player 2" } });
  });

  it("refuses a single player in a doubles tournament", async () => {
    const response = await postTournament(await createClub({ playerCount: 2 }), {
      format: "doubles",
    });

    expect(response.body.code).toBe("entrant_not_pair");
  });

  it("refuses a player of another club", async () => {
    const { players } = await createClub({ playerCount: 2 });

    const response = await postTournament({ ...(await createClub()), players });

    expect(response.body.code).toBe("player_not_a_member");
  });

  it("refuses a start that has passed", async () => {
    const response = await postTournament(await createClub({ playerCount: 2 }), {
      localStartsAt: "2027-01-11T09:00",
    });

    expect(response.body).toMatchObject({
      code: "time_slot_passed",
      details: { field: "localStartsAt" },
    });
  });

  it("stores one tournament when a request is retried", async () => {
    const id = randomUUID();
    const setup = await createDraft(2, { id });

    await getSuccessBody(postTournament(setup, { id }));

    expect((await listTournaments(setup.manager, setup.club)).items).toHaveLength(1);
  });
});

describe("editing a tournament", () => {
  function putTournament(setup, overrides) {
    return createClient(setup.manager)
      .put(`/tournaments/${setup.tournament.id}`)
      .send(buildTournamentInput(setup, overrides));
  }

  it("changes a draft", async () => {
    const response = await putTournament(await createDraft(4), { type: "groups", groupCount: 1 });

    expect(response.body).toMatchObject({ type: "groups", matchCount: 7 });
  });

  it("is refused after the draw", async () => {
    const response = await putTournament(await createDrawnTournament(2));

    expect(response.body.code).toBe("tournament_drawn");
  });

  it("is possible again once the draw is discarded", async () => {
    const setup = await createDrawnTournament(2);
    await getSuccessBody(
      createClient(setup.manager).delete(`/tournaments/${setup.tournament.id}/draw`),
    );

    const response = await putTournament(setup, { name: "Spring Cup" });

    expect(response.body).toMatchObject({ name: "Spring Cup", status: "draft", matches: [] });
  });
});

describe("the draw", () => {
  it("reserves a court and a time for the later rounds", async () => {
    const { tournament, club } = await createDrawnTournament(6);

    expect(tournament.matches.at(-1)).toMatchObject({
      round: 3,
      sideA: null,
      placeholderA: { kind: "winner", matchNumber: 3 },
      courtId: club.courts[0].id,
      startsAt: "2027-01-16T12:00:00+02:00",
    });
  });

  it("is made once by two simultaneous requests", async () => {
    const setup = await createDraft(6);

    const [first, second] = await Promise.all([
      postDraw(setup, setup.tournament),
      postDraw(setup, setup.tournament),
    ]);

    expect(first.body.drawNumber).toBe(1);
    expect(second.body).toEqual(first.body);
  });

  it("is replaced once by two simultaneous redraws", async () => {
    const setup = await createDrawnTournament(4);
    const postRedraw = () => postDraw(setup, setup.tournament, { replacedDrawNumber: 1 });

    const responses = await Promise.all([postRedraw(), postRedraw()]);

    expect(responses.map(({ body }) => body.drawNumber)).toEqual([2, 2]);
  });

  it("cannot be replaced after the first result", async () => {
    const setup = await createDrawnTournament(4);
    await playMatches(setup, setup.tournament.matches.slice(0, 1));

    const response = await postDraw(setup, setup.tournament, { replacedDrawNumber: 1 });

    expect([response.status, response.body.code]).toEqual([409, "tournament_running"]);
  });

  it("gives the bye to the highest rating when seeded", async () => {
    const setup = await createDraft(3, { isSeeded: true });
    const lineup = [setup.players[2], setup.players[0]];
    const game = await createGame(setup, { lineup, localStartsAt: "2027-01-10T10:00" });
    await getSuccessBody(postResult(setup.manager, game));

    const response = await postDraw(setup, setup.tournament);

    expect(response.body.matches[0]).toMatchObject({ isBye: true, sideA: [setup.players[2].id] });
  });

  it("avoids the club's other games", async () => {
    const setup = await createDraft(2);
    await createGame(setup, { localStartsAt: "2027-01-16T09:30" });

    const response = await postDraw(setup, setup.tournament);

    expect(response.body.matches[0].courtId).toBe(setup.club.courts[1].id);
  });

  it("tells an entrant the time and court of their first match", async () => {
    const { players } = await createDrawnTournament(2);

    expect(await listNotifications(players[0], "tournament")).toMatchObject([
      {
        title: "Winter Cup",
        body: "The draw is ready. Your first match: Sat, Jan 16, 10:00, Court 1.",
      },
    ]);
  });
});

describe("cancelling a tournament", () => {
  it("cancels only the matches without a result", async () => {
    const setup = await createDrawnTournament(4);
    await playMatches(setup, setup.tournament.matches.slice(0, 1));

    const response = await postCancellation(setup);

    expect(response.body.matches.map(({ status }) => status)).toEqual([
      "finished",
      "cancelled",
      "cancelled",
    ]);
  });

  it("notifies the entrants", async () => {
    const setup = await createDrawnTournament(2);

    await postCancellation(setup);

    expect(await listNotifications(setup.players[0], "tournament")).toContainEqual(
      expect.objectContaining({ body: "The tournament was cancelled." }),
    );
  });
});

describe("the tournament list", () => {
  it("hides drafts from players", async () => {
    const { club, players } = await createDraft(2);

    expect((await listTournaments(players[0], club)).items).toEqual([]);
  });

  it("shows an entrant's next match", async () => {
    const { club, players } = await createDrawnTournament(2);

    const { items } = await listTournaments(players[0], club);

    expect(items[0].viewerNextMatch).toEqual({
      startsAt: "2027-01-16T10:00:00+02:00",
      courtName: "Court 1",
    });
  });

  it("shows a past tournament's champion", async () => {
    const setup = await createDrawnTournament(2);
    await playMatches(setup, setup.tournament.matches);

    const { items } = await listTournaments(setup.manager, setup.club, "past");

    expect(items[0].champions.map(({ userId }) => userId)).toEqual(
      setup.tournament.matches[0].sideA,
    );
  });

  it("drops a finished tournament from the current list after two days", async () => {
    const setup = await createDrawnTournament(2);
    await playMatches(setup, setup.tournament.matches);
    clock.setNow(new Date("2027-01-18T11:00:00+02:00"));

    expect((await listTournaments(setup.manager, setup.club)).items).toEqual([]);
  });
});

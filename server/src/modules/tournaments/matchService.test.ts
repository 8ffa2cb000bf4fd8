import { describe, expect, it } from "vitest";
import { getSuccessBody, listNotifications, postResult } from "../../../test/factories.ts";
import { clock, createClient } from "../../../test/testServer.ts";
import {
  createDrawnTournament,
  fetchTournament,
  findPlayer,
  playMatches,
  putPoints,
  putSlot,
} from "../../../test/tournamentFactories.ts";

describe("moving a match", () => {
  it("updates the tournament's finishing time", async () => {
    const setup = await createDrawnTournament(4);

    const response = await putSlot(setup, setup.tournament.matches[2], {
      localStartsAt: "2027-01-16T15:30",
    });

    expect(response.body.endsAt).toBe("2027-01-16T16:30:00+02:00");
  });

  it("notifies its players", async () => {
    const setup = await createDrawnTournament(2);

    await putSlot(setup, setup.tournament.matches[0], { courtId: setup.club.courts[2].id });

    expect(await listNotifications(setup.players[0], "tournament")).toContainEqual(
      expect.objectContaining({ body: "Your match was moved to Sat, Jan 16, 10:00, Court 3." }),
    );
  });

  it("is refused onto a booked court", async () => {
    const setup = await createDrawnTournament(4);
    const [first, second] = setup.tournament.matches;

    const response = await putSlot(setup, first, { courtId: second.courtId });

    expect(response.body.code).toBe("court_conflict");
  });

  it("is refused before the end of a feeder match", async () => {
    const setup = await createDrawnTournament(4);

    const response = await putSlot(setup, setup.tournament.matches[2], {
      localStartsAt: "2027-01-16T10:30",
    });

    expect(response.body).toMatchObject({
      code: "match_before_feeder",
      details: { time: "11:00" },
    });
  });

  it("is refused past the start of the match that it feeds", async () => {
    const setup = await createDrawnTournament(4);

    const response = await putSlot(setup, setup.tournament.matches[0], {
      localStartsAt: "2027-01-16T14:00",
    });

    expect(response.body).toMatchObject({ code: "match_after_next", details: { time: "11:00" } });
  });

  it("is refused once it has a result", async () => {
    const setup = await createDrawnTournament(2);
    await playMatches(setup, setup.tournament.matches);

    const response = await putSlot(setup, setup.tournament.matches[0], {
      localStartsAt: "2027-01-16T14:00",
    });

    expect(response.body.code).toBe("match_not_movable");
  });
});

describe("points", () => {
  async function createAmericano(playerCount = 4) {
    const setup = await createDrawnTournament(playerCount, {
      type: "americano",
      pointsPerMatch: 24,
    });
    const [match] = setup.tournament.matches;
    clock.setNow(new Date(match.startsAt));
    return { ...setup, match, player: findPlayer(setup, match.sideA) };
  }

  it("update the table", async () => {
    const { player, tournament, match } = await createAmericano();

    const response = await putPoints(player, tournament, match, { A: 15, B: 9 });

    expect(response.body.pointTable.standings.map(({ points }) => points)).toEqual([15, 15, 9, 9]);
  });

  it("may be tied", async () => {
    const { player, tournament, match } = await createAmericano();

    const response = await putPoints(player, tournament, match, { A: 12, B: 12 });

    expect(response.body.matches[0]).toMatchObject({ status: "finished", winnerSide: null });
  });

  it("must sum to the tournament's total", async () => {
    const { player, tournament, match } = await createAmericano();

    const response = await putPoints(player, tournament, match, { A: 15, B: 10 });

    expect(response.body).toMatchObject({ code: "points_total_mismatch", details: { total: 24 } });
  });

  it("are refused from a player who sits out", async () => {
    const { players, tournament, match } = await createAmericano(5);
    const outsider = players.find(({ id }) => ![...match.sideA, ...match.sideB].includes(id));

    const response = await putPoints(outsider, tournament, match, { A: 15, B: 9 });

    expect(response.status).toBe(403);
  });

  it("cannot be replaced by a player", async () => {
    const { player, tournament, match } = await createAmericano();
    await putPoints(player, tournament, match, { A: 15, B: 9 });

    const response = await putPoints(player, tournament, match, { A: 20, B: 4 });

    expect(response.body.code).toBe("points_exist");
  });

  it("can be corrected by a manager", async () => {
    const { manager, player, tournament, match } = await createAmericano();
    await putPoints(player, tournament, match, { A: 15, B: 9 });

    const response = await putPoints(manager, tournament, match, { A: 9, B: 15 });

    expect(response.body.matches[0].points).toEqual({ A: 9, B: 15 });
  });

  it("leave the players unrated", async () => {
    const { manager, club, tournament, match } = await createAmericano();

    await putPoints(manager, tournament, match, { A: 15, B: 9 });

    const { items } = await getSuccessBody(createClient(manager).get(`/clubs/${club.id}/ranking`));
    expect(items.filter(({ rating }) => rating !== null)).toEqual([]);
  });

  it("cannot be entered as sets", async () => {
    const { manager, match } = await createAmericano();

    const response = await postResult(manager, { id: match.gameId });

    expect(response.status).toBe(409);
  });

  it("are refused in a knockout", async () => {
    const { manager, tournament } = await createDrawnTournament(2);

    const response = await putPoints(manager, tournament, tournament.matches[0], { A: 15, B: 9 });

    expect(response.body.code).toBe("points_not_used");
  });

  it("decide the champion of a Mexicano", async () => {
    const setup = await createDrawnTournament(4, { type: "mexicano", roundCount: 2 });
    const { manager, tournament } = setup;

    for (const match of tournament.matches) {
      await getSuccessBody(putPoints(manager, tournament, match, { A: 15, B: 9 }));
    }

    expect(await fetchTournament(setup)).toMatchObject({
      status: "finished",
      champions: [{ userId: tournament.entrants[0][0] }],
    });
  });
});

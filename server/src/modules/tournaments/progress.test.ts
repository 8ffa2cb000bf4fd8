import { describe, expect, it } from "vitest";
import {
  createGame,
  getSuccessBody,
  listNotifications,
  postResult,
} from "../../../test/factories.ts";
import { parseSets } from "../../../test/scores.ts";
import { connectSocket } from "../../../test/socketClient.ts";
import { clock, createClient } from "../../../test/testServer.ts";
import {
  createDrawnTournament,
  fetchTournament,
  findPlayer,
  playMatches,
  putSlot,
} from "../../../test/tournamentFactories.ts";

function putCorrection({ manager }, { gameId }, score) {
  return createClient(manager)
    .put(`/games/${gameId}/result`)
    .send({ outcome: "completed", sets: parseSets(score) });
}

function deleteResult({ manager }, { gameId }) {
  return createClient(manager).delete(`/games/${gameId}/result`);
}

async function fetchFinal(setup) {
  return (await fetchTournament(setup)).matches.at(-1);
}

async function fetchSignupIds({ manager }, { gameId }) {
  const game = await getSuccessBody(createClient(manager).get(`/games/${gameId}`));
  return game.signups.map(({ userId }) => userId);
}

async function createKnockout() {
  const setup = await createDrawnTournament(4);
  const [semifinal, otherSemifinal, final] = setup.tournament.matches;
  return { ...setup, semifinal, otherSemifinal, final };
}

describe("a knockout result", () => {
  it("signs the winner up for the next match", async () => {
    const setup = await createKnockout();

    await playMatches(setup, [setup.semifinal]);

    expect(await fetchSignupIds(setup, setup.final)).toEqual(setup.semifinal.sideA);
  });

  it("tells the winner about the next match", async () => {
    const setup = await createKnockout();

    await playMatches(setup, [setup.semifinal]);

    expect(
      await listNotifications(findPlayer(setup, setup.semifinal.sideA), "tournament"),
    ).toContainEqual(
      expect.objectContaining({ body: "Your next match: Sat, Jan 16, 11:00, Court 1." }),
    );
  });

  it("is announced to connected members", async () => {
    const setup = await createKnockout();
    const socket = await connectSocket(setup.players[0]);

    await playMatches(setup, [setup.semifinal]);

    expect(await socket.waitForFrame("tournament.updated")).toMatchObject({
      tournamentId: setup.tournament.id,
    });
  });

  it("changes the ratings like any game", async () => {
    const setup = await createKnockout();

    await playMatches(setup, [setup.semifinal]);

    const { items } = await getSuccessBody(
      createClient(setup.manager).get(`/clubs/${setup.club.id}/ranking`),
    );
    expect(items[0]).toMatchObject({ userId: setup.semifinal.sideA[0], rating: 1516 });
  });

  it("advances the winner of a walkover", async () => {
    const setup = await createKnockout();

    await createClient(setup.manager)
      .post(`/games/${setup.semifinal.gameId}/result`)
      .send({ outcome: "walkover", winnerSide: "B" });

    expect((await fetchFinal(setup)).sideA).toEqual(setup.semifinal.sideB);
  });

  it("is refused from a player before the match starts", async () => {
    const { semifinal, ...setup } = await createKnockout();

    const response = await postResult(findPlayer(setup, semifinal.sideA), { id: semifinal.gameId });

    expect(response.status).toBe(409);
  });

  it("is accepted from a player once the match starts", async () => {
    const { semifinal, ...setup } = await createKnockout();
    clock.setNow(new Date(semifinal.startsAt));

    const response = await postResult(findPlayer(setup, semifinal.sideA), { id: semifinal.gameId });

    expect(response.ok).toBe(true);
  });
});

describe("a correction", () => {
  it("replaces the entrant in the next match", async () => {
    const setup = await createKnockout();
    await playMatches(setup, [setup.semifinal]);

    await putCorrection(setup, setup.semifinal, "3-6 4-6");

    expect(await fetchSignupIds(setup, setup.final)).toEqual(setup.semifinal.sideB);
  });

  it("cannot change the winner once the next match has a result", async () => {
    const setup = await createKnockout();
    await playMatches(setup, setup.tournament.matches);

    const response = await putCorrection(setup, setup.semifinal, "3-6 4-6");

    expect([response.status, response.body.code]).toEqual([409, "next_match_has_result"]);
  });

  it("can change the score alone after the next match", async () => {
    const setup = await createKnockout();
    await playMatches(setup, setup.tournament.matches);

    const response = await putCorrection(setup, setup.semifinal, "6-0 6-0");

    expect(response.ok).toBe(true);
  });
});

describe("voiding a result", () => {
  it("takes the winner out of the next match", async () => {
    const setup = await createKnockout();
    await playMatches(setup, [setup.semifinal]);

    await deleteResult(setup, setup.semifinal);

    expect(await fetchSignupIds(setup, setup.final)).toEqual([]);
  });

  it("is refused once the next match has a result", async () => {
    const setup = await createKnockout();
    await playMatches(setup, setup.tournament.matches);

    const response = await deleteResult(setup, setup.semifinal);

    expect(response.body.code).toBe("next_match_has_result");
  });

  it("reopens a finished tournament", async () => {
    const setup = await createKnockout();
    await playMatches(setup, setup.tournament.matches);

    await deleteResult(setup, setup.final);

    expect(await fetchTournament(setup)).toMatchObject({ status: "running", champions: [] });
  });
});

describe("a groups tournament", () => {
  async function createPlayedGroups(playerCount, groupCount) {
    const setup = await createDrawnTournament(playerCount, { type: "groups", groupCount });
    await playMatches(
      setup,
      setup.tournament.matches.filter(({ stage }) => stage === "group"),
    );
    const tournament = await fetchTournament(setup);
    return {
      ...setup,
      tournament,
      knockout: tournament.matches.filter(({ stage }) => stage === "knockout"),
    };
  }

  it("pairs each group's winner with the other's runner-up", async () => {
    const { tournament, knockout } = await createPlayedGroups(6, 2);
    const [first, second] = tournament.groups.map(({ standings }) =>
      standings.map(({ userIds }) => userIds),
    );

    expect(knockout.slice(0, 2)).toMatchObject([
      { sideA: first[0], sideB: second[1] },
      { sideA: first[1], sideB: second[0] },
    ]);
  });

  it("is played to its champion", async () => {
    const setup = await createPlayedGroups(9, 3);

    await playMatches(
      setup,
      setup.knockout.filter(({ isBye }) => !isBye),
    );

    expect(await fetchTournament(setup)).toMatchObject({
      status: "finished",
      champions: [{ userId: setup.tournament.groups[0].standings[0].userIds[0] }],
    });
  });

  it("swaps the qualifiers of simultaneous matches after a correction", async () => {
    const setup = await createPlayedGroups(4, 2);
    const [groupMatch] = setup.tournament.matches;

    await putCorrection(setup, groupMatch, "3-6 4-6");

    expect(await fetchSignupIds(setup, setup.knockout[0])).toEqual([
      ...groupMatch.sideB,
      ...setup.knockout[0].sideB,
    ]);
  });

  it("refuses a correction that changes who advanced to a played match", async () => {
    const setup = await createPlayedGroups(4, 2);
    await playMatches(setup, setup.knockout.slice(0, 1));

    const response = await putCorrection(setup, setup.tournament.matches[0], "3-6 4-6");

    expect(response.body.code).toBe("next_match_has_result");
  });
});

describe("an advancing player with another game", () => {
  async function createConflict() {
    const setup = await createKnockout();
    const winner = findPlayer(setup, setup.semifinal.sideA);
    await createGame(setup, {
      lineup: [winner],
      localStartsAt: "2027-01-16T11:00",
      courtId: setup.club.courts[2].id,
    });
    await playMatches(setup, [setup.semifinal]);
    return { ...setup, winner };
  }

  it("still advances", async () => {
    const setup = await createConflict();

    expect(await fetchFinal(setup)).toMatchObject({
      sideA: [setup.winner.id],
      hasPlayerConflict: true,
    });
  });

  it("has the manager asked to move the match", async () => {
    const { manager, winner } = await createConflict();

    const [notification] = await listNotifications(manager, "tournament");

    expect(notification.body).toContain(`${winner.name} has another game`);
  });

  it("keeps the match from moving to another time of that game", async () => {
    const setup = await createConflict();

    const response = await putSlot(setup, setup.final, { localStartsAt: "2027-01-16T12:00" });

    expect(response.body.code).toBe("player_conflict");
  });

  it("is signed up once the match is moved", async () => {
    const setup = await createConflict();

    await putSlot(setup, setup.final, { localStartsAt: "2027-01-16T13:00" });

    expect(await fetchSignupIds(setup, setup.final)).toEqual([setup.winner.id]);
  });
});

import { describe, expect, it } from "vitest";
import { createClub, createGame, getSuccessBody, postResult } from "../../../test/factories.ts";
import { createFullGame, getGameDetail, listGames } from "../../../test/gameFactories.ts";
import { clock, context, createClient } from "../../../test/testServer.ts";
import { awards } from "../awards/tables.ts";

function listIds(games) {
  return games.map(({ id }) => id);
}

describe("the game list", () => {
  it.each([
    [{ levelMin: 3.5, levelMax: 3.5 }, true],
    [{ levelMin: 3.6, levelMax: 5 }, false],
  ])("marks the range %j as fitting level 3.5: %s", async (range, expected) => {
    const setup = await createClub();
    await createGame(setup, range);

    const { items } = await listGames(setup.manager, setup.club);

    expect(items[0].isFitForViewer).toBe(expected);
  });

  it("leaves a game that overlaps the viewer's own out of the fitting games", async () => {
    const setup = await createFullGame();
    await createGame(setup, { courtId: setup.club.courts[1].id });
    const laterGame = await createGame(setup, { localStartsAt: "2027-01-12T20:30" });

    const { items } = await listGames(setup.players[0], setup.club, { filter: "fits" });

    expect(listIds(items)).toEqual([laterGame.id]);
  });

  it("suggests only the fitting games of the next 24 hours", async () => {
    const setup = await createClub();
    await createGame(setup, { localStartsAt: "2027-01-12T10:00" });
    await createGame(setup, { localStartsAt: "2027-01-12T11:30" });

    const { items } = await listGames(setup.manager, setup.club);

    expect(items.map(({ isSuggested }) => isSuggested)).toEqual([true, false]);
  });

  it("counts a waitlisted game among the viewer's games", async () => {
    const setup = await createFullGame({ waitlistCount: 1 });
    await createGame(setup, { localStartsAt: "2027-01-13T19:00" });

    const { items } = await listGames(setup.players[2], setup.club, { filter: "mine" });

    expect(listIds(items)).toEqual([setup.game.id]);
  });

  it("starts at the requested day", async () => {
    const setup = await createFullGame();
    const laterGame = await createGame(setup, { localStartsAt: "2027-01-13T00:00" });

    const { items } = await listGames(setup.manager, setup.club, { date: "2027-01-13" });

    expect(listIds(items)).toEqual([laterGame.id]);
  });

  it("counts the games of each day in the club's time zone", async () => {
    const setup = await createFullGame({ localStartsAt: "2027-01-12T00:30" });

    const { days } = await listGames(setup.players[0], setup.club);

    expect(days.slice(0, 2)).toEqual([
      { date: "2027-01-11", gameCount: 0, isViewerPlaying: false },
      { date: "2027-01-12", gameCount: 1, isViewerPlaying: true },
    ]);
  });

  it("continues from its cursor", async () => {
    const setup = await createClub();
    const expectedIds = [];
    for (let day = 1; day <= 22; day += 1) {
      const localStartsAt = `2027-02-${String(day).padStart(2, "0")}T19:00`;
      expectedIds.push((await createGame(setup, { localStartsAt })).id);
    }

    const firstPage = await listGames(setup.manager, setup.club);
    const lastPage = await listGames(setup.manager, setup.club, { cursor: firstPage.nextCursor });

    expect(listIds([...firstPage.items, ...lastPage.items])).toEqual(expectedIds);
  });

  it("lists an ended game as awaiting the result of its players", async () => {
    const { club, game, players } = await createFullGame();
    clock.setNow(new Date(game.endsAt));

    const { awaitingResult } = await listGames(players[0], club);

    expect(listIds(awaitingResult)).toEqual([game.id]);
  });

  it("shows the score among the past games", async () => {
    const { club, game, players } = await createFullGame();
    clock.setNow(new Date(game.endsAt));
    await getSuccessBody(postResult(players[0], game));

    const list = await listGames(players[0], club, { filter: "past" });

    expect(list).toMatchObject({ items: [{ result: { winnerSide: "A" } }], awaitingResult: [] });
  });

  it("shows the players' awards of the previous month", async () => {
    const { club, manager, players } = await createFullGame();
    const award = { clubId: club.id, userId: players[0].id, value: 5 };
    await context.database.insert(awards).values([
      { ...award, month: "2026-12", category: "most_wins" },
      { ...award, month: "2026-11", category: "best_climb" },
    ]);

    const { items } = await listGames(manager, club);

    expect(items[0].awards).toEqual([{ userId: players[0].id, category: "most_wins" }]);
  });
});

describe("court availability", () => {
  async function listBookedFlags({ club, manager }, query) {
    const { items } = await getSuccessBody(
      createClient(manager)
        .get(`/clubs/${club.id}/court-availability`)
        .query({ localStartsAt: "2027-01-12T20:00", durationMin: 60, ...query }),
    );
    return items.map(({ conflict }) => conflict !== null);
  }

  it("marks the court of an overlapping game", async () => {
    const setup = await createFullGame();

    expect(await listBookedFlags(setup, {})).toEqual([true, false, false]);
  });

  it("ignores the game being edited", async () => {
    const setup = await createFullGame();

    expect(await listBookedFlags(setup, { gameId: setup.game.id })).toEqual([false, false, false]);
  });
});

describe("the calendar file", () => {
  async function getCalendarPath(setup) {
    const { calendarUrl } = await getGameDetail(setup.manager, await createGame(setup));
    return calendarUrl.replace(context.config.PUBLIC_URL, "");
  }

  it("holds the start in UTC", async () => {
    const response = await createClient().get(await getCalendarPath(await createClub()));

    expect(response.text).toContain("DTSTART:20270112T170000Z");
  });

  it("keeps the club's name as text", async () => {
    const setup = await createClub({ name: "Smash; Lob, Ace" });

    const response = await createClient().get(await getCalendarPath(setup));

    expect(response.text).toContain(String.raw`SUMMARY:Singles at Smash\; Lob\, Ace`);
  });

  it("is not found with another signature", async () => {
    const response = await createClient().get(`${await getCalendarPath(await createClub())}x`);

    expect(response.status).toBe(404);
  });
});

import { describe, expect, it } from "vitest";
import { createClub, createGame, postResult } from "../../../test/factories.ts";
import { context } from "../../../test/testServer.ts";
import { playerRatings } from "../ratings/tables.ts";

const YESTERDAY_EVENING = "2027-01-10T19:00";

describe("entering a result", () => {
  it("moves two new players to 1516 and 1484", async () => {
    const setup = await createClub({ playerCount: 2 });
    const [winner, loser] = setup.players;
    const game = await createGame(setup, {
      localStartsAt: YESTERDAY_EVENING,
      lineup: [winner, loser],
    });

    await postResult(winner, game, "6-3 6-4");

    expect(await context.database.select().from(playerRatings)).toEqual(
      expect.arrayContaining([
        expect.objectContaining({ userId: winner.id, rating: 1516 }),
        expect.objectContaining({ userId: loser.id, rating: 1484 }),
      ]),
    );
  });

  it("refuses a game that has not been played", async () => {
    const setup = await createClub({ playerCount: 2 });
    const game = await createGame(setup, { lineup: setup.players });

    const response = await postResult(setup.players[0], game);

    expect(response.body.code).toBe("game_not_played");
  });
});

import { and, eq } from "drizzle-orm";
import { describe, expect, it } from "vitest";
import { addMember, createClub, createUser } from "../../../test/factories.ts";
import { createGameWithResult, getRanking } from "../../../test/resultFactories.ts";
import { context, createClient } from "../../../test/testServer.ts";
import { memberships } from "../members/tables.ts";
import { playerRatings } from "../ratings/tables.ts";

describe("the ranking", () => {
  it("lists rated players by rating, then unrated players", async () => {
    const setup = await createClub({ playerCount: 2 });
    await createGameWithResult(setup, setup.players.toReversed());

    const { items } = await getRanking(setup);

    expect(items).toMatchObject([
      { name: "Player 2", rank: 1, rating: 1516, lastChange: 16, winCount: 1, form: ["win"] },
      { name: "Player 1", rank: 2, rating: 1484, lastChange: -16, lossCount: 1, form: ["loss"] },
      { name: "Maya Levi", rank: null, rating: null, winCount: 0, lossCount: 0, form: [] },
    ]);
  });

  it("gives equal ratings the same rank", async () => {
    const setup = await createClub({ playerCount: 4 });
    await createGameWithResult(setup, setup.players);

    const { items } = await getRanking(setup);

    expect(items.map(({ rank }) => rank)).toEqual([1, 1, 3, 3, null]);
  });

  it("finds a name in any case and without accents, at its rank in the club", async () => {
    const setup = await createClub({ playerCount: 1 });
    const loser = await addMember(setup.club, await createUser({ name: "Lucía Ortega" }));
    await createGameWithResult(setup, [setup.players[0], loser]);

    const { items } = await getRanking(setup, { search: " LUCIA " });

    expect(items).toMatchObject([{ userId: loser.id, rank: 2 }]);
  });

  it("includes the viewer's row when the page does not", async () => {
    const setup = await createClub({ playerCount: 1 });
    await createGameWithResult(setup, [setup.players[0], setup.manager]);

    const { viewerRow } = await getRanking(setup, { search: "Player" });

    expect(viewerRow).toMatchObject({ userId: setup.manager.id, rank: 2, rating: 1484 });
  });

  it("does not rank a removed member", async () => {
    const setup = await createClub({ playerCount: 2 });
    await createGameWithResult(setup, setup.players);
    await context.database
      .update(memberships)
      .set({ status: "removed" })
      .where(
        and(eq(memberships.clubId, setup.club.id), eq(memberships.userId, setup.players[0].id)),
      );

    const { items } = await getRanking(setup);

    expect(items).toMatchObject([{ name: "Player 2", rank: 1 }, { name: "Maya Levi" }]);
  });

  it.each([10, 30, 32])("pages through 34 members once when %i are rated", async (ratedCount) => {
    const setup = await createClub({ playerCount: 33 });
    const summary = {
      lastChange: 1,
      winCount: 1,
      lossCount: 0,
      streak: 1,
      longestWinStreak: 1,
      form: [true],
    };
    await context.database.insert(playerRatings).values(
      setup.players.slice(0, ratedCount).map(({ id }, index) => ({
        ...summary,
        clubId: setup.club.id,
        userId: id,
        rating: 1500 + (index % 4),
      })),
    );

    const firstPage = await getRanking(setup);
    const secondPage = await getRanking(setup, { cursor: firstPage.nextCursor });

    const userIds = [...firstPage.items, ...secondPage.items].map(({ userId }) => userId);
    const expectedIds = [setup.manager, ...setup.players].map(({ id }) => id);
    expect(userIds.toSorted()).toEqual(expectedIds.toSorted());
  });

  it("refuses a cursor whose rating is out of range", async () => {
    const { club, manager } = await createClub();
    const cursor = Buffer.from(JSON.stringify([2 ** 40, manager.id])).toString("base64url");

    const response = await createClient(manager).get(`/clubs/${club.id}/ranking`).query({ cursor });

    expect(response.body.code).toBe("invalid_cursor");
  });
});

import { expect, test } from "../support/fixtures";
import { createTournament, getTournamentPath, PLAYER_NAMES } from "../support/tournaments";

test("a knockout of 6 draws 8 slots with 2 byes, scheduled without clashes", async ({
  api,
  openApp,
}) => {
  const setup = await api.createClub({ playerNames: PLAYER_NAMES });
  const tournament = await createTournament(api, setup);
  const page = await openApp(setup.manager, getTournamentPath(tournament));

  await page.getByRole("button", { name: "Draw", exact: true }).click();

  const firstRound = page.getByRole("group", { name: "Quarterfinals" });
  await expect(firstRound.getByText("Bye", { exact: true })).toHaveCount(2);
  for (const name of PLAYER_NAMES) {
    await expect(firstRound.getByText(name)).toHaveCount(1);
  }
  await page.getByRole("tab", { name: "Schedule" }).click();
  await expect(page.getByRole("group", { name: "Court 1" })).toBeVisible();

  const { matches } = await api.request(setup.manager, "GET", `/tournaments/${tournament.id}`);
  const scheduledMatches = matches.filter(({ isBye }) => !isBye);
  const bookings = scheduledMatches.flatMap(({ courtId, sideA, sideB, startsAt }) =>
    [courtId, ...(sideA ?? []), ...(sideB ?? [])].map((id) => `${id} ${startsAt}`),
  );
  const roundStartTimes = new Set(
    scheduledMatches.map(({ round, startsAt }) => `${round} ${startsAt}`),
  );
  expect(matches.filter(({ round }) => round === 1)).toHaveLength(4);
  expect(scheduledMatches).toHaveLength(5);
  expect(new Set(bookings).size).toBe(bookings.length);
  expect(new Set(scheduledMatches.map(({ startsAt }) => startsAt)).size).toBe(roundStartTimes.size);
});

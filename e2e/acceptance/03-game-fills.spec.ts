import { expect, getVisibleText, test } from "../support/fixtures";

test("a fourth player fills the game, all four are notified, and Sign up is hidden for others", async ({
  api,
  openApp,
}) => {
  const playerNames = ["Omar Haddad", "Ivan Petrov", "Noa Katz", "Dana Amir", "Sam Reed"];
  const setup = await api.createClub({ playerNames });
  const { club, players } = setup;
  const game = await api.createGame(setup, { format: "doubles", lineup: players.slice(0, 3) });
  const otherPage = await openApp(players[4], `/${club.id}/game/${game.id}`);
  await expect(otherPage.getByRole("button", { name: "Sign up" })).toBeVisible();
  const page = await openApp(players[3], `/${club.id}`);

  await page.getByRole("button", { name: "Sign up" }).click();

  await expect(getVisibleText(otherPage, "Full", { exact: true })).toBeVisible();
  await expect(otherPage.getByRole("button", { name: "Join waitlist" })).toBeVisible();
  await expect(otherPage.getByRole("button", { name: "Sign up" })).toBeHidden();
  for (const player of players.slice(0, 4)) {
    const { items } = await api.request(player, "GET", "/me/notifications");
    expect(items.filter(({ kind }) => kind === "game_full")).toHaveLength(1);
  }
});

import { expect, getVisibleText, test } from "../support/fixtures";
import { createPlayedSingles, getRankingRow, postResult, pressKeys } from "../support/results";

test("a player cannot edit a confirmed result", async ({ api, openApp }) => {
  const { club, game, players } = await createPlayedSingles(api);
  await postResult(api, players[0], game);

  const resultPage = await openApp(players[1], `/${club.id}/result/${game.id}`);
  const formPage = await openApp(players[1], `/${club.id}/enter-result/${game.id}`);

  await expect(getVisibleText(resultPage, "Entered by Dana Amir")).toBeVisible();
  await expect(resultPage.getByRole("button", { name: /Correct|Void|Edit|Enter/ })).toHaveCount(0);
  await expect(getVisibleText(formPage, "The result is already in")).toBeVisible();
  await expect(formPage.getByRole("button", { name: /Save/ })).toHaveCount(0);
});

test("a manager's correction recomputes the ratings", async ({ api, openApp }) => {
  const { club, game, manager, players } = await createPlayedSingles(api);
  await postResult(api, players[0], game);
  const playerPage = await openApp(players[1], `/${club.id}/ranking`);
  await expect(getRankingRow(playerPage, "Omar Haddad")).toContainText("1484");
  const managerPage = await openApp(manager, `/${club.id}/result/${game.id}`);

  await managerPage.getByRole("button", { name: "Correct result" }).click();
  await pressKeys(managerPage, "3 6 4 6");
  await managerPage.getByRole("button", { name: "Save correction" }).click();

  await expect(getVisibleText(managerPage, "Corrected by Maya Levi")).toBeVisible();
  await expect(getVisibleText(managerPage, "Before: Dana wins · 6-3 6-4")).toBeVisible();
  await expect(getRankingRow(playerPage, "Omar Haddad")).toContainText("1516");
  await expect(getRankingRow(playerPage, "Dana Amir")).toContainText("1484");
});

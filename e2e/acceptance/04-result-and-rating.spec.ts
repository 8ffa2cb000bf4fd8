import { expect, getVisibleText, test } from "../support/fixtures";
import { createPlayedSingles, getRankingRow, pressKeys } from "../support/results";

test("6-3 6-4 moves the ratings to 1516 and 1484, and the profiles show the new form", async ({
  api,
  openApp,
}) => {
  const { club, players } = await createPlayedSingles(api);
  const winnerPage = await openApp(players[0], `/${club.id}`);
  const loserPage = await openApp(players[1], `/${club.id}/ranking`);
  await expect(getRankingRow(loserPage, "Dana Amir")).toContainText("Not rated yet");

  // Six taps from Home.
  await winnerPage.getByRole("button", { name: "Enter result" }).click();
  await pressKeys(winnerPage, "6 3 6 4");
  await expect(getVisibleText(winnerPage, "Rating +16 · opponent −16")).toBeVisible();
  await winnerPage.getByRole("button", { name: "Save result" }).click();

  await expect(winnerPage.getByRole("button", { name: /Dana Amir.*1500 → 1516/ })).toBeVisible();
  await expect(winnerPage.getByRole("button", { name: /Omar Haddad.*1500 → 1484/ })).toBeVisible();
  for (const [name, rating, form] of [
    ["Dana Amir", "1516", "Form: Win"],
    ["Omar Haddad", "1484", "Form: Loss"],
  ]) {
    const row = getRankingRow(loserPage, name);
    await expect(row).toContainText(rating);
    await expect(row.getByRole("img", { name: form })).toBeVisible();
    await row.click();
    await expect(loserPage.getByRole("heading", { name })).toBeVisible();
    await expect(getVisibleText(loserPage, rating, { exact: true })).toBeVisible();
    await expect(loserPage.getByRole("img", { name: form })).toBeVisible();
    await loserPage.getByRole("button", { name: "Back" }).click();
  }
});

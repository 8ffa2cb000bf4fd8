import { expect } from "../support/fixtures";
import { defineScreenshots } from "../support/screenshots";

defineScreenshots("predictions and awards", async ({ club, player, t, openApp, capture }) => {
  const page = await openApp(player, `/${club.id}/predictions`);
  await capture(page, "predictions-mine");
  await page.getByRole("button", { name: t("predictions.table") }).click();
  await expect(page.getByText(t("predictions.tableCaption"))).toBeVisible();
  await capture(page, "predictions-table");
  await page.goto(`/${club.id}/ranking?segment=awards`);
  await capture(page, "awards");
  await page.getByRole("button", { name: t("months.next") }).click();
  await expect(page.getByText(t("awards.liveCaption"))).toBeVisible();
  await capture(page, "awards-current");
});

defineScreenshots("predicting in a new club", async ({ api, t, openApp, capture }) => {
  const setup = await api.createClub({
    playerNames: [
      "Omar Haddad",
      "Ivan Petrov",
      "Noa Katz",
      "Rui Costa",
      "Sam Reed",
      "Ana Ferreira",
    ],
  });
  const { club, manager, players } = setup;
  const game = await api.createGame(setup, { format: "doubles", lineup: players.slice(0, 4) });
  const predictionsPath = `/games/${game.id}/predictions`;
  await api.request(players[4], "POST", predictionsPath, { side: "A", stake: 400 });
  await api.request(players[5], "POST", predictionsPath, { side: "B", stake: 250 });
  const page = await openApp(manager, `/${club.id}/predictions`);
  await capture(page, "predictions-empty");
  await page.goto(`/${club.id}/ranking?segment=awards`);
  await capture(page, "awards-empty");

  await page.goto(`/${club.id}/game/${game.id}`);
  await capture(page, "predictions-odds");
  await page.getByRole("button", { name: /×1[.,]6/ }).click();
  const sheet = page.getByRole("dialog");
  await expect(sheet.getByRole("img")).toHaveCount(2);
  await capture(page, "predictions-sheet");
  await sheet.getByRole("textbox").fill("600");
  await expect(sheet.getByRole("alert")).toBeVisible();
  await capture(page, "predictions-sheet-error");
  await sheet.getByRole("textbox").fill("200");
  await sheet.getByRole("button", { name: t("predictions.submit") }).click();
  await expect(sheet).toBeHidden();
  await capture(page, "predictions-placed");
});

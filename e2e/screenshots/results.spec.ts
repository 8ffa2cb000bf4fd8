import { expect } from "../support/fixtures";
import { createPlayedSingles, pressKeys } from "../support/results";
import { defineScreenshots } from "../support/screenshots";

defineScreenshots(
  "ranking and profiles",
  async ({ api, club, manager, player, t, openApp, capture }) => {
    const page = await openApp(player, `/${club.id}/ranking`);
    await capture(page, "ranking");
    await page.getByRole("button", { name: t("ranking.search") }).click();
    await page.getByRole("textbox", { name: t("ranking.search") }).fill("lucia");
    await expect(page.getByRole("button", { name: "Rui Costa" })).toHaveCount(0);
    await capture(page, "ranking-search");
    await page.getByRole("button", { name: "Lucía Ortega" }).click();
    await capture(page, "player");
    await page.getByRole("button", { name: t("players.cardCollection") }).scrollIntoViewIfNeeded();
    await capture(page, "player-results");
    await page
      .getByRole("button", { name: `${t("common.seeAll")} · ${t("players.records.opponent")}` })
      .click();
    await capture(page, "player-opponents");
    await page.getByRole("button", { name: "Dana Amir" }).click();
    await expect(page.getByRole("dialog")).toBeInViewport();
    await capture(page, "player-head-to-head");

    const { items } = await api.request(
      player,
      "GET",
      `/clubs/${club.id}/players/${player.id}/results`,
    );
    const { gameId } = items.find(({ score }) => score.sets.length === 3);
    const managerPage = await openApp(manager, `/${club.id}/result/${gameId}`);
    await capture(managerPage, "result");
    await managerPage.getByRole("button", { name: t("results.viewGame") }).scrollIntoViewIfNeeded();
    await capture(managerPage, "result-history");
  },
);

defineScreenshots("enter result", async ({ api, t, openApp, capture }) => {
  const setup = await api.createClub({ playerNames: ["Omar Haddad", "Ivan Petrov", "Dana Amir"] });
  const { club, manager, players } = setup;
  const game = await api.createGame(setup, {
    format: "doubles",
    lineup: [manager, ...players],
    startsInMinutes: -120,
  });
  const page = await openApp(manager, `/${club.id}/enter-result/${game.id}`);
  await capture(page, "enter-result-empty");
  await pressKeys(page, "6 3 4 6 7 3");
  await expect(page.getByText(t("errors.set_seven_margin", { setNumber: 3 }))).toBeVisible();
  await capture(page, "enter-result-refused");
  await pressKeys(page, "5");
  await capture(page, "enter-result");
  await page.getByRole("checkbox", { name: t("common.outcomes.walkover") }).click();
  await capture(page, "enter-result-walkover");

  const emptyPage = await openApp(manager, `/${club.id}/ranking`);
  await capture(emptyPage, "ranking-empty");
  await emptyPage.getByRole("button", { name: "Dana Amir" }).click();
  await capture(emptyPage, "player-unrated");
});

defineScreenshots("enter a pickleball result", async ({ api, t, openApp, capture }) => {
  const colors = { primaryColor: "#0B6B4B", accentColor: "#FFC53D" };
  const { club, game, manager } = await createPlayedSingles(api, {
    sport: "pickleball",
    ...colors,
  });
  const page = await openApp(manager, `/${club.id}/enter-result/${game.id}`);
  await pressKeys(page, "11 9 8 11 13 11");
  await capture(page, "enter-result-pickleball");
  for (const keys of ["7 11", "11 4"]) {
    await page.getByRole("button", { name: t("results.addGame") }).click();
    await pressKeys(page, keys);
  }
  await page.context().setOffline(true);
  await page.getByRole("radio").first().scrollIntoViewIfNeeded();
  await capture(page, "enter-result-offline");
});

defineScreenshots("ranking states", async ({ club, player, t, openApp, capture }) => {
  const page = await openApp(player, `/${club.id}/me`);
  await page.getByRole("tab", { name: t("players.lists.opponent") }).click();
  await capture(page, "me-statistics");

  // The skeleton stays while the query retries.
  await page.route("**/clubs/*/ranking*", (route) => route.abort());
  await page.getByRole("tab", { name: t("tabs.ranking") }).click();
  await capture(page, "ranking-loading", { isLoading: true });
  await expect(page.getByRole("button", { name: t("common.retry") })).toBeVisible();
  await capture(page, "ranking-error");
});

import { expect } from "../support/fixtures";
import { defineScreenshots } from "../support/screenshots";

defineScreenshots("games tab", async ({ club, player, t, openApp, capture }) => {
  const page = await openApp(player, `/${club.id}`);
  await capture(page, "games");
  await page.getByRole("tablist").first().getByRole("tab").nth(1).click();
  await capture(page, "games-tomorrow");
  await page.getByRole("radio", { name: t("games.filters.past") }).click();
  await capture(page, "games-past");
  await page.getByRole("tablist").first().getByRole("tab").first().click();
  await page.context().setOffline(true);
  await expect(page.getByRole("alert")).toBeVisible();
  await capture(page, "games-offline");
});

defineScreenshots("games states", async ({ api, openApp, capture }) => {
  const { club, manager } = await api.createClub({
    name: "Hillcrest Tennis",
    primaryColor: "#0F6B43",
    accentColor: "#F7D548",
  });
  const page = await openApp(manager, `/${club.id}`);
  await capture(page, "games-empty");
  await page.goto(`/${club.id}/schedules`);
  await capture(page, "schedules-empty");
  await page.route(`${api.url}/clubs/*/games?*`, () => {});
  await page.goto(`/${club.id}`);
  await page.getByRole("radio").nth(1).click();
  await capture(page, "games-loading", { isLoading: true });
  await page.goto(`/${club.id}/game/${club.id}`);
  await capture(page, "game-error");
});

defineScreenshots("game detail", async ({ api, club, manager, player, t, openApp, capture }) => {
  const listGames = async (filter) =>
    (await api.request(player, "GET", `/clubs/${club.id}/games?filter=${filter}`)).items;
  const fittingGame = (await listGames("fits")).find(({ signups }) => signups.length === 3);
  const fullGame = (await listGames("all")).find(({ waitlistCount }) => waitlistCount > 0);
  const finishedGame = (await listGames("past")).find(({ result }) => result);
  const page = await openApp(player, `/${club.id}/game/${fittingGame.id}`);
  await capture(page, "game");
  await page.getByRole("button", { name: t("common.share"), exact: true }).click();
  await expect(page.getByRole("dialog")).toBeInViewport();
  await capture(page, "game-share");
  await page.goto(`/${club.id}/game/${finishedGame.id}`);
  await capture(page, "game-finished");

  const managerPage = await openApp(manager, `/${club.id}/game/${fullGame.id}`);
  await capture(managerPage, "game-full");
  const editRow = managerPage.getByRole("button", { name: t("games.editGame") });
  await editRow.scrollIntoViewIfNeeded();
  await capture(managerPage, "game-manager");
  await editRow.click();
  await capture(managerPage, "edit-game");
});

defineScreenshots("games forms", async ({ club, manager, t, openApp, capture }) => {
  const page = await openApp(manager, `/${club.id}`);
  await capture(page, "games-manager");
  await page.getByRole("button", { name: t("games.openGame") }).click();
  await capture(page, "open-game");
  await page.getByLabel(t("games.form.fee")).scrollIntoViewIfNeeded();
  await capture(page, "open-game-end");
  await page.goto(`/${club.id}/record-game`);
  await capture(page, "record-game");
  await page.goto(`/${club.id}/schedules`);
  await capture(page, "schedules");
  await page.getByRole("button", { name: /19:00/ }).click();
  await capture(page, "edit-schedule");
  await page.getByRole("button", { name: t("schedules.end") }).click();
  await expect(page.getByRole("dialog")).toBeInViewport();
  await capture(page, "end-schedule");
});

import { expect } from "../support/fixtures";
import { defineScreenshots } from "../support/screenshots";
import {
  createDrawnTournament,
  getTournamentPath,
  PLAYER_NAMES,
  playMatches,
} from "../support/tournaments";

async function findDemoPath({ api, club, manager }, type) {
  const pages = await Promise.all(
    ["current", "past"].map((period) =>
      api.request(manager, "GET", `/clubs/${club.id}/tournaments?period=${period}`),
    ),
  );
  return getTournamentPath(pages.flatMap(({ items }) => items).find((item) => item.type === type));
}

async function captureTabs({ t, capture }, page, prefix, tabs) {
  for (const tab of tabs) {
    await page.getByRole("tab", { name: t(`tournaments.tabs.${tab}`) }).click();
    await capture(page, `${prefix}-${tab}`);
  }
}

async function captureSheet({ t, capture }, page, name) {
  await expect(page.getByRole("dialog")).toBeInViewport();
  await capture(page, name);
  await page.getByRole("button", { name: t("common.close") }).click();
  await expect(page.getByRole("dialog")).toBeHidden();
}

defineScreenshots("tournaments", async (tools) => {
  const { club, manager, player, t, openApp, capture } = tools;
  const knockoutPath = await findDemoPath(tools, "knockout");
  const playerPage = await openApp(player, knockoutPath);
  await captureTabs(tools, playerPage, "tournament", ["bracket", "pairs"]);
  await playerPage.goto(`/${club.id}`);
  await playerPage.getByRole("button", { name: t("tournaments.seeAll") }).scrollIntoViewIfNeeded();
  await capture(playerPage, "games-tournaments");

  const page = await openApp(manager, `/${club.id}/tournaments`);
  await capture(page, "tournaments");
  await page.getByRole("tab", { name: t("tournaments.list.past.tab") }).click();
  await capture(page, "tournaments-past");
  await page.goto(knockoutPath);
  await captureTabs(tools, page, "tournament", ["schedule"]);
  await page.getByRole("button", { name: t("tournaments.move.start") }).click();
  await page.getByRole("group", { name: "Court 1" }).getByRole("button").last().click();
  await captureSheet(tools, page, "tournament-move");
  await page.goto(await findDemoPath(tools, "groups"));
  await captureTabs(tools, page, "tournament-finished", ["bracket", "groups"]);
  await page.goto(await findDemoPath(tools, "americano"));
  await captureTabs(tools, page, "tournament-americano", ["table", "rounds"]);
  await page.getByRole("button", { name: /Court 1/ }).click();
  await captureSheet(tools, page, "tournament-points");
  await page.goto(await findDemoPath(tools, "mexicano"));
  await expect(
    page.getByRole("button", { name: t("tournaments.draw"), exact: true }),
  ).toBeVisible();
  await capture(page, "tournament-draft");
  await page.getByRole("button", { name: t("common.more") }).click();
  await captureSheet(tools, page, "tournament-menu");
  await page.context().setOffline(true);
  await expect(page.getByRole("alert")).toBeVisible();
  await capture(page, "tournament-offline");
});

defineScreenshots("tournament form", async ({ club, manager, t, openApp, capture }) => {
  const page = await openApp(manager, `/${club.id}/create-tournament`);
  const continueButton = page.getByRole("button", { name: t("common.continue") });
  await page.getByLabel(t("tournaments.form.name"), { exact: true }).fill("Spring Open");
  await page.getByRole("radio").nth(1).click();
  await capture(page, "create-tournament-format");
  await continueButton.click();
  await capture(page, "create-tournament-empty");
  await page.getByRole("button", { name: t("tournaments.form.addPlayers") }).click();
  for (let index = 0; index < 7; index += 1) {
    await page.getByRole("checkbox").nth(index).click();
  }
  await page.getByRole("button", { name: t("common.close") }).click();
  await continueButton.click();
  await expect(page.getByRole("alert")).toBeVisible();
  await capture(page, "create-tournament-entrants");
  await page.getByRole("button", { name: t("tournaments.form.addPartner") }).click();
  await page.getByRole("dialog").getByRole("button", { name: /Ivan/ }).click();
  await continueButton.click();
  await expect(page.getByRole("switch")).toBeAttached();
  await capture(page, "create-tournament-schedule");
});

defineScreenshots("tournament states", async (tools) => {
  const { api, t, openApp, capture } = tools;
  const playerNames = PLAYER_NAMES.flatMap((name) => [name, `${name} Jr.`]);
  const setup = await api.createClub({
    playerNames,
    primaryColor: "#0B6B4B",
    accentColor: "#FFC940",
  });
  const page = await openApp(setup.manager, `/${setup.club.id}/tournaments`);
  await expect(page.getByText(t("tournaments.list.current.emptyTitle"))).toBeVisible();
  await capture(page, "tournaments-empty");

  const tournament = await createDrawnTournament(api, setup, { type: "groups", groupCount: 5 });
  await playMatches(api, setup.manager, tournament.matches.slice(0, 3));
  const playerPage = await openApp(setup.players[0], getTournamentPath(tournament));
  await captureTabs(tools, playerPage, "tournament-running", ["groups", "bracket", "schedule"]);

  await page.goto(`/${setup.club.id}/tournament/${setup.club.id}`);
  await expect(page.getByRole("button", { name: t("common.retry") })).toBeVisible();
  await capture(page, "tournament-error");
});

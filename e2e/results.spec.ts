import { confirmDialog, expect, getVisibleText, test } from "./support/fixtures";
import { createPlayedSingles, getRankingRow, postResult, pressKeys } from "./support/results";

async function openResultForm(api, openApp, clubInput?) {
  const setup = await createPlayedSingles(api, clubInput);
  const page = await openApp(setup.players[0], `/${setup.club.id}/enter-result/${setup.game.id}`);
  return { ...setup, page };
}

/** Returns the text that "Share on WhatsApp" hands over. The request is answered locally. */
async function getWhatsAppText(page) {
  await page.context().route("https://wa.me/**", (route) => route.fulfill({ body: "" }));
  const request = page
    .context()
    .waitForEvent("request", (request) => request.url().startsWith("https://wa.me/"));
  await page.getByRole("button", { name: "Share", exact: true }).click();
  await page.getByRole("button", { name: "Share on WhatsApp" }).click();
  return new URL((await request).url()).searchParams.get("text");
}

test("a pickleball result takes points above 15", async ({ api, openApp }) => {
  const { page } = await openResultForm(api, openApp, { sport: "pickleball" });

  await pressKeys(page, "11 9");
  await page.getByRole("button", { name: "Higher numbers" }).click();
  await pressKeys(page, "16 14");
  await page.getByRole("button", { name: "Save result" }).click();

  await expect(getVisibleText(page, "Dana wins · 11-9 16-14")).toBeVisible();
});

test("a padel result takes a match tiebreak", async ({ api, openApp }) => {
  const { page } = await openResultForm(api, openApp, { sport: "padel" });

  await pressKeys(page, "6 4 3 6");
  await page.getByRole("checkbox", { name: "Match tiebreak" }).click();
  await pressKeys(page, "8 10");
  await page.getByRole("button", { name: "Save result" }).click();

  await expect(getVisibleText(page, "Omar wins · 4-6 6-3 [10-8]")).toBeVisible();
});

test("a retirement keeps the partial score", async ({ api, openApp }) => {
  const { page } = await openResultForm(api, openApp);

  await pressKeys(page, "6 1 2 2");
  await page.getByRole("checkbox", { name: "Retired" }).click();
  await page.getByRole("radio", { name: "Omar", exact: true }).click();
  await page.getByRole("button", { name: "Save result" }).click();

  await expect(getVisibleText(page, "Omar wins · 1-6 2-2 · Retired")).toBeVisible();
});

test("an open form shows the score that the opponent saved first", async ({ api, openApp }) => {
  const { page, game, players } = await openResultForm(api, openApp);
  await pressKeys(page, "6 0");

  await postResult(api, players[1], game);

  await expect(getVisibleText(page, "Dana wins · 6-3 6-4")).toBeVisible();
});

test("leaving a typed score asks first", async ({ api, openApp }) => {
  const { page } = await openResultForm(api, openApp);
  await pressKeys(page, "6 0");

  await page.getByRole("button", { name: "Back" }).click();

  await expect(page.getByRole("alertdialog")).toContainText("Discard your changes?");
});

test("a voided result stays in the history", async ({ api, openApp }) => {
  const { club, game, manager } = await createPlayedSingles(api);
  await postResult(api, manager, game);
  const page = await openApp(manager, `/${club.id}/result/${game.id}`);

  await page.getByRole("button", { name: "Void result" }).click();
  await confirmDialog(page, "Void result");

  await expect(getVisibleText(page, "Voided by Maya Levi")).toBeVisible();
  await expect(page.getByRole("button", { name: "Enter result" })).toBeVisible();
});

test("a result is shared as text with its link", async ({ api, openApp }) => {
  const { club, game, manager } = await createPlayedSingles(api);
  await postResult(api, manager, game);
  const page = await openApp(manager, `/${club.id}/result/${game.id}`);

  const text = await getWhatsAppText(page);

  expect(text).toContain(`Dana beat Omar\n6-3 6-4\n${api.url}/${club.id}/result/${game.id}`);
});

test("the ranking is shared as text with its link", async ({ api, openApp }) => {
  const { club, game, manager } = await createPlayedSingles(api);
  await postResult(api, manager, game);
  const page = await openApp(manager, `/${club.id}/ranking`);
  await expect(getRankingRow(page, "Dana Amir")).toBeVisible();

  const text = await getWhatsAppText(page);

  expect(text).toBe(
    `Riverside Tennis ranking\n1. Dana Amir · 1516\n2. Omar Haddad · 1484\n${api.url}/${club.id}/ranking`,
  );
});

test("Show me scrolls to the viewer's row on a later page", async ({ api, openApp }) => {
  const playerNames = [
    ...Array.from({ length: 33 }, (_, index) => `Player ${index}`),
    "Zoe Lambert",
  ];
  const setup = await api.createClub({ playerNames });
  const { club, manager, players } = setup;
  const game = await api.createGame(setup, { lineup: players.slice(0, 2), startsInMinutes: -120 });
  await postResult(api, manager, game);
  const page = await openApp(players.at(-1), `/${club.id}/ranking`);

  await page.getByRole("button", { name: "Show me" }).click();

  await expect(getRankingRow(page, "Zoe Lambert")).toBeInViewport();
});

test("dragging across the chart shows an earlier rating", async ({ api, openApp }) => {
  const { club, game, manager, players } = await createPlayedSingles(api);
  await postResult(api, manager, game);
  const page = await openApp(manager, `/${club.id}/player/${players[0].id}`);
  const chart = page.getByRole("slider", { name: "Rating history" });

  await chart.hover({ position: { x: 280, y: 50 } });
  await page.mouse.down();
  const { x, y } = await chart.boundingBox();
  await page.mouse.move(x + 10, y + 50, { steps: 10 });

  await expect(getVisibleText(page, "1500", { exact: true })).toBeVisible();
});

import { expect } from "../support/fixtures";
import { defineScreenshots } from "../support/screenshots";

defineScreenshots("cards", async ({ api, club, manager, player, t, openApp, capture }) => {
  const cardsPath = `/clubs/${club.id}/members/${player.id}/cards`;
  const { items: cards } = await api.request(player, "GET", cardsPath);
  const cardLabel = t(`cards.cardLabel.${cards[0].rarity}`, { name: cards[0].subject.name });
  const page = await openApp(player, `/${club.id}/cards`);
  const getButton = (name) => page.getByRole("button", { name }).first();

  await capture(page, "cards");
  await getButton(t("cards.rulesTitle")).click();
  await expect(page.getByRole("dialog")).toBeInViewport();
  await capture(page, "cards-rules");
  await getButton(t("common.close")).click();
  await page.getByRole("tab", { name: t("cards.trades") }).click();
  await capture(page, "cards-trades");
  await page.getByRole("tab", { name: t("cards.collection") }).click();
  await getButton(cardLabel).click();
  await expect(page.getByRole("dialog")).toBeInViewport();
  await capture(page, "cards-detail");
  await getButton(t("cards.tradeThisCard")).click();
  await capture(page, "cards-offer-start");

  await page.goto(`/${club.id}/collection/${manager.id}`);
  await capture(page, "cards-member");
  await getButton(t("cards.offerTrade")).click();
  for (const side of ["youGet", "youGive"]) {
    await page
      .getByRole("group", { name: t(`cards.${side}`) })
      .getByRole("checkbox")
      .first()
      .click();
  }
  await capture(page, "cards-offer");

  // A pack opens only once, and each variant needs it.
  const headers = { "access-control-allow-origin": "*" };
  const json = { cards: cards.slice(0, 3).reverse() };
  await page.route("**/pack-openings", (route) => route.fulfill({ headers, json }));
  await page.goto(`/${club.id}/open-pack`);
  await capture(page, "cards-pack");
  await getButton(t("cards.openPack")).click();
  await getButton(t("cards.nextCard")).click();
  await capture(page, "cards-pack-reveal");
});

defineScreenshots("cards in a new club", async ({ api, t, openApp, capture }) => {
  const { club, manager } = await api.createClub();
  const page = await openApp(manager, `/${club.id}/cards`);
  await capture(page, "cards-empty");
  await page.getByRole("tab", { name: t("cards.trades") }).click();
  await capture(page, "cards-trades-empty");

  await page.route("**/members/*/cards*", (route) => route.abort());
  await page.goto(`/${club.id}/collection/${club.id}`);
  await capture(page, "cards-loading", { isLoading: true });
  await expect(page.getByRole("button", { name: t("common.retry") })).toBeVisible();
  await capture(page, "cards-error");
});

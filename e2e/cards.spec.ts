import { expect, getVisibleText, test } from "./support/fixtures";

const MILLISECONDS_PER_MINUTE = 60_000;

/** A club of Maya and Dana, on the first 1st after its creation. */
async function createClubWithPacks(api) {
  const { club, manager, players } = await api.createClub({ playerNames: ["Dana Amir"] });
  const now = new Date(`${await api.getLocalTime()}Z`);
  const nextMonthStart = Date.UTC(now.getUTCFullYear(), now.getUTCMonth() + 1);
  await api.advanceClock((nextMonthStart - now.getTime()) / MILLISECONDS_PER_MINUTE);
  return { club, maya: manager, dana: players[0] };
}

async function openPack(api, club, user) {
  const { cards } = await api.request(user, "POST", `/clubs/${club.id}/pack-openings`);
  return cards.map(({ id }) => id);
}

async function listCardIds(api, club, user) {
  const { items } = await api.request(user, "GET", `/clubs/${club.id}/members/${user.id}/cards`);
  return items.map(({ id }) => id);
}

function selectFirstCard(page, groupName) {
  return page.getByRole("group", { name: groupName }).getByRole("checkbox").first().click();
}

test("opening the monthly pack adds three cards to the collection", async ({ api, openApp }) => {
  const { club, dana } = await createClubWithPacks(api);
  const page = await openApp(dana, `/${club.id}/cards`);

  await page.getByRole("button", { name: "A new pack is waiting" }).click();
  await page.getByRole("button", { name: "Open pack" }).click();
  await page.getByRole("button", { name: "Next card" }).click();
  await page.getByRole("button", { name: "Next card" }).click();
  await page.getByRole("button", { name: "See my collection" }).click();

  await expect(page.getByRole("button", { name: /card of/ })).toHaveCount(3);
});

test("two members trade cards", async ({ api, openApp }) => {
  const { club, maya, dana } = await createClubWithPacks(api);
  await openPack(api, club, maya);
  await openPack(api, club, dana);
  const [mayaCardId, ...mayaKeptIds] = await listCardIds(api, club, maya);
  const [danaCardId, ...danaKeptIds] = await listCardIds(api, club, dana);
  const mayaPage = await openApp(maya, `/${club.id}/cards?segment=trades`);
  const danaPage = await openApp(dana, `/${club.id}/cards`);

  await danaPage.getByRole("button", { name: "Offer a trade" }).click();
  await danaPage.getByRole("button", { name: "Choose a member" }).click();
  await danaPage.getByRole("dialog").getByRole("button", { name: "Maya Levi" }).click();
  await selectFirstCard(danaPage, "You get");
  await selectFirstCard(danaPage, "You give");
  await danaPage.getByRole("button", { name: "Send offer" }).click();
  await mayaPage.getByRole("button", { name: "Accept" }).click();

  await expect(getVisibleText(danaPage, "Accepted", { exact: true })).toBeVisible();
  expect((await listCardIds(api, club, dana)).sort()).toEqual([mayaCardId, ...danaKeptIds].sort());
  expect((await listCardIds(api, club, maya)).sort()).toEqual([danaCardId, ...mayaKeptIds].sort());
});

test("an offer whose card has moved says so", async ({ api, openApp }) => {
  const { club, maya, dana } = await createClubWithPacks(api);
  const mayaCardIds = await openPack(api, club, maya);
  const danaCardIds = await openPack(api, club, dana);
  const offerFirstCard = (requestedCardId) =>
    api.request(dana, "POST", `/clubs/${club.id}/trades`, {
      toId: maya.id,
      offeredCardIds: [danaCardIds[0]],
      requestedCardIds: [requestedCardId],
    });
  await offerFirstCard(mayaCardIds[0]);
  await offerFirstCard(mayaCardIds[1]);
  const page = await openApp(maya, `/${club.id}/cards?segment=trades`);

  await page.getByRole("button", { name: "Accept" }).first().click();

  await expect(getVisibleText(page, "Card no longer available")).toBeVisible();
  await expect(page.getByRole("button", { name: "Accept" })).toHaveCount(0);
});

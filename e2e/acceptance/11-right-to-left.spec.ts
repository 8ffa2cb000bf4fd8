import { expect, test } from "../support/fixtures";

const ARABIC_GAME_TAB = /المباريات/;

async function getLeftEdge(locator) {
  return (await locator.boundingBox()).x;
}

test("switching to Arabic translates every label and mirrors the layout", async ({
  api,
  openApp,
}) => {
  const setup = await api.createClub({
    name: "نادي النهر",
    courts: ["ملعب 1"],
    playerNames: ["ليلى منصور"],
  });
  await api.createGame(setup);
  const [player] = setup.players;
  const page = await openApp(player, `/${setup.club.id}/me`);
  const tabs = page.getByRole("tablist").last().getByRole("tab");
  await expect(tabs).toHaveCount(5);
  expect(await getLeftEdge(tabs.first())).toBeLessThan(await getLeftEdge(tabs.last()));

  await page.getByRole("button", { name: "Language" }).click();
  await page.getByRole("radio", { name: "العربية" }).click();

  await expect(tabs.first()).toHaveText(ARABIC_GAME_TAB);
  await expect(tabs.last()).toHaveAttribute("aria-selected", "true");
  expect(await getLeftEdge(tabs.first())).toBeGreaterThan(await getLeftEdge(tabs.last()));
  for (const tab of await tabs.all()) {
    await tab.click();
    await expect(page.getByRole("progressbar")).toHaveCount(0);
    const text = await page.locator("#root").innerText();
    const textWithoutUserData = text.replace(/\S+@\S+|Maya Levi|ML|Sample News/g, "");
    expect(textWithoutUserData.match(/[A-Za-z]{2,}/g)).toBeNull();
  }
});

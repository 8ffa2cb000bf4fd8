import AxeBuilder from "@axe-core/playwright";
import { expect, test } from "./support/fixtures";

test.use({ hasDemoData: true });

const CLUB_SCREENS = `/ /ranking /chat /feed /me /open-game /record-game /schedules /tournaments
  /create-tournament /members /manage /settings /balances /record-entry /cards /predictions
  /notifications /notification-settings /reports /new-moment`.split(/\s+/);

async function listSeriousViolations(page) {
  await expect(page.getByRole("button").first()).toBeVisible();
  await expect(page.getByRole("progressbar")).toHaveCount(0);
  const { violations } = await new AxeBuilder({ page }).analyze();
  return violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${page.url()} ${id}: ${html}`));
}

async function listDetailScreens(api, user, clubId) {
  const getFirstItem = async (list) =>
    (await api.request(user, "GET", `/clubs/${clubId}/${list}`)).items[0];
  const { awaitingResult } = await api.request(user, "GET", `/clubs/${clubId}/games`);
  const { userId } = await getFirstItem("ranking");
  return [
    `/game/${(await getFirstItem("games")).id}`,
    `/enter-result/${awaitingResult[0].id}`,
    `/player/${userId}`,
    `/propose/${userId}`,
    `/balance/${userId}`,
    `/tournament/${(await getFirstItem("tournaments")).id}`,
    `/conversation/${(await getFirstItem("conversations")).id}`,
  ];
}

test("Sign-in has no serious accessibility violation", async ({ openApp }) => {
  expect(await listSeriousViolations(await openApp(null))).toEqual([]);
});

test("a club's screens have no serious accessibility violation", async ({ api, openApp }) => {
  test.setTimeout(600_000);
  const manager = await api.signIn("manager@example.com");
  const [club] = (await api.request(manager, "GET", "/me")).clubs;
  const player = await api.signIn("player@example.com");
  const page = await openApp(manager);
  const violations = [];

  for (const screen of [...CLUB_SCREENS, ...(await listDetailScreens(api, player, club.id))]) {
    await page.goto(`/${club.id}${screen}`);
    violations.push(...(await listSeriousViolations(page)));
  }

  expect(violations).toEqual([]);
});

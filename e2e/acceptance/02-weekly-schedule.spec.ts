import { addCalendarDays, parseWallClock } from "../../src/lib/wallClock";
import { expect, getVisibleText, test } from "../support/fixtures";

const TUESDAY = 2;

/** The date of the first Tuesday 19:00 after `localNow`. */
function findNextTuesday(localNow) {
  const dates = Array.from({ length: 8 }, (_, dayIndex) => addCalendarDays(localNow, dayIndex));
  return dates.find(
    (date) => parseWallClock(date).getUTCDay() === TUESDAY && `${date}T19:00` > localNow,
  );
}

test("a weekly schedule opens two games and notifies the fitting players", async ({
  api,
  openApp,
}) => {
  const { club, manager, players } = await api.createClub({ playerNames: ["Dana Amir"] });
  const localNow = await api.getLocalTime();
  const tuesday = findNextTuesday(localNow);
  const page = await openApp(manager, `/${club.id}`);

  await page.getByRole("button", { name: "Open a game" }).click();
  await page.getByLabel("Date", { exact: true }).fill(tuesday);
  await page.getByLabel("Start time").fill("19:00");
  await page.getByRole("tab", { name: "Doubles" }).click();
  await page.getByRole("switch", { name: "Repeat weekly" }).click();
  await page.getByLabel("Repeat weekly until").fill(addCalendarDays(localNow, 28));
  await page.getByRole("button", { name: "Create weekly schedule" }).click();

  await expect(page.getByRole("article")).toHaveCount(2);
  const { items } = await api.request(manager, "GET", `/clubs/${club.id}/games`);
  expect(items).toMatchObject([
    { startsAt: `${tuesday}T19:00:00+00:00`, format: "doubles" },
    { startsAt: `${addCalendarDays(tuesday, 7)}T19:00:00+00:00`, format: "doubles" },
  ]);
  const playerPage = await openApp(players[0], `/${club.id}/notifications`);
  await expect(getVisibleText(playerPage, "A new weekly game fits you")).toHaveCount(1);
});

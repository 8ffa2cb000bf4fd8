import { expect, test } from "./support/fixtures";
import { createCharge, createClubWithDebtor } from "./support/ledger";

function sendReminders(api, { club, manager }) {
  return api.request(manager, "POST", `/clubs/${club.id}/payment-reminders`, {});
}

test("the badge counts a new notification, and a tap in the inbox opens its screen", async ({
  api,
  openApp,
}) => {
  const setup = await createClubWithDebtor(api);
  const page = await openApp(setup.debtor, `/${setup.club.id}`);
  await expect(page.getByRole("button", { name: "Notifications, 1 unread" })).toBeVisible();

  await sendReminders(api, setup);
  await page.getByRole("button", { name: "Notifications, 2 unread" }).click();
  await page.getByRole("button", { name: /Payment reminder/ }).click();

  await expect(page.getByRole("heading", { name: "−€50.00" })).toBeVisible();
  await page.getByRole("button", { name: "Back" }).click();
  await expect(page.getByRole("heading", { name: "Unread · 1" })).toBeVisible();
});

test("Mark all as read clears the badge", async ({ api, openApp }) => {
  const { club, debtor } = await createClubWithDebtor(api);
  const page = await openApp(debtor, `/${club.id}`);

  await page.getByRole("button", { name: "Notifications, 1 unread" }).click();
  await page.getByRole("button", { name: "Mark all as read" }).click();
  await page.getByRole("button", { name: "Back" }).click();

  await expect(page.getByRole("button", { name: "Notifications", exact: true })).toBeVisible();
});

test("a push message of another club switches to that club", async ({ api, openApp }) => {
  const { club, debtor } = await createClubWithDebtor(api);
  const otherSetup = await api.createClub({ name: "Hillcrest", currency: "GBP" });
  await api.addMember(otherSetup, debtor);
  await createCharge(api, otherSetup, debtor, 1200);
  const page = await openApp(debtor, `/${club.id}/me`, { hasDevTools: true });
  await expect(page.getByRole("button", { name: "Pay €50.00" })).toBeVisible();

  await sendReminders(api, otherSetup);
  await page.getByRole("button", { name: "Development tools" }).click();
  await page.getByRole("button", { name: /Payment reminder from Hillcrest/ }).click();

  await expect(page.getByRole("heading", { name: "−£12.00" })).toBeVisible();
});

test("Only games that fit me drops the other new games", async ({ api, openApp }) => {
  const setup = await api.createClub({ playerNames: ["Ivan Petrov"] });
  const [player] = setup.players;
  const page = await openApp(player, `/${setup.club.id}/notification-settings`);

  await page.getByRole("switch", { name: "Only games that fit me" }).click();
  await expect
    .poll(() => api.request(player, "GET", "/me/notification-settings"))
    .toEqual({ disabledKinds: ["game_opened"] });
  await api.createGame(setup, { startsInMinutes: 3000, levelMin: 5, levelMax: 6 });
  await api.createGame(setup, { startsInMinutes: 4000 });

  await expect
    .poll(() => api.request(player, "GET", "/me/notifications"))
    .toMatchObject({ items: [{ kind: "game_fits" }, { kind: "membership" }] });
});

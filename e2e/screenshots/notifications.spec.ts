import { defineScreenshots } from "../support/screenshots";

defineScreenshots("notifications", async ({ api, club, player, t, openApp, capture }) => {
  const page = await openApp(player, `/${club.id}/notifications`);
  await capture(page, "notifications");
  await page.getByRole("button", { name: t("notifications.settings.title") }).click();
  await capture(page, "notification-settings");

  const newSetup = await api.createClub();
  const newPage = await openApp(newSetup.manager, `/${newSetup.club.id}/notifications`);
  await capture(newPage, "notifications-empty");
});

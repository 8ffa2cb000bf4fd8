import { expect } from "../support/fixtures";
import { defineScreenshots } from "../support/screenshots";

const EXTREME_BRANDS = {
  white: { primaryColor: "#FFFFFF", accentColor: "#FFFFFF" },
  yellow: { primaryColor: "#FFFF00", accentColor: "#FFFF00" },
  black: { primaryColor: "#000000", accentColor: "#000000" },
};

function createActions({ t, capture }, page) {
  const press = (name) => page.getByRole("button", { name }).first().click();
  async function captureSheet(name) {
    await expect(page.getByRole("dialog")).toBeInViewport();
    await capture(page, name);
    await page.getByRole("button", { name: t("common.close"), exact: true }).click();
    await expect(page.getByRole("dialog")).toBeHidden();
  }
  return { press, captureSheet };
}

defineScreenshots("create club", async (tools) => {
  const { api, t, openApp, capture } = tools;
  const page = await openApp(
    await api.createUser("Maya Levi", { plan: "manager" }),
    "/create-club",
  );
  const { press, captureSheet } = createActions(tools, page);
  await capture(page, "create-club");
  await page.getByLabel(t("clubs.form.name")).fill("Hillcrest Tennis");
  await page.getByRole("radio", { name: t("clubs.palettes.lawn") }).click();
  await page.getByRole("tab", { name: t("account.appearances.dark") }).click();
  await page.getByRole("img").last().scrollIntoViewIfNeeded();
  await capture(page, "create-club-preview");
  await press(t("clubs.color.primaryColor"));
  await captureSheet("create-club-color");
  await press(t("common.continue"));
  await capture(page, "create-club-details");
  await press(t("clubs.form.currency"));
  await captureSheet("create-club-currency");
  await press(t("clubs.location.label"));
  await page.getByLabel(t("clubs.location.searchLabel")).fill("san");
  await expect(page.getByRole("button", { name: "Santiago" }).first()).toBeVisible();
  await captureSheet("create-club-location");
  await press(t("clubs.create.submit"));
  await expect(page.getByRole("button", { name: t("members.setup.invite") })).toBeVisible();
  await capture(page, "new-club");
});

defineScreenshots("manage club", async (tools) => {
  const { club, manager, t, openApp, capture } = tools;
  const page = await openApp(manager, `/${club.id}/manage`);
  const { press, captureSheet } = createActions(tools, page);
  await capture(page, "manage");
  await press(t("clubs.invite.title"));
  await captureSheet("invite");
  await press(t("members.manage.members.subtitle"));
  await capture(page, "members");
  await press("Adam Novak");
  await captureSheet("member-actions");
  await page.getByRole("radio", { name: t("members.filters.debtors") }).click();
  await capture(page, "members-below-zero");
  await page.goto(`/${club.id}/settings`);
  await page.getByRole("tab", { name: t("clubs.form.details") }).click();
  await page.getByRole("button", { name: t("clubs.location.label") }).scrollIntoViewIfNeeded();
  await capture(page, "club-settings");
  await page.goto("/delete-account");
  await capture(page, "delete-account");
  await page.context().setOffline(true);
  await expect(page.getByRole("alert")).toBeVisible();
  await capture(page, "delete-account-offline");
});

defineScreenshots("club of a player", async (tools) => {
  const { api, club, player, t, openApp, capture } = tools;
  const page = await openApp(player, `/${club.id}/manage`);
  const { press, captureSheet } = createActions(tools, page);
  await capture(page, "manage-not-allowed");
  await page.goto(`/${club.id}`);
  await press(t("clubs.switcher.label", { clubName: club.name }));
  await captureSheet("club-switcher");
  await page.goto(`${api.url}/club/${club.inviteCode}`);
  await capture(page, "landing-page");
});

defineScreenshots("extreme club colors", async (tools) => {
  const { api, t, openApp, capture } = tools;
  for (const [name, brand] of Object.entries(EXTREME_BRANDS)) {
    const { club, manager } = await api.createClub({ ...brand, name: 'Net <b>"&" נטו' });
    for (const applicantName of ["Yusuf Nasser", "Maximiliane von Hohenberg-Schwarzenfeld"]) {
      await api.request(
        await api.createUser(applicantName),
        "POST",
        `/clubs/${club.id}/join-requests`,
      );
    }
    const page = await openApp(manager, `/${club.id}/members`);
    const { press, captureSheet } = createActions(tools, page);
    await capture(page, `colors-${name}-members`);
    await press(t("clubs.invite.title"));
    await captureSheet(`colors-${name}-invite`);
    await page.goto(`/${club.id}`);
    await capture(page, `colors-${name}-home`);
    await page.goto(`${api.url}/club/${club.inviteCode}`);
    await capture(page, `colors-${name}-landing-page`);
  }
});

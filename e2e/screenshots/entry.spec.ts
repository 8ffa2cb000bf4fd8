import { randomUUID } from "node:crypto";
import { expect } from "../support/fixtures";
import { defineScreenshots } from "../support/screenshots";

defineScreenshots("sign-in", async ({ t, openApp, capture }) => {
  const page = await openApp(null, "/");
  await expect(page.getByRole("tab", { name: t("auth.phone.tab") })).toBeVisible();
  await capture(page, "sign-in");
  await page.getByLabel(t("auth.email.label")).fill("dana@");
  await page.getByRole("button", { name: t("auth.sendCode") }).click();
  await expect(page.getByRole("alert")).toBeVisible();
  await capture(page, "sign-in-error");
  await page.getByLabel(t("auth.email.label")).fill(`dana.${randomUUID().slice(0, 4)}@example.com`);
  await page.getByRole("button", { name: t("auth.sendCode") }).click();
  await page.getByLabel(t("auth.codeLabel")).fill("482");
  await capture(page, "sign-in-code");
});

defineScreenshots("onboarding", async ({ api, club, t, openApp, capture }) => {
  const page = await openApp(await api.signIn(`${randomUUID()}@example.com`), "/");
  await capture(page, "profile-setup");
  await page.getByLabel(t("profile.name"), { exact: true }).fill("Yael Mor");
  await page.getByLabel(t("profile.birthDate")).fill("1988-03-02");
  await page.getByRole("button", { name: t("common.continue") }).click();
  await expect(page.getByRole("radio")).toHaveCount(2);
  await capture(page, "subscribe");
  await page.getByRole("button", { name: t("subscriptions.player.subscribe") }).click();
  await page.getByLabel(t("join.inputLabel")).fill(club.inviteCode.toLowerCase());
  await capture(page, "start");
  await page.getByRole("button", { name: t("join.findClub") }).click();
  await capture(page, "join");
  await page.getByRole("button", { name: t("join.invited.action") }).click();
  await expect(page.getByRole("button", { name: t("join.pending.action") })).toBeVisible();
  await capture(page, "join-waiting");
  await page.getByRole("button", { name: t("join.pending.action") }).click();
  await page.goto("/club/UNKNOWN");
  await capture(page, "join-invalid");
  await page.goto("/no/such/screen/here");
  await capture(page, "not-found");
});

defineScreenshots("me", async ({ club, manager, t, openApp, capture }) => {
  const page = await openApp(manager, `/${club.id}/me`);
  await capture(page, "me");
  await page.getByRole("button", { name: t("account.appearance") }).click();
  await expect(page.getByRole("dialog")).toBeInViewport();
  await capture(page, "me-appearance");
  await page.getByRole("button", { name: t("common.close") }).click();
  await page.getByRole("button", { name: t("profile.editTitle") }).click();
  await capture(page, "edit-profile");
  await page.context().setOffline(true);
  await expect(page.getByRole("alert")).toBeVisible();
  await capture(page, "edit-profile-offline");
});

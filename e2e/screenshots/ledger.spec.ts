import { expect } from "../support/fixtures";
import { createCharge, createClubWithDebtor } from "../support/ledger";
import { defineScreenshots } from "../support/screenshots";

defineScreenshots("balances", async ({ club, manager, player, t, openApp, capture }) => {
  const page = await openApp(manager, `/${club.id}/balances`);
  await capture(page, "balances");
  await page.getByRole("button", { name: t("ledger.export.title") }).click();
  await expect(page.getByRole("dialog")).toBeInViewport();
  await capture(page, "balances-export");
  await page.getByRole("button", { name: t("common.close") }).click();
  await page.getByRole("button", { name: t("ledger.addCharge") }).click();
  await page.getByRole("button", { name: t("ledger.form.everyone") }).click();
  await page.getByLabel(t("ledger.amount.labelEach")).fill("45");
  await page.getByRole("button", { name: t("ledger.form.charge.notes.first") }).click();
  await capture(page, "record-entry");

  await page.goto(`/${club.id}/balances`);
  await page.getByRole("radio").last().click();
  await capture(page, "balances-below-zero");

  await page.goto(`/${club.id}/balance/${player.id}`);
  await capture(page, "balance-manager");
  await page
    .getByRole("button", { name: t("ledger.entry.gameFee") })
    .first()
    .click();
  await expect(page.getByRole("dialog")).toBeInViewport();
  await capture(page, "balance-entry");
  await page.getByRole("button", { name: t("common.close") }).click();
  await page.getByRole("button", { name: t("ledger.recordPayment") }).click();
  await page.getByLabel(t("ledger.amount.label")).fill("12.3456");
  await page.getByLabel(t("ledger.amount.label")).blur();
  await capture(page, "record-entry-error");
  await page.context().setOffline(true);
  await capture(page, "record-entry-offline");
});

defineScreenshots("own balance", async ({ club, manager, player, t, openApp, capture }) => {
  const page = await openApp(player, `/${club.id}/me`);
  await page.getByRole("button", { name: t("ledger.history") }).scrollIntoViewIfNeeded();
  await capture(page, "me-balance");
  await page.getByRole("button", { name: t("ledger.history") }).click();
  await capture(page, "balance-player");
  await page.goto(`/${club.id}/balance/${manager.id}`);
  await capture(page, "balance-not-allowed");
});

defineScreenshots("reminders", async ({ api, t, openApp, capture }) => {
  const playerNames = ["Ivan Petrov", "Maximiliane von Hohenberg-Schwarzenfeld"];
  const setup = await createClubWithDebtor(api, { playerNames, paymentLink: null });
  const { club, manager, players } = setup;
  await createCharge(api, setup, players[1], 125_050);
  await api.request(manager, "DELETE", `/clubs/${club.id}/members/${players[1].id}`);
  const page = await openApp(manager, `/${club.id}/balances`);
  await page.getByRole("radio").last().click();
  await capture(page, "balances-without-link");
  await page.getByRole("button", { name: t("ledger.reminders.sendToCount", { total: 1 }) }).click();
  await page.getByRole("dialog").getByRole("textbox").fill("pay.example.com/riverside");
  await capture(page, "payment-link");
  await page.getByRole("button", { name: t("ledger.paymentLink.saveAndSend") }).click();
  await expect(page.getByRole("button", { name: t("common.done") })).toBeInViewport();
  await capture(page, "reminder-report");
  await page.goto(`/${club.id}/balance/${manager.id}`);
  await capture(page, "balance-empty");
});

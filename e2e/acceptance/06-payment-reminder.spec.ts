import { expect, getVisibleText, test } from "../support/fixtures";
import { createClubWithDebtor } from "../support/ledger";

test("a reminder carries the payment link and opens the player's balance of −50", async ({
  api,
  openApp,
}) => {
  const { club, manager, debtor } = await createClubWithDebtor(api);
  const playerPage = await openApp(debtor, `/${club.id}/me`, { hasDevTools: true });
  await expect(playerPage.getByRole("button", { name: "Pay €50.00" })).toBeVisible();
  const managerPage = await openApp(manager, `/${club.id}/members`);

  await managerPage.getByRole("radio", { name: "Below zero" }).click();
  await expect(managerPage.getByRole("button", { name: /Ivan Petrov.*−€50\.00/ })).toBeVisible();
  await managerPage.getByRole("button", { name: "Send reminder to 1" }).click();

  await expect(getVisibleText(managerPage, "Reminded today")).toBeVisible();
  await playerPage.getByRole("button", { name: "Development tools" }).click();
  const pushMessage = playerPage.getByRole("button", { name: /Payment reminder/ });
  await expect(pushMessage).toContainText("https://pay.example.com/riverside");
  await pushMessage.click();
  await expect(playerPage).toHaveURL(`/${club.id}/balance/${debtor.id}`);
  await expect(playerPage.getByRole("heading", { name: "−€50.00" })).toBeVisible();
});

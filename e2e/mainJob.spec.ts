import { randomUUID } from "node:crypto";
import { expect, test } from "./support/fixtures";
import { completeProfile, signInWithCode } from "./support/onboarding";
import { getRankingRow, pressKeys } from "./support/results";

const pressButton = (page, name) => page.getByRole("button", { name }).first().click();

async function createAccount(api, page, name, plan) {
  await signInWithCode(page, api, `${randomUUID()}@example.com`);
  await completeProfile(page, name);
  await page.getByRole("radio", { name: new RegExp(`^${plan} plan`, "i") }).click();
  await pressButton(page, `Subscribe as a ${plan}`);
}

test("two newcomers get from sign-in to the ranking as the README says", async ({
  api,
  openApp,
}) => {
  const managerPage = await openApp(null, "/", { hasDevTools: true });
  await createAccount(api, managerPage, "Maya Levi", "manager");
  await pressButton(managerPage, "Create a club");
  await managerPage.getByLabel("Club name").fill("Riverside");
  await pressButton(managerPage, "Continue");
  await pressButton(managerPage, "Create club");
  await pressButton(managerPage, "Open a game");
  await managerPage.getByRole("tab", { name: "Singles" }).click();
  await pressButton(managerPage, /^Open game/);
  await pressButton(managerPage, /^Sign up/);
  const [, clubId] = new URL(managerPage.url()).pathname.split("/");
  await managerPage.goto(`/${clubId}/members`);
  await pressButton(managerPage, /^Invite/);
  await pressButton(managerPage, /^Copy/);
  const inviteLink = await managerPage.evaluate(() => navigator.clipboard.readText());
  await managerPage.reload();

  const playerPage = await openApp(null);
  await createAccount(api, playerPage, "Dana Amir", "player");
  await playerPage.getByLabel("Invite link or code").fill(inviteLink);
  await pressButton(playerPage, "Find my club");
  await pressButton(playerPage, "Request to join");
  await pressButton(managerPage, "Approve Dana Amir");
  await pressButton(playerPage, /^Sign up/);
  await expect(playerPage.getByRole("button", { name: /^Sign up/ })).toHaveCount(0);

  await pressButton(managerPage, "Development tools");
  const clockResponse = managerPage.waitForResponse("**/dev/clock");
  await pressButton(managerPage, "+1 week");
  await clockResponse;
  await playerPage.reload();
  await pressButton(playerPage, "Enter result");
  await pressKeys(playerPage, "6 3 6 4");
  await pressButton(playerPage, "Save result");

  await managerPage.goto(`/${clubId}/ranking`);
  await expect(getRankingRow(managerPage, "Maya Levi").last()).toContainText("1516");
  await expect(getRankingRow(managerPage, "Dana Amir").last()).toContainText("1484");
});

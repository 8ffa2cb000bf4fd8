import { randomUUID } from "node:crypto";
import { confirmDialog, expect, getVisibleText, test } from "./support/fixtures";
import { completeProfile, signInWithCode } from "./support/onboarding";

test("an invite link survives a new account, Subscribe, a restart and approval", async ({
  api,
  openApp,
}) => {
  const { club, manager } = await api.createClub({ name: 'Net <b>"&" נטו' });
  const page = await openApp(null, `/club/${club.inviteCode}`);

  await signInWithCode(page, api, `${randomUUID()}@example.com`);
  await completeProfile(page, "Yael Mor");
  await page.getByRole("button", { name: "Subscribe as a player" }).click();
  await expect(page.getByRole("heading", { name: club.name })).toBeVisible();
  await page.getByRole("button", { name: "Request to join" }).click();
  await expect(getVisibleText(page, "Waiting for approval")).toBeVisible();
  await page.goto("/");
  await expect(getVisibleText(page, "Waiting for approval")).toBeVisible();
  const { items } = await api.request(manager, "GET", `/clubs/${club.id}/join-requests`);
  await api.request(manager, "POST", `/clubs/${club.id}/members/${items[0].userId}/approval`);

  await expect(page.getByRole("tab", { name: "Games" })).toBeVisible();
});

test("approval opens the shared link that a non-member followed", async ({ api, openApp }) => {
  const { club, manager } = await api.createClub();
  const user = await api.createUser("Yael Mor");
  const page = await openApp(user, `/${club.id}/ranking`);
  await page.getByRole("button", { name: "Request to join" }).click();
  await expect(getVisibleText(page, "Waiting for approval")).toBeVisible();

  await api.request(manager, "POST", `/clubs/${club.id}/members/${user.id}/approval`);

  await expect(page.getByRole("tab", { name: "Ranking", selected: true })).toBeVisible();
});

test("a lapsed user sees only Subscribe, and Restore brings the club back", async ({
  api,
  openApp,
}) => {
  const { club, players } = await api.createClub({ playerNames: ["Dana Amir"] });
  await api.request(players[0], "PUT", "/dev/subscription", { plan: null });
  const page = await openApp(players[0], `/${club.id}/me`);
  await expect(page.getByRole("heading", { name: "Your plan has ended" })).toBeVisible();
  await expect(page.getByRole("tab")).toHaveCount(0);

  await page.getByRole("button", { name: "Restore purchase" }).click();

  await expect(getVisibleText(page, club.name)).toBeVisible();
});

test("sign-out leaves nothing of the user on the device", async ({ api, openApp }) => {
  const { club, manager } = await api.createClub();
  const page = await openApp(manager, `/${club.id}/me`);
  const readStorage = () => page.evaluate(() => JSON.stringify(localStorage));
  await expect.poll(readStorage).toContain(club.name);

  await page.getByRole("button", { name: "Sign out" }).click();
  await confirmDialog(page, "Sign out");

  await expect(page.getByRole("button", { name: "Send code" })).toBeVisible();
  await expect.poll(readStorage).not.toMatch(new RegExp(`${club.name}|${manager.token}`));
});

test("a warm start shows Games from the cache before any response", async ({ api, openApp }) => {
  const setup = await api.createClub({ playerNames: ["Dana Amir"] });
  await api.createGame(setup);
  const page = await openApp(setup.players[0]);
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).toContain("sign_up");
  await page.route(`${api.url}/**`, () => undefined);

  await page.goto("/");

  await expect(page.getByRole("button", { name: /^Sign up/ })).toBeVisible();
});

test("a profile photo is resized, uploaded and shown", async ({ api, openApp }) => {
  const { club, manager } = await api.createClub();
  const page = await openApp(manager, `/${club.id}/me`);
  await page.getByRole("button", { name: "Edit profile" }).click();

  const fileChooser = page.waitForEvent("filechooser");
  await page.getByRole("button", { name: "Add a photo" }).click();
  await (await fileChooser).setFiles("assets/icon.png");
  await expect(page.getByRole("button", { name: "Change photo" })).toBeVisible();
  await page.getByRole("button", { name: "Save" }).click();

  await expect(page.getByRole("tab", { name: "Me", exact: true })).toBeVisible();
  await expect(page.locator('img[src*="/thumbnail"]').first()).toBeVisible();
});

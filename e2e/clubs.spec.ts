import path from "node:path";
import { ROOT_DIRECTORY } from "./support/exportPreview";
import { confirmDialog, expect, getVisibleText, test } from "./support/fixtures";

const UNUSUAL_NAME = 'Net <b>"&" נטו';

function getButton(page, name) {
  return page.getByRole("button", { name, exact: true });
}

function getSwitcher(page, clubName) {
  return getButton(page, `${clubName}: switch club`);
}

function getSettings(api, { club, manager }) {
  return api.request(manager, "GET", `/clubs/${club.id}/settings`);
}

async function saveSettings(page) {
  await getButton(page, "Save").click();
  await expect(getVisibleText(page, "Club settings saved")).toBeVisible();
}

test("a manager creates a club and lands on its Home with the checklist", async ({
  api,
  openApp,
}) => {
  const manager = await api.createUser("Maya Levi", { plan: "manager" });
  const page = await openApp(manager, "/");

  await getButton(page, "Create a club").click();
  await page.getByLabel("Club name").fill(UNUSUAL_NAME);
  await page.getByRole("radio", { name: "Green and gold" }).click();
  await getButton(page, "Continue").click();
  await page.getByRole("radio", { name: "Padel" }).click();
  await getButton(page, "Add a court").click();
  await getButton(page, "Create club").click();

  await expect(getSwitcher(page, UNUSUAL_NAME)).toContainText("1 member · 3 courts");
  await expect(getVisibleText(page, "Set up your club · 1 of 3")).toBeVisible();
  const { clubs } = await api.request(manager, "GET", "/me");
  expect(clubs).toMatchObject([{ name: UNUSUAL_NAME, sport: "padel", primaryColor: "#0F6B43" }]);
});

test("rebranding recolors a player's open app", async ({ api, openApp }) => {
  const setup = await api.createClub({ playerNames: ["Dana Amir"] });
  const { club, manager, players } = setup;
  await api.createGame(setup);
  const playerPage = await openApp(players[0], `/${club.id}`);
  const signUpButton = playerPage.getByRole("button", { name: /^Sign up/ });
  await expect(signUpButton).toHaveCSS("background-color", "rgb(23, 71, 196)");
  const page = await openApp(manager, `/${club.id}/settings`);

  await page.getByLabel("Club name").fill("Sunny Side");
  await page.getByRole("button", { name: /^Main color/ }).click();
  await page.getByLabel("Color code").fill(" ffd60a");
  await getButton(page, "Done").click();
  await saveSettings(page);

  await expect(getSwitcher(playerPage, "Sunny Side")).toBeVisible();
  await expect(signUpButton).toHaveCSS("background-color", "rgb(255, 214, 10)");
  await expect(signUpButton.getByText(/^Sign up/)).toHaveCSS("color", "rgb(0, 0, 0)");
});

test("a slider changes the color", async ({ api, openApp }) => {
  const { club, manager } = await api.createClub();
  const page = await openApp(manager, `/${club.id}/settings`);
  await page.getByRole("button", { name: /^Main color/ }).click();

  await page.getByRole("slider", { name: "Brightness" }).click({ position: { x: 2, y: 22 } });

  await expect(page.getByLabel("Color code")).toHaveValue("#000000");
});

test("a picked logo becomes the club's logo", async ({ api, openApp }) => {
  const setup = await api.createClub();
  const page = await openApp(setup.manager, `/${setup.club.id}/settings`);
  const fileChooser = page.waitForEvent("filechooser");

  await getButton(page, "Add a logo").click();
  await (await fileChooser).setFiles(path.join(ROOT_DIRECTORY, "assets/icon.png"));
  await expect(getButton(page, "Remove logo")).toBeVisible();
  await saveSettings(page);

  expect((await getSettings(api, setup)).logoUrl).toContain(`/clubs/${setup.club.id}/logos/`);
});

test("a pasted maps link sets the weather location", async ({ api, openApp }) => {
  const setup = await api.createClub();
  const page = await openApp(setup.manager, `/${setup.club.id}/settings`);

  await page.getByRole("tab", { name: "Details" }).click();
  await getButton(page, "Location (optional)").click();
  await page
    .getByLabel("City, maps link or coordinates")
    .fill("https://maps.apple.com/?ll=32.1,34.8");
  await page.getByRole("button", { name: "Point on the map" }).click();
  await saveSettings(page);

  expect((await getSettings(api, setup)).location).toMatchObject({
    latitude: 32.1,
    longitude: 34.8,
  });
});

test("a refused payment link is shown beside its field, as typed", async ({ api, openApp }) => {
  const { club, manager } = await api.createClub();
  const page = await openApp(manager, `/${club.id}/settings`);
  await page.getByRole("tab", { name: "Details" }).click();
  await page.getByLabel("Payment link").fill("ask Maya");
  await page.getByRole("tab", { name: "Name and look" }).click();

  await getButton(page, "Save").click();

  await expect(page.getByLabel("Payment link")).toHaveValue("ask Maya");
  await expect(
    page.getByRole("alert").filter({ hasText: "secure web address" }).first(),
  ).toBeVisible();
});

test("a player in two clubs switches between them", async ({ api, openApp }) => {
  const { club, players } = await api.createClub({ playerNames: ["Dana Amir"] });
  const otherSetup = await api.createClub({ name: "Hillcrest", primaryColor: "#0F6B43" });
  await api.addMember(otherSetup, players[0]);
  await api.createGame(otherSetup);
  const page = await openApp(players[0], `/${club.id}`);

  await getSwitcher(page, club.name).click();
  await page.getByRole("radio", { name: "Hillcrest" }).click();

  await expect(getSwitcher(page, "Hillcrest")).toBeVisible();
  const signUpButton = page.getByRole("button", { name: /^Sign up/ });
  await expect(signUpButton).toHaveCSS("background-color", "rgb(15, 107, 67)");
});

test("the app reopens in the club that was chosen last", async ({ api, openApp }) => {
  const { club, players } = await api.createClub({ playerNames: ["Dana Amir"] });
  await api.addMember(await api.createClub({ name: "Hillcrest" }), players[0]);
  const page = await openApp(players[0], `/${club.id}`);
  await getSwitcher(page, club.name).click();
  await page.getByRole("radio", { name: "Hillcrest" }).click();
  await expect(getSwitcher(page, "Hillcrest")).toBeVisible();

  await page.goto("/");

  await expect(getSwitcher(page, "Hillcrest")).toBeVisible();
});

test("the shared invite opens a landing page with the club's name as typed", async ({
  api,
  openApp,
}) => {
  const { club, manager } = await api.createClub({ name: UNUSUAL_NAME });
  const page = await openApp(manager, `/${club.id}/members`);
  await getButton(page, "Invite players").click();
  await getButton(page, "Share").click();
  const message = await page.evaluate(() => navigator.clipboard.readText());

  await page.goto(api.url + new URL(message.split("\n")[1]).pathname);

  expect(message).toContain(`Join ${UNUSUAL_NAME} on Netcord`);
  await expect(page.getByRole("heading", { level: 1 })).toHaveText(UNUSUAL_NAME);
});

test("replacing the invite shows a new code", async ({ api, openApp }) => {
  const setup = await api.createClub();
  const page = await openApp(setup.manager, `/${setup.club.id}/manage`);
  await getButton(page, "Invite players").click();

  await getButton(page, "Replace link and code").click();
  await confirmDialog(page, "Replace");

  await expect(getVisibleText(page, "The new invite link is ready")).toBeVisible();
  const { inviteCode } = await getSettings(api, setup);
  expect(inviteCode).not.toBe(setup.club.inviteCode);
  await expect(getVisibleText(page, inviteCode)).toBeVisible();
});

test("a player on a manager's screen sees Not allowed and stays signed in", async ({
  api,
  openApp,
}) => {
  const { club, players } = await api.createClub({ playerNames: ["Dana Amir"] });

  const page = await openApp(players[0], `/${club.id}/settings`);

  await expect(getVisibleText(page, "Not allowed")).toBeVisible();
  await getButton(page, "Back").click();
  await expect(getSwitcher(page, club.name)).toBeVisible();
});

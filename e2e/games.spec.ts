import { confirmDialog, expect, getVisibleText, test } from "./support/fixtures";

const PLAYER_NAMES = ["Dana Amir", "Omar Haddad", "Noa Katz"];

async function createSinglesGame(api, { playerCount, ...input }) {
  const setup = await api.createClub({ playerNames: PLAYER_NAMES });
  const lineup = setup.players.slice(0, playerCount);
  const game = await api.createGame(setup, { lineup, ...input });
  return { ...setup, game, gamePath: `/${setup.club.id}/game/${game.id}` };
}

async function pickPlayer(page, side, name) {
  await page
    .getByRole("button", { name: `Open spot on side ${side}` })
    .first()
    .click();
  await page.getByRole("dialog").getByRole("button", { name }).click();
  await expect(page.getByRole("dialog")).toBeHidden();
}

test("a withdrawal promotes the waiting player on their open screen", async ({ api, openApp }) => {
  const { players, gamePath } = await createSinglesGame(api, { playerCount: 2 });
  const waitingPage = await openApp(players[2], gamePath);
  await waitingPage.getByRole("button", { name: "Join waitlist" }).click();
  await expect(getVisibleText(waitingPage, "Waitlist #1")).toBeVisible();
  const page = await openApp(players[0], gamePath);

  await page.getByRole("button", { name: "Withdraw" }).click();
  await confirmDialog(page, "Withdraw");

  await expect(waitingPage.getByRole("button", { name: "Withdraw" })).toBeVisible();
});

test("tapping a spot outside the level range asks, then takes that side", async ({
  api,
  openApp,
}) => {
  const input = { playerCount: 0, levelMin: 5, levelMax: 6 };
  const { players, game, gamePath } = await createSinglesGame(api, input);
  const page = await openApp(players[0], gamePath);

  await page.getByRole("button", { name: "Open spot on side B" }).click();
  await confirmDialog(page, "Sign up");

  await expect(page.getByRole("button", { name: "Withdraw" })).toBeVisible();
  const { signups } = await api.request(players[0], "GET", `/games/${game.id}`);
  expect(signups).toMatchObject([{ side: "B" }]);
});

test("offline, the list stays and Sign up is disabled", async ({ api, openApp }) => {
  const { club, players } = await createSinglesGame(api, { playerCount: 1 });
  const page = await openApp(players[1], `/${club.id}`);
  await expect(page.getByRole("button", { name: "Sign up" })).toBeEnabled();

  await page.context().setOffline(true);

  await expect(page.getByRole("alert")).toContainText("Offline");
  await expect(page.getByRole("button", { name: "Sign up" })).toBeDisabled();
});

test("Open game moves to a free court and saves the fee", async ({ api, openApp }) => {
  const { club, manager, game } = await createSinglesGame(api, { playerCount: 0 });
  const page = await openApp(manager, `/${club.id}/open-game`);

  await page.getByLabel("Date", { exact: true }).fill(game.startsAt.slice(0, 10));
  await page.getByLabel("Start time").fill(game.startsAt.slice(11, 16));
  await expect(page.getByRole("radio", { name: "Court 1" })).toContainText("Booked");
  await expect(page.getByRole("radio", { name: "Court 2" })).toBeChecked();
  await page.getByLabel("Fee per player").fill("12,50");
  await page.getByRole("button", { name: "Open game" }).click();

  await expect(getVisibleText(page, "€12.50 per player")).toBeVisible();
});

test("a manager replaces a player", async ({ api, openApp }) => {
  const { manager, gamePath } = await createSinglesGame(api, { playerCount: 2 });
  const page = await openApp(manager, gamePath);

  await page.getByRole("button", { name: "Edit game" }).click();
  await expect(page.getByRole("heading", { name: "Edit game" })).toBeVisible();
  await page.getByRole("button", { name: "Omar Haddad" }).click();
  await pickPlayer(page, "B", "Noa Katz");
  await page.getByRole("button", { name: "Save changes" }).click();

  await expect(page.getByRole("heading", { name: "Game", exact: true })).toBeVisible();
  await expect(page.getByRole("button", { name: "Noa Katz" })).toBeVisible();
});

test("a manager cancels a game", async ({ api, openApp }) => {
  const { manager, gamePath } = await createSinglesGame(api, { playerCount: 2 });
  const page = await openApp(manager, gamePath);

  await page.getByRole("button", { name: "Call off the game" }).click();
  await confirmDialog(page, "Call off the game");

  await expect(getVisibleText(page, "Cancelled", { exact: true })).toBeVisible();
});

test("recording a played game leads to Enter result", async ({ api, openApp }) => {
  const { club, manager } = await api.createClub({ playerNames: PLAYER_NAMES });
  const page = await openApp(manager, `/${club.id}/record-game`);

  await page.getByRole("tab", { name: "Singles" }).click();
  await pickPlayer(page, "A", "Dana Amir");
  await pickPlayer(page, "B", "Omar Haddad");
  await page.getByRole("button", { name: "Continue to the score" }).click();

  await expect(page).toHaveURL(/enter-result/);
});

test("a manager edits a schedule, then ends it", async ({ api, openApp }) => {
  const { club, manager } = await api.createClub();
  const page = await openApp(manager, `/${club.id}/schedules`);
  await page.getByRole("button", { name: "Add a weekly schedule" }).click();
  await page.getByRole("button", { name: "Create weekly schedule" }).click();

  await page.getByRole("button", { name: /Every .* at 19:00/ }).click();
  await page.getByLabel("Start time").fill("20:30");
  await page.getByRole("button", { name: "Save changes" }).click();
  await page.getByRole("button", { name: /Every .* at 20:30/ }).click();
  await page.getByRole("button", { name: "End schedule" }).click();
  await page.getByRole("button", { name: "End it and cancel open games" }).click();

  await expect(getVisibleText(page, "Set the week once")).toBeVisible();
});

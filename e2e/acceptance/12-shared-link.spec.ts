import { expect, getVisibleText, test } from "../support/fixtures";

async function createSharedGame(api) {
  const setup = await api.createClub({ playerNames: ["Dana Amir", "Omar Haddad"] });
  const game = await api.createGame(setup, { format: "doubles", lineup: [setup.players[0]] });
  return { ...setup, game, gamePath: `/${setup.club.id}/game/${game.id}` };
}

/** Records the address that the app opens instead of requesting it. */
async function shareOnWhatsApp(page) {
  await page.context().route("https://wa.me/**", (route) => route.fulfill({ status: 204 }));
  const request = page
    .context()
    .waitForEvent("request", (request) => request.url().includes("wa.me"));
  await page.getByRole("button", { name: "Share on WhatsApp" }).click();
  return new URL((await request).url()).searchParams.get("text");
}

test("a shared game link opens that game for another member", async ({ api, openApp }) => {
  const { players, game, gamePath } = await createSharedGame(api);
  const message = await shareOnWhatsApp(await openApp(players[0], gamePath));
  const sharedUrl = new URL(message.split("\n").at(-1));

  const page = await openApp(players[1], sharedUrl.pathname);

  await expect(page.getByRole("heading", { name: "Game", exact: true })).toBeVisible();
  await expect(page.getByRole("button", { name: "Dana Amir" })).toBeVisible();
  await expect(page).toHaveURL(new RegExp(game.id));
});

test("the shared text names the time, the court and the open spots", async ({ api, openApp }) => {
  const { players, game, gamePath } = await createSharedGame(api);

  const message = await shareOnWhatsApp(await openApp(players[0], gamePath));

  expect(message).toContain(game.startsAt.slice(11, 16));
  expect(message).toContain("Court 1");
  expect(message).toContain("3 spots left");
});

test("a non-member who opens a game link sees Join", async ({ api, openApp }) => {
  const { gamePath } = await createSharedGame(api);

  const page = await openApp(await api.createUser("Sam Reed"), gamePath);

  await expect(page.getByRole("button", { name: "Request to join" })).toBeVisible();
  await expect(getVisibleText(page, "Dana")).toHaveCount(0);
});

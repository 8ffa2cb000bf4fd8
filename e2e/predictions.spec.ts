import { expect, getVisibleText, test } from "./support/fixtures";

async function createFullGame(api) {
  const setup = await api.createClub({ playerNames: ["Omar Haddad", "Ivan Petrov", "Dana Amir"] });
  const [omar, ivan, dana] = setup.players;
  const game = await api.createGame(setup, { lineup: [omar, ivan] });
  const placeStake = (user, side, stake) =>
    api.request(user, "POST", `/games/${game.id}/predictions`, { side, stake });
  return { ...setup, dana, game, placeStake };
}

test("the odds change while another member predicts", async ({ api, openApp }) => {
  const { club, manager, players, dana, game, placeStake } = await createFullGame(api);
  await placeStake(dana, "A", 100);
  const page = await openApp(players[0], `/${club.id}/game/${game.id}`);
  await expect(getVisibleText(page, "Side A · ×1.0")).toBeVisible();

  await placeStake(manager, "B", 300);

  await expect(getVisibleText(page, "Side A · ×4.0")).toBeVisible();
});

test("a result pays an open prediction", async ({ api, openApp }) => {
  const { club, manager, dana, game, placeStake } = await createFullGame(api);
  await placeStake(dana, "A", 100);
  await placeStake(manager, "B", 300);
  await api.advanceClock(240);
  const page = await openApp(dana, `/${club.id}/predictions`);
  await expect(page.getByRole("img", { name: "900 coins" })).toBeVisible();

  await api.request(manager, "POST", `/games/${game.id}/result`, { sets: [{ a: 6, b: 3 }] });

  await expect(getVisibleText(page, "Won", { exact: true })).toBeVisible();
  await expect(page.getByRole("img", { name: "1,300 coins" })).toBeVisible();
});

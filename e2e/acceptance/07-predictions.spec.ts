import { expect, getVisibleText, test } from "../support/fixtures";

test("a stake of 600 is refused, and a stake of 200 leaves 800 coins", async ({ api, openApp }) => {
  const setup = await api.createClub({ playerNames: ["Omar Haddad", "Ivan Petrov", "Dana Amir"] });
  const [omar, ivan, dana] = setup.players;
  const game = await api.createGame(setup, { lineup: [omar, ivan] });
  const page = await openApp(dana, `/${setup.club.id}/game/${game.id}`);
  await expect(page.getByRole("img", { name: "1,000 coins" })).toBeVisible();
  await page.getByRole("button", { name: "Predict Side A" }).click();
  const sheet = page.getByRole("dialog", { name: "Who wins?" });

  await sheet.getByLabel("Stake").fill("600");
  const refusal = page.waitForResponse(
    (response) => response.url().endsWith("/predictions") && response.request().method() === "POST",
  );
  await sheet.getByRole("button", { name: "Place prediction" }).click();

  expect((await refusal).status()).toBe(422);
  await expect(sheet.getByRole("alert")).toHaveText("You can’t stake more than 500 coins.");

  await sheet.getByLabel("Stake").fill("200");
  await sheet.getByRole("button", { name: "Place prediction" }).click();

  await expect(sheet).toBeHidden();
  await expect(getVisibleText(page, "You picked side A")).toBeVisible();
  await expect(page.getByRole("img", { name: "800 coins" })).toBeVisible();
});

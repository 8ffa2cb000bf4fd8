import { readFile } from "node:fs/promises";
import { confirmDialog, expect, getVisibleText, test } from "./support/fixtures";
import { createCharge, createClubWithDebtor, getBalanceHistory } from "./support/ledger";

async function openChargeForm(api, openApp, clubInput = {}) {
  const setup = await api.createClub({ playerNames: ["Ivan Petrov"], ...clubInput });
  const [player] = setup.players;
  const page = await openApp(setup.manager, `/${setup.club.id}/balance/${player.id}`);
  await page.getByRole("button", { name: "Add charge" }).click();
  return { setup, player, page };
}

test("a manager charges several members at once", async ({ api, openApp }) => {
  const { club, manager } = await api.createClub({ playerNames: ["Ivan Petrov", "Sam Reed"] });
  const page = await openApp(manager, `/${club.id}/balances`);

  await page.getByRole("button", { name: "Add charge" }).click();
  await page.getByRole("button", { name: "Members", exact: true }).click();
  await page.getByRole("checkbox", { name: "Ivan Petrov" }).click();
  await page.getByRole("checkbox", { name: "Sam Reed" }).click();
  await page.getByRole("button", { name: "Done" }).click();
  await page.getByLabel("Amount for each member").fill("١٢٫٥٠");
  await page.getByRole("button", { name: "Charge €12.50" }).click();

  await expect(page.getByRole("button", { name: /Ivan Petrov.*−€12\.50/ })).toBeVisible();
  await expect(page.getByRole("button", { name: /Sam Reed.*−€12\.50/ })).toBeVisible();
});

test("a payment of the full balance settles it", async ({ api, openApp }) => {
  const { club, manager, debtor } = await createClubWithDebtor(api);
  const page = await openApp(manager, `/${club.id}/balance/${debtor.id}`);

  await page.getByRole("button", { name: "Record payment" }).click();
  await page.getByRole("button", { name: "Full balance" }).click();
  await page.getByRole("button", { name: "Record €50.00 payment" }).click();

  await expect(page.getByRole("heading", { name: "€0.00" })).toBeVisible();
});

test("a retry after a timeout records one entry", async ({ api, openApp }) => {
  const { setup, player, page } = await openChargeForm(api, openApp);
  await page.route(
    (url) => url.pathname === `/clubs/${setup.club.id}/ledger-entries`,
    async (route) => {
      await route.fetch();
      await route.abort("timedout");
    },
    { times: 1 },
  );
  await page.getByLabel("Amount").fill("50");
  await page.getByRole("button", { name: "Charge €50.00" }).click();
  await expect(getVisibleText(page, "Can’t reach the server")).toBeVisible();
  expect((await getBalanceHistory(api, setup, player)).items).toHaveLength(1);

  await page.getByRole("button", { name: "Charge €50.00" }).click();

  await expect(page.getByRole("heading", { name: "−€50.00" })).toBeVisible();
  expect((await getBalanceHistory(api, setup, player)).items).toHaveLength(1);
});

test("zero, negative and absurd amounts are refused beside the field", async ({ api, openApp }) => {
  const { setup, player, page } = await openChargeForm(api, openApp);
  const expectedErrors = [
    ["0", "Enter an amount greater than zero."],
    ["5000000000", "That amount is too large."],
    ["-5", "Enter an amount greater than zero."],
    ["12.3456", "too many decimal places"],
  ];

  for (const [text, expectedError] of expectedErrors) {
    await page.getByLabel("Amount").fill(text);
    await page.getByRole("button", { name: /^(Add charge|Charge €)/ }).click();

    await expect(page.getByRole("alert")).toContainText(expectedError);
    await expect(page.getByLabel("Amount")).toHaveValue(text);
  }
  expect((await getBalanceHistory(api, setup, player)).items).toEqual([]);
});

for (const [currency, text, expectedAmount] of [
  ["JPY", "1,250", 1250],
  ["KWD", "1.255", 1255],
]) {
  test(`${text} ${currency} is stored as ${expectedAmount} minor units`, async ({
    api,
    openApp,
  }) => {
    const { setup, player, page } = await openChargeForm(api, openApp, { currency });

    await page.getByLabel("Amount").fill(text);
    await page.getByRole("button", { name: /^Charge / }).click();

    await expect(page.getByRole("heading", { name: text })).toBeVisible();
    expect((await getBalanceHistory(api, setup, player)).member.balance).toBe(-expectedAmount);
  });
}

test("a manager reverses a mistake", async ({ api, openApp }) => {
  const { club, manager, debtor } = await createClubWithDebtor(api);
  const page = await openApp(manager, `/${club.id}/balance/${debtor.id}`);

  await page.getByRole("button", { name: /^Charge/ }).click();
  await page.getByRole("button", { name: "Reverse entry" }).click();
  await confirmDialog(page, "Reverse");

  await expect(page.getByRole("heading", { name: "€0.00" })).toBeVisible();
  await expect(page.getByRole("button", { name: /^Charge.*Reversed/ })).toBeVisible();
});

test("Send reminder asks for a missing payment link, then sends", async ({ api, openApp }) => {
  const { club, manager, debtor } = await createClubWithDebtor(api, { paymentLink: null });
  const page = await openApp(manager, `/${club.id}/balance/${debtor.id}`);

  await page.getByRole("button", { name: "Send reminder" }).click();
  await page.getByRole("textbox", { name: "Payment link" }).fill("pay.example.com/new");
  await page.getByRole("button", { name: "Save and send reminder" }).click();

  await expect(getVisibleText(page, "Reminded today")).toBeVisible();
  const { items } = await api.request(debtor, "GET", "/me/notifications");
  expect(items[0].body).toContain("https://pay.example.com/new");
});

test("Pay opens the club's payment link", async ({ api, openApp }) => {
  const { club, debtor } = await createClubWithDebtor(api);
  const page = await openApp(debtor, `/${club.id}/me`);
  await page.context().route(club.paymentLink, (route) => route.fulfill({ body: "Payment page" }));

  await page.getByRole("button", { name: "Pay €50.00" }).click();

  await expect(page).toHaveURL(club.paymentLink);
});

test("a player cannot open another member's balance", async ({ api, openApp }) => {
  const playerNames = ["Ivan Petrov", "Sam Reed"];
  const { club, debtor, players } = await createClubWithDebtor(api, { playerNames });

  const page = await openApp(players[1], `/${club.id}/balance/${debtor.id}`);

  await expect(getVisibleText(page, "Not allowed")).toBeVisible();
});

test("the shared CSV file keeps a Hebrew name and a note that starts with =", async ({
  api,
  openApp,
}) => {
  const setup = await api.createClub({ playerNames: ["יעל כהן"] });
  await createCharge(api, setup, setup.players[0], 5000, "=1+1");
  const page = await openApp(setup.manager, `/${setup.club.id}/balances`);
  const download = page.waitForEvent("download");

  await page.getByRole("button", { name: "Export as CSV" }).click();
  await page.getByRole("button", { name: "All entries" }).click();

  const csv = await readFile(await (await download).path(), "utf8");
  expect(csv).toMatch(/^\uFEFF"Date"/);
  expect(csv).toContain(`"יעל כהן","Charge",-50.00,-50.00,"EUR","'=1+1"`);
});

test("ledger writes are disabled offline", async ({ api, openApp }) => {
  const { club, manager, debtor } = await createClubWithDebtor(api);
  const page = await openApp(manager, `/${club.id}/balance/${debtor.id}`);
  await expect(page.getByRole("button", { name: "Add charge" })).toBeEnabled();

  await page.context().setOffline(true);
  await page.getByRole("button", { name: /^Charge/ }).click();

  for (const name of ["Add charge", "Record payment", "Send reminder", "Reverse entry"]) {
    await expect(page.getByRole("button", { name })).toBeDisabled();
  }
});

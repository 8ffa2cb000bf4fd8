import { addCalendarDays } from "../../src/lib/wallClock";
import { expect, getVisibleText, test } from "../support/fixtures";

async function createProposal(api, clubInput = {}) {
  const setup = await api.createClub({ playerNames: ["Dana Amir", "Omar Haddad"], ...clubInput });
  const [proposer, recipient] = setup.players;
  const proposal = await api.request(proposer, "POST", `/clubs/${setup.club.id}/proposals`, {
    toIds: [recipient.id],
    localOptions: [await api.getLocalTime(120)],
  });
  const chatPath = `/${setup.club.id}/conversation/${proposal.conversationId}`;
  return { ...setup, proposer, recipient, chatPath };
}

test("accepting the second of two times shows Accepted and creates a game at that time", async ({
  api,
  openApp,
}) => {
  const { club, players } = await api.createClub({ playerNames: ["Dana Amir", "Omar Haddad"] });
  const [proposer, recipient] = players;
  const secondDate = addCalendarDays(await api.getLocalTime(), 3);
  const proposerPage = await openApp(proposer, `/${club.id}/player/${recipient.id}`);
  await proposerPage.getByRole("button", { name: "Propose match" }).click();
  await proposerPage.getByRole("button", { name: "Add another time" }).click();
  await proposerPage.getByLabel("Date", { exact: true }).fill(secondDate);
  await proposerPage.getByLabel("Start time").fill("09:30");
  await proposerPage.getByRole("button", { name: "Done" }).click();
  await proposerPage.getByRole("button", { name: "Send proposal" }).click();
  await expect(getVisibleText(proposerPage, "Waiting for an answer")).toBeVisible();
  const recipientPage = await openApp(recipient, `/${club.id}/chat`);
  await recipientPage.getByRole("button", { name: "Dana Amir" }).click();
  await expect(recipientPage.getByRole("radio")).toHaveCount(2);

  await recipientPage.getByRole("radio", { name: "09:30" }).click();
  await recipientPage.getByRole("button", { name: "Accept" }).click();

  await expect(getVisibleText(recipientPage, "Accepted", { exact: true })).toBeVisible();
  await expect(getVisibleText(proposerPage, "Accepted", { exact: true })).toBeVisible();
  const { items: games } = await api.request(recipient, "GET", `/clubs/${club.id}/games`);
  expect(games).toMatchObject([{ status: "full", startsAt: `${secondDate}T09:30:00+00:00` }]);
  await recipientPage.getByRole("button", { name: "View game" }).click();
  await expect(recipientPage).toHaveURL(`/${club.id}/game/${games[0].id}`);
});

test("a proposal to a pair goes to a chat of the four players", async ({ api, openApp }) => {
  const playerNames = ["Dana Amir", "Omar Haddad", "Ivan Petrov"];
  const { club, manager, players } = await api.createClub({ playerNames });
  const page = await openApp(manager, `/${club.id}/propose/${players[1].id}`);

  await page.getByRole("tab", { name: "Doubles" }).click();
  await page.getByRole("button", { name: "Open spot on side A" }).click();
  await page.getByRole("dialog").getByRole("button", { name: "Dana Amir" }).click();
  await expect(page.getByRole("dialog")).toHaveCount(0);
  await page.getByRole("button", { name: "Open spot on side B" }).click();
  await page.getByRole("dialog").getByRole("button", { name: "Ivan Petrov" }).click();
  await page.getByRole("button", { name: "Send proposal" }).click();

  await expect(getVisibleText(page, "Maya / Dana vs Omar / Ivan")).toBeVisible();
});

test("declining shows Declined in the proposer's open chat", async ({ api, openApp }) => {
  const { proposer, recipient, chatPath } = await createProposal(api);
  const proposerPage = await openApp(proposer, chatPath);
  await expect(getVisibleText(proposerPage, "Waiting for an answer")).toBeVisible();
  const recipientPage = await openApp(recipient, chatPath);

  await recipientPage.getByRole("button", { name: "Decline" }).click();

  await expect(getVisibleText(proposerPage, "Declined", { exact: true })).toBeVisible();
});

test("without a free court, the card says so and stays open", async ({ api, openApp }) => {
  const setup = await createProposal(api, { courts: ["Center court"] });
  await api.createGame(setup, { startsInMinutes: 120 });
  const page = await openApp(setup.recipient, setup.chatPath);

  await page.getByRole("button", { name: "Accept" }).click();

  await expect(getVisibleText(page, "Every court is booked at that time.")).toBeVisible();
  await expect(page.getByRole("button", { name: "Accept" })).toBeEnabled();
});

test("a proposal whose last time has passed shows Expired", async ({ api, openApp }) => {
  const { recipient, chatPath } = await createProposal(api);
  await api.advanceClock(121);

  const page = await openApp(recipient, chatPath);

  await expect(getVisibleText(page, "Expired", { exact: true })).toBeVisible();
});

import { confirmDialog, expect, getVisibleText, test } from "./support/fixtures";
import { pressKeys } from "./support/results";
import {
  createDrawnTournament,
  createTournament,
  getTournamentPath,
  PLAYER_NAMES,
  playMatches,
} from "./support/tournaments";

const FOUR_NAMES = PLAYER_NAMES.slice(0, 4);

function getButton(scope, name) {
  return scope.getByRole("button", { name, exact: true });
}

async function openEntrantsStep(openApp, { club, manager }, format) {
  const page = await openApp(manager, `/${club.id}/create-tournament`);
  await page.getByLabel("Name", { exact: true }).fill("Spring Open");
  await page.getByRole("tab", { name: format }).click();
  await getButton(page, "Continue").click();
  return page;
}

async function addPlayers(page, names) {
  await getButton(page, "Add players").click();
  for (const name of names) {
    await page.getByRole("checkbox", { name }).click();
  }
  await page.getByRole("button", { name: /^Done/ }).click();
}

test("a manager builds pairs and sees the match count before saving", async ({ api, openApp }) => {
  const page = await openEntrantsStep(
    openApp,
    await api.createClub({ playerNames: PLAYER_NAMES }),
    "Doubles",
  );
  await addPlayers(page, PLAYER_NAMES);
  await getButton(page, "Continue").click();
  await expect(page.getByText("2 matches · 1 bye")).toBeVisible();
  await expect(page.getByText("Estimated finish: Tomorrow, 12:00")).toBeVisible();

  await getButton(page, "Create tournament").click();

  await expect(getVisibleText(page, "Knockout · 3 pairs").last()).toBeVisible();
  await expect(getButton(page, "Draw")).toBeVisible();
});

test("too few entrants get a message that names the minimum", async ({ api, openApp }) => {
  const page = await openEntrantsStep(openApp, await api.createClub(), "Singles");
  await addPlayers(page, ["Maya Levi"]);

  await getButton(page, "Continue").click();

  await expect(page.getByRole("alert")).toHaveText(
    "Too few entrants. This type of tournament needs at least 2.",
  );
});

test("a manager edits a draft", async ({ api, openApp }) => {
  const setup = await api.createClub({ playerNames: FOUR_NAMES });
  const page = await openApp(setup.manager, getTournamentPath(await createTournament(api, setup)));
  await getButton(page, "More options").click();
  await getButton(page, "Edit tournament").click();

  await page.getByRole("radio", { name: /^Groups/ }).click();
  await getButton(page, "Continue").click();
  await getButton(page, "Continue").click();
  await getButton(page, "Save").click();

  await expect(getVisibleText(page, "1 group · 60 min")).toBeVisible();
});

test("a double tap on Draw makes one draw", async ({ api, openApp }) => {
  const setup = await api.createClub({ playerNames: FOUR_NAMES });
  const tournament = await createTournament(api, setup);
  const page = await openApp(setup.manager, getTournamentPath(tournament));

  await getButton(page, "Draw").dblclick();

  await expect(page.getByRole("group", { name: "Semifinals" })).toBeVisible();
  expect(
    (await api.request(setup.manager, "GET", `/tournaments/${tournament.id}`)).drawNumber,
  ).toBe(1);
});

test("a player follows a groups tournament live to its champion", async ({ api, openApp }) => {
  const setup = await api.createClub({ playerNames: PLAYER_NAMES });
  const tournament = await createDrawnTournament(api, setup, { type: "groups", groupCount: 2 });
  const listMatches = (stage) => tournament.matches.filter((match) => match.stage === stage);
  const page = await openApp(setup.players[0], getTournamentPath(tournament));
  await expect(getVisibleText(page, "Your next match")).toBeVisible();

  await playMatches(api, setup.manager, listMatches("group"));
  await expect(page.getByText("Matches played: 3 of 3")).toHaveCount(2);
  await page.getByRole("tab", { name: "Bracket" }).click();
  await playMatches(api, setup.manager, listMatches("knockout"));

  const { groups, players } = await api.request(
    setup.manager,
    "GET",
    `/tournaments/${tournament.id}`,
  );
  const groupWinner = players.find(({ userId }) => userId === groups[0].standings[0].userIds[0]);
  await expect(page.getByRole("region", { name: "Champion" })).toContainText(groupWinner.name);
});

test("a manager plays a groups tournament to its champion from the schedule", async ({
  api,
  openApp,
}) => {
  const setup = await api.createClub({ playerNames: FOUR_NAMES });
  const tournament = await createDrawnTournament(api, setup, {
    type: "groups",
    groupCount: 2,
    courtIds: [setup.club.courts[0].id],
  });
  const page = await openApp(setup.manager, `/${setup.club.id}`);
  await page.getByRole("button", { name: /^Winter Cup/ }).click();
  await page.getByRole("tab", { name: "Schedule" }).click();

  for (const matchIndex of tournament.matches.keys()) {
    const match = page.getByRole("group", { name: "Court 1" }).getByRole("button").nth(matchIndex);
    await match.click();
    await pressKeys(page, "6 3 6 4");
    await getButton(page, "Save result").click();
    await expect(match).toContainText("Finished");
  }

  const [firstEntrantId] = tournament.matches[0].sideA;
  const { name } = setup.players.find(({ id }) => id === firstEntrantId);
  await expect(page.getByRole("region", { name: "Champion" })).toContainText(name);
});

test("the bracket runs from right to left in Hebrew", async ({ api, openApp }) => {
  const setup = await api.createClub({ playerNames: FOUR_NAMES });
  const tournament = await createDrawnTournament(api, setup);
  const viewer = await api.addMember(setup, await api.createUser("יעל כהן", { language: "he" }));

  const page = await openApp(viewer, getTournamentPath(tournament));

  const semifinals = await page.getByRole("group", { name: "חצי גמר" }).boundingBox();
  const final = await page.getByRole("group", { name: "גמר", exact: true }).boundingBox();
  expect(final.x).toBeLessThan(semifinals.x);
});

test("a move onto a booked court is refused beside the court", async ({ api, openApp }) => {
  const setup = await api.createClub({ playerNames: FOUR_NAMES });
  const page = await openApp(
    setup.manager,
    getTournamentPath(await createDrawnTournament(api, setup)),
  );
  await page.getByRole("tab", { name: "Schedule" }).click();
  await getButton(page, "Move a match").click();
  await page.getByRole("group", { name: "Court 2" }).getByRole("button").click();

  await page.getByRole("radio", { name: "Court 1" }).click();
  await getButton(page, "Move match").click();

  await expect(page.getByRole("dialog").getByRole("alert")).toContainText(/court/i);
});

test("a manager moves a match to a free court", async ({ api, openApp }) => {
  const setup = await api.createClub({ playerNames: FOUR_NAMES.slice(0, 2) });
  const page = await openApp(
    setup.manager,
    getTournamentPath(await createDrawnTournament(api, setup)),
  );
  await page.getByRole("tab", { name: "Schedule" }).click();
  await getButton(page, "Move a match").click();
  await page.getByRole("group", { name: "Court 1" }).getByRole("button").click();

  await page.getByRole("radio", { name: "Court 3" }).click();
  await getButton(page, "Move match").click();

  await expect(page.getByRole("group", { name: "Court 3" })).toContainText(FOUR_NAMES[0]);
});

test("Americano points reach the table", async ({ api, openApp }) => {
  const setup = await api.createClub({ playerNames: FOUR_NAMES });
  const tournament = await createDrawnTournament(api, setup, { type: "americano" });
  const page = await openApp(setup.manager, getTournamentPath(tournament));

  await page.getByRole("button", { name: / vs / }).click();
  await page.getByRole("radio", { name: "15", exact: true }).click();
  await getButton(page, "Save points").click();
  await expect(page.getByRole("heading", { name: "Round 2 of 3" })).toBeVisible();
  await page.getByRole("tab", { name: "Table" }).click();

  await expect(page.getByLabel(/Points: 15$/)).toHaveCount(2);
  await expect(page.getByLabel(/Points: 9$/)).toHaveCount(2);
});

test("a manager cancels a tournament", async ({ api, openApp }) => {
  const setup = await api.createClub({ playerNames: FOUR_NAMES });
  const page = await openApp(
    setup.manager,
    getTournamentPath(await createDrawnTournament(api, setup)),
  );
  await getButton(page, "More options").click();

  await getButton(page, "Cancel tournament").click();
  await confirmDialog(page, "Cancel tournament");

  await expect(page.getByRole("group", { name: "Final", exact: true })).toContainText("Cancelled");
});

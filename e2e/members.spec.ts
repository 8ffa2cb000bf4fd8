import { confirmDialog, expect, getVisibleText, test } from "./support/fixtures";

function getButton(page, name) {
  return page.getByRole("button", { name, exact: true });
}

async function createApplicant(api, club, name) {
  const user = await api.createUser(name);
  await api.request(user, "POST", `/invites/${club.inviteCode}/join-requests`);
  return user;
}

async function chooseMemberAction(page, name, action) {
  await page.getByRole("button", { name }).click();
  await page.getByRole("dialog").getByRole("button", { name: action }).click();
  await confirmDialog(page, action);
}

test("a manager approves all requests at once", async ({ api, openApp }) => {
  const { club, manager } = await api.createClub();
  for (const name of ["Yusuf Nasser", "Noa Katz", "Tom Becker", "Rui Costa"]) {
    await createApplicant(api, club, name);
  }
  const page = await openApp(manager, `/${club.id}/members`);

  await getButton(page, "Approve all").click();
  await confirmDialog(page, "Approve");

  await expect(getVisibleText(page, "4 requests approved")).toBeVisible();
  await expect(page.getByLabel("Search 5 members")).toBeVisible();
});

test("a waiting player sees a rejection", async ({ api, openApp }) => {
  const { club, manager } = await api.createClub();
  const applicantPage = await openApp(await createApplicant(api, club, "Yusuf Nasser"), "/");
  const page = await openApp(manager, `/${club.id}/members`);

  await getButton(page, "Reject Yusuf Nasser").click();
  await confirmDialog(page, "Reject");

  await expect(getVisibleText(applicantPage, "Request not approved")).toBeVisible();
});

test("a search ignores accents", async ({ api, openApp }) => {
  const { club, manager } = await api.createClub({ playerNames: ["Lucía Ortega", "Tom Becker"] });
  const page = await openApp(manager, `/${club.id}/members`);
  await expect(page.getByRole("button", { name: "Tom Becker" })).toBeVisible();

  await page.getByLabel("Search 3 members").fill("LUCIA");

  await expect(page.getByRole("button", { name: "Tom Becker" })).toBeHidden();
  await expect(page.getByRole("button", { name: "Lucía Ortega" })).toBeVisible();
});

test("a promoted player gets the Manage screen without a restart", async ({ api, openApp }) => {
  const { club, manager, players } = await api.createClub({ playerNames: ["Dana Amir"] });
  const playerPage = await openApp(players[0], `/${club.id}/manage`);
  await expect(getVisibleText(playerPage, "Not allowed")).toBeVisible();
  const page = await openApp(manager, `/${club.id}/members`);

  await chooseMemberAction(page, "Dana Amir", "Make manager");

  await expect(playerPage.getByRole("button", { name: "Club settings" })).toBeVisible();
});

test("a removed player's open app shows the Join screen", async ({ api, openApp }) => {
  const { club, manager, players } = await api.createClub({ playerNames: ["Dana Amir"] });
  const playerPage = await openApp(players[0], `/${club.id}`);
  await expect(playerPage.getByRole("tab", { name: "Games" })).toBeVisible();
  const page = await openApp(manager, `/${club.id}/members`);

  await chooseMemberAction(page, "Dana Amir", "Remove from club");

  await expect(getButton(playerPage, "Request to join")).toBeVisible();
});

test("the only manager is told why they cannot step down", async ({ api, openApp }) => {
  const { club, manager } = await api.createClub({ playerNames: ["Dana Amir"] });
  const page = await openApp(manager, `/${club.id}/members`);

  await chooseMemberAction(page, "Maya Levi", "Remove manager role");

  await expect(getVisibleText(page, "Make another member a manager first")).toBeVisible();
});

test("a player who leaves a club continues in their other club", async ({ api, openApp }) => {
  const { club, players } = await api.createClub({ playerNames: ["Dana Amir"] });
  await api.addMember(await api.createClub({ name: "Hillcrest" }), players[0]);
  const page = await openApp(players[0], `/${club.id}/me`);

  await getButton(page, "Leave club").click();
  await confirmDialog(page, "Leave club");

  await expect(getButton(page, "Hillcrest: switch club")).toBeVisible();
});

test("the only manager hands the club over and deletes their account", async ({ api, openApp }) => {
  const { manager, players } = await api.createClub({ playerNames: ["Dana Amir"] });
  const page = await openApp(manager, "/delete-account");

  await getButton(page, "New manager").click();
  await page.getByRole("radio", { name: "Dana Amir" }).click();
  await getButton(page, "Delete my account").click();
  await confirmDialog(page, "Delete");

  await expect(getButton(page, "Send code")).toBeVisible();
  const { clubs } = await api.request(players[0], "GET", "/me");
  expect(clubs).toMatchObject([{ role: "manager", memberCount: 1 }]);
});

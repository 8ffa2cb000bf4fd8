import { expect, getVisibleText, test } from "../support/fixtures";

test("an approved player becomes active and sees Home", async ({ api, openApp }) => {
  const { club, manager } = await api.createClub();
  const player = await api.createUser("Yusuf Nasser");
  const playerPage = await openApp(player, `/club/${club.inviteCode}`);
  const managerPage = await openApp(manager, `/${club.id}/members`);

  await playerPage.getByRole("button", { name: "Request to join" }).click();
  await expect(getVisibleText(playerPage, "Waiting for approval")).toBeVisible();
  await managerPage.getByRole("button", { name: "Approve Yusuf Nasser" }).click();

  await expect(playerPage.getByRole("tab", { name: "Games" })).toBeVisible();
  const { clubs } = await api.request(player, "GET", "/me");
  expect(clubs).toMatchObject([{ id: club.id, role: "player" }]);
});

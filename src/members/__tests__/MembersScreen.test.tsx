import { mockApi, renderScreen } from "@test/renderScreen";
import { fireEvent, screen } from "@testing-library/react-native";
import { router } from "expo-router";
import { MembersScreen } from "..";

const MEMBER = { userId: "user-2", name: "Omar Haddad", photoUrl: null, level: 4, role: "player" };
const REQUEST = {
  ...MEMBER,
  userId: "user-3",
  name: "Yusuf Nasser",
  requestedAt: "2027-01-11T08:00:00+01:00",
};

function renderMembers(role) {
  mockApi()
    .persist()
    .get("/clubs/club-1/members")
    .query(true)
    .reply(200, { items: [MEMBER], nextCursor: null })
    .get("/clubs/club-1/join-requests")
    .reply(200, { items: [REQUEST], nextCursor: null })
    .get("/clubs/club-1/overview")
    .reply(200, { requestCount: 1, debtorCount: 4, reportCount: 0, hasSchedule: true });
  renderScreen(<MembersScreen />, { club: { role } });
}

it("says so when another manager answered a request first", async () => {
  mockApi().post("/clubs/club-1/join-requests/decisions").reply(200, { decidedCount: 0 });
  renderMembers("manager");

  fireEvent.press(await screen.findByRole("button", { name: "Approve Yusuf Nasser" }));

  expect(
    await screen.findByText("This request was already answered or withdrawn."),
  ).toBeOnTheScreen();
});

it("shows a manager the number of members below zero", async () => {
  renderMembers("manager");

  expect(await screen.findByRole("radio", { name: "Below zero · 4" })).toBeOnTheScreen();
});

it("opens the profile when a player taps a member", async () => {
  renderMembers("player");

  fireEvent.press(await screen.findByText("Omar Haddad"));

  expect(router.push).toHaveBeenCalledWith("/club-1/player/user-2");
});

import { CLUB, mockApi, renderScreen, USER } from "@test/renderScreen";
import { fireEvent, screen } from "@testing-library/react-native";
import { router } from "expo-router";
import { TournamentScreen } from "..";

const START = "2027-01-11T10:00:00+01:00";
const FINAL = {
  id: "match-1",
  number: 1,
  stage: "knockout",
  round: 1,
  groupIndex: null,
  isBye: false,
  status: "playing",
  sideA: [USER.id],
  sideB: ["user-2"],
  placeholderA: null,
  placeholderB: null,
  gameId: "game-1",
  courtId: "court-2",
  startsAt: START,
  result: null,
  points: null,
  winnerSide: null,
  hasPlayerConflict: false,
  allowedActions: [],
};
const TOURNAMENT = {
  id: "tournament-1",
  clubId: CLUB.id,
  name: "Winter Cup",
  type: "knockout",
  format: "singles",
  status: "running",
  startsAt: START,
  entrantCount: 2,
  pointsPerMatch: null,
  champions: [],
  courts: CLUB.courts,
  entrants: [[USER.id], ["user-2"]],
  players: [
    { userId: USER.id, name: USER.name, photoUrl: null, level: 3.5 },
    { userId: "user-2", name: "Omar Haddad", photoUrl: null, level: 4 },
  ],
  matches: [FINAL],
  groups: [],
  viewerNextMatchId: null,
  allowedActions: [],
};

function renderTournament(overrides) {
  mockApi()
    .get("/tournaments/tournament-1")
    .reply(200, { ...TOURNAMENT, ...overrides });
  renderScreen(<TournamentScreen tournamentId="tournament-1" />);
}

async function pressFinal() {
  fireEvent.press(await screen.findByRole("button", { name: /^Dana Amir vs Omar Haddad/ }));
}

it("shows when and where the viewer plays next", async () => {
  renderTournament({ viewerNextMatchId: FINAL.id });

  expect(await screen.findByText("Today, 10:00 · Court 2")).toBeOnTheScreen();
});

it("opens Enter result for a viewer who may enter the score", async () => {
  renderTournament({ matches: [{ ...FINAL, allowedActions: ["enter_score"] }] });

  await pressFinal();

  expect(router.push).toHaveBeenCalledWith("/club-1/enter-result/game-1");
});

it("opens the game for any other viewer", async () => {
  renderTournament({});

  await pressFinal();

  expect(router.push).toHaveBeenCalledWith("/club-1/game/game-1");
});

it("asks a manager to move a match with a clash", async () => {
  renderTournament({ matches: [{ ...FINAL, hasPlayerConflict: true, allowedActions: ["move"] }] });

  expect(await screen.findByText(/a player has another game at that time/)).toBeOnTheScreen();
});

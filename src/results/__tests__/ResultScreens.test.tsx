import { mockApi, renderScreen } from "@test/renderScreen";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { router } from "expo-router";
import { EnterResultScreen, ResultScreen } from "..";

const RESULT_PATH = "/games/game-1/result";
const SETS = [
  { a: 6, b: 3 },
  { a: 6, b: 4 },
];

const GAME = {
  id: "game-1",
  clubId: "club-1",
  tournamentId: null,
  startsAt: "2027-01-10T19:00:00+01:00",
  court: { id: "court-1", name: "Court 1" },
  format: "singles",
  signups: [
    { userId: "user-1", name: "Dana Amir", photoUrl: null, side: "A" },
    { userId: "user-2", name: "Omar Haddad", photoUrl: null, side: "B" },
  ],
  result: null,
  allowedActions: ["enter_result"],
};

function mockDetail(game = {}, ratingChanges = []) {
  mockApi()
    .persist()
    .get(RESULT_PATH)
    .reply(200, { game: { ...GAME, ...game }, ratingChanges, revisions: [] });
}

function mockAcceptedPreview() {
  const preview = { winnerSide: "A", winnerSetCount: 2, loserSetCount: 0, ratingDelta: 16 };
  mockApi().persist().post(`${RESULT_PATH}/preview`).reply(200, preview);
}

async function enterKeys(keys) {
  mockDetail();
  renderScreen(<EnterResultScreen gameId="game-1" />);
  for (const key of keys) {
    fireEvent.press(await screen.findByRole("button", { name: key }));
  }
}

describe("Enter result", () => {
  it("saves the tapped sets and opens the result", async () => {
    mockAcceptedPreview();
    mockApi().post(RESULT_PATH, { outcome: "completed", sets: SETS }).reply(201, GAME);
    await enterKeys("6364");

    fireEvent.press(screen.getByRole("button", { name: "Save result" }));

    await waitFor(() => expect(router.dismissTo).toHaveBeenCalledWith("/club-1/result/game-1"));
  });

  it("names the refused set and disables Save", async () => {
    const error = { code: "set_seven_margin", message: "", details: { setNumber: 1 } };
    mockApi().post(`${RESULT_PATH}/preview`).reply(422, error);

    await enterKeys("73");

    expect(await screen.findByText("Set 1: 7 is only possible against 5 or 6.")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Save result" })).toBeDisabled();
  });

  it("keeps the score when saving fails", async () => {
    mockAcceptedPreview();
    mockApi().post(RESULT_PATH).reply(500, { code: "server_error", message: "" });
    await enterKeys("6364");

    fireEvent.press(screen.getByRole("button", { name: "Save result" }));

    await screen.findByText("Something went wrong. Please try again.");
    expect(screen.getByRole("radio", { name: "Set 2 · Omar · 4" })).toBeOnTheScreen();
  });
});

describe("the result screen", () => {
  it("shows each player's rating change", async () => {
    const result = { outcome: "completed", sets: SETS, winnerSide: "A" };
    mockDetail({ result, allowedActions: [] }, [
      { userId: "user-1", before: 1500, after: 1516 },
      { userId: "user-2", before: 1500, after: 1484 },
    ]);

    renderScreen(<ResultScreen gameId="game-1" />);

    expect(await screen.findByRole("button", { name: /Dana Amir/ })).toHaveTextContent(/\+16/);
    expect(screen.getByRole("button", { name: /Omar Haddad/ })).toHaveTextContent(/−16/);
  });
});

import { mockApi, renderScreen } from "@test/renderScreen";
import { fireEvent, screen } from "@testing-library/react-native";
import { PlayerSummary } from "..";

const EMPTY_PAGE = { items: [], nextCursor: null };

const PROFILE = {
  userId: "user-1",
  rank: 2,
  rating: 1499,
  winCount: 1,
  lossCount: 1,
  winRate: 0.5,
  form: ["win", "loss"],
  longestWinStreak: 1,
  currentStreak: { outcome: "loss", length: 1 },
  monthChange: -1,
  ratingHistory: [
    { startsAt: "2027-01-02T19:00:00+01:00", before: 1500, after: 1516 },
    { startsAt: "2027-01-05T19:00:00+01:00", before: 1516, after: 1499 },
  ],
  opponents: EMPTY_PAGE,
  partners: EMPTY_PAGE,
  recentResults: EMPTY_PAGE,
};

function renderSummary(profile) {
  mockApi().get("/clubs/club-1/players/user-1").reply(200, profile);
  renderScreen(<PlayerSummary userId="user-1" />);
}

it("lets a screen reader step back through the rating history", async () => {
  renderSummary(PROFILE);
  const chart = await screen.findByRole("adjustable", { name: "Rating history" });

  fireEvent(chart, "accessibilityAction", { nativeEvent: { actionName: "decrement" } });

  expect(screen.getByText("1516")).toBeOnTheScreen();
});

it("offers a game to a viewer without a result", async () => {
  renderSummary({ ...PROFILE, rating: null, ratingHistory: [] });

  expect(await screen.findByRole("button", { name: "Find a game" })).toBeOnTheScreen();
});

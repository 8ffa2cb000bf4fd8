import { mockApi, renderScreen } from "@test/renderScreen";
import { fireEvent, screen } from "@testing-library/react-native";
import { FeedScreen } from "..";

const MOMENT = {
  id: "moment-1",
  uploader: { userId: "user-2", name: "Omar Haddad", photoUrl: null, level: 4 },
  media: { type: "photo", url: "https://api.test/media/1", width: 800, height: 600 },
  caption: "Match point",
  game: null,
  createdAt: "2027-01-11T08:00:00+01:00",
  allowedActions: ["report", "block"],
};

function renderFeed(moment = MOMENT) {
  mockApi()
    .get("/clubs/club-1/feed")
    .reply(200, { items: [moment], nextCursor: null, news: [] });
  renderScreen(<FeedScreen />);
}

it("hides the news block, and keeps the moments, when there is no news", async () => {
  renderFeed();

  expect(await screen.findByText("Match point")).toBeOnTheScreen();
  expect(screen.queryByText("Tennis world news")).toBeNull();
});

it("names a linked game's winner first, in the order of its score", async () => {
  const game = {
    id: "game-1",
    startsAt: "2027-01-10T19:00:00+01:00",
    courtName: "Court 1",
    players: [
      { name: "Dana Amir", side: "A" },
      { name: "Omar Haddad", side: "B" },
    ],
    result: { outcome: "completed", sets: [{ a: 3, b: 6 }], winnerSide: "B" },
  };

  renderFeed({ ...MOMENT, game });

  expect(await screen.findByRole("link", { name: /Omar vs Dana/ })).toHaveTextContent(/6-3/);
});

it("offers only the actions that the server allows", async () => {
  renderFeed();

  fireEvent.press(await screen.findByRole("button", { name: "More options" }));

  expect(screen.getByRole("button", { name: "Report" })).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Delete moment" })).toBeNull();
});

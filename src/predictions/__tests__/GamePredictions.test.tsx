import { mockApi, renderScreen } from "@test/renderScreen";
import { fireEvent, screen } from "@testing-library/react-native";
import { GamePredictions } from "..";

const PREVIEW_PATH = "/games/game-1/payout-preview";

function renderOdds(overrides = {}) {
  const odds = {
    availability: "open",
    totalPool: 400,
    sides: { A: { pool: 250, multiplier: 1.6 }, B: { pool: 150, multiplier: 400 / 150 } },
    minStake: 10,
    maxStake: 500,
    viewerCoins: 1000,
    viewerPrediction: null,
    ...overrides,
  };
  renderScreen(<GamePredictions game={{ id: "game-1", signups: [], odds }} />);
}

async function openSheet() {
  mockApi()
    .get(PREVIEW_PATH)
    .query({ side: "B", stake: 50 })
    .reply(200, { payout: 112, coinsAfterStake: 950 });
  renderOdds();
  fireEvent.press(screen.getByRole("button", { name: "Predict Side B · ×2.7" }));
  await screen.findByLabelText("112 coins");
}

it("shows the payout of a stake typed in Arabic-Indic digits", async () => {
  await openSheet();
  mockApi()
    .get(PREVIEW_PATH)
    .query({ side: "B", stake: 200 })
    .reply(200, { payout: 342, coinsAfterStake: 800 });

  fireEvent.changeText(screen.getByLabelText("Stake"), "٢٠٠");

  expect(await screen.findByLabelText("342 coins")).toBeOnTheScreen();
});

it("keeps a refused stake and shows the limit beside it", async () => {
  await openSheet();
  mockApi()
    .get(PREVIEW_PATH)
    .query({ side: "B", stake: 600 })
    .reply(422, { code: "stake_too_high", message: "", details: { field: "stake", limit: 500 } });

  fireEvent.changeText(screen.getByLabelText("Stake"), "600");

  expect(await screen.findByRole("alert")).toHaveTextContent(
    "You can’t stake more than 500 coins.",
  );
  expect(screen.getByLabelText("Stake")).toHaveDisplayValue("600");
});

it("offers no prediction to a player of the game", () => {
  renderOdds({ availability: "own_game" });

  expect(screen.getByText("You can’t predict a game you play in.")).toBeOnTheScreen();
  expect(screen.queryByRole("button")).toBeNull();
});

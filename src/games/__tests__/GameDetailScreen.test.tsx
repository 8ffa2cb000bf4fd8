import { onlineManager } from "@tanstack/react-query";
import { buildGameDetail } from "@test/gameFixtures";
import { mockApi, renderScreen } from "@test/renderScreen";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import * as Linking from "expo-linking";
import { GameDetailScreen } from "..";

async function renderGame(overrides = {}, options = {}) {
  mockApi().persist().get("/games/game-1").reply(200, buildGameDetail(overrides));
  const rendered = renderScreen(<GameDetailScreen gameId="game-1" />, options);
  await screen.findByText("Court 2");
  return rendered;
}

it("signs up on the side of the tapped spot", async () => {
  const request = mockApi().post("/games/game-1/signups", { side: "B" }).reply(201, {});
  await renderGame();

  fireEvent.press(screen.getByRole("button", { name: "Open spot on side B" }));

  await screen.findByText("You’re in. See you on court!");
  expect(request.isDone()).toBe(true);
});

it("asks before a sign-up outside the level range", async () => {
  const requestConfirmation = jest.fn(async () => false);
  await renderGame({ isViewerLevelInRange: false }, { services: { requestConfirmation } });

  fireEvent.press(screen.getByRole("button", { name: "Sign up" }));

  await waitFor(() =>
    expect(requestConfirmation).toHaveBeenCalledWith(
      expect.objectContaining({ title: "This game is outside your level" }),
    ),
  );
});

it("says that the last spot was taken", async () => {
  mockApi().post("/games/game-1/signups").reply(409, { code: "game_full", message: "" });
  await renderGame();

  fireEvent.press(screen.getByRole("button", { name: "Sign up" }));

  expect(await screen.findByText(/Someone just took the last spot/)).toBeOnTheScreen();
});

it("disables Enter result offline", async () => {
  await renderGame({ status: "played", allowedActions: ["enter_result"] });

  act(() => onlineManager.setOnline(false));

  expect(screen.getByRole("button", { name: "Enter result" })).toBeDisabled();
});

it("opens the calendar file", async () => {
  const openUrl = jest.spyOn(Linking, "openURL").mockResolvedValue(true);
  await renderGame();

  fireEvent.press(screen.getByRole("button", { name: /Add to calendar/ }));

  expect(openUrl).toHaveBeenCalledWith(buildGameDetail().calendarUrl);
});

import { mockApi, renderScreen } from "@test/renderScreen";
import { onlineManager } from "@tanstack/react-query";
import { fireEvent, screen } from "@testing-library/react-native";
import { router } from "expo-router";
import { ProposalCard } from "..";

const FIRST_TIME = "2027-01-11T19:00:00+01:00";
const SECOND_TIME = "2027-01-12T09:30:00+01:00";

function renderCard(overrides = {}) {
  const proposal = {
    id: "proposal-1",
    format: "singles",
    fromPlayers: [{ name: "Omar Haddad" }],
    toPlayers: [{ name: "Dana Amir" }],
    options: [FIRST_TIME, SECOND_TIME].map((startsAt) => ({ startsAt, isPast: false })),
    durationMin: 90,
    status: "pending",
    chosenTime: null,
    gameId: null,
    allowedActions: ["accept", "decline"],
    ...overrides,
  };
  renderScreen(<ProposalCard proposal={proposal} />);
}

it("shows why the selected time was refused", async () => {
  mockApi()
    .post("/proposals/proposal-1/acceptance", { optionIndex: 1 })
    .reply(409, { code: "proposal_no_free_court", message: "" });
  renderCard();
  fireEvent.press(screen.getByRole("radio", { name: "Tomorrow, 09:30" }));

  fireEvent.press(screen.getByRole("button", { name: "Accept" }));

  expect(await screen.findByRole("alert")).toHaveTextContent(/Every court is booked/);
});

it("preselects the first time that has not passed", () => {
  renderCard({
    options: [
      { startsAt: FIRST_TIME, isPast: true },
      { startsAt: SECOND_TIME, isPast: false },
    ],
  });

  expect(screen.getByRole("radio", { name: "Tomorrow, 09:30" })).toBeChecked();
});

it("links an accepted proposal to its game", () => {
  renderCard({ status: "accepted", chosenTime: SECOND_TIME, gameId: "game-1", allowedActions: [] });

  fireEvent.press(screen.getByRole("button", { name: "View game" }));

  expect(router.push).toHaveBeenCalledWith("/club-1/game/game-1");
});

it("disables Accept while offline", () => {
  onlineManager.setOnline(false);

  renderCard();

  expect(screen.getByRole("button", { name: "Accept" })).toBeDisabled();
});

import { mockApi, renderScreen } from "@test/renderScreen";
import { fireEvent, screen } from "@testing-library/react-native";
import { CreateTournamentScreen } from "..";

function pressContinue() {
  fireEvent.press(screen.getByRole("button", { name: "Continue" }));
}

it("asks for a name before the entrants", async () => {
  renderScreen(<CreateTournamentScreen />);

  pressContinue();

  expect(await screen.findByRole("alert")).toHaveTextContent("Please fill this in.");
});

it("stays on the entrants when the server refuses them", async () => {
  mockApi()
    .post("/clubs/club-1/tournament-preview")
    .reply(422, {
      code: "too_few_entrants",
      message: "",
      details: { field: "entrants", limit: 2 },
    });
  renderScreen(<CreateTournamentScreen />);
  fireEvent.changeText(screen.getByLabelText("Name"), "Winter Cup");
  pressContinue();

  pressContinue();

  expect(await screen.findByRole("alert")).toHaveTextContent(/needs at least 2/);
});

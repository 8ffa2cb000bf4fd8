import { mockApi, renderScreen } from "@test/renderScreen";
import { onlineManager } from "@tanstack/react-query";
import { fireEvent, screen } from "@testing-library/react-native";
import { ProfileSetupScreen } from "..";

it("keeps the typed name when the server refuses another field", async () => {
  mockApi()
    .put("/me/profile")
    .reply(422, { code: "birth_date_out_of_range", message: "", details: { field: "birthDate" } });
  renderScreen(<ProfileSetupScreen />);
  fireEvent.changeText(screen.getByLabelText("Full name"), "Yael Mor");

  fireEvent.press(screen.getByRole("button", { name: "Continue" }));

  expect(await screen.findByRole("alert")).toHaveTextContent(
    "Choose a date between 1900 and today.",
  );
  expect(screen.getByLabelText("Full name")).toHaveDisplayValue("Yael Mor");
});

it("disables Continue while offline", () => {
  onlineManager.setOnline(false);

  renderScreen(<ProfileSetupScreen />);

  expect(screen.getByRole("button", { name: "Continue" })).toBeDisabled();
});

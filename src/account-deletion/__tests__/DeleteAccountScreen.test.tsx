import { CLUB, mockApi, renderScreen } from "@test/renderScreen";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { DeleteAccountScreen } from "..";

async function pressDelete(candidates) {
  mockApi()
    .get("/me/deletion")
    .reply(200, { handovers: [{ club: CLUB, candidates }] });
  const { services } = renderScreen(<DeleteAccountScreen />);
  await screen.findByText(CLUB.name);
  fireEvent.press(screen.getByRole("button", { name: "Delete my account" }));
  return services;
}

it("asks for a successor before the confirmation", async () => {
  const services = await pressDelete([
    { userId: "user-2", name: "Omar", photoUrl: null, level: 4 },
  ]);

  expect(screen.getByRole("alert")).toHaveTextContent("Choose who will manage the club.");
  expect(services.requestConfirmation).not.toHaveBeenCalled();
});

it("removes the session from the phone after the deletion", async () => {
  mockApi().post("/me/deletion", { successors: [] }).reply(204);

  const services = await pressDelete([]);

  await waitFor(() => expect(services.secureStorage.removeItem).toHaveBeenCalledWith("session"));
});

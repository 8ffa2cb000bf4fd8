import { CLUB, mockApi, renderScreen } from "@test/renderScreen";
import { fireEvent, screen } from "@testing-library/react-native";
import { ClubSettingsScreen } from "..";

jest.mock("@gorhom/bottom-sheet", () => ({
  ...jest.requireActual("@test/bottomSheetMock"),
  BottomSheetModalProvider: ({ children }) => children,
}));

async function renderSettings(overrides = {}) {
  mockApi()
    .persist()
    .get("/clubs/club-1/settings")
    .reply(200, { ...CLUB, location: null, isCurrencyFixed: false, ...overrides });
  renderScreen(<ClubSettingsScreen />, { club: { role: "manager" } });
  await screen.findByLabelText("Club name");
}

it("saves both colors of a chosen palette", async () => {
  const request = mockApi()
    .patch("/clubs/club-1", { primaryColor: "#0F6B43", accentColor: "#F7D548" })
    .reply(200, CLUB);
  await renderSettings();

  fireEvent.press(screen.getByRole("radio", { name: "Green and gold" }));
  fireEvent.press(screen.getByRole("button", { name: "Save" }));

  await screen.findByText("Club settings saved");
  expect(request.isDone()).toBe(true);
});

it("opens the section of a refused field", async () => {
  mockApi()
    .patch("/clubs/club-1")
    .reply(409, {
      code: "court_in_use",
      message: "",
      details: { field: "courts", courtName: "Court 2" },
    });
  await renderSettings();

  fireEvent.press(screen.getByRole("button", { name: "Save" }));

  await screen.findAllByText(/Court 2 has upcoming games/);
  expect(screen.getByRole("tab", { name: "Details" })).toBeSelected();
});

it("explains a fixed currency", async () => {
  await renderSettings({ isCurrencyFixed: true });

  fireEvent.press(screen.getByRole("tab", { name: "Details" }));

  expect(screen.getByText(/The currency is fixed/)).toBeOnTheScreen();
});

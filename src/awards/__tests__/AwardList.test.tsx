import { mockApi, renderScreen } from "@test/renderScreen";
import { fireEvent, screen } from "@testing-library/react-native";
import { AwardList } from "..";

const AWARDS_PATH = "/clubs/club-1/awards";
const LUCIA = { userId: "user-2", name: "Lucía Ortega", photoUrl: null, level: 5 };

it("shows the current month's leader after Next month", async () => {
  mockApi()
    .get(AWARDS_PATH)
    .reply(200, {
      period: { month: "2026-12", previousMonth: null, nextMonth: "2027-01" },
      isFinal: true,
      categories: [{ category: "most_wins", value: null, winners: [] }],
    })
    .get(AWARDS_PATH)
    .query({ month: "2027-01" })
    .reply(200, {
      period: { month: "2027-01", previousMonth: "2026-12", nextMonth: null },
      isFinal: false,
      categories: [{ category: "most_wins", value: 4, winners: [LUCIA] }],
    });
  renderScreen(<AwardList header={null} />);

  fireEvent.press(await screen.findByRole("button", { name: "Next month" }));

  expect(await screen.findByRole("button", { name: "Lucía Ortega" })).toHaveTextContent(
    /In the lead/,
  );
});

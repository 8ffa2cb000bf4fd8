import { buildGameDetail } from "@test/gameFixtures";
import { mockApi, renderScreen } from "@test/renderScreen";
import { fireEvent, screen } from "@testing-library/react-native";
import { EditGameScreen } from "..";

async function saveWithStartTime(time) {
  mockApi().persist().get("/games/game-1").reply(200, buildGameDetail());
  mockApi().persist().get("/clubs/club-1/court-availability").query(true).reply(200, { items: [] });
  renderScreen(<EditGameScreen gameId="game-1" />, { club: { role: "manager" } });
  fireEvent.changeText(await screen.findByLabelText("Start time"), time);
  fireEvent.press(screen.getByRole("button", { name: "Save changes" }));
}

it("leaves an untouched lineup out of the request", async () => {
  const request = mockApi()
    .put("/games/game-1", (body) => body.localStartsAt === "2027-01-11T20:00" && !body.signups)
    .reply(200, {});

  await saveWithStartTime("20:00");

  await screen.findByText("Changes saved.");
  expect(request.isDone()).toBe(true);
});

it("shows a court conflict beside the courts", async () => {
  const details = { field: "courtId", startTime: "21:00", endTime: "22:30" };
  mockApi().put("/games/game-1").reply(409, { code: "court_conflict", message: "", details });

  await saveWithStartTime("20:00");

  expect(await screen.findByRole("alert")).toHaveTextContent(/booked from 21:00 to 22:30/);
});

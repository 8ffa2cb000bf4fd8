import { createOverviewRows, createRowsFromDate } from "../listRows";

const TODAY = "2027-01-12";

function buildGame(id, date, fields = {}) {
  return { id, startsAt: `${date}T19:00:00+02:00`, isSuggested: false, ...fields };
}

function listKeys(rows) {
  return rows.map(({ key }) => key);
}

describe("the overview", () => {
  it("lists a suggested game once, above today's games", () => {
    const games = [buildGame("1", TODAY), buildGame("2", "2027-01-13", { isSuggested: true })];

    const rows = createOverviewRows(games, [], TODAY);

    expect(listKeys(rows)).toEqual(["needsPlayer", "game:2", "today", "game:1", "clubSections"]);
  });

  it("starts with the games that await the viewer's result", () => {
    const rows = createOverviewRows([buildGame("1", TODAY)], [buildGame("0", "2027-01-11")], TODAY);

    expect(listKeys(rows).slice(0, 2)).toEqual(["awaitingResult", "awaitingResult:0"]);
  });

  it("has no rows without games, so that the empty state shows", () => {
    expect(createOverviewRows([], [], TODAY)).toEqual([]);
  });
});

it("says that the selected day is empty before it lists later days", () => {
  const rows = createRowsFromDate([buildGame("1", "2027-01-15")], "2027-01-14");

  expect(listKeys(rows)).toEqual(["day:2027-01-14", "emptyDay", "day:2027-01-15", "game:1"]);
});

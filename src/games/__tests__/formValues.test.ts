import { fitLineupToFormat, getDefaultPastStart, getDefaultStart } from "../formValues";

it.each([
  ["2027-01-12T10:00", undefined, "2027-01-12T19:00"],
  ["2027-01-12T19:00", undefined, "2027-01-13T19:00"],
  ["2027-01-12T10:00", "2027-01-20", "2027-01-20T19:00"],
  ["2027-01-12T10:00", "2027-01-02", "2027-01-12T19:00"],
  ["2027-01-12T10:00", "soon", "2027-01-12T19:00"],
])("at %s with the date %s, a new game starts at %s", (localNow, date, expectedStart) => {
  expect(getDefaultStart(localNow, date)).toBe(expectedStart);
});

it("starts a recorded game early enough to have ended", () => {
  expect(getDefaultPastStart("2027-01-12T00:20")).toBe("2027-01-11T22:00");
});

it("keeps the first player of each side for singles", () => {
  const signups = [
    { userId: "a2", side: "A", slotIndex: 1 },
    { userId: "a1", side: "A", slotIndex: 0 },
    { userId: "b2", side: "B", slotIndex: 1 },
  ];

  expect(fitLineupToFormat(signups, "singles")).toEqual([
    { userId: "a1", side: "A", slotIndex: 0 },
    { userId: "b2", side: "B", slotIndex: 0 },
  ]);
});

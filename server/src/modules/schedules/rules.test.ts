import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { formatClubDate, formatClubTime } from "../../lib/clubTime.ts";
import { addCalendarDays } from "../games/dates.ts";
import { findNextDate, getOccurrenceStart, listDueOccurrences } from "./rules.ts";

const TIME_ZONES = [
  "Europe/London",
  "Asia/Jerusalem",
  "America/New_York",
  "America/Santiago",
  "Australia/Lord_Howe",
  "Pacific/Auckland",
  "Asia/Kolkata",
];

const instants = fc.date({
  min: new Date("2026-01-01"),
  max: new Date("2029-01-01"),
  noInvalidDate: true,
});

/** The starts that a new schedule of Tuesdays at 19:00 for four weeks creates at `now`. */
function listInitialStarts(now, timeZone) {
  const startDate = formatClubDate(now, timeZone);
  const schedule = { weekday: 2, time: "19:00", startDate, until: addCalendarDays(startDate, 28) };
  const nextDate = findNextDate(schedule, now, timeZone);
  const { dates } = listDueOccurrences({ ...schedule, nextDate }, now, timeZone);
  return dates.map((date) => getOccurrenceStart(schedule, date, timeZone));
}

describe("a schedule of Tuesdays at 19:00", () => {
  it("creates two games at 19:00 local time, whenever and wherever it is created", () => {
    const property = fc.property(instants, fc.constantFrom(...TIME_ZONES), (now, timeZone) => {
      const starts = listInitialStarts(now, timeZone);

      const times = starts.map((start) => formatClubTime(start, timeZone).slice(11, 16));
      expect(times).toEqual(["19:00", "19:00"]);
    });

    fc.assert(property, { numRuns: 2000 });
  });

  it("follows the end of daylight-saving time in London", () => {
    const starts = listInitialStarts(new Date("2026-10-19T09:00:00Z"), "Europe/London");

    expect(starts).toEqual([new Date("2026-10-20T18:00Z"), new Date("2026-10-27T19:00Z")]);
  });

  it("excludes now and includes the same local time 14 days later", () => {
    const starts = listInitialStarts(new Date("2026-10-20T18:00:00Z"), "Europe/London");

    expect(starts).toEqual([new Date("2026-10-27T19:00Z"), new Date("2026-11-03T19:00Z")]);
  });
});

it("moves a start that the clock change skips to the next hour", () => {
  const start = getOccurrenceStart({ time: "01:30" }, "2027-03-28", "Europe/London");

  expect(formatClubTime(start, "Europe/London")).toBe("2027-03-28T02:30:00+01:00");
});

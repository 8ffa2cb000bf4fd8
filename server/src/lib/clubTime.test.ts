import { expect, it } from "vitest";
import { formatClubTime, parseLocalTime } from "./clubTime.ts";

it.each([
  ["2026-10-20T19:00", "Europe/London", "2026-10-20T18:00:00.000Z"],
  ["2026-10-27T19:00", "Europe/London", "2026-10-27T19:00:00.000Z"],
  ["2027-01-12", "America/New_York", "2027-01-12T05:00:00.000Z"],
])("reads %s in %s", (localTime, timeZone, expectedInstant) => {
  expect(parseLocalTime(localTime, timeZone).toISOString()).toBe(expectedInstant);
});

it.each([
  ["Asia/Kolkata", "2027-01-12T17:30:00+05:30"],
  ["America/St_Johns", "2027-01-12T08:30:00-03:30"],
])("writes the offset of %s", (timeZone, expectedTime) => {
  expect(formatClubTime(new Date("2027-01-12T12:00:00Z"), timeZone)).toBe(expectedTime);
});

it.each([
  ["2026-10-25T00:59:00Z", "2026-10-25T01:59:00+01:00"],
  ["2026-10-25T01:00:00Z", "2026-10-25T01:00:00+00:00"],
])("writes %s, next to a change of the offset, as %s", (instant, expectedTime) => {
  expect(formatClubTime(new Date(instant), "Europe/London")).toBe(expectedTime);
});

import { describe, expect, it } from "vitest";
import { getLatestMondayReminderTime, getNextReminderDate } from "./rules.ts";

describe("getLatestMondayReminderTime", () => {
  it.each([
    ["2027-01-11T07:00Z", "Asia/Jerusalem", "2027-01-11T07:00Z"],
    ["2027-01-11T06:59Z", "Asia/Jerusalem", "2027-01-04T07:00Z"],
    ["2027-01-10T20:00Z", "Pacific/Auckland", "2027-01-10T20:00Z"],
    ["2027-01-11T12:00Z", "America/Los_Angeles", "2027-01-04T17:00Z"],
    ["2027-03-29T07:30Z", "Europe/London", "2027-03-22T09:00Z"],
    ["2027-03-29T08:00Z", "Europe/London", "2027-03-29T08:00Z"],
  ])("at %s in %s returns %s", (now, timeZone, expected) => {
    expect(getLatestMondayReminderTime(new Date(now), timeZone)).toEqual(new Date(expected));
  });
});

describe("getNextReminderDate", () => {
  it("counts seven days across the end of a year", () => {
    expect(getNextReminderDate("2026-12-28")).toBe("2027-01-04");
  });
});

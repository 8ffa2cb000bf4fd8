import { addHours } from "date-fns";
import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { buildEntrants, buildMatches, playAllMatches } from "../../../../test/tournamentRules.ts";
import { createIndexes } from "./arrays.ts";
import { isBye, listEntrantIndexes, listFeederIndexes } from "./matches.ts";
import { scheduleMatches } from "./schedule.ts";

const START = new Date("2027-01-16T08:00:00Z");

function createSchedule(matches, { entrantCount, courtCount, reservations = [] }) {
  const settings = {
    entrants: buildEntrants(entrantCount),
    courtIds: createIndexes(courtCount).map((index) => `court-${index}`),
    startsAt: START,
    matchDurationMinutes: 60,
  };
  return scheduleMatches(matches, settings, reservations);
}

function buildReservation(resourceId, startHour, endHour) {
  return { resourceId, startsAt: addHours(START, startHour), endsAt: addHours(START, endHour) };
}

/** A scheduled tournament with random winners, so that the sides of later rounds are known. */
const playedTournament = fc
  .record({
    type: fc.constantFrom("knockout", "groups"),
    entrantCount: fc.integer({ min: 2, max: 128 }),
    groupSize: fc.integer({ min: 2, max: 6 }),
    courtCount: fc.integer({ min: 1, max: 8 }),
    isSideAWinner: fc.func(fc.boolean()),
  })
  .map(({ type, entrantCount, groupSize, courtCount, isSideAWinner }) => {
    const groupCount = Math.max(1, Math.floor(entrantCount / groupSize));
    const matches = buildMatches(type, entrantCount, { groupCount });
    const slots = createSchedule(matches, { entrantCount, courtCount });
    return playAllMatches(matches, entrantCount, isSideAWinner)
      .map((match, index) => ({
        ...match,
        ...slots[index],
        feederSlots: listFeederIndexes(matches, match).map((feederIndex) => slots[feederIndex]),
      }))
      .filter((match) => !isBye(match));
  });

function expectNoDuplicates(values) {
  expect(new Set(values).size).toBe(values.length);
}

describe("for 2 to 128 entrants on 1 to 8 courts", () => {
  it("nobody plays twice at once", () => {
    fc.assert(
      fc.property(playedTournament, (matches) => {
        expectNoDuplicates(
          matches.flatMap((match) =>
            listEntrantIndexes(match).map((index) => `${index} ${+match.startsAt}`),
          ),
        );
      }),
    );
  });

  it("no court is booked twice", () => {
    fc.assert(
      fc.property(playedTournament, (matches) => {
        expectNoDuplicates(matches.map(({ courtId, startsAt }) => `${courtId} ${+startsAt}`));
      }),
    );
  });

  it("no match starts before its feeders end", () => {
    fc.assert(
      fc.property(playedTournament, (matches) => {
        const earlyMatches = matches.filter(({ startsAt, feederSlots }) =>
          feederSlots.some(({ endsAt }) => startsAt < endsAt),
        );

        expect(earlyMatches).toEqual([]);
      }),
    );
  });

  it("no match starts before its entrants' earlier matches end", () => {
    fc.assert(
      fc.property(playedTournament, (matches) => {
        const lastEndTimes = new Map();
        for (const match of matches) {
          for (const index of listEntrantIndexes(match)) {
            expect(+match.startsAt).toBeGreaterThanOrEqual(lastEndTimes.get(index) ?? +START);
            lastEndTimes.set(index, +match.endsAt);
          }
        }
      }),
    );
  });
});

describe("a schedule", () => {
  it("starts the final after the semifinals although a court is free", () => {
    const slots = createSchedule(buildMatches("knockout", 4), { entrantCount: 4, courtCount: 3 });

    expect(slots.map(({ startsAt }) => startsAt)).toEqual([START, START, addHours(START, 1)]);
  });

  it("assigns the courts in order", () => {
    const slots = createSchedule(buildMatches("knockout", 4), { entrantCount: 4, courtCount: 3 });

    expect(slots.map(({ courtId }) => courtId)).toEqual(["court-0", "court-1", "court-0"]);
  });

  it("takes 3 time slots for a group of 4 on 3 courts", () => {
    const matches = buildMatches("groups", 4, { groupCount: 1 });

    const groupSlots = createSchedule(matches, { entrantCount: 4, courtCount: 3 }).slice(0, 6);

    expect(new Set(groupSlots.map(({ startsAt }) => +startsAt)).size).toBe(3);
  });

  it("starts the knockout after the last match of a group, also for those who rest", () => {
    const matches = buildMatches("groups", 3, { groupCount: 1 });

    const slots = createSchedule(matches, { entrantCount: 3, courtCount: 3 });

    expect(slots.at(-1).startsAt).toEqual(addHours(START, 3));
  });

  it("skips a court that another game holds", () => {
    const reservations = [buildReservation("court-0", 0.5, 2)];

    const [slot] = createSchedule(buildMatches("knockout", 2), {
      entrantCount: 2,
      courtCount: 2,
      reservations,
    });

    expect(slot).toMatchObject({ courtId: "court-1", startsAt: START });
  });

  it("waits for a player who has another game", () => {
    const reservations = [buildReservation("user-1", 0, 1.5)];

    const [slot] = createSchedule(buildMatches("knockout", 2), {
      entrantCount: 2,
      courtCount: 2,
      reservations,
    });

    expect(slot.startsAt).toEqual(addHours(START, 2));
  });

  it("starts a Mexicano round after the whole previous round", () => {
    const matches = buildMatches("mexicano", 12, { roundCount: 2 });

    const slots = createSchedule(matches, { entrantCount: 12, courtCount: 2 });

    expect(slots[3].startsAt).toEqual(slots[2].endsAt);
  });
});

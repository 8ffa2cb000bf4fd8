import { describe, expect, it } from "vitest";
import { parseSets } from "../../../test/scores.ts";
import { validateScore } from "./rules.ts";

const validateCompleted = (sport, score) =>
  validateScore(sport, { outcome: "completed", sets: parseSets(score) });

describe.each(["tennis", "padel", "pickleball"])("sets in %s", (sport) => {
  it.each(["6-3 6-4", "7-6 3-6 7-5", "4-2 4-1", "6-4 5-3", "6-2"])("accepts %s", (score) => {
    expect(validateCompleted(sport, score).winnerSide).toBe("A");
  });

  it.each(["6-6", "8-6", "7-3"])("refuses %s and names the set", (score) => {
    expect(() => validateCompleted(sport, `6-0 ${score}`)).toThrow(`Set 2 (${score})`);
  });

  it("refuses a match without a winner", () => {
    expect(() => validateCompleted(sport, "6-3 3-6")).toThrow("Neither side won more sets");
  });
});

describe.each(["tennis", "padel"])("match tiebreaks in %s", (sport) => {
  it.each(["6-4 3-6 [10-8]", "6-4 3-6 [13-11]", "6-4 3-6 [7-2]"])("accepts %s", (score) => {
    expect(validateCompleted(sport, score).winnerSide).toBe("A");
  });

  it.each(["6-4 3-6 [10-9]", "6-4 6-3 [10-8]"])("refuses %s", (score) => {
    expect(() => validateCompleted(sport, score)).toThrow("Set 3");
  });
});

describe("pickleball games", () => {
  it.each(["11-7", "11-9 8-11 13-11", "15-6"])("accepts %s", (score) => {
    expect(validateCompleted("pickleball", score).winnerSide).toBe("A");
  });

  it.each(["11-10", "14-9"])("refuses %s", (score) => {
    expect(() => validateCompleted("pickleball", score)).toThrow(`Set 1 (${score})`);
  });
});

describe("unfinished matches", () => {
  it("keeps the partial score of a retirement", () => {
    const input = { outcome: "retired", sets: parseSets("6-1 2-2"), winnerSide: "B" };

    expect(validateScore("tennis", input)).toEqual(input);
  });

  it("requires the winner of a walkover", () => {
    expect(() => validateScore("tennis", { outcome: "walkover", sets: [] })).toThrow("winnerSide");
  });
});

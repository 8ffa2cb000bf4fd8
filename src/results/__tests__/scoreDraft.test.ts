import type { Score } from "../types";
import {
  addSet,
  canAddSet,
  createDraft,
  deleteValue,
  enterValue,
  toggleMatchTiebreak,
  toggleOutcome,
  toScoreInput,
  type ScoreDraft,
} from "../scoreDraft";

const STORED_SCORE: Score = {
  outcome: "retired",
  sets: [
    { a: 6, b: 1 },
    { a: 2, b: 2 },
  ],
  winnerSide: "B",
};

function enterValues(values: number[], draft = createDraft(null)): ScoreDraft {
  return values.reduce(enterValue, draft);
}

describe("a score draft", () => {
  it("takes two sets in four keys", () => {
    const draft = enterValues([6, 3, 6, 4]);

    expect(toScoreInput(draft)).toEqual({
      outcome: "completed",
      sets: [
        { a: 6, b: 3 },
        { a: 6, b: 4 },
      ],
    });
  });

  it("is incomplete while a set has one number", () => {
    expect(toScoreInput(enterValues([6, 3, 6]))).toBeNull();
  });

  it("deletes the previous number from an empty cell", () => {
    const draft = enterValues([4], deleteValue(enterValues([6, 3])));

    expect(toScoreInput(draft)?.sets).toEqual([{ a: 6, b: 4 }]);
  });

  it("marks the third set as a match tiebreak before the first is entered", () => {
    const draft = enterValues([6, 4, 3, 6, 10, 8], toggleMatchTiebreak(createDraft(null)));

    expect(toScoreInput(draft)?.sets).toEqual([
      { a: 6, b: 4 },
      { a: 3, b: 6 },
      { a: 10, b: 8, isMatchTiebreak: true },
    ]);
  });

  it("takes no set after the fifth", () => {
    const fourSets = enterValues([3, 6], addSet(enterValues([6, 4, 3, 6, 6, 2])));
    const fiveSets = enterValues([7, 5], addSet(fourSets));

    expect([canAddSet(fourSets), canAddSet(fiveSets)]).toEqual([true, false]);
  });

  it("is incomplete for a retirement without a winner", () => {
    expect(toScoreInput(toggleOutcome(enterValues([6, 1]), "retired"))).toBeNull();
  });

  it("sends no sets for a walkover", () => {
    const draft = toggleOutcome({ ...enterValues([6, 1]), winnerSide: "B" }, "walkover");

    expect(toScoreInput(draft)).toEqual({ outcome: "walkover", sets: [], winnerSide: "B" });
  });

  it("starts a correction from the stored score", () => {
    expect(toScoreInput(createDraft(STORED_SCORE))).toEqual(STORED_SCORE);
  });
});

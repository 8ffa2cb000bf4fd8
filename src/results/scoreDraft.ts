import type { Outcome, Score, ScoreInput, SetScore, Side } from "./types";

const INITIAL_SET_COUNT = 3;
const MAX_SET_COUNT = 5;

export type DraftSet = { A: number | null; B: number | null; isMatchTiebreak: boolean };
export type Cell = { setIndex: number; side: Side };

/** The state of the score form. The server decides whether the score is valid. */
export type ScoreDraft = {
  outcome: Outcome;
  sets: DraftSet[];
  /** The cell that the next key fills. */
  cursor: Cell;
  /** The chosen winner of a retirement or a walkover. */
  winnerSide: Side | null;
};

const EMPTY_SET: DraftSet = { A: null, B: null, isMatchTiebreak: false };
const FIRST_CELL: Cell = { setIndex: 0, side: "A" };

export function toDraftSet({ a, b, isMatchTiebreak = false }: SetScore): DraftSet {
  return { A: a, B: b, isMatchTiebreak };
}

export function createDraft(score: Score | null): ScoreDraft {
  const sets = score?.sets.map(toDraftSet) ?? [];
  const setCount = Math.max(sets.length, INITIAL_SET_COUNT);
  return {
    outcome: score?.outcome ?? "completed",
    sets: Array.from({ length: setCount }, (_, index) => sets[index] ?? EMPTY_SET),
    cursor: FIRST_CELL,
    winnerSide: score && score.outcome !== "completed" ? score.winnerSide : null,
  };
}

export function getCellValue(draft: ScoreDraft, { setIndex, side }: Cell): number | null {
  return draft.sets[setIndex]?.[side] ?? null;
}

function updateSet(draft: ScoreDraft, setIndex: number, change: Partial<DraftSet>): DraftSet[] {
  return draft.sets.map((set, index) => (index === setIndex ? { ...set, ...change } : set));
}

function getNextCell({ cursor, sets }: ScoreDraft): Cell {
  if (cursor.side === "A") {
    return { ...cursor, side: "B" };
  }
  return cursor.setIndex + 1 < sets.length ? { setIndex: cursor.setIndex + 1, side: "A" } : cursor;
}

function getPreviousCell({ cursor }: ScoreDraft): Cell {
  if (cursor.side === "B") {
    return { ...cursor, side: "A" };
  }
  return cursor.setIndex > 0 ? { setIndex: cursor.setIndex - 1, side: "B" } : cursor;
}

export function enterValue(draft: ScoreDraft, value: number): ScoreDraft {
  const { setIndex, side } = draft.cursor;
  return {
    ...draft,
    sets: updateSet(draft, setIndex, { [side]: value }),
    cursor: getNextCell(draft),
  };
}

/** Clears the cell at the cursor or, if that is empty, the previous cell, as Backspace does. */
export function deleteValue(draft: ScoreDraft): ScoreDraft {
  const cursor = getCellValue(draft, draft.cursor) === null ? getPreviousCell(draft) : draft.cursor;
  return { ...draft, sets: updateSet(draft, cursor.setIndex, { [cursor.side]: null }), cursor };
}

function isSetFilled(set: DraftSet): boolean {
  return set.A !== null && set.B !== null;
}

export function canAddSet({ sets }: ScoreDraft): boolean {
  return sets.length < MAX_SET_COUNT && sets.every(isSetFilled) && !hasMatchTiebreak(sets);
}

export function addSet(draft: ScoreDraft): ScoreDraft {
  return {
    ...draft,
    sets: [...draft.sets, EMPTY_SET],
    cursor: { setIndex: draft.sets.length, side: "A" },
  };
}

export function hasMatchTiebreak(sets: DraftSet[]): boolean {
  return sets.some((set) => set.isMatchTiebreak);
}

/** Marks the last set. The cursor goes there once the earlier sets are filled. */
export function toggleMatchTiebreak(draft: ScoreDraft): ScoreDraft {
  const setIndex = draft.sets.length - 1;
  return {
    ...draft,
    sets: updateSet(draft, setIndex, { isMatchTiebreak: !hasMatchTiebreak(draft.sets) }),
    cursor: draft.sets.slice(0, setIndex).every(isSetFilled)
      ? { setIndex, side: "A" }
      : draft.cursor,
  };
}

/** Toggling the current outcome returns to a completed match. */
export function toggleOutcome(draft: ScoreDraft, outcome: Outcome): ScoreDraft {
  return { ...draft, outcome: draft.outcome === outcome ? "completed" : outcome };
}

/** Returns null if a set has only one of its two numbers. Empty sets are left out. */
function toSetScores(draftSets: DraftSet[]): SetScore[] | null {
  const sets: SetScore[] = [];
  for (const { A: a, B: b, isMatchTiebreak } of draftSets) {
    if (a !== null && b !== null) {
      sets.push(isMatchTiebreak ? { a, b, isMatchTiebreak } : { a, b });
    } else if (a !== null || b !== null) {
      return null;
    }
  }
  return sets;
}

/** Returns the request body, or null while the draft is incomplete. */
export function toScoreInput(draft: ScoreDraft): ScoreInput | null {
  const { outcome, winnerSide } = draft;
  const sets = outcome === "walkover" ? [] : toSetScores(draft.sets);
  if (!sets) {
    return null;
  }
  if (outcome === "completed") {
    return sets.length > 0 ? { outcome, sets } : null;
  }
  return winnerSide && { outcome, sets, winnerSide };
}

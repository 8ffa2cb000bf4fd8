import { ApiError } from "../../../http/errors.ts";
import type { Format } from "../../games/tables.ts";
import { QUALIFIERS_PER_GROUP } from "./groups.ts";
import { PLAYERS_PER_MATCH } from "./rotation.ts";

export const TOURNAMENT_TYPES = ["knockout", "groups", "americano", "mexicano"] as const;
export type TournamentType = (typeof TOURNAMENT_TYPES)[number];

export const POINT_TOTALS = [16, 21, 24, 32] as const;
export const MAX_ROUND_COUNT = 32;

const DEFAULT_POINT_TOTAL = 24;
const DEFAULT_GROUP_SIZE = 4;
const DEFAULT_MEXICANO_ROUND_COUNT = 6;
const ENTRANT_LIMITS = { min: 2, max: 128 };
const ROTATION_ENTRANT_LIMITS = { min: PLAYERS_PER_MATCH, max: 32 };

/** What decides a tournament's matches. An option is null for a type that does not use it. */
export type Structure = {
  type: TournamentType;
  format: Format;
  entrants: string[][];
  groupCount: number | null;
  roundCount: number | null;
  pointsPerMatch: number | null;
};

type StructureInput = Pick<Structure, "type" | "format" | "entrants"> & {
  groupCount?: number;
  roundCount?: number;
  pointsPerMatch?: number;
};

/** In an Americano or a Mexicano, players enter alone and change partners each round. */
export function isRotationType(type: TournamentType): boolean {
  return type === "americano" || type === "mexicano";
}

export function findRepeatedUserId(entrants: string[][]): string | undefined {
  return entrants.flat().find((userId, index, userIds) => userIds.indexOf(userId) < index);
}

function assertEntrantsValid({ type, format, entrants }: StructureInput): void {
  const { min, max } = isRotationType(type) ? ROTATION_ENTRANT_LIMITS : ENTRANT_LIMITS;
  if (entrants.length < min) {
    const message = `Type ${type} requires at least ${min} entrants, received ${entrants.length}`;
    throw new ApiError(422, "too_few_entrants", message, { field: "entrants", limit: min });
  }
  if (entrants.length > max) {
    const message = `Type ${type} allows at most ${max} entrants, received ${entrants.length}`;
    throw new ApiError(422, "too_many_entrants", message, { field: "entrants", limit: max });
  }
  const entrantSize = format === "doubles" && !isRotationType(type) ? 2 : 1;
  const invalidIndex = entrants.findIndex((userIds) => userIds.length !== entrantSize);
  if (invalidIndex >= 0) {
    const code = entrantSize === 2 ? "entrant_not_pair" : "entrant_not_single";
    const message = `entrants[${invalidIndex}] must have exactly ${entrantSize} user ids`;
    throw new ApiError(422, code, message, { field: "entrants" });
  }
}

function resolveGroupCount({ entrants, groupCount }: StructureInput): number {
  const limit = Math.floor(entrants.length / QUALIFIERS_PER_GROUP);
  if (groupCount && groupCount > limit) {
    const message = `groupCount ${groupCount} leaves a group with fewer than 2 of the ${entrants.length} entrants`;
    throw new ApiError(422, "too_many_groups", message, { field: "groupCount", limit });
  }
  return groupCount ?? Math.round(entrants.length / DEFAULT_GROUP_SIZE);
}

/** An Americano defaults to a full rotation, after which everyone has sat out equally often. */
function getDefaultRoundCount({ type, entrants }: StructureInput): number {
  if (type === "mexicano") {
    return DEFAULT_MEXICANO_ROUND_COUNT;
  }
  return entrants.length % PLAYERS_PER_MATCH === 0 ? entrants.length - 1 : entrants.length;
}

/** Applies the defaults of the type, or throws 422 with the field and the cause. */
export function resolveStructure(input: StructureInput): Structure {
  assertEntrantsValid(input);
  const { type, format, entrants } = input;
  if (isRotationType(type)) {
    return {
      type,
      format: "doubles",
      entrants,
      groupCount: null,
      roundCount: input.roundCount ?? getDefaultRoundCount(input),
      pointsPerMatch: input.pointsPerMatch ?? DEFAULT_POINT_TOTAL,
    };
  }
  const groupCount = type === "groups" ? resolveGroupCount(input) : null;
  return { type, format, entrants, groupCount, roundCount: null, pointsPerMatch: null };
}

import { z } from "zod";
import { pageQuerySchema } from "../../http/pagination.ts";
import {
  clubTimeSchema,
  createTextSchema,
  idSchema,
  localDateTimeSchema,
} from "../../http/validation.ts";
import { playerSchema } from "../accounts/schemas.ts";
import { courtSchema } from "../clubs/schemas.ts";
import { formatSchema, scoreSchema, sideSchema } from "../games/schemas.ts";
import { MATCH_ACTIONS, MATCH_STATUSES, TOURNAMENT_ACTIONS } from "./permissions.ts";
import { STAGES } from "./rules/matches.ts";
import { MAX_ROUND_COUNT, POINT_TOTALS, TOURNAMENT_TYPES } from "./rules/settings.ts";
import { TOURNAMENT_STATUSES } from "./tables.ts";

const typeSchema = z.enum(TOURNAMENT_TYPES).meta({ id: "TournamentType" });

export const tournamentSettingsSchema = z
  .object({
    type: typeSchema,
    format: formatSchema,
    entrants: z.array(z.array(idSchema).max(4)).max(512).describe("The user ids of each entrant"),
    groupCount: z.number().int().min(1).max(64).optional(),
    roundCount: z.number().int().min(1).max(MAX_ROUND_COUNT).optional(),
    pointsPerMatch: z.literal(POINT_TOTALS).optional(),
    isSeeded: z.boolean().optional().describe("Seeds the draw by rating"),
    courtIds: z.array(idSchema).min(1).max(64),
    localStartsAt: localDateTimeSchema,
    matchDurationMinutes: z.number().int().min(10).max(240),
  })
  .meta({ id: "TournamentSettings" });

export const tournamentInputSchema = z
  .object({
    ...tournamentSettingsSchema.shape,
    id: idSchema.optional(),
    name: createTextSchema(60),
  })
  .meta({ id: "TournamentInput" });

export const drawInputSchema = z.object({
  replacedDrawNumber: z
    .number()
    .int()
    .optional()
    .describe("The current drawNumber, to redraw. Otherwise an existing draw is returned as it is"),
});

export const slotInputSchema = z.object({ localStartsAt: localDateTimeSchema, courtId: idSchema });

const pointCountSchema = z.number().int().min(0).max(99);
export const pointsSchema = z
  .object({ A: pointCountSchema, B: pointCountSchema })
  .meta({ id: "MatchPoints" });

export const tournamentQuerySchema = pageQuerySchema.extend({
  period: z.enum(["current", "past"]).default("current"),
});

export const tournamentPreviewSchema = z
  .object({
    matchCount: z.number(),
    byeCount: z.number(),
    groupCount: z.number().nullable(),
    roundCount: z.number().nullable(),
    endsAt: clubTimeSchema,
  })
  .meta({ id: "TournamentPreview" });

/** What stands in for a side that has no players. */
const placeholderSchema = z
  .discriminatedUnion("kind", [
    z.object({ kind: z.literal("bye") }),
    z.object({ kind: z.literal("winner"), matchNumber: z.number() }),
    z.object({ kind: z.literal("group"), groupIndex: z.number(), rank: z.number() }),
    z.object({ kind: z.literal("standings"), ranks: z.array(z.number()) }),
  ])
  .meta({ id: "SidePlaceholder" });

const matchSchema = z
  .object({
    id: z.string(),
    number: z.number().nullable().describe("Counts from 1 within the stage; null for a bye"),
    stage: z.enum(STAGES),
    round: z.number(),
    groupIndex: z.number().nullable(),
    isBye: z.boolean(),
    status: z.enum(MATCH_STATUSES),
    sideA: z.array(z.string()).nullable(),
    sideB: z.array(z.string()).nullable(),
    placeholderA: placeholderSchema.nullable(),
    placeholderB: placeholderSchema.nullable(),
    gameId: z.string().nullable(),
    courtId: z.string().nullable(),
    startsAt: clubTimeSchema.nullable(),
    result: scoreSchema.nullable(),
    points: pointsSchema.nullable(),
    winnerSide: sideSchema.nullable(),
    hasPlayerConflict: z.boolean(),
    allowedActions: z.array(z.enum(MATCH_ACTIONS)),
  })
  .meta({ id: "TournamentMatch" });

const standingShape = {
  userIds: z.array(z.string()),
  playedCount: z.number(),
  winCount: z.number(),
  lossCount: z.number(),
};

const groupSchema = z
  .object({
    groupIndex: z.number(),
    standings: z.array(
      z.object({
        ...standingShape,
        setsWon: z.number(),
        setsLost: z.number(),
        gamesWon: z.number(),
        gamesLost: z.number(),
        isQualifying: z.boolean(),
      }),
    ),
  })
  .meta({ id: "TournamentGroup" });

const pointTableSchema = z
  .object({
    isRankedByAverage: z.boolean(),
    standings: z.array(
      z.object({ ...standingShape, points: z.number(), pointsPerMatch: z.number() }),
    ),
  })
  .meta({ id: "PointTable" });

const overviewSchema = z.object({
  id: z.string(),
  clubId: z.string(),
  name: z.string(),
  type: typeSchema,
  format: formatSchema,
  status: z.enum(TOURNAMENT_STATUSES),
  startsAt: clubTimeSchema,
  endsAt: clubTimeSchema,
  entrantCount: z.number(),
  matchCount: z.number(),
  playedMatchCount: z.number(),
  isViewerEntrant: z.boolean(),
  champions: z.array(playerSchema).describe("The winning entrant's players; empty until the end"),
});

export const tournamentSummarySchema = z
  .object({
    ...overviewSchema.shape,
    viewerNextMatch: z.object({ startsAt: clubTimeSchema, courtName: z.string() }).nullable(),
  })
  .meta({ id: "TournamentSummary" });

export const tournamentSchema = z
  .object({
    ...overviewSchema.shape,
    groupCount: z.number().nullable(),
    roundCount: z.number().nullable(),
    pointsPerMatch: z.number().nullable(),
    isSeeded: z.boolean(),
    matchDurationMinutes: z.number(),
    drawNumber: z.number(),
    courts: z.array(courtSchema),
    entrants: z.array(z.array(z.string())).describe("In draw order, once drawn"),
    players: z.array(playerSchema),
    matches: z.array(matchSchema),
    groups: z.array(groupSchema),
    pointTable: pointTableSchema.nullable(),
    viewerNextMatchId: z.string().nullable(),
    allowedActions: z.array(z.enum(TOURNAMENT_ACTIONS)),
  })
  .meta({ id: "Tournament" });

export type TournamentSettings = z.infer<typeof tournamentSettingsSchema>;
export type TournamentInput = z.infer<typeof tournamentInputSchema>;
export type DrawInput = z.infer<typeof drawInputSchema>;
export type SlotInput = z.infer<typeof slotInputSchema>;
export type TournamentQuery = z.infer<typeof tournamentQuerySchema>;
export type TournamentPreview = z.infer<typeof tournamentPreviewSchema>;
export type TournamentOverview = z.infer<typeof overviewSchema>;
export type TournamentSummary = z.infer<typeof tournamentSummarySchema>;
export type Tournament = z.infer<typeof tournamentSchema>;
export type TournamentMatch = z.infer<typeof matchSchema>;

import { z } from "zod";
import {
  clubTimeSchema,
  describeIssue,
  idSchema,
  levelSchema,
  localDateTimeSchema,
} from "../../http/validation.ts";
import { playerSchema } from "../accounts/schemas.ts";
import { courtSchema } from "../clubs/schemas.ts";
import { OUTCOMES } from "../results/tables.ts";
import { GAME_ACTIONS, GAME_STATUSES } from "./rules.ts";
import { FORMATS, SIDES } from "./tables.ts";

export const sideSchema = z.enum(SIDES).meta({ id: "Side" });
export const formatSchema = z.enum(FORMATS).meta({ id: "Format" });

export const scoreSchema = z
  .object({
    outcome: z.enum(OUTCOMES),
    sets: z.array(
      z.object({ a: z.number(), b: z.number(), isMatchTiebreak: z.boolean().optional() }),
    ),
    winnerSide: sideSchema,
  })
  .meta({ id: "Score" });

export const signupSchema = z
  .object({ ...playerSchema.shape, side: sideSchema, slotIndex: z.number() })
  .meta({ id: "Signup" });

export const gameSchema = z
  .object({
    id: z.string(),
    clubId: z.string(),
    tournamentId: z.string().nullable(),
    status: z.enum(GAME_STATUSES),
    startsAt: clubTimeSchema,
    endsAt: clubTimeSchema,
    durationMin: z.number(),
    court: courtSchema,
    levelMin: z.number(),
    levelMax: z.number(),
    format: formatSchema,
    capacity: z.number(),
    feeAmount: z.number().nullable(),
    signups: z.array(signupSchema),
    result: scoreSchema.nullable(),
    isViewerLevelInRange: z.boolean(),
    isFitForViewer: z.boolean(),
    allowedActions: z.array(z.enum(GAME_ACTIONS)),
  })
  .meta({ id: "Game" });

export const lineupInputSchema = z.array(z.object({ userId: idSchema, side: sideSchema })).max(4);

export const gameInputSchema = z
  .object({
    id: idSchema.optional(),
    localStartsAt: localDateTimeSchema,
    durationMin: z.number().int().min(15).max(360),
    courtId: idSchema,
    levelMin: levelSchema,
    levelMax: levelSchema,
    format: formatSchema,
    signups: lineupInputSchema.optional(),
  })
  .refine((input) => input.levelMin <= input.levelMax, {
    ...describeIssue("level_range_reversed", "must not be below levelMin"),
    path: ["levelMax"],
  });

export type Score = z.infer<typeof scoreSchema>;
export type Game = z.infer<typeof gameSchema>;
export type LineupInput = z.infer<typeof lineupInputSchema>;
export type GameInput = z.infer<typeof gameInputSchema>;

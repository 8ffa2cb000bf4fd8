import { z } from "zod";
import { createPageSchema, pageQuerySchema } from "../../http/pagination.ts";
import {
  clubTimeSchema,
  describeIssue,
  idSchema,
  levelSchema,
  localDateTimeSchema,
} from "../../http/validation.ts";
import { playerSchema } from "../accounts/schemas.ts";
import { AWARD_CATEGORIES } from "../awards/tables.ts";
import { courtSchema } from "../clubs/schemas.ts";
import { amountSchema } from "../ledger/schemas.ts";
import { OUTCOMES } from "../results/tables.ts";
import { weatherSchema } from "../weather/schemas.ts";
import { GAME_ACTIONS, GAME_STATUSES, MAX_DURATION_MINUTES } from "./rules.ts";
import { FORMATS, SIDES } from "./tables.ts";

/** A calendar date in the club's time zone, such as `2027-01-12`. */
export const localDateSchema = z.iso.date().regex(/^20/, "must be in the years 2000 to 2099");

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
    scheduleId: z.string().nullable(),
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
    waitlistCount: z.number(),
    /** 1 is the next player to be promoted. */
    viewerWaitlistPosition: z.number().nullable(),
    result: scoreSchema.nullable(),
    isViewerPlaying: z.boolean(),
    isViewerLevelInRange: z.boolean(),
    isFitForViewer: z.boolean(),
    allowedActions: z.array(z.enum(GAME_ACTIONS)),
  })
  .meta({ id: "Game" });

export const lineupInputSchema = z.array(z.object({ userId: idSchema, side: sideSchema })).max(4);

const durationSchema = z.number().int().min(15).max(MAX_DURATION_MINUTES);

/** The fields that a game and a weekly schedule share. */
export const gameSettingsSchema = z
  .object({
    durationMin: durationSchema,
    courtId: idSchema,
    levelMin: levelSchema,
    levelMax: levelSchema,
    format: formatSchema,
    feeAmount: amountSchema.nullable().optional(),
  })
  .refine((input) => input.levelMin <= input.levelMax, {
    ...describeIssue("level_range_reversed", "must not be below levelMin"),
    path: ["levelMax"],
  });

/** Without `signups`, the lineup stays as it is. */
export const gameUpdateSchema = gameSettingsSchema.safeExtend({
  localStartsAt: localDateTimeSchema,
  signups: lineupInputSchema.optional(),
});

export const gameInputSchema = gameUpdateSchema.safeExtend({ id: idSchema.optional() });

export const gameCardSchema = z
  .object({
    ...gameSchema.shape,
    /** The game fits the viewer and starts within 24 hours. */
    isSuggested: z.boolean(),
    weather: weatherSchema.nullable(),
    /** The previous month's awards of the players. */
    awards: z.array(z.object({ userId: z.string(), category: z.enum(AWARD_CATEGORIES) })),
  })
  .meta({ id: "GameCard" });

export const gameListQuerySchema = pageQuerySchema.extend({
  filter: z.enum(["all", "mine", "fits", "past"]).default("all"),
  /** The first day of the upcoming games. The default is today. */
  date: localDateSchema.optional(),
});

export const gameDaySchema = z
  .object({ date: z.string(), gameCount: z.number(), isViewerPlaying: z.boolean() })
  .meta({ id: "GameDay" });

export const gameListSchema = createPageSchema(gameCardSchema)
  .extend({
    /** Today and the following 14 days. Empty after the first page. */
    days: z.array(gameDaySchema),
    /** The viewer's recent games without a result. Empty after the first page. */
    awaitingResult: z.array(gameCardSchema),
  })
  .meta({ id: "GameList" });

export const courtAvailabilityQuerySchema = z.object({
  localStartsAt: localDateTimeSchema,
  durationMin: z.coerce.number().pipe(durationSchema),
  /** The game being edited, which does not block its own court. */
  gameId: idSchema.optional(),
});

export const courtAvailabilitySchema = z
  .object({
    ...courtSchema.shape,
    conflict: z.object({ startsAt: clubTimeSchema, endsAt: clubTimeSchema }).nullable(),
  })
  .meta({ id: "CourtAvailability" });

export type Score = z.infer<typeof scoreSchema>;
export type Game = z.infer<typeof gameSchema>;
export type GameCard = z.infer<typeof gameCardSchema>;
export type GameDay = z.infer<typeof gameDaySchema>;
export type GameList = z.infer<typeof gameListSchema>;
export type GameListQuery = z.infer<typeof gameListQuerySchema>;
export type CourtAvailability = z.infer<typeof courtAvailabilitySchema>;
export type CourtAvailabilityQuery = z.infer<typeof courtAvailabilityQuerySchema>;
export type LineupInput = z.infer<typeof lineupInputSchema>;
export type GameUpdate = z.infer<typeof gameUpdateSchema>;
export type GameInput = z.infer<typeof gameInputSchema>;

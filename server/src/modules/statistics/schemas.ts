import { z } from "zod";
import { createPageSchema, pageQuerySchema } from "../../http/pagination.ts";
import { clubTimeSchema, createTextSchema, idSchema } from "../../http/validation.ts";
import { playerSchema } from "../accounts/schemas.ts";
import { AWARD_CATEGORIES } from "../awards/tables.ts";
import { scoreSchema, sideSchema } from "../games/schemas.ts";

export const formEntrySchema = z.enum(["win", "loss"]).meta({ id: "FormEntry" });
const relationSchema = z.enum(["opponent", "partner"]).meta({ id: "Relation" });

const rankingRowSchema = z
  .object({
    ...playerSchema.shape,
    rank: z.number().nullable().describe("Equal ratings share a rank. Null if unrated or removed"),
    rating: z.number().nullable().describe("Null before the first rated result"),
    lastChange: z.number().nullable(),
    winCount: z.number(),
    lossCount: z.number(),
    form: z.array(formEntrySchema).describe("The last five results, oldest first"),
  })
  .meta({ id: "RankingRow" });

export const rankingQuerySchema = pageQuerySchema.extend({
  search: createTextSchema(100, 0).optional(),
});

export const rankingPageSchema = createPageSchema(rankingRowSchema)
  .extend({ viewerRow: rankingRowSchema })
  .meta({ id: "RankingPage" });

export const pairRecordSchema = z
  .object({ ...playerSchema.shape, winCount: z.number(), lossCount: z.number() })
  .meta({ id: "PairRecord" });

export const pairRecordQuerySchema = pageQuerySchema.extend({
  relation: relationSchema.default("opponent"),
});

export const playerResultSchema = z
  .object({
    gameId: z.string(),
    startsAt: clubTimeSchema,
    side: sideSchema,
    score: scoreSchema,
    ratingChange: z.number(),
    partners: z.array(playerSchema),
    opponents: z.array(playerSchema),
  })
  .meta({ id: "PlayerResult" });

export const playerResultQuerySchema = pairRecordQuerySchema.extend({
  otherUserId: idSchema.optional().describe("Keeps the games with this user in `relation`"),
});

const ratingPointSchema = z
  .object({ startsAt: clubTimeSchema, before: z.number(), after: z.number() })
  .meta({ id: "RatingPoint" });

export const playerProfileSchema = z
  .object({
    ...rankingRowSchema.shape,
    isActiveMember: z.boolean(),
    winRate: z.number().nullable().describe("From 0 to 1"),
    longestWinStreak: z.number(),
    currentStreak: z.object({ outcome: formEntrySchema, length: z.number() }).nullable(),
    monthChange: z.number().describe("The rating change in the club's current month"),
    ratingHistory: z.array(ratingPointSchema).describe("The latest changes, oldest first"),
    latestAward: z.object({ category: z.enum(AWARD_CATEGORIES), month: z.string() }).nullable(),
    opponents: createPageSchema(pairRecordSchema),
    partners: createPageSchema(pairRecordSchema),
    recentResults: createPageSchema(playerResultSchema),
  })
  .meta({ id: "PlayerProfile" });

export type FormEntry = z.infer<typeof formEntrySchema>;
export type RankingRow = z.infer<typeof rankingRowSchema>;
export type RankingQuery = z.infer<typeof rankingQuerySchema>;
export type RankingPage = z.infer<typeof rankingPageSchema>;
export type PairRecord = z.infer<typeof pairRecordSchema>;
export type PairRecordQuery = z.infer<typeof pairRecordQuerySchema>;
export type PlayerResult = z.infer<typeof playerResultSchema>;
export type PlayerResultQuery = z.infer<typeof playerResultQuerySchema>;
export type PlayerProfile = z.infer<typeof playerProfileSchema>;

import { z } from "zod";
import { createPageSchema, pageQuerySchema } from "../../http/pagination.ts";
import { clubTimeSchema } from "../../http/validation.ts";
import { playerSchema } from "../accounts/schemas.ts";
import { sideSchema } from "../games/schemas.ts";
import { monthPageSchema } from "../monthly-work/monthPages.ts";
import { monthSchema } from "../monthly-work/months.ts";
import { predictionSchema } from "./odds.ts";

export const predictionInputSchema = z.object({ side: sideSchema, stake: z.number().int() });

export const payoutQuerySchema = z.object({ side: sideSchema, stake: z.coerce.number().int() });

export const payoutPreviewSchema = z
  .object({ payout: z.number(), coinsAfterStake: z.number() })
  .meta({ id: "PayoutPreview" });

const predictionEntrySchema = z
  .object({
    ...predictionSchema.shape,
    gameId: z.string(),
    startsAt: clubTimeSchema,
    signups: z.array(playerSchema.extend({ side: sideSchema })),
  })
  .meta({ id: "PredictionEntry" });

export const myPredictionsSchema = createPageSchema(predictionEntrySchema)
  .extend({
    coins: z.number(),
    openStake: z.number().describe("The sum of the stakes of open predictions"),
    monthWinnings: z.number(),
  })
  .meta({ id: "MyPredictions" });

export const tableQuerySchema = pageQuerySchema.extend({ month: monthSchema.optional() });

const predictorSchema = z
  .object({
    ...playerSchema.shape,
    rank: z.number().describe("Members with equal coins share a rank"),
    coins: z.number(),
    isAboveStart: z.boolean().describe("Whether `coins` exceeds the starting coins"),
    winnings: z.number().describe("Payouts minus stakes on the month's settled games"),
    wonCount: z.number(),
    lostCount: z.number(),
  })
  .meta({ id: "Predictor" });

export const predictionTableSchema = createPageSchema(predictorSchema)
  .extend({ period: monthPageSchema, viewerEntry: predictorSchema.nullable() })
  .meta({ id: "PredictionTable" });

export type PayoutPreview = z.infer<typeof payoutPreviewSchema>;
export type MyPredictions = z.infer<typeof myPredictionsSchema>;
export type TableQuery = z.infer<typeof tableQuerySchema>;
export type Predictor = z.infer<typeof predictorSchema>;
export type PredictionTable = z.infer<typeof predictionTableSchema>;

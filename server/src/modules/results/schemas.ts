import { z } from "zod";
import { clubTimeSchema } from "../../http/validation.ts";
import { playerSchema } from "../accounts/schemas.ts";
import { gameSchema, scoreSchema, sideSchema } from "../games/schemas.ts";
import { OUTCOMES } from "./tables.ts";

const pointsSchema = z.number().int().min(0).max(99);

export const scoreInputSchema = z
  .object({
    outcome: z.enum(OUTCOMES).default("completed"),
    sets: z
      .array(
        z.object({ a: pointsSchema, b: pointsSchema, isMatchTiebreak: z.boolean().optional() }),
      )
      .max(5)
      .default([]),
    winnerSide: sideSchema.optional().describe("Required for a retirement or a walkover"),
  })
  .meta({ id: "ScoreInput" });

export const resultPreviewSchema = z
  .object({
    winnerSide: sideSchema,
    winnerSetCount: z.number(),
    loserSetCount: z.number(),
    ratingDelta: z.number().nullable().describe("What each winner gains; null for a walkover"),
  })
  .meta({ id: "ResultPreview" });

const resultRevisionSchema = z
  .object({
    id: z.number(),
    author: playerSchema,
    createdAt: clubTimeSchema,
    before: scoreSchema.nullable().describe("Null for an entry"),
    after: scoreSchema.nullable().describe("Null for a void"),
  })
  .meta({ id: "ResultRevision" });

export const resultDetailSchema = z
  .object({
    game: gameSchema,
    ratingChanges: z.array(z.object({ userId: z.string(), before: z.number(), after: z.number() })),
    revisions: z.array(resultRevisionSchema).describe("Newest first"),
  })
  .meta({ id: "ResultDetail" });

export type ScoreInput = z.infer<typeof scoreInputSchema>;
export type ResultPreview = z.infer<typeof resultPreviewSchema>;
export type ResultDetail = z.infer<typeof resultDetailSchema>;

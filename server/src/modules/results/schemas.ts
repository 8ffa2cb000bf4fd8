import { z } from "zod";
import { sideSchema } from "../games/schemas.ts";
import { OUTCOMES } from "./tables.ts";

const pointsSchema = z.number().int().min(0).max(99);

export const scoreInputSchema = z.object({
  outcome: z.enum(OUTCOMES).default("completed"),
  sets: z
    .array(z.object({ a: pointsSchema, b: pointsSchema, isMatchTiebreak: z.boolean().optional() }))
    .max(5)
    .default([]),
  winnerSide: sideSchema.optional().describe("Required for a retirement or a walkover"),
});

export type ScoreInput = z.infer<typeof scoreInputSchema>;

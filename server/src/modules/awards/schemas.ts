import { z } from "zod";
import { playerSchema } from "../accounts/schemas.ts";
import { monthPageSchema } from "../monthly-work/monthPages.ts";
import { AWARD_CATEGORIES } from "./tables.ts";

const awardStandingSchema = z
  .object({
    category: z.enum(AWARD_CATEGORIES),
    value: z.number().nullable().describe("Wins, rating points or coins; null without a winner"),
    winners: z.array(playerSchema),
  })
  .meta({ id: "AwardStanding" });

export const monthAwardsSchema = z
  .object({
    period: monthPageSchema,
    isFinal: z.boolean().describe("False in the current month, whose winners are the leaders"),
    categories: z.array(awardStandingSchema),
  })
  .meta({ id: "MonthAwards" });

export type MonthAwards = z.infer<typeof monthAwardsSchema>;

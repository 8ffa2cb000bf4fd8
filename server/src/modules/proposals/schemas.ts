import { z } from "zod";
import { describeIssue, idSchema, localDateTimeSchema } from "../../http/validation.ts";

const MAX_OPTION_COUNT = 3;
const DEFAULT_DURATION_MIN = 90;

export const proposalInputSchema = z
  .object({
    id: idSchema.optional(),
    toIds: z.array(idSchema).min(1).max(2),
    partnerId: idSchema.optional().describe("Required for a proposal to a pair"),
    localOptions: z.array(localDateTimeSchema).min(1).max(MAX_OPTION_COUNT),
    durationMin: z.number().int().min(15).max(360).default(DEFAULT_DURATION_MIN),
  })
  .refine((input) => (input.toIds.length === 2) === (input.partnerId !== undefined), {
    ...describeIssue("proposal_sides_unequal", "must be given exactly when toIds has two users"),
    path: ["partnerId"],
  });

export const acceptanceInputSchema = z.object({
  optionIndex: z
    .number()
    .int()
    .min(0)
    .max(MAX_OPTION_COUNT - 1),
});

export type ProposalInput = z.infer<typeof proposalInputSchema>;

import { z } from "zod";
import { clubTimeSchema, idSchema } from "../../http/validation.ts";
import { playerSchema } from "../accounts/schemas.ts";
import { mediaSchema } from "../media/schemas.ts";
import { CONTENT_KINDS, REPORT_DECISIONS, REPORT_REASONS } from "./tables.ts";

const reportReasonSchema = z.enum(REPORT_REASONS).meta({ id: "ReportReason" });

export const reportInputSchema = z.object({
  contentKind: z.enum(CONTENT_KINDS),
  contentId: idSchema,
  reason: reportReasonSchema,
});

export const reportSchema = z
  .object({
    id: z.string(),
    contentKind: z.enum(CONTENT_KINDS),
    reason: reportReasonSchema,
    reporter: playerSchema.nullable().describe("Null for the manager who is the content's author"),
    author: playerSchema,
    text: z.string(),
    media: mediaSchema.nullable(),
    createdAt: clubTimeSchema,
  })
  .meta({ id: "Report" });

export const decisionInputSchema = z.object({ decision: z.enum(REPORT_DECISIONS) });

export type ReportInput = z.infer<typeof reportInputSchema>;
export type Report = z.infer<typeof reportSchema>;

import { z } from "zod";
import { createPageSchema, pageQuerySchema } from "../../http/pagination.ts";
import {
  clubTimeSchema,
  createTextSchema,
  describeIssue,
  idSchema,
} from "../../http/validation.ts";
import { playerSchema } from "../accounts/schemas.ts";
import { MAX_AMOUNT, SKIP_REASONS } from "./rules.ts";
import { ENTRY_KINDS } from "./tables.ts";

const MAX_MEMBERS_PER_REQUEST = 2000;

export const amountSchema = z
  .number()
  .refine(Number.isInteger, "must be an integer")
  .refine((amount) => amount > 0, describeIssue("amount_not_positive", "must be greater than 0"))
  .refine(
    (amount) => amount <= MAX_AMOUNT,
    describeIssue("amount_too_large", `must be at most ${MAX_AMOUNT}`),
  )
  .describe(`An integer from 1 to ${MAX_AMOUNT}, in the minor unit of the club's currency`);

const entryKindSchema = z.enum(ENTRY_KINDS).meta({ id: "LedgerEntryKind" });

const userIdsSchema = z
  .array(idSchema)
  .min(1)
  .max(MAX_MEMBERS_PER_REQUEST)
  .overwrite((userIds) => [...new Set(userIds)]);

export const entryInputSchema = z.object({
  id: idSchema.optional().describe("A retry with the same id returns the stored entries"),
  userIds: userIdsSchema,
  kind: entryKindSchema,
  amount: amountSchema.describe("The amount for each member, in minor units"),
  note: createTextSchema(200, 0).optional(),
});

export const recordedEntrySchema = z
  .object({
    id: z.string(),
    userId: z.string(),
    kind: entryKindSchema,
    amount: z.number(),
    balanceAfter: z.number(),
  })
  .meta({ id: "RecordedLedgerEntry" });

export const ledgerEntrySchema = z
  .object({
    ...recordedEntrySchema.shape,
    signedAmount: z.number().describe("What the entry added to the balance"),
    note: z.string(),
    game: z.object({ id: z.string(), startsAt: clubTimeSchema }).nullable(),
    isReversal: z.boolean(),
    isReversed: z.boolean(),
    canReverse: z.boolean(),
    createdByName: z.string().nullable().describe("Null on an automatic entry"),
    createdAt: clubTimeSchema,
  })
  .meta({ id: "LedgerEntry" });

export const memberBalanceSchema = z
  .object({
    ...playerSchema.shape,
    isActive: z.boolean().describe("False once the member has left or was removed"),
    balance: z.number(),
    chargedAmount: z.number(),
    paidAmount: z.number(),
    daysSinceReminder: z.number().nullable(),
    nextReminderOn: z.iso.date().nullable(),
    skipReason: z.enum(SKIP_REASONS).nullable().describe("Null if a reminder can be sent today"),
  })
  .meta({ id: "MemberBalance" });

export const balanceHistorySchema = createPageSchema(ledgerEntrySchema)
  .extend({ member: memberBalanceSchema })
  .meta({ id: "BalanceHistory" });

export const ledgerTotalsSchema = z
  .object({
    owedAmount: z.number().describe("The sum of the balances below zero, as a positive number"),
    creditAmount: z.number().describe("The sum of the balances above zero"),
    chargedAmount: z.number(),
    paidAmount: z.number(),
    debtorCount: z.number(),
    remindableCount: z.number(),
  })
  .meta({ id: "LedgerTotals" });

export const balancePageSchema = createPageSchema(memberBalanceSchema)
  .extend({ totals: ledgerTotalsSchema })
  .meta({ id: "BalancePage" });

export const balanceQuerySchema = pageQuerySchema.extend({
  search: createTextSchema(60, 0).optional(),
  filter: z.enum(["all", "below_zero"]).optional(),
});

export const reminderInputSchema = z.object({
  userIds: userIdsSchema.optional().describe("The default is every member below zero"),
});

export const reminderReportSchema = z
  .object({ sentCount: z.number(), skipped: z.array(memberBalanceSchema) })
  .meta({ id: "ReminderReport" });

export type EntryInput = z.infer<typeof entryInputSchema>;
export type RecordedEntry = z.infer<typeof recordedEntrySchema>;
export type LedgerEntry = z.infer<typeof ledgerEntrySchema>;
export type MemberBalance = z.infer<typeof memberBalanceSchema>;
export type BalanceHistory = z.infer<typeof balanceHistorySchema>;
export type BalancePage = z.infer<typeof balancePageSchema>;
export type BalanceQuery = z.infer<typeof balanceQuerySchema>;
export type ReminderReport = z.infer<typeof reminderReportSchema>;

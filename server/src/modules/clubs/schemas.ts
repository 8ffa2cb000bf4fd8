import { z } from "zod";
import {
  createTextSchema,
  createTypedValueSchema,
  describeIssue,
  idSchema,
} from "../../http/validation.ts";
import { normalizeSearchText } from "../../lib/typedText.ts";
import { addDefaultScheme, isTimeZone } from "./rules.ts";
import { SPORTS } from "./tables.ts";

const CURRENCIES = Intl.supportedValuesOf("currency");
const httpsUrlSchema = z.url({ protocol: /^https$/, hostname: z.regexes.domain });

export const sportSchema = z.enum(SPORTS).meta({ id: "Sport" });

const colorSchema = createTypedValueSchema(7)
  .regex(/^#[0-9a-f]{6}$/i)
  .toUpperCase();

export const courtSchema = z.object({ id: z.string(), name: z.string() }).meta({ id: "Court" });

/** All that a non-member sees of a club. */
export const clubPreviewSchema = z
  .object({
    id: z.string(),
    name: z.string(),
    logoUrl: z.string().nullable(),
    primaryColor: z.string(),
    accentColor: z.string(),
    sport: sportSchema,
  })
  .meta({ id: "ClubPreview" });

export const clubSchema = z
  .object({
    ...clubPreviewSchema.shape,
    courts: z.array(courtSchema),
    timeZone: z.string(),
    currency: z.string(),
    paymentLink: z.string().nullable(),
    inviteCode: z.string(),
    inviteUrl: z.string(),
    memberCount: z.number(),
  })
  .meta({ id: "Club" });

export const clubInputSchema = z.object({
  id: idSchema.optional(),
  name: createTextSchema(60),
  sport: sportSchema,
  primaryColor: colorSchema,
  accentColor: colorSchema,
  logoMediaId: idSchema.nullable().optional(),
  courts: z
    .array(createTextSchema(40))
    .min(1)
    .max(50)
    .refine(
      (names) => new Set(names.map(normalizeSearchText)).size === names.length,
      describeIssue("duplicate_court_name", "must not repeat a name"),
    ),
  timeZone: createTextSchema(60).refine(isTimeZone, "must be an IANA time zone name"),
  currency: createTypedValueSchema(3)
    .toUpperCase()
    .refine((code) => CURRENCIES.includes(code), "must be an ISO 4217 currency code"),
  paymentLink: createTypedValueSchema(500)
    .overwrite(addDefaultScheme)
    .refine(
      (link) => httpsUrlSchema.safeParse(link).success,
      describeIssue("invalid_payment_link", "must be an https URL"),
    )
    .nullable()
    .optional(),
});

export type Court = z.infer<typeof courtSchema>;
export type ClubPreview = z.infer<typeof clubPreviewSchema>;
export type Club = z.infer<typeof clubSchema>;
export type ClubInput = z.infer<typeof clubInputSchema>;

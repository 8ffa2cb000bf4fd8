import { z } from "zod";
import {
  createTextSchema,
  createTypedValueSchema,
  describeIssue,
  idSchema,
} from "../../http/validation.ts";
import { normalizeSearchText } from "../../lib/typedText.ts";
import { addDefaultScheme, CURRENCIES, isTimeZone } from "./rules.ts";
import { SPORTS } from "./tables.ts";

const MAX_COURT_COUNT = 50;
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
    currencyDecimals: z.number(),
    paymentLink: z.string().nullable(),
    inviteCode: z.string(),
    inviteUrl: z.string(),
    memberCount: z.number(),
  })
  .meta({ id: "Club" });

export const locationSchema = z.object({
  name: createTextSchema(120).nullable(),
  latitude: z.number().min(-90).max(90),
  longitude: z.number().min(-180).max(180),
});

function createCourtListSchema<Item extends z.ZodType>(
  itemSchema: Item,
  getName: (item: z.output<Item>) => string,
): z.ZodArray<Item> {
  return z
    .array(itemSchema)
    .min(1)
    .max(MAX_COURT_COUNT)
    .refine(
      (items) => new Set(items.map(getName).map(normalizeSearchText)).size === items.length,
      describeIssue("duplicate_court_name", "must not repeat a name"),
    );
}

function hasDistinctIds(courts: { id?: string }[]): boolean {
  const ids = courts.flatMap(({ id }) => id ?? []);
  return new Set(ids).size === ids.length;
}

const courtNameSchema = createTextSchema(40);

const clubFieldsSchema = z.object({
  name: createTextSchema(60),
  sport: sportSchema,
  primaryColor: colorSchema,
  accentColor: colorSchema,
  logoMediaId: idSchema.nullable().optional(),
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
  location: locationSchema.nullable().optional(),
});

export const clubInputSchema = clubFieldsSchema.extend({
  id: idSchema.optional(),
  courts: createCourtListSchema(courtNameSchema, (name) => name),
});

export const clubChangesSchema = clubFieldsSchema
  .extend({
    courts: createCourtListSchema(
      z.object({ id: idSchema.optional(), name: courtNameSchema }),
      ({ name }) => name,
    )
      .refine(hasDistinctIds, "must not repeat an id")
      .describe("All courts in order. One without an id is added, and one left out is removed"),
  })
  .partial();

export const clubSettingsSchema = z
  .object({
    ...clubSchema.shape,
    location: locationSchema.nullable(),
    isCurrencyFixed: z.boolean(),
  })
  .meta({ id: "ClubSettings" });

export type Court = z.infer<typeof courtSchema>;
export type ClubPreview = z.infer<typeof clubPreviewSchema>;
export type Club = z.infer<typeof clubSchema>;
export type ClubLocation = z.infer<typeof locationSchema>;
export type ClubInput = z.infer<typeof clubInputSchema>;
export type ClubChanges = z.infer<typeof clubChangesSchema>;
export type ClubSettings = z.infer<typeof clubSettingsSchema>;

import { z } from "zod";
import { normalizeTypedValue } from "../lib/typedText.ts";
import { ApiError } from "./errors.ts";

type FieldError = { field: string; code: string; limit?: number };

function toFieldError(issue: z.core.$ZodIssue): FieldError {
  const field = issue.path.join(".");
  if (issue.code === "too_small" && issue.origin !== "number" && issue.minimum === 1) {
    return { field, code: "required" };
  }
  if (issue.code === "too_small") {
    const code = issue.origin === "number" ? "too_small" : "too_few";
    return { field, code, limit: Number(issue.minimum) };
  }
  if (issue.code === "too_big") {
    const codeByOrigin: Record<string, string> = { string: "too_long", array: "too_many" };
    return { field, code: codeByOrigin[issue.origin] ?? "too_big", limit: Number(issue.maximum) };
  }
  if (issue.code === "custom" && typeof issue.params?.code === "string") {
    return { field, code: issue.params.code };
  }
  return { field, code: "invalid" };
}

const MAX_REPORTED_ISSUE_COUNT = 20;

/** Throws 400 with `details.fields`, which the app shows beside the fields of its form. */
export function parseInput<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): z.output<Schema> {
  const parsed = schema.safeParse(input);
  if (parsed.success) {
    return parsed.data;
  }
  const issues = parsed.error.issues.slice(0, MAX_REPORTED_ISSUE_COUNT);
  const message = issues.map((issue) => `${issue.path.join(".") || "input"}: ${issue.message}`);
  throw new ApiError(400, "invalid_input", message.join("; "), {
    fields: issues.map(toFieldError),
  });
}

/** Options for zod's `refine`; the app translates `errors.<code>`. */
export function describeIssue(code: string, message: string): z.core.$ZodCustomParams {
  return { error: message, params: { code } };
}

/** Trimmed text, otherwise stored as typed. PostgreSQL cannot store NUL or a lone surrogate. */
export function createTextSchema(maxLength: number, minLength = 1): z.ZodString {
  return z
    .string()
    .trim()
    .min(minLength)
    .max(maxLength)
    .refine((text) => !/[\0\p{Surrogate}]/u.test(text), "must not contain NUL or a lone surrogate");
}

/** A code, number or address: see `normalizeTypedValue`. */
export function createTypedValueSchema(maxLength: number): z.ZodString {
  return createTextSchema(maxLength).overwrite(normalizeTypedValue);
}

export const idSchema = z.guid().toLowerCase();

export const levelSchema = z.number().min(1).max(7).multipleOf(0.1);

/** Wall-clock time in the club's time zone, such as `2027-01-12T19:00`. */
export const localDateTimeSchema = z.iso
  .datetime({ local: true, precision: -1 })
  .regex(/^20\d\d-.*\d$/, "must be in the years 2000 to 2099 and have no offset");

/** An instant with the club's offset, such as `2027-01-12T19:00:00+02:00`. */
export const clubTimeSchema = z.string().meta({ format: "date-time" });

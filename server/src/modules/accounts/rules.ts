import { isSupportedCountry, parsePhoneNumberFromString } from "libphonenumber-js";
import { z } from "zod";
import { ApiError } from "../../http/errors.ts";
import { formatClubDate } from "../../lib/clubTime.ts";
import { normalizeTypedValue } from "../../lib/typedText.ts";

export const CODE_LIFETIME_MINUTES = 10;
export const MAX_CODE_ATTEMPT_COUNT = 5;

const MIN_BIRTH_DATE = "1900-01-01";
/** The first time zone to reach each date, so that "today" is valid everywhere. */
const EARLIEST_TIME_ZONE = "Pacific/Kiritimati";

const emailSchema = z.email({ pattern: z.regexes.html5Email }).regex(/\.[a-z]{2,}$/);

export function isEmailAddress(identifier: string): boolean {
  return identifier.includes("@");
}

/** Returns a lowercase email address or an E.164 number. `region` applies to national numbers. */
export function parseIdentifier(input: string, region?: string): string {
  const value = normalizeTypedValue(input).toLowerCase();
  if (isEmailAddress(value)) {
    if (!emailSchema.safeParse(value).success) {
      throw new ApiError(422, "invalid_email", "identifier is not a valid email address", {
        field: "identifier",
      });
    }
    return value;
  }
  const defaultCountry = region && isSupportedCountry(region) ? region : undefined;
  const phoneNumber = parsePhoneNumberFromString(value, defaultCountry);
  if (!phoneNumber?.isValid()) {
    const message = "identifier is neither an email address nor a valid phone number";
    throw new ApiError(422, "invalid_identifier", message, { field: "identifier" });
  }
  return phoneNumber.number;
}

export function assertBirthDateInRange(birthDate: string, now: Date): void {
  if (birthDate < MIN_BIRTH_DATE || birthDate > formatClubDate(now, EARLIEST_TIME_ZONE)) {
    const message = `birthDate ${birthDate} is not between ${MIN_BIRTH_DATE} and today`;
    throw new ApiError(422, "birth_date_out_of_range", message, { field: "birthDate" });
  }
}

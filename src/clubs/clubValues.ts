import type { RequestBody, Schemas } from "@/api/types";

export type CourtValue = { id?: string; name: string };

export type ClubValues = Pick<
  Schemas["ClubSettings"],
  "name" | "sport" | "primaryColor" | "accentColor" | "timeZone" | "currency" | "location"
> & {
  /** `id` is absent for the stored logo. */
  logo: { id?: string; url: string } | null;
  courts: CourtValue[];
  paymentLink: string;
};

export type FormSection = "look" | "details";

type ClubChanges = RequestBody<"patch", "/clubs/{clubId}">;

export function toClubValues(settings: Schemas["ClubSettings"]): ClubValues {
  const { name, sport, primaryColor, accentColor, timeZone, currency, location, courts } = settings;
  return {
    name,
    sport,
    primaryColor,
    accentColor,
    timeZone,
    currency,
    location,
    courts,
    logo: settings.logoUrl ? { url: settings.logoUrl } : null,
    paymentLink: settings.paymentLink ?? "",
  };
}

type ClubBody = Omit<ClubValues, "logo" | "paymentLink"> &
  Pick<ClubChanges, "logoMediaId" | "paymentLink">;

/** A new court whose name was left blank is dropped. */
export function toClubBody({ logo, courts, paymentLink, ...values }: ClubValues): ClubBody {
  return {
    ...values,
    logoMediaId: logo && logo.id,
    courts: courts.filter((court) => court.id || court.name.trim()),
    paymentLink: paymentLink.trim() || null,
  };
}

/** Leaves out unchanged fields, so that a save does not undo another manager's change to them. */
export function getClubChanges(initialValues: ClubValues, values: ClubValues): ClubChanges {
  const initialBody: Record<string, unknown> = toClubBody(initialValues);
  const changedEntries = Object.entries(toClubBody(values)).filter(
    ([field, value]) => JSON.stringify(value) !== JSON.stringify(initialBody[field]),
  );
  return Object.fromEntries(changedEntries);
}

/** Returns the first numbered name, counting from the number of courts, that no court has. */
export function getNextCourtName(
  courts: CourtValue[],
  formatName: (courtNumber: number) => string,
): string {
  const names = new Set(courts.map(({ name }) => name));
  let courtNumber = courts.length + 1;
  while (names.has(formatName(courtNumber))) {
    courtNumber += 1;
  }
  return formatName(courtNumber);
}

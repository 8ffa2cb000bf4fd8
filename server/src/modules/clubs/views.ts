import { getTableColumns, sql } from "drizzle-orm";
import type { Context } from "../../context.ts";
import { getCurrencyDecimals } from "../../lib/money.ts";
import type { Club, ClubLocation, ClubPreview, Court } from "./schemas.ts";
import { clubs, type ClubRow } from "./tables.ts";

export const clubViewColumns = {
  ...getTableColumns(clubs),
  courts: sql<Court[]>`(
    select coalesce(json_agg(json_build_object('id', id, 'name', name) order by sort_index), '[]')
    from courts where club_id = clubs.id and removed_at is null)`,
  memberCount: sql<number>`(
    select count(*)::int from memberships where club_id = clubs.id and status = 'active')`,
};

export type ClubViewRow = ClubRow & { courts: Court[]; memberCount: number };

export function toClubPreview({ config }: Context, row: ClubRow): ClubPreview {
  return {
    id: row.id,
    name: row.name,
    logoUrl: row.logoMediaId && `${config.PUBLIC_URL}/clubs/${row.id}/logos/${row.logoMediaId}`,
    primaryColor: row.primaryColor,
    accentColor: row.accentColor,
    sport: row.sport,
  };
}

export function toClub(context: Context, row: ClubViewRow): Club {
  return {
    ...toClubPreview(context, row),
    courts: row.courts,
    timeZone: row.timeZone,
    currency: row.currency,
    currencyDecimals: getCurrencyDecimals(row.currency),
    paymentLink: row.paymentLink,
    inviteCode: row.inviteCode,
    inviteUrl: `${context.config.PUBLIC_URL}/club/${row.inviteCode}`,
    memberCount: row.memberCount,
  };
}

type LocationColumns = Pick<ClubRow, "locationName" | "latitude" | "longitude">;

export function toLocation({
  locationName,
  latitude,
  longitude,
}: LocationColumns): ClubLocation | null {
  if (latitude === null || longitude === null) {
    return null;
  }
  return { name: locationName, latitude, longitude };
}

/** `undefined` leaves the columns unchanged, and `null` clears them. */
export function toLocationColumns(location?: ClubLocation | null): Partial<LocationColumns> {
  if (location === undefined) {
    return {};
  }
  return {
    locationName: location?.name ?? null,
    latitude: location?.latitude ?? null,
    longitude: location?.longitude ?? null,
  };
}

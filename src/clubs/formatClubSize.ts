import type { TFunction } from "i18next";
import type { Schemas } from "@/api/types";
import { joinWithDots } from "@/lib/text";

/** Returns "148 members · 4 courts". */
export function formatClubSize(t: TFunction, club: Schemas["Club"]): string {
  return joinWithDots(
    t("clubs.memberCount", { count: club.memberCount }),
    t("clubs.courtCount", { count: club.courts.length }),
  );
}

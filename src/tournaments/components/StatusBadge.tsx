import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Badge, type BadgeTone } from "@/components/ui";
import type { Tournament } from "../types";

const TONES: Record<Tournament["status"], BadgeTone> = {
  draft: "warning",
  drawn: "accent",
  running: "live",
  finished: "tint",
  cancelled: "danger",
};

export function StatusBadge({ status }: { status: Tournament["status"] }): ReactNode {
  const { t } = useTranslation();
  return <Badge label={t(`tournaments.statuses.${status}`)} tone={TONES[status]} />;
}

import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { Schemas } from "@/api/types";
import { Badge, type BadgeTone } from "@/components/ui";
import { useDates } from "@/session";
import { formatOpenSlots } from "../text";

const STATUS_TONES: Record<Schemas["Game"]["status"], BadgeTone> = {
  open: "warning",
  full: "tint",
  played: "neutral",
  result_confirmed: "neutral",
  cancelled: "danger",
};

/** The game's status; while it is open, the number of free slots. */
export function StatusBadge({ game }: { game: Schemas["Game"] }): ReactNode {
  const { t } = useTranslation();
  const { localNow } = useDates();
  const isScheduled = game.status === "open" || game.status === "full";
  if (isScheduled && game.startsAt.slice(0, 16) <= localNow) {
    return <Badge label={t("games.inProgress")} tone="live" />;
  }
  const label =
    game.status === "open" ? formatOpenSlots(t, game) : t(`games.statuses.${game.status}`);
  return <Badge label={label} tone={STATUS_TONES[game.status]} />;
}

/** What the game means for the viewer, or `fallback` if nothing. */
export function ViewerBadge({
  game,
  fallback = null,
}: {
  game: Schemas["Game"];
  fallback?: ReactNode;
}): ReactNode {
  const { t } = useTranslation();
  if (game.isFitForViewer) {
    return <Badge label={t("games.fitsYou")} icon="flash" tone="accent" />;
  }
  if (game.allowedActions.includes("withdraw")) {
    return <Badge label={t("games.youAreIn")} icon="checkmark-circle" />;
  }
  if (game.allowedActions.includes("leave_waitlist")) {
    const label = t("games.waitlistPosition", { position: game.viewerWaitlistPosition });
    return <Badge label={label} icon="hourglass-outline" tone="warning" />;
  }
  return fallback;
}

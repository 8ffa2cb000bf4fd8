import type { Schemas } from "@/api/types";
import type { IconName } from "@/components/ui";

export type NotificationKind = Schemas["NotificationKind"];

export const KIND_ICONS: Record<NotificationKind, IconName> = {
  game_opened: "tennisball-outline",
  game_fits: "flash-outline",
  game_needs_player: "person-add-outline",
  game_full: "checkmark-done-outline",
  game_changed: "create-outline",
  game_cancelled: "close-circle-outline",
  waitlist_promoted: "arrow-up-circle-outline",
  game_reminder: "alarm-outline",
  schedule_conflict: "calendar-outline",
  result: "podium-outline",
  tournament: "trophy-outline",
  chat_message: "chatbubbles-outline",
  prediction: "sparkles-outline",
  card: "albums-outline",
  trade: "swap-horizontal-outline",
  award: "ribbon-outline",
  join_request: "people-outline",
  membership: "id-card-outline",
  report: "flag-outline",
  payment_reminder: "wallet-outline",
};

/** The kinds that have a switch of their own, by section of the settings. */
export const KINDS_BY_SECTION = {
  games: [
    "game_needs_player",
    "game_full",
    "game_changed",
    "game_cancelled",
    "waitlist_promoted",
    "game_reminder",
    "result",
    "tournament",
  ],
  club: ["chat_message", "prediction", "card", "trade", "award", "membership"],
  manager: ["join_request", "report", "schedule_conflict"],
} satisfies Record<string, NotificationKind[]>;

/** Returns the disabled kinds after `kinds` are turned on or off. */
export function setKindsEnabled(
  disabledKinds: NotificationKind[],
  kinds: NotificationKind[],
  isEnabled: boolean,
): NotificationKind[] {
  const otherKinds = disabledKinds.filter((kind) => !kinds.includes(kind));
  return isEnabled ? otherKinds : [...otherKinds, ...kinds];
}

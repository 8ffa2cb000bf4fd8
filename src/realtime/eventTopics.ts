import type { Topic } from "@/api/queryClient";

/** The queries that each server event makes stale. Chat applies message events to its own cache. */
export const TOPICS_BY_EVENT: Record<string, Topic[]> = {
  "account.updated": ["account"],
  "club.updated": ["account", "club", "members", "ranking", "conversations"],
  "game.updated": ["games", "schedules", "tournaments", "predictions", "club", "conversations"],
  "result.updated": ["games", "ranking", "players", "tournaments", "predictions", "awards"],
  "tournament.updated": ["tournaments", "games"],
  "prediction.updated": ["predictions", "games"],
  "card.updated": ["cards"],
  "ledger.updated": ["balances", "club"],
  "feed.updated": ["feed"],
  "report.updated": ["reports", "club"],
  "notification.new": ["notifications"],
  "conversation.updated": ["conversations"],
  "message.new": ["conversations"],
  "message.deleted": ["conversations"],
  "message.read": ["conversations"],
  "proposal.updated": ["conversations"],
};

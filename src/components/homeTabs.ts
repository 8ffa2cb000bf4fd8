import type { IconName } from "./ui";

export type HomeTabName = "games" | "ranking" | "chat" | "feed" | "me";

export const HOME_TABS: Record<HomeTabName, { icon: IconName; activeIcon: IconName }> = {
  games: { icon: "tennisball-outline", activeIcon: "tennisball" },
  ranking: { icon: "podium-outline", activeIcon: "podium" },
  chat: { icon: "chatbubbles-outline", activeIcon: "chatbubbles" },
  feed: { icon: "images-outline", activeIcon: "images" },
  me: { icon: "person-circle-outline", activeIcon: "person-circle" },
};

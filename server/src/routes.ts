import type { Route } from "./http/route.ts";
import { accountDeletionRoutes } from "./modules/account-deletion/routes.ts";
import { accountOverviewRoutes } from "./modules/account-overview/routes.ts";
import { accountRoutes } from "./modules/accounts/routes.ts";
import { awardRoutes } from "./modules/awards/routes.ts";
import { cardRoutes } from "./modules/cards/routes.ts";
import { chatRoutes } from "./modules/chat/routes.ts";
import { clubRoutes } from "./modules/clubs/routes.ts";
import { clubSettingsRoutes } from "./modules/clubs/settingsRoutes.ts";
import { feedRoutes } from "./modules/feed/routes.ts";
import { gameRoutes } from "./modules/games/routes.ts";
import { healthRoutes } from "./modules/health/routes.ts";
import { ledgerRoutes } from "./modules/ledger/routes.ts";
import { lineupRoutes } from "./modules/lineups/routes.ts";
import { linkRoutes } from "./modules/links/routes.ts";
import { mediaRoutes } from "./modules/media/routes.ts";
import { memberRemovalRoutes } from "./modules/member-removal/routes.ts";
import { memberRoutes } from "./modules/members/routes.ts";
import { moderationRoutes } from "./modules/moderation/routes.ts";
import { notificationRoutes } from "./modules/notifications/routes.ts";
import { predictionRoutes } from "./modules/predictions/routes.ts";
import { proposalRoutes } from "./modules/proposals/routes.ts";
import { resultRoutes } from "./modules/results/routes.ts";
import { scheduleRoutes } from "./modules/schedules/routes.ts";
import { statisticsRoutes } from "./modules/statistics/routes.ts";
import { subscriptionRoutes } from "./modules/subscriptions/routes.ts";
import { tournamentRoutes } from "./modules/tournaments/routes.ts";

export const routes: Route[] = [
  ...accountDeletionRoutes,
  ...accountOverviewRoutes,
  ...accountRoutes,
  ...awardRoutes,
  ...cardRoutes,
  ...chatRoutes,
  ...clubRoutes,
  ...clubSettingsRoutes,
  ...feedRoutes,
  ...gameRoutes,
  ...healthRoutes,
  ...ledgerRoutes,
  ...lineupRoutes,
  ...linkRoutes,
  ...mediaRoutes,
  ...memberRemovalRoutes,
  ...memberRoutes,
  ...moderationRoutes,
  ...notificationRoutes,
  ...predictionRoutes,
  ...proposalRoutes,
  ...resultRoutes,
  ...scheduleRoutes,
  ...statisticsRoutes,
  ...subscriptionRoutes,
  ...tournamentRoutes,
];

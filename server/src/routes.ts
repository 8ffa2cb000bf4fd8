import type { Route } from "./http/route.ts";
import { accountOverviewRoutes } from "./modules/account-overview/routes.ts";
import { accountRoutes } from "./modules/accounts/routes.ts";
import { clubRoutes } from "./modules/clubs/routes.ts";
import { gameRoutes } from "./modules/games/routes.ts";
import { healthRoutes } from "./modules/health/routes.ts";
import { lineupRoutes } from "./modules/lineups/routes.ts";
import { mediaRoutes } from "./modules/media/routes.ts";
import { memberRoutes } from "./modules/members/routes.ts";
import { resultRoutes } from "./modules/results/routes.ts";
import { subscriptionRoutes } from "./modules/subscriptions/routes.ts";

export const routes: Route[] = [
  ...accountOverviewRoutes,
  ...accountRoutes,
  ...clubRoutes,
  ...gameRoutes,
  ...healthRoutes,
  ...lineupRoutes,
  ...mediaRoutes,
  ...memberRoutes,
  ...resultRoutes,
  ...subscriptionRoutes,
];

import express, { type Express } from "express";
import helmet from "helmet";
import type { Context } from "./context.ts";
import { createErrorHandler } from "./http/errorHandler.ts";
import { createNotFoundError } from "./http/errors.ts";
import { limitRequestRate } from "./http/rateLimit.ts";
import { logRequests } from "./http/requestLog.ts";
import type { Route } from "./http/route.ts";
import { createRouter } from "./http/router.ts";

const MAX_BODY_SIZE = "100kb";

export function createApp(context: Context, routes: Route[]): Express {
  const { config, logger } = context;
  const app = express();
  app.set("trust proxy", config.TRUSTED_PROXY_COUNT);
  app.set("etag", false);
  app.use(logRequests(logger));
  // Link previews and the app load logos and media from another origin.
  app.use(helmet({ crossOriginResourcePolicy: { policy: "cross-origin" } }));
  if (config.REQUESTS_PER_MINUTE > 0) {
    app.use(limitRequestRate(config.REQUESTS_PER_MINUTE));
  }
  app.use(express.json({ limit: MAX_BODY_SIZE }));
  app.use(createRouter(context, routes));
  app.use((request) => {
    throw createNotFoundError("Route", `${request.method} ${request.path}`);
  });
  app.use(createErrorHandler(logger));
  return app;
}

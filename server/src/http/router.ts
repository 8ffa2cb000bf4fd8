import express, { type Request, type RequestHandler, type Router } from "express";
import type { Context } from "../context.ts";
import {
  assertManager,
  assertSubscribed,
  authenticateViewer,
  clubScope,
  type Member,
  type Viewer,
} from "./access.ts";
import { PATH_PARAMETER_PATTERN, type Route } from "./route.ts";
import { parseInput } from "./validation.ts";

function readBearerToken(request: Request): string {
  return request.headers.authorization?.replace(/^Bearer /i, "") ?? "";
}

async function authorizeRequest(
  context: Context,
  route: Route,
  token: string,
  params: Record<string, string>,
): Promise<Viewer | Member | null> {
  if (route.access === "public") {
    return null;
  }
  if (route.access === "signedIn" || route.access === "subscribed") {
    const viewer = await authenticateViewer(context, token);
    if (route.access === "subscribed") {
      assertSubscribed(viewer);
    }
    return viewer;
  }
  const scope = route.scope ?? clubScope;
  const resourceId = params[scope.parameterName];
  if (!resourceId) {
    throw new Error(`Route ${route.path} lacks its scope parameter ${scope.parameterName}`);
  }
  const member = await scope.authenticateMember(context, token, resourceId);
  if (route.access === "manager") {
    assertManager(member);
  }
  return member;
}

function createHandler(context: Context, route: Route): RequestHandler {
  return async (request, response) => {
    const params = parseInput(route.params, request.params);
    const viewer = await authorizeRequest(context, route, readBearerToken(request), params);
    const query = route.query ? parseInput(route.query, request.query) : {};
    const body = route.body && parseInput(route.body, request.body ?? {});
    const output = await route.handle({ context, viewer, params, query, body, request, response });
    if (route.response) {
      response.status(route.status ?? 200).json(output);
    } else if (!route.contentType) {
      response.status(204).end();
    }
  };
}

/** Puts `/games/ranking` before `/games/{gameId}`, and `/clubs/{clubId}` before `/{clubId}/ranking`. */
function compareSpecificity(first: Route, second: Route): number {
  const getSortKey = (route: Route): string =>
    route.path
      .split("/")
      .map((segment) => (segment.startsWith("{") ? "1" : "0"))
      .join("");
  return getSortKey(first).localeCompare(getSortKey(second));
}

export function createRouter(context: Context, routes: Route[]): Router {
  const router = express.Router();
  // Express tries the routes in order, and most requests are reads.
  const sortedRoutes = routes.toSorted(
    (first, second) =>
      Number(second.method === "get") - Number(first.method === "get") ||
      compareSpecificity(first, second),
  );
  for (const route of sortedRoutes) {
    const expressPath = route.path.replace(PATH_PARAMETER_PATTERN, ":$1");
    router[route.method](expressPath, createHandler(context, route));
  }
  return router;
}

import type { Request, Response } from "express";
import { z } from "zod";
import type { Context } from "../context.ts";
import type { ClubScope, Member, Viewer } from "./access.ts";
import { createTextSchema, idSchema } from "./validation.ts";

type ViewerByAccess = {
  public: null;
  signedIn: Viewer;
  subscribed: Viewer;
  member: Member;
  manager: Member;
};

export type Access = keyof ViewerByAccess;

type ParameterName<Path> = Path extends `${string}{${infer Name}}${infer Rest}`
  ? Name | ParameterName<Rest>
  : never;

type Declaration<
  Path extends string,
  RouteAccess extends Access,
  Query extends z.ZodObject,
  Body extends z.ZodType,
  Output extends z.ZodType,
> = {
  method: "get" | "post" | "put" | "patch" | "delete";
  /** OpenAPI syntax. A parameter whose name ends in `Id` must be a UUID. */
  path: Path;
  summary: string;
  access: RouteAccess;
  /** Where `member` and `manager` access finds the club. The default is `{clubId}` in the path. */
  scope?: ClubScope;
  query?: Query;
  body?: Body;
  /** The body is multipart/form-data with a `file` field, which the handler reads. */
  isUpload?: boolean;
  /** Without a response schema or `contentType`, the route responds with 204. */
  response?: Output;
  status?: 201;
  /** The media type of a response that is not JSON, which the handler writes. */
  contentType?: string;
  handle(input: {
    context: Context;
    viewer: ViewerByAccess[RouteAccess];
    params: Record<ParameterName<Path>, string>;
    query: z.output<Query>;
    body: z.output<Body>;
    request: Request;
    response: Response;
  }): Promise<NoInfer<z.output<Output>>>;
};

export type Route = Declaration<string, Access, z.ZodObject, z.ZodType, z.ZodType> & {
  params: z.ZodObject<Record<string, z.ZodType<string>>>;
};

export const PATH_PARAMETER_PATTERN = /\{(\w+)\}/g;

function createParamsSchema(path: string): Route["params"] {
  const entries = Array.from(path.matchAll(PATH_PARAMETER_PATTERN), ([, name = ""]) => [
    name,
    name.endsWith("Id") ? idSchema : createTextSchema(100),
  ]);
  return z.object(Object.fromEntries(entries));
}

/** Validation, authorization, handler types and the OpenAPI file all derive from this declaration. */
export function defineRoute<
  Path extends string,
  RouteAccess extends Access,
  Query extends z.ZodObject,
  Body extends z.ZodType,
  Output extends z.ZodType = z.ZodVoid,
>(declaration: Declaration<Path, RouteAccess, Query, Body, Output>): Route {
  return { ...declaration, params: createParamsSchema(declaration.path) } as Route;
}

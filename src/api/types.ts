import type { components, paths } from "./schema";

export type Schemas = components["schemas"];

export type Method = "get" | "post" | "put" | "patch" | "delete";

/** The paths that have an operation for `M`. */
export type ApiPath<M extends Method> = {
  [P in keyof paths]: paths[P][M] extends { responses: unknown } ? P : never;
}[keyof paths];

type Operation<M extends Method, P extends keyof paths> = NonNullable<paths[P][M]>;

type Content<T> = T extends { content: { "application/json": infer Json } } ? Json : string;

export type RequestBody<M extends Method, P extends keyof paths> =
  Operation<M, P> extends { requestBody: infer Body } ? Content<Body> : never;

/** A response that is not JSON arrives as text. */
export type ResponseBody<M extends Method, P extends keyof paths> =
  Operation<M, P> extends { responses: { 200: infer Response } | { 201: infer Response } }
    ? Content<Response>
    : void;

export type RequestOptions<M extends Method, P extends keyof paths> = (Operation<M, P> extends {
  parameters: { path: infer Params };
}
  ? { params: Params }
  : { params?: never }) &
  (Operation<M, P> extends { parameters: { query?: infer Query } } ? { query?: Query } : unknown) &
  (Operation<M, P> extends { requestBody: infer Body } ? { body: Content<Body> } : unknown);

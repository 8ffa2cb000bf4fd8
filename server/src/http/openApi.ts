import { z } from "zod";
import {
  createDocument,
  type ZodOpenApiOperationObject,
  type ZodOpenApiPathsObject,
  type ZodOpenApiRequestBodyObject,
  type ZodOpenApiResponsesObject,
} from "zod-openapi";
import { errorSchema } from "./errors.ts";
import type { Route } from "./route.ts";

const uploadSchema = z.object({ file: z.string().meta({ format: "binary" }) });

function describeRequestBody(route: Route): ZodOpenApiRequestBodyObject | undefined {
  if (route.isUpload) {
    return { required: true, content: { "multipart/form-data": { schema: uploadSchema } } };
  }
  return route.body && { required: true, content: { "application/json": { schema: route.body } } };
}

function describeSuccess(route: Route): ZodOpenApiResponsesObject {
  if (route.response) {
    const content = { "application/json": { schema: route.response } };
    return { [route.status ?? 200]: { description: "Success", content } };
  }
  if (route.contentType) {
    return { 200: { description: "Success", content: { [route.contentType]: {} } } };
  }
  return { 204: { description: "Success" } };
}

function describeOperation(route: Route): ZodOpenApiOperationObject {
  return {
    summary: route.summary,
    "x-access": route.access,
    security: route.access === "public" ? [] : [{ bearer: [] }],
    requestParams: { path: route.params, ...(route.query && { query: route.query }) },
    requestBody: describeRequestBody(route),
    responses: { ...describeSuccess(route), default: { $ref: "#/components/responses/Error" } },
  };
}

export function createOpenApiDocument(routes: Route[]): object {
  const paths: ZodOpenApiPathsObject = {};
  for (const route of routes) {
    paths[route.path] = { ...paths[route.path], [route.method]: describeOperation(route) };
  }
  return createDocument({
    openapi: "3.1.0",
    info: { title: "Netcord API", version: "1" },
    components: {
      securitySchemes: { bearer: { type: "http", scheme: "bearer" } },
      responses: {
        Error: { description: "Error", content: { "application/json": { schema: errorSchema } } },
      },
    },
    paths,
  });
}

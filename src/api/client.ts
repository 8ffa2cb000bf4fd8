import axios, { type AxiosError } from "axios";
import { ApiError, createNetworkError } from "./errors";
import type { ApiPath, Method, RequestOptions, ResponseBody, Schemas } from "./types";

const REQUEST_TIMEOUT_MS = 20_000;

export const httpClient = axios.create({ timeout: REQUEST_TIMEOUT_MS });

function toApiError({ response, message }: AxiosError<Schemas["Error"]>): ApiError {
  if (!response) {
    return createNetworkError(message);
  }
  // A proxy in front of the server responds with its own body.
  const fallbackCode = response.status === 413 ? "too_large" : "server_error";
  const body = response.data?.code ? response.data : { code: fallbackCode, message };
  return new ApiError(response.status, body);
}

httpClient.interceptors.response.use(undefined, (error) => Promise.reject(toApiError(error)));

type UntypedOptions = { params?: Record<string, string>; query?: object; body?: unknown };

/** Calls the API with the types of its OpenAPI file, and rejects with an `ApiError`. */
export async function requestApi<M extends Method, P extends ApiPath<M>>(
  method: M,
  path: P,
  options: RequestOptions<M, P>,
): Promise<ResponseBody<M, P>> {
  const { params = {}, query, body } = options as UntypedOptions;
  const url = path.replace(/\{(\w+)\}/g, (_, name) => encodeURIComponent(params[name] ?? ""));
  const response = await httpClient.request({ method, url, params: query, data: body });
  return response.data;
}

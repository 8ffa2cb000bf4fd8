import i18next from "i18next";

type ErrorDetails = {
  field?: string;
  fields?: { field: string; code: string; limit?: number }[];
  retryAfterSeconds?: number;
  [name: string]: unknown;
};

/** A failed request or frame. `status` is 0 when no response arrived. */
export class ApiError extends Error {
  readonly status: number;
  readonly code: string;
  readonly details: ErrorDetails;

  constructor(status: number, body: { code: string; message: string; details?: ErrorDetails }) {
    super(body.message);
    this.status = status;
    this.code = body.code;
    this.details = body.details ?? {};
  }
}

export function createNetworkError(message: string): ApiError {
  return new ApiError(0, { code: "network", message });
}

/** Whether the same request can succeed later, as opposed to a refusal. */
export function isRetryableError(error: unknown): boolean {
  return (
    error instanceof ApiError && (error.status === 0 || error.status === 429 || error.status >= 500)
  );
}

function translateErrorCode(code: string, details: object): string {
  return i18next.t(`errors.${code}`, {
    replace: details,
    defaultValue: i18next.t("errors.server_error"),
  });
}

/** Maps each field that the server refused to its translated message. */
export function getFieldErrors(error: unknown): Record<string, string> {
  if (!(error instanceof ApiError)) {
    return {};
  }
  const { field, fields = [] } = error.details;
  if (field) {
    return { [field]: getErrorMessage(error) };
  }
  const messages: Record<string, string> = {};
  for (const fieldError of fields) {
    const [topLevelField = ""] = fieldError.field.split(".");
    messages[topLevelField] ??= translateErrorCode(fieldError.code, fieldError);
  }
  return messages;
}

export function getErrorMessage(error: unknown): string {
  if (!(error instanceof ApiError)) {
    return i18next.t("errors.server_error");
  }
  const { fields, retryAfterSeconds = 0 } = error.details;
  if (error.code === "too_many_requests") {
    return i18next.t("errors.too_many_requests", { count: Math.ceil(retryAfterSeconds / 60) });
  }
  const [fieldError] = fields ?? [];
  return translateErrorCode(fieldError?.code ?? error.code, fieldError ?? error.details);
}

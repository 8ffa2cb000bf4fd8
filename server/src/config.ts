import { resolve } from "node:path";
import { z } from "zod";

const requiredString = z.string({ error: "is required" });
const httpUrl = z.url({ protocol: /^https?$/, error: "must be an http or https URL" });
const commaSeparatedList = z
  .string()
  .default("")
  .transform((value) => value.split(/\s*,\s*/).filter(Boolean));

const configSchema = z.object({
  DATABASE_URL: requiredString,
  PUBLIC_URL: requiredString.pipe(httpUrl).transform((url) => new URL(url).origin),
  SIGNING_SECRET: requiredString.min(32, "must have at least 32 characters"),
  SMTP_URL: requiredString.regex(/^smtps?:\/\//, "must start with smtp:// or smtps://"),
  MAIL_FROM: requiredString,
  SUPPORT_EMAIL: requiredString.pipe(z.email("must be an email address")),
  MEDIA_DIRECTORY: requiredString.transform((directory) => resolve(directory)),
  PORT: z.coerce.number().int().min(0).max(65_535).default(4000),
  LOG_LEVEL: z.enum(["silent", "error", "warn", "info", "debug"]).default("info"),
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
  REQUESTS_PER_MINUTE: z.coerce.number().int().min(0).default(6000),
  SMS_GATEWAY_URL: httpUrl.optional(),
  PUSH_GATEWAY_URL: httpUrl.optional(),
  GATEWAY_TOKEN: z.string().optional(),
  PLAYER_PLAN_PRICE: z.string().optional(),
  PLAYER_PLAN_CHECKOUT_URL: httpUrl.optional(),
  MANAGER_PLAN_PRICE: z.string().optional(),
  MANAGER_PLAN_CHECKOUT_URL: httpUrl.optional(),
  IOS_APP_ID: z.string().optional(),
  IOS_STORE_URL: httpUrl.optional(),
  ANDROID_PACKAGE_NAME: z.string().default("app.netcord"),
  ANDROID_CERTIFICATE_FINGERPRINTS: commaSeparatedList,
  ANDROID_STORE_URL: httpUrl.optional(),
});

export type Config = z.output<typeof configSchema>;

/** Throws one error that names every missing or invalid setting. An empty value counts as unset. */
export function parseConfig(environment: Record<string, string | undefined>): Config {
  const settings = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const parsed = configSchema.safeParse(settings);
  if (parsed.success) {
    return parsed.data;
  }
  const lines = parsed.error.issues.map((issue) => `  ${issue.path.join(".")}: ${issue.message}`);
  throw new Error(["Invalid configuration:", ...lines].join("\n"));
}

/** For entry points: an operator reads the list of settings without a stack trace. */
export function readConfigOrExit(): Config {
  try {
    return parseConfig(process.env);
  } catch (error) {
    console.error((error as Error).message);
    process.exit(1);
  }
}

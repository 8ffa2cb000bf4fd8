import { fileURLToPath } from "node:url";
import { parseConfig, type Config } from "../src/config.ts";

export const DEFAULT_DATABASE_URL = "postgres://postgres:postgres@localhost:5432/netcord";

/** Fills every required setting, so that development and tests need none. */
export function createDevConfig(overrides: Record<string, string | undefined>): Config {
  return parseConfig({
    DATABASE_URL: DEFAULT_DATABASE_URL,
    PUBLIC_URL: `http://localhost:${overrides.PORT ?? 4000}`,
    SIGNING_SECRET: "development-secret-development-secret",
    SMTP_URL: "smtp://localhost:1025",
    MAIL_FROM: "Netcord <no-reply@example.com>",
    SUPPORT_EMAIL: "support@example.com",
    MEDIA_DIRECTORY: fileURLToPath(new URL("../.data/media", import.meta.url)),
    REQUESTS_PER_MINUTE: "0",
    LOG_LEVEL: "warn",
    PLAYER_PLAN_PRICE: "€4.99",
    MANAGER_PLAN_PRICE: "€19.99",
    ...overrides,
  });
}

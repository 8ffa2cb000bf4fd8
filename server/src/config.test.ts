import { expect, it } from "vitest";
import { parseConfig } from "./config.ts";

it.each(["DATABASE_URL", "PUBLIC_URL", "SIGNING_SECRET", "SMTP_URL", "MEDIA_DIRECTORY"])(
  "names the missing setting %s",
  (name) => {
    expect(() => parseConfig({})).toThrow(`${name}: is required`);
  },
);

it("refuses a short secret", () => {
  expect(() => parseConfig({ SIGNING_SECRET: "short" })).toThrow("at least 32 characters");
});

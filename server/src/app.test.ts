import { sql } from "drizzle-orm";
import supertest from "supertest";
import { describe, expect, it } from "vitest";
import { createUser } from "../test/factories.ts";
import { context, createClient } from "../test/testServer.ts";
import { createApp } from "./app.ts";
import { createLogger } from "./logger.ts";
import { routes } from "./routes.ts";

function createRecordingLogger() {
  const lines = [];
  return { lines, logger: createLogger("info", { write: (line) => lines.push(line) }) };
}

it("reports health", async () => {
  expect((await createClient().get("/health")).status).toBe(200);
});

describe("errors", () => {
  it("answers an unknown path in the error shape", async () => {
    const response = await createClient().post("/unknown");

    expect(response.body).toEqual({ code: "not_found", message: expect.any(String) });
  });

  it("answers broken JSON with 400", async () => {
    const response = await createClient().post("/auth/request-code").type("json").send("{");

    expect(response.status).toBe(400);
  });

  it("answers an oversized body with 413", async () => {
    const identifier = "x".repeat(200_000);

    const response = await createClient().post("/auth/request-code").send({ identifier });

    expect(response.status).toBe(413);
  });

  it("answers requests past the rate limit with 429", async () => {
    const config = { ...context.config, REQUESTS_PER_MINUTE: 1 };
    const client = supertest(createApp({ ...context, config }, routes));
    await client.get("/health");

    expect((await client.get("/health")).status).toBe(429);
  });
});

describe("logs", () => {
  it("hold the route but no token or path parameter", async () => {
    const { lines, logger } = createRecordingLogger();
    const { token } = await createUser();

    await supertest(createApp({ ...context, logger }, routes))
      .get("/invites/SECRETCODE")
      .auth(token, { type: "bearer" });

    expect(lines.join()).toContain("/invites/:inviteCode");
    expect(lines.join()).not.toMatch(new RegExp(`${token}|SECRETCODE`));
  });

  it("hold no parameter of a failed query", async () => {
    const { lines, logger } = createRecordingLogger();

    await context.database
      .execute(sql`select ${"private text"} from missing_table`)
      .catch((err) => logger.error({ err }, "Request failed"));

    expect(lines.join()).toContain("missing_table");
    expect(lines.join()).not.toContain("private text");
  });
});

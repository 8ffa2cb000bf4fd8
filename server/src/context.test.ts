import { expect, it } from "vitest";
import { context } from "../test/testServer.ts";
import { runInTransaction } from "./context.ts";

it("releases a connection that fails before its transaction begins", async () => {
  const { pool } = context;
  pool.once("acquire", (client) => client.connection.stream.destroy());

  await expect(runInTransaction(context, async () => undefined)).rejects.toThrow("begin");

  expect(pool.totalCount - pool.idleCount).toBe(0);
});

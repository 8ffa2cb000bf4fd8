import { once } from "node:events";
import { describe, expect, it, onTestFinished } from "vitest";
import { setDevPlan } from "../../dev/routes.ts";
import { createClub, createGame, createUser } from "../../test/factories.ts";
import { connectSocket, openSocket } from "../../test/socketClient.ts";
import { context, createClient } from "../../test/testServer.ts";
import { createApp } from "../app.ts";
import { startHttpServer } from "../server.ts";

async function getCloseCode({ socket }) {
  const [code] = await once(socket, "close");
  return code;
}

describe("a connection", () => {
  it("closes on an unknown token", async () => {
    const client = await openSocket();

    client.sendFrame({ type: "auth", token: "unknown" });

    expect(await getCloseCode(client)).toBe(4401);
  });

  it("closes on an oversized frame", async () => {
    const client = await connectSocket(await createUser());

    client.sendFrame({ type: "message", body: "x".repeat(40_000) });

    expect(await getCloseCode(client)).toBe(1009);
  });

  it("answers a malformed frame with an error", async () => {
    const client = await connectSocket(await createUser());

    client.socket.send("not JSON");

    expect(await client.waitForFrame("error")).toMatchObject({ status: 400 });
  });
});

describe("events", () => {
  it("reach a socket on another server", async () => {
    const otherServer = await startHttpServer(context, createApp(context, []));
    onTestFinished(() => otherServer.stop());
    const setup = await createClub({ playerCount: 1 });
    const client = await connectSocket(setup.players[0], `http://127.0.0.1:${otherServer.port}`);

    const game = await createGame(setup);

    expect(await client.waitForFrame("game.updated")).toMatchObject({ gameId: game.id });
  });

  it.each([
    ["signed out", ({ player }) => createClient(player).delete("/me/session")],
    ["lapsed", ({ player }) => setDevPlan(context, player.id, null)],
    [
      "removed",
      ({ club, manager, player }) =>
        createClient(manager).delete(`/clubs/${club.id}/members/${player.id}`),
    ],
  ])("stop for a user who is %s", async (_state, endAccess) => {
    const setup = await createClub({ playerCount: 1 });
    const playerClient = await connectSocket(setup.players[0]);
    const managerClient = await connectSocket(setup.manager);
    await endAccess({ ...setup, player: setup.players[0] });

    await createGame(setup);
    await managerClient.waitForFrame("game.updated");
    playerClient.sendFrame({ type: "ping" });
    await playerClient.waitForFrame("pong");

    expect(playerClient.frames.map(({ type }) => type)).not.toContain("game.updated");
  });

  it("make clients reconnect after the listener loses its connection", async () => {
    const client = await connectSocket(await createUser());

    await context.pool.query(
      "select pg_terminate_backend(pid) from pg_stat_activity where datname = current_database() and query like 'listen %'",
    );

    expect(await getCloseCode(client)).toBe(1012);
  });
});

import { once } from "node:events";
import { onTestFinished, vi } from "vitest";
import { WebSocket } from "ws";
import { serverUrl } from "./testServer.ts";

/** Opens an unauthenticated socket that records the frames that it receives. */
export async function openSocket(baseUrl = serverUrl) {
  const socket = new WebSocket(`${baseUrl.replace("http", "ws")}/ws`);
  const frames = [];
  socket.on("message", (data) => frames.push(JSON.parse(data.toString())));
  onTestFinished(() => socket.terminate());
  await once(socket, "open");
  return {
    socket,
    frames,
    sendFrame: (frame) => socket.send(JSON.stringify(frame)),
    waitForFrame: (type) =>
      vi.waitUntil(() => frames.find((frame) => frame.type === type), { timeout: 20_000 }),
  };
}

export async function connectSocket(user, baseUrl = serverUrl) {
  const client = await openSocket(baseUrl);
  client.sendFrame({ type: "auth", token: user.token });
  await client.waitForFrame("ready");
  return client;
}

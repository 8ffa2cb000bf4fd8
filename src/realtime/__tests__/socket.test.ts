import { connectSocket, sendFrame, socketReadyStore } from "../socket";

let sockets;
let disconnect;

class FakeWebSocket {
  sentFrames = [];
  close = jest.fn();

  constructor() {
    sockets.push(this);
  }

  send(data) {
    this.sentFrames.push(JSON.parse(data));
  }

  receiveFrame(frame) {
    this.onmessage({ data: JSON.stringify(frame) });
  }
}

beforeEach(() => {
  jest.useFakeTimers();
  globalThis.WebSocket = FakeWebSocket;
  sockets = [];
  disconnect = connectSocket("ws://api.test/ws", "token");
  sockets[0].onopen();
  sockets[0].receiveFrame({ type: "ready" });
});

afterEach(() => disconnect());

it("sends the token in the first frame", () => {
  expect(sockets[0].sentFrames).toEqual([{ type: "auth", token: "token" }]);
});

it("reconnects after the server closes the socket", () => {
  sockets[0].onclose();

  jest.advanceTimersByTime(1000);

  expect(sockets).toHaveLength(2);
});

it("drops a connection that does not answer the heartbeat", () => {
  jest.advanceTimersByTime(40_000);

  expect(socketReadyStore.getValue()).toBe(false);
});

it("rejects an unacknowledged frame as a network error when the socket closes", async () => {
  const ack = sendFrame({ type: "message", id: "frame-1" });

  sockets[0].onclose();

  await expect(ack).rejects.toMatchObject({ code: "network" });
});

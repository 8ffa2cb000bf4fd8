import { buildConversation, buildMessage, buildMessagePage, VIEWER } from "@test/chatFactories";
import { appendOlderPage, applyMessagePage, listRoomMessages, mergeMessages } from "../room/room";
import { buildTimeline } from "../room/timeline";

function buildRoom(messages, overrides = {}) {
  return applyMessagePage(undefined, buildMessagePage(messages, overrides));
}

const listBodies = (room) => listRoomMessages(room).map(({ body }) => body);

describe("the room's cache", () => {
  it("orders a message whose ack came before an earlier message", () => {
    const room = mergeMessages(buildRoom([buildMessage(1)]), [buildMessage(3)]);
    const delta = buildMessagePage([buildMessage(3), buildMessage(2)], { isDelta: true });

    expect(listBodies(applyMessagePage(room, delta))).toEqual([
      "Message 1",
      "Message 2",
      "Message 3",
    ]);
  });

  it("replaces a changed message on an older page", () => {
    const room = buildRoom([buildMessage(2)], { nextCursor: "2" });
    const roomWithHistory = appendOlderPage(room, "2", buildMessagePage([buildMessage(1)]));

    const mergedRoom = mergeMessages(roomWithHistory, [buildMessage(1, { body: "" })]);

    expect(listBodies(mergedRoom)).toEqual(["", "Message 2"]);
  });

  it("ignores a change to a message that is not loaded", () => {
    const room = buildRoom([buildMessage(50)], { nextCursor: "50" });

    expect(listBodies(mergeMessages(room, [buildMessage(3)]))).toEqual(["Message 50"]);
  });

  it("ignores an older page that arrives after a reload", () => {
    const room = buildRoom([buildMessage(90)], { nextCursor: "90" });

    expect(appendOlderPage(room, "50", buildMessagePage([buildMessage(49)]))).toBe(room);
  });
});

describe("buildTimeline", () => {
  it("starts a day at the club's midnight", () => {
    const room = buildRoom([
      buildMessage(1, { createdAt: "2027-01-10T23:58:00+01:00" }),
      buildMessage(2, { createdAt: "2027-01-10T23:59:00+01:00" }),
      buildMessage(3, { createdAt: "2027-01-11T00:01:00+01:00" }),
    ]);

    const rows = buildTimeline(room, [], VIEWER);

    expect(rows.map((row) => row.isFirstOfDay)).toEqual([true, false, true]);
  });

  it("starts a group at another sender or after five minutes", () => {
    const room = buildRoom([
      buildMessage(1, { sender: VIEWER }),
      buildMessage(2),
      buildMessage(3, { createdAt: "2027-01-11T09:05:00+01:00" }),
      buildMessage(4, { createdAt: "2027-01-11T09:11:00+01:00" }),
    ]);

    const rows = buildTimeline(room, [], VIEWER);

    expect(rows.map((row) => row.isFirstOfGroup)).toEqual([true, true, false, true]);
  });

  it("marks the first unread message", () => {
    const conversation = buildConversation({ unreadCount: 2, lastReadSequence: 1 });
    const room = buildRoom([buildMessage(1), buildMessage(2), buildMessage(3)], { conversation });

    const rows = buildTimeline(room, [], VIEWER);

    expect(rows.map((row) => row.isFirstUnread)).toEqual([false, true, false]);
  });

  it("gives each own message its send state", () => {
    const conversation = buildConversation({ readByOthersSequence: 1 });
    const ownMessages = [1, 2].map((sequence) => buildMessage(sequence, { sender: VIEWER }));
    const queuedMessages = [buildMessage(3), buildMessage(4, { failureReason: "Too large" })];

    const rows = buildTimeline(buildRoom(ownMessages, { conversation }), queuedMessages, VIEWER);

    const sendStates = rows.map((row) => row.message.sendState);
    expect(sendStates).toEqual(["read", "sent", "queued", "failed"]);
  });

  it("shows a message once while its ack is missing", () => {
    const message = buildMessage(1, { sender: VIEWER });

    expect(buildTimeline(buildRoom([message]), [message], VIEWER)).toHaveLength(1);
  });

  it("keeps the shown rows the same when an older page arrives", () => {
    const room = buildRoom([buildMessage(3), buildMessage(2)], { nextCursor: "2" });
    const roomWithHistory = appendOlderPage(room, "2", buildMessagePage([buildMessage(1)]));

    const rows = buildTimeline(roomWithHistory, [], VIEWER);

    expect(rows.slice(2)).toEqual(buildTimeline(room, [], VIEWER));
  });
});

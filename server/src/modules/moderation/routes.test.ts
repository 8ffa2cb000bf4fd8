import { describe, expect, it } from "vitest";
import {
  createPrivateChat,
  deleteMessage,
  listMessages,
  sendText,
} from "../../../test/chatFactories.ts";
import {
  createClub,
  createUser,
  getSuccessBody,
  listNotifications,
} from "../../../test/factories.ts";
import { createMoment, getFeed } from "../../../test/mediaFactories.ts";
import { createClient } from "../../../test/testServer.ts";

function postReport(club, reporter, contentKind, content) {
  return createClient(reporter)
    .post(`/clubs/${club.id}/reports`)
    .send({ contentKind, contentId: content.id, reason: "inappropriate" });
}

async function listReports({ club, manager }) {
  return (await getSuccessBody(createClient(manager).get(`/clubs/${club.id}/reports`))).items;
}

async function decideFirstReport(setup, decision) {
  const [report] = await listReports(setup);
  const path = `/reports/${report.id}/decision`;
  await getSuccessBody(createClient(setup.manager).put(path).send({ decision }));
}

async function createReportedMoment() {
  const setup = await createClub({ playerCount: 3 });
  const moment = await createMoment(setup.club, setup.players[0]);
  await getSuccessBody(postReport(setup.club, setup.players[1], "moment", moment));
  return { ...setup, moment };
}

async function createReportedMessage() {
  const setup = await createPrivateChat();
  await sendText(setup.sender, setup.conversation, "Not reported");
  const message = await sendText(setup.sender, setup.conversation, "Reported");
  await getSuccessBody(postReport(setup.club, setup.recipient, "message", message));
  return { ...setup, message };
}

function putBlock(club, blocker, blocked) {
  return createClient(blocker).put(`/clubs/${club.id}/blocks/${blocked.id}`);
}

describe("reporting content", () => {
  it("lists a moment for managers with its author and reporter", async () => {
    const setup = await createReportedMoment();

    const reports = await listReports(setup);

    expect(reports).toMatchObject([
      {
        author: { name: "Player 1" },
        reporter: { name: "Player 2" },
        reason: "inappropriate",
        media: { id: setup.moment.media.id },
      },
    ]);
  });

  it("shows managers only the reported message of a private chat", async () => {
    const setup = await createReportedMessage();

    const reports = await listReports(setup);

    expect(reports).toMatchObject([{ text: "Reported", media: null }]);
  });

  it("does not let a manager open a private message by reporting it", async () => {
    const { club, manager, message } = await createReportedMessage();

    const response = await postReport(club, manager, "message", message);

    expect(response.status).toBe(403);
  });

  it("refuses another club's moment", async () => {
    const { moment } = await createReportedMoment();
    const { club, manager } = await createClub();

    const response = await postReport(club, manager, "moment", moment);

    expect(response.status).toBe(404);
  });

  it("notifies managers once when a member reports twice", async () => {
    const { club, manager, players, moment } = await createReportedMoment();

    await postReport(club, players[1], "moment", moment);

    expect(await listNotifications(manager, "report")).toHaveLength(1);
  });

  it("hides the reporter from a manager who is the author", async () => {
    const setup = await createClub({ playerCount: 1 });
    const moment = await createMoment(setup.club, setup.manager);

    await postReport(setup.club, setup.players[0], "moment", moment);

    expect(await listReports(setup)).toMatchObject([{ reporter: null }]);
  });

  it("drops the report when the author deletes the message", async () => {
    const setup = await createReportedMessage();

    await deleteMessage(setup.sender, setup.message);

    expect(await listReports(setup)).toEqual([]);
  });
});

describe("deciding a report", () => {
  it("removes the moment from the feed", async () => {
    const setup = await createReportedMoment();

    await decideFirstReport(setup, "removed");

    expect((await getFeed(setup.club, setup.manager)).items).toEqual([]);
  });

  it("erases the message from its chat", async () => {
    const setup = await createReportedMessage();

    await decideFirstReport(setup, "removed");

    const { items } = await listMessages(setup.recipient, setup.conversation);
    expect(items.map(({ body }) => body).sort()).toEqual(["", "Not reported"]);
  });

  it("keeps the content of a dismissed report", async () => {
    const setup = await createReportedMoment();

    await decideFirstReport(setup, "dismissed");

    expect((await getFeed(setup.club, setup.manager)).items).toHaveLength(1);
  });

  it("closes every report of the same content", async () => {
    const setup = await createReportedMoment();
    await postReport(setup.club, setup.players[2], "moment", setup.moment);

    await decideFirstReport(setup, "dismissed");

    expect(await listReports(setup)).toEqual([]);
  });
});

describe("blocking a member", () => {
  it("hides their moments from the blocker only", async () => {
    const { club, manager, players } = await createClub({ playerCount: 2 });
    await createMoment(club, players[0]);

    await putBlock(club, players[1], players[0]);

    expect((await getFeed(club, players[1])).items).toHaveLength(0);
    expect((await getFeed(club, manager)).items).toHaveLength(1);
  });

  it("lists them once when the request is repeated", async () => {
    const { club, manager, players } = await createClub({ playerCount: 1 });
    await putBlock(club, manager, players[0]);
    await putBlock(club, manager, players[0]);

    const response = await createClient(manager).get("/me/blocks");

    expect(response.body.items).toMatchObject([{ name: "Player 1" }]);
  });

  it("is undone by unblocking", async () => {
    const { club, manager, players } = await createClub({ playerCount: 1 });
    await createMoment(club, players[0]);
    await putBlock(club, manager, players[0]);

    await createClient(manager).delete(`/me/blocks/${players[0].id}`);

    expect((await getFeed(club, manager)).items).toHaveLength(1);
  });

  it("refuses a user from outside the club, whose name the list would show", async () => {
    const { club, manager } = await createClub();

    const response = await putBlock(club, manager, await createUser());

    expect(response.status).toBe(404);
  });
});

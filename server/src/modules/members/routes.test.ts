import { describe, expect, it } from "vitest";
import { addMember, createClub, createUser, listNotifications } from "../../../test/factories.ts";
import { createApplicant, getAccount, putRole } from "../../../test/memberFactories.ts";
import { connectSocket } from "../../../test/socketClient.ts";
import { context, createClient } from "../../../test/testServer.ts";
import { listActiveMemberIds } from "./queries.ts";

function postDecision({ club, manager }, user, decision) {
  return createClient(manager).post(`/clubs/${club.id}/members/${user.id}/${decision}`);
}

describe("requesting to join", () => {
  it("makes the membership pending", async () => {
    const { club } = await createClub();

    const response = await createClient(await createUser()).post(
      `/invites/${club.inviteCode}/join-requests`,
    );

    expect(response.body).toMatchObject({ clubId: club.id, status: "pending" });
  });

  it("notifies the manager once when the request is repeated", async () => {
    const { club, manager } = await createClub();
    const applicant = await createApplicant(club);

    await createClient(applicant).post(`/clubs/${club.id}/join-requests`);

    expect(await listNotifications(manager, "join_request")).toHaveLength(1);
  });

  it("leaves an active manager's role unchanged", async () => {
    const { club, manager } = await createClub();

    const response = await createClient(manager).post(`/clubs/${club.id}/join-requests`);

    expect(response.body).toMatchObject({ role: "manager", status: "active" });
  });

  it("can be withdrawn", async () => {
    const { club } = await createClub();
    const applicant = await createApplicant(club);

    await createClient(applicant).delete(`/clubs/${club.id}/join-requests/me`);

    expect((await getAccount(applicant)).joinRequests).toEqual([]);
  });

  it("is counted in the manager's overview", async () => {
    const { club, manager } = await createClub();
    await createApplicant(club);

    const response = await createClient(manager).get(`/clubs/${club.id}/overview`);

    expect(response.body).toEqual({
      requestCount: 1,
      debtorCount: 0,
      reportCount: 0,
      hasSchedule: false,
    });
  });
});

describe("deciding a request", () => {
  it("gives an approved player the club", async () => {
    const setup = await createClub();
    const applicant = await createApplicant(setup.club);

    await postDecision(setup, applicant, "approval");

    expect((await getAccount(applicant)).clubs).toMatchObject([
      { id: setup.club.id, role: "player" },
    ]);
  });

  it("tells the waiting player's open app", async () => {
    const setup = await createClub();
    const applicant = await createApplicant(setup.club);
    const socket = await connectSocket(applicant);

    await postDecision(setup, applicant, "approval");

    expect(await socket.waitForFrame("account.updated")).toBeDefined();
  });

  it("shows a rejected player the rejection", async () => {
    const setup = await createClub();
    const applicant = await createApplicant(setup.club);

    await postDecision(setup, applicant, "rejection");

    expect((await getAccount(applicant)).joinRequests).toMatchObject([{ status: "rejected" }]);
  });

  it("refuses to approve a user who did not ask", async () => {
    const response = await postDecision(await createClub(), await createUser(), "approval");

    expect(response.body.code).toBe("request_not_pending");
  });

  it("approves only the listed requests", async () => {
    const { club, manager } = await createClub();
    const listedIds = [(await createApplicant(club)).id, (await createApplicant(club)).id];
    await createApplicant(club);

    await createClient(manager)
      .post(`/clubs/${club.id}/join-requests/decisions`)
      .send({ userIds: listedIds, status: "active" });

    const playerIds = await listActiveMemberIds(context, club.id, "player");
    expect(playerIds.toSorted()).toEqual(listedIds.toSorted());
  });
});

describe("listing members", () => {
  it("ignores letter case and accents in a search", async () => {
    const { club, manager } = await createClub({ playerCount: 1 });
    await addMember(club, await createUser({ name: "Lucía Ortega" }));

    const response = await createClient(manager).get(`/clubs/${club.id}/members?search=LUCIA`);

    expect(response.body.items).toMatchObject([{ name: "Lucía Ortega" }]);
  });

  it("continues on the next page without a gap", async () => {
    const { club, manager } = await createClub({ playerCount: 31 });
    const path = `/clubs/${club.id}/members`;
    const { body: firstPage } = await createClient(manager).get(path);

    const { body: lastPage } = await createClient(manager).get(
      `${path}?cursor=${firstPage.nextCursor}`,
    );

    const userIds = [...firstPage.items, ...lastPage.items].map(({ userId }) => userId);
    expect(new Set(userIds).size).toBe(32);
  });
});

describe("changing a role", () => {
  it("gives a promoted player the manager role", async () => {
    const setup = await createClub({ playerCount: 1 });

    await putRole(setup, setup.players[0], "manager");

    expect((await getAccount(setup.players[0])).clubs).toMatchObject([{ role: "manager" }]);
  });

  it("refuses to demote the only manager", async () => {
    const setup = await createClub({ playerCount: 1 });

    const response = await putRole(setup, setup.manager, "player");

    expect(response.body.code).toBe("last_manager");
  });

  it("keeps one manager when two demote each other at once", async () => {
    const setup = await createClub({ playerCount: 1 });
    const [secondManager] = setup.players;
    await putRole(setup, secondManager, "manager");

    await Promise.all([
      putRole(setup, secondManager, "player"),
      putRole({ ...setup, manager: secondManager }, setup.manager, "player"),
    ]);

    expect(await listActiveMemberIds(context, setup.club.id, "manager")).toHaveLength(1);
  });

  it("refuses to promote a pending applicant", async () => {
    const setup = await createClub();

    const response = await putRole(setup, await createApplicant(setup.club), "manager");

    expect(response.body.code).toBe("player_not_a_member");
  });
});

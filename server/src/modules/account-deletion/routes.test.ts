import { eq } from "drizzle-orm";
import { describe, expect, it } from "vitest";
import {
  createClub,
  createGame,
  createUser,
  getSuccessBody,
  listNotifications,
  postResult,
  uploadPhoto,
} from "../../../test/factories.ts";
import { createApplicant, getAccount } from "../../../test/memberFactories.ts";
import { clock, context, createClient, runJobs } from "../../../test/testServer.ts";
import { users } from "../accounts/tables.ts";

function postDeletion(user, successors = []) {
  return createClient(user).post("/me/deletion").send({ successors });
}

function downloadFile(url) {
  const { pathname, search } = new URL(url);
  return createClient().get(pathname + search);
}

describe("deleting an account", () => {
  it("ends the session, also without a subscription", async () => {
    const user = await createUser({ plan: null });

    await postDeletion(user);

    expect((await createClient(user).get("/me")).status).toBe(401);
  });

  it("removes the profile and the contact details", async () => {
    const user = await createUser();

    await postDeletion(user);

    const rows = await context.database.select().from(users).where(eq(users.id, user.id));
    expect(rows).toMatchObject([{ identifier: null, name: "", birthDate: null }]);
  });

  it("removes uploads", async () => {
    const user = await createUser();
    const photo = await uploadPhoto(user);

    await postDeletion(user);

    expect((await downloadFile(photo.url)).status).toBe(404);
  });

  it("removes messages", async () => {
    const { club, manager, players } = await createClub({ playerCount: 1 });
    const { items } = await getSuccessBody(
      createClient(manager).get(`/clubs/${club.id}/conversations`),
    );
    const path = `/conversations/${items[0].id}/messages`;
    await getSuccessBody(createClient(players[0]).post(path).send({ body: "See you at seven" }));

    await postDeletion(players[0]);

    const page = await getSuccessBody(createClient(manager).get(path));
    expect(JSON.stringify(page)).not.toContain("See you at seven");
  });

  it("removes the name from the notifications of a join request", async () => {
    const { club, manager } = await createClub();
    const applicant = await createApplicant(club, { name: "Yusuf Nasser" });

    await postDeletion(applicant);

    expect(await listNotifications(manager, "join_request")).toEqual([]);
  });

  it("keeps results under Deleted player", async () => {
    const setup = await createClub({ playerCount: 2 });
    const game = await createGame(setup, { lineup: setup.players });
    clock.setNow(new Date("2027-01-13T08:00:00Z"));
    await getSuccessBody(postResult(setup.players[0], game));

    await postDeletion(setup.players[0]);

    const response = await createClient(setup.manager).get(`/games/${game.id}`);
    expect(response.body.signups).toMatchObject([{ name: "Deleted player" }, { name: "Player 2" }]);
  });

  it("withdraws a pending join request", async () => {
    const { club, manager } = await createClub();

    await postDeletion(await createApplicant(club));

    const response = await createClient(manager).get(`/clubs/${club.id}/join-requests`);
    expect(response.body.items).toEqual([]);
  });
});

describe("deleting the account of a club's only manager", () => {
  it("offers the other members as successors", async () => {
    const { club, manager, players } = await createClub({ playerCount: 1 });

    const response = await createClient(manager).get("/me/deletion");

    expect(response.body.handovers).toMatchObject([
      { club: { id: club.id }, candidates: [{ userId: players[0].id }] },
    ]);
  });

  it("is refused without a successor", async () => {
    const { manager } = await createClub({ playerCount: 1 });

    const response = await postDeletion(manager);

    expect(response.body.code).toBe("successor_required");
  });

  it("changes nothing when the successor is not a member", async () => {
    const { club, manager } = await createClub({ playerCount: 1 });

    await postDeletion(manager, [{ clubId: club.id, userId: (await createUser()).id }]);

    expect((await getAccount(manager)).clubs).toMatchObject([{ role: "manager" }]);
  });

  it("makes the successor a manager", async () => {
    const { club, manager, players } = await createClub({ playerCount: 1 });

    await postDeletion(manager, [{ clubId: club.id, userId: players[0].id }]);

    expect((await getAccount(players[0])).clubs).toMatchObject([
      { role: "manager", memberCount: 1 },
    ]);
  });

  it("keeps the club's logo", async () => {
    const { club, manager, players } = await createClub({ playerCount: 1 });
    const logoMediaId = (await uploadPhoto(manager)).id;
    const { logoUrl } = await getSuccessBody(
      createClient(manager).patch(`/clubs/${club.id}`).send({ logoMediaId }),
    );

    await postDeletion(manager, [{ clubId: club.id, userId: players[0].id }]);
    await runJobs();

    expect((await downloadFile(logoUrl)).status).toBe(200);
  });

  it("archives a club without another member", async () => {
    const { club, manager } = await createClub();

    await postDeletion(manager);

    expect((await createClient().get(`/clubs/${club.id}/preview`)).status).toBe(404);
  });
});

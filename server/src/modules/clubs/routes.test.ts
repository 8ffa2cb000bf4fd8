import { randomUUID } from "node:crypto";
import { describe, expect, it } from "vitest";
import {
  CLUB_INPUT,
  createClub,
  createGame,
  createUser,
  getSuccessBody,
  uploadPhoto,
} from "../../../test/factories.ts";
import { connectSocket } from "../../../test/socketClient.ts";
import { clock, context, createClient } from "../../../test/testServer.ts";
import { ledgerEntries } from "../ledger/tables.ts";

function patchClub({ club, manager }, changes) {
  return createClient(manager).patch(`/clubs/${club.id}`).send(changes);
}

describe("creating a club", () => {
  it("requires the manager plan", async () => {
    const player = await createUser({ plan: "player" });

    const response = await createClient(player).post("/clubs").send(CLUB_INPUT);

    expect(response.body.code).toBe("manager_plan_required");
  });

  it("stores the name as typed", async () => {
    const { club } = await createClub({ name: 'Net <b>"&" נטו' });

    expect(club.name).toBe('Net <b>"&" נטו');
  });

  it("returns the stored club when a request is retried", async () => {
    const id = randomUUID();
    const { club, manager } = await createClub({ id });

    const response = await createClient(manager)
      .post("/clubs")
      .send({ ...CLUB_INPUT, id });

    expect(response.body.inviteCode).toBe(club.inviteCode);
  });
});

describe("changing settings", () => {
  it("keeps the fields that the request leaves out", async () => {
    const setup = await createClub();

    const response = await patchClub(setup, { primaryColor: "#ffdd00" });

    expect(response.body).toMatchObject({ ...setup.club, primaryColor: "#FFDD00" });
  });

  it("tells connected members", async () => {
    const setup = await createClub({ playerCount: 1 });
    const socket = await connectSocket(setup.players[0]);

    await patchClub(setup, { name: "Hillcrest" });

    expect(await socket.waitForFrame("club.updated")).toMatchObject({ clubId: setup.club.id });
  });

  it("adds https to a payment link without a scheme", async () => {
    const response = await patchClub(await createClub(), { paymentLink: " paypal.me/riverside " });

    expect(response.body.paymentLink).toBe("https://paypal.me/riverside");
  });

  it.each(["http://pay.example.com", "javascript:alert(1)", "ask Maya"])(
    "refuses the payment link %s",
    async (paymentLink) => {
      const response = await patchClub(await createClub(), { paymentLink });

      expect(response.body.details.fields).toEqual([
        { field: "paymentLink", code: "invalid_payment_link" },
      ]);
    },
  );

  it("stores a location", async () => {
    const location = { name: "Haifa, Israel", latitude: 32.82, longitude: 34.98 };

    const response = await patchClub(await createClub(), { location });

    expect(response.body.location).toEqual(location);
  });

  it("clears a location", async () => {
    const setup = await createClub({ location: { name: null, latitude: 0, longitude: 0 } });

    const response = await patchClub(setup, { location: null });

    expect(response.body.location).toBeNull();
  });

  it("serves a new logo without a session", async () => {
    const setup = await createClub();
    const photo = await uploadPhoto(setup.manager);
    const { logoUrl } = await getSuccessBody(patchClub(setup, { logoMediaId: photo.id }));

    const response = await createClient().get(new URL(logoUrl).pathname);

    expect(response.type).toBe("image/webp");
  });

  it("refuses another user's upload as the logo", async () => {
    const photo = await uploadPhoto(await createUser());

    const response = await patchClub(await createClub(), { logoMediaId: photo.id });

    expect(response.status).toBe(403);
  });
});

describe("changing the currency", () => {
  it("is refused after the first ledger entry", async () => {
    const setup = await createClub();
    await context.database.insert(ledgerEntries).values({
      clubId: setup.club.id,
      userId: setup.manager.id,
      sequenceNumber: 1,
      kind: "charge",
      amount: 5000,
      balanceAfter: -5000,
      note: "",
      createdAt: clock.getNow(),
    });

    const response = await patchClub(setup, { currency: "USD" });

    expect(response.body).toMatchObject({ code: "currency_fixed", details: { field: "currency" } });
  });

  it("keeps the face value of game fees", async () => {
    const setup = await createClub({ currency: "EUR" });
    const game = await createGame(setup, { feeAmount: 900 });

    await patchClub(setup, { currency: "JPY" });

    const response = await createClient(setup.manager).get(`/games/${game.id}`);
    expect(response.body.feeAmount).toBe(9);
  });
});

describe("changing courts", () => {
  it("renames, reorders, adds and removes in one request", async () => {
    const setup = await createClub();
    const [first, second] = setup.club.courts;
    const courts = [second, { id: first.id, name: "Centre" }, { name: "Clay" }];

    const response = await patchClub(setup, { courts });

    expect(response.body.courts).toMatchObject(courts);
  });

  it("adds a court once when the request is retried", async () => {
    const setup = await createClub();
    const changes = { courts: [...setup.club.courts, { name: "Clay" }] };
    const { courts } = await getSuccessBody(patchClub(setup, changes));

    const response = await patchClub(setup, changes);

    expect(response.body.courts).toEqual(courts);
  });

  it("refuses to remove a court with an upcoming game", async () => {
    const setup = await createClub();
    await createGame(setup);

    const response = await patchClub(setup, { courts: setup.club.courts.slice(1) });

    expect(response.body).toMatchObject({
      code: "court_in_use",
      details: { courtName: "Court 1" },
    });
  });

  it("removes a court whose games are over", async () => {
    const setup = await createClub();
    await createGame(setup);
    clock.setNow(new Date("2027-01-13T08:00:00Z"));

    const response = await patchClub(setup, { courts: setup.club.courts.slice(1) });

    expect(response.body.courts).toHaveLength(2);
  });

  it("refuses another club's court", async () => {
    const { club: otherClub } = await createClub();

    const response = await patchClub(await createClub(), { courts: otherClub.courts });

    expect(response.body.code).toBe("court_not_found");
  });

  it("refuses names that differ only in letter case", async () => {
    const courts = [{ name: "Clay" }, { name: "CLAY " }];

    const response = await patchClub(await createClub(), { courts });

    expect(response.body.details.fields).toEqual([
      { field: "courts", code: "duplicate_court_name" },
    ]);
  });
});

describe("invite codes", () => {
  it("shows a non-member only the name, logo, colors and sport", async () => {
    const { club } = await createClub();

    const response = await createClient().get(`/invites/${club.inviteCode}`);

    const { id, name, logoUrl, primaryColor, accentColor, sport } = club;
    expect(response.body).toEqual({ id, name, logoUrl, primaryColor, accentColor, sport });
  });

  it("accepts a code in lowercase with a hyphen", async () => {
    const { club } = await createClub();
    const typedCode = `${club.inviteCode.slice(0, 4)}-${club.inviteCode.slice(4)}`.toLowerCase();

    const response = await createClient().get(`/invites/${typedCode}`);

    expect(response.body.id).toBe(club.id);
  });

  it("stops accepting a code once it is replaced", async () => {
    const { club, manager } = await createClub();
    await getSuccessBody(createClient(manager).post(`/clubs/${club.id}/invite-code`));

    const response = await createClient().get(`/invites/${club.inviteCode}`);

    expect(response.body.code).toBe("invite_not_found");
  });
});

it("names currencies in the user's language", async () => {
  const response = await createClient(await createUser({ language: "de" })).get("/region-options");

  expect(response.body.currencies).toContainEqual({ code: "CHF", name: "Schweizer Franken" });
});

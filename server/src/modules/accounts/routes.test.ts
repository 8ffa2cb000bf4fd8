import { randomUUID } from "node:crypto";
import { addMinutes } from "date-fns";
import { beforeEach, describe, expect, it } from "vitest";
import { createUser, uploadPhoto } from "../../../test/factories.ts";
import {
  clock,
  context,
  createClient,
  outbox,
  runJobs,
  START_TIME,
} from "../../../test/testServer.ts";
import { rateLimits, signInCodes } from "./tables.ts";

beforeEach(() => context.database.delete(rateLimits));

const createEmail = () => `${randomUUID()}@example.com`;
const postCodeRequest = (body) => createClient().post("/auth/request-code").send(body);
const verifyCode = (body) => createClient().post("/auth/verify-code").send(body);

async function requestCode(body) {
  await postCodeRequest(body);
  await runJobs();
  const message = outbox.smsMessages.pop() ?? outbox.mails.pop();
  return message.text.match(/\d{6}/)[0];
}

async function signIn(body) {
  return (await verifyCode({ ...body, code: await requestCode(body) })).body;
}

describe("signing in", () => {
  it("returns a token that identifies the user", async () => {
    const identifier = createEmail();
    const session = await signIn({ identifier });

    const response = await createClient(session).get("/me");

    expect(response.body.user).toMatchObject({ identifier, hasProfile: false });
  });

  it.each([
    [{ identifier: " Dana@Example.COM " }, { identifier: "dana@example.com" }],
    [{ identifier: "050-234 5678", region: "IL" }, { identifier: "+972502345678" }],
    [{ identifier: "\u202A+٩٧٢ ٥٠ ٢٣٤ ٥٦٧٩\u202C" }, { identifier: "+972502345679" }],
  ])("treats %o and %o as one account", async (typedBody, cleanBody) => {
    const typedSession = await signIn(typedBody);
    const cleanSession = await signIn(cleanBody);

    expect(typedSession.user.id).toBe(cleanSession.user.id);
  });

  it("accepts a code once", async () => {
    const identifier = createEmail();
    const code = await requestCode({ identifier });
    await verifyCode({ identifier, code });

    const response = await verifyCode({ identifier, code });

    expect(response.body.code).toBe("code_expired");
  });

  it("refuses a code after 10 minutes", async () => {
    const identifier = createEmail();
    const code = await requestCode({ identifier });
    clock.setNow(addMinutes(START_TIME, 10));

    const response = await verifyCode({ identifier, code });

    expect(response.body.code).toBe("code_expired");
  });

  it("refuses the correct code with 429 after five failed attempts", async () => {
    const identifier = createEmail();
    const code = await requestCode({ identifier });
    await Promise.all(Array.from({ length: 5 }, () => verifyCode({ identifier, code: "wrong" })));

    const response = await verifyCode({ identifier, code });

    expect(response.status).toBe(429);
  });

  it("limits the codes for one identifier, and says when to retry", async () => {
    const identifier = createEmail();
    await Promise.all(Array.from({ length: 5 }, () => postCodeRequest({ identifier })));
    await runJobs();

    const response = await postCodeRequest({ identifier });

    expect(response.status).toBe(429);
    expect(Number(response.headers["retry-after"])).toBeGreaterThan(0);
  });

  it("stores no readable code", async () => {
    const code = await requestCode({ identifier: createEmail() });

    const rows = await context.database.select().from(signInCodes);

    expect(rows.map((row) => row.codeSignature).join()).not.toContain(code);
  });

  it("names the field of an incomplete address", async () => {
    const response = await postCodeRequest({ identifier: "dana@example" });

    expect(response.body).toMatchObject({
      code: "invalid_email",
      details: { field: "identifier" },
    });
  });

  it("ends the session at sign-out", async () => {
    const user = await createUser();
    await createClient(user).delete("/me/session");

    const response = await createClient(user).get("/me");

    expect(response.status).toBe(401);
  });
});

describe("the profile", () => {
  const PROFILE = { name: "Dana", birthDate: "1990-05-14", level: 3.5, language: "en" };
  const putProfile = (user, fields) =>
    createClient(user)
      .put("/me/profile")
      .send({ ...PROFILE, ...fields });

  it.each([
    ["1900-01-01", 200],
    ["2027-01-11", 200],
    ["1899-12-31", 422],
    ["2027-01-13", 422],
    ["1990-02-30", 400],
  ])("answers the birth date %s with %i", async (birthDate, expectedStatus) => {
    const response = await putProfile(await createUser(), { birthDate });

    expect(response.status).toBe(expectedStatus);
  });

  it("stores a name as typed", async () => {
    const name = `=<b>"דנה" O'Neil 🎾`;

    const response = await putProfile(await createUser(), { name });

    expect(response.body.name).toBe(name);
  });

  it("refuses another user's photo", async () => {
    const photo = await uploadPhoto(await createUser());

    const response = await putProfile(await createUser(), { photoMediaId: photo.id });

    expect(response.status).toBe(403);
  });
});

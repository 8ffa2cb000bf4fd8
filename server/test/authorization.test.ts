// Derived from the route declarations and the demo data: a new route is covered once it is declared.
import { beforeAll, describe, expect, it } from "vitest";
import { setDevPlan } from "../dev/routes.ts";
import { idSchema } from "../src/http/validation.ts";
import { removeMember } from "../src/modules/member-removal/service.ts";
import { changeRole, decideJoinRequest } from "../src/modules/members/service.ts";
import { routes } from "../src/routes.ts";
import { findTableName, listFieldIds, listRowsWithId, seedIndexedClub } from "./derived/demoIds.ts";
import { generateInputs, getRouteName, listFields, sendRequest } from "./derived/requests.ts";
import { addMember, createUser } from "./factories.ts";
import { createApplicant } from "./memberFactories.ts";
import { context } from "./testServer.ts";

const SEED_TIMEOUT_MS = 600_000;
const UUID_PATTERN = /[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;

const SIGNED_IN_REFUSALS = { anonymous: "401 not_signed_in" };
const SUBSCRIBED_REFUSALS = { ...SIGNED_IN_REFUSALS, unsubscribed: "402 subscription_required" };
const MEMBER_REFUSALS = {
  ...SUBSCRIBED_REFUSALS,
  outsider: "403 not_a_member",
  pending: "403 not_a_member",
  rejected: "403 not_a_member",
  removed: "403 not_a_member",
};
const REFUSALS_BY_ACCESS = {
  signedIn: SIGNED_IN_REFUSALS,
  subscribed: SUBSCRIBED_REFUSALS,
  member: MEMBER_REFUSALS,
  manager: { ...MEMBER_REFUSALS, player: "403 not_allowed" },
};

let club;
let otherClub;
let callers;

async function addManager() {
  const user = await addMember(club, await createUser());
  await changeRole(context, { clubId: club.id, userId: user.id }, "manager");
  return user;
}

async function createCallers() {
  const unsubscribed = await addManager();
  await setDevPlan(context, unsubscribed.id, null);
  const removed = await addManager();
  await removeMember(context, { clubId: club.id, userId: removed.id });
  const rejected = await createApplicant(club);
  await decideJoinRequest(context, { clubId: club.id, userId: rejected.id }, "rejected");
  return {
    anonymous: undefined,
    unsubscribed,
    outsider: otherClub.manager,
    pending: await createApplicant(club),
    rejected,
    removed,
    player: await addMember(club, await createUser()),
  };
}

beforeAll(async () => {
  otherClub = await seedIndexedClub();
  club = await seedIndexedClub(otherClub);
  callers = await createCallers();
}, SEED_TIMEOUT_MS);

function isClubRoute(route) {
  return route.access === "member" || route.access === "manager";
}

/** A field named `id` holds an id of its parent list, or of the collection that the path ends in. */
function findOtherClubId(route, { path }) {
  const names = path.slice(1).filter((key) => typeof key === "string");
  if (names.at(-1) !== "id") {
    return listFieldIds(otherClub, names.at(-1))[0];
  }
  const tableName = findTableName(otherClub, names.at(-2) ?? route.path.split("/").at(-1));
  return otherClub.idsByTable[tableName]?.[0];
}

/** Outside the club routes, `clubId` only addresses what anyone may do: preview and ask to join. */
function isPrivateId(route, { name, value }) {
  return idSchema.safeParse(value).success && (isClubRoute(route) || name !== "params.clubId");
}

function listIdsInResponse(response, ids) {
  return (response.text?.match(UUID_PATTERN) ?? []).filter((id) => ids.has(id));
}

/** A route may refuse a foreign id or ignore it. It must not return, store or change its rows. */
function isIsolated(route, field, id) {
  return sendRequest(route, club.manager, field.createInput(id), async (response, database) => {
    if (!response.ok) {
      return response.clientError;
    }
    const rowsBefore = await listRowsWithId(context.database, id);
    const rowsAfter = await listRowsWithId(database, id);
    // The client generates `body.id` to make a retry safe, so a new row may hold any value of it.
    const isStored = field.name !== "body.id" && rowsAfter.length > rowsBefore.length;
    const isChanged = rowsBefore.some((row) => !rowsAfter.includes(row));
    const isReturned = listIdsInResponse(response, otherClub.allIds).length > 0;
    return !isStored && !isChanged && !isReturned;
  });
}

describe.each(routes.map((route) => [getRouteName(route), route]))("%s", (_name, route) => {
  const refusals = Object.entries(REFUSALS_BY_ACCESS[route.access] ?? {});

  for (const [callerName, expectedRefusal] of refusals) {
    it(`answers the ${callerName} caller with ${expectedRefusal}`, async () => {
      const [input] = generateInputs(route, club);

      const response = await sendRequest(route, callers[callerName], input);

      expect(`${response.status} ${response.body.code}`).toBe(expectedRefusal);
    });
  }

  if (!isClubRoute(route)) {
    it("shows an outsider none of the club's members", async () => {
      const [input] = generateInputs(route, club);

      const response = await sendRequest(route, callers.outsider, input);

      const shownIds = response.ok
        ? listIdsInResponse(response, new Set(club.idsByTable.users))
        : [];
      expect(shownIds).toEqual([]);
    });
  }

  if (route.access !== "public") {
    it("gives a manager nothing for another club's id in any field", async () => {
      const idFields = (await listFields(route, club)).filter((field) => isPrivateId(route, field));

      const leakingFieldNames = [];
      for (const field of idFields) {
        const id = findOtherClubId(route, field);
        if (id && !(await isIsolated(route, field, id))) {
          leakingFieldNames.push(field.name);
        }
      }

      expect(leakingFieldNames).toEqual([]);
    });
  }
});

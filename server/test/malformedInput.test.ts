// Derived from the route declarations and the demo data: a new route is covered once it is declared.
import { beforeAll, describe, expect, it } from "vitest";
import { routes } from "../src/routes.ts";
import { seedIndexedClub } from "./derived/demoIds.ts";
import {
  generateInputs,
  getRouteName,
  isInputValid,
  listFields,
  sendRequest,
} from "./derived/requests.ts";

const SEED_TIMEOUT_MS = 600_000;

const UNUSUAL_TEXTS = [
  "not-an-id",
  "nul\0byte",
  "x".repeat(5000),
  `'"<b>%_\\ נטו 🎾`,
  "00000000-0000-0000-0000-000000000000",
  "2027-02-30",
  "0000-01-01",
  "9999-12-31",
  "0000-01",
  "9999-12",
  "2000-01-01T00:00",
  "2099-12-31T23:59",
  "2027-03-28T02:30",
  "-1",
  "1e30",
  Buffer.from('["2027-01-11T08:00:00Z"]').toString("base64url"),
];
const UNUSUAL_JSON_VALUES = [
  null,
  true,
  0,
  -1,
  0.5,
  2 ** 31,
  2 ** 53 - 1,
  1e300,
  "",
  "\ud800",
  [],
  {},
];
const MALFORMED_BODIES = ['{"name":', "[1]", "null", '"text"'];

let club;

beforeAll(async () => {
  club = await seedIndexedClub();
}, SEED_TIMEOUT_MS);

function listUnusualValues({ path, value }) {
  if (path[0] !== "body") {
    return UNUSUAL_TEXTS;
  }
  const repeatedItems = Array.isArray(value) ? [[...value, ...value]] : [];
  return [...UNUSUAL_JSON_VALUES, ...UNUSUAL_TEXTS, ...repeatedItems, undefined];
}

/** One validator refuses every invalid value, so one per field is sent, and all of the valid ones. */
async function listFailures(route, field) {
  const values = listUnusualValues(field);
  const validValues = values.filter((value) => isInputValid(route, field.createInput(value)));
  const invalidValues = values.filter((value) => !validValues.includes(value));
  const failures = [];
  for (const value of [...invalidValues.slice(0, 1), ...validValues]) {
    const response = await sendRequest(route, club.manager, field.createInput(value));
    const isExpected = validValues.includes(value)
      ? !response.serverError
      : response.status === 400;
    if (!isExpected) {
      failures.push(`${field.name} = ${JSON.stringify(value)?.slice(0, 60)}: ${response.status}`);
    }
  }
  return failures;
}

function selectRoutes(isSelected) {
  return routes.filter(isSelected).map((route) => [getRouteName(route), route]);
}

it.each(selectRoutes((route) => route.path.includes("{") || route.query || route.body))(
  "%s answers an invalid field with 400, and no value with a server error",
  async (_name, route) => {
    const fields = await listFields(route, club);

    const failures = [];
    for (const field of fields) {
      failures.push(...(await listFailures(route, field)));
    }

    expect(failures).toEqual([]);
  },
);

describe.each(selectRoutes((route) => route.body))("%s", (_name, route) => {
  it.each(MALFORMED_BODIES)("answers the body %s with 400", async (rawBody) => {
    const [input] = generateInputs(route, club);

    const response = await sendRequest(route, club.manager, { ...input, rawBody });

    expect(`${response.status} ${response.body.code}`).toBe("400 invalid_input");
  });
});

it.each(selectRoutes((route) => route.isUpload))(
  "%s answers a request without a file with 400",
  async (_name, route) => {
    const [input] = generateInputs(route, club);

    const response = await sendRequest(route, club.manager, input);

    expect(response.status).toBe(400);
  },
);

import { TransactionRollbackError } from "drizzle-orm";
import fc from "fast-check";
import supertest from "supertest";
import { createApp } from "../../src/app.ts";
import { runInTransaction } from "../../src/context.ts";
import { PATH_PARAMETER_PATTERN } from "../../src/http/route.ts";
import { context } from "../testServer.ts";
import { createArbitrary } from "./arbitraries.ts";

const SECTIONS = ["params", "query", "body"];
const SAMPLE_COUNT = 60;

export function getRouteName(route) {
  return `${route.method.toUpperCase()} ${route.path}`;
}

export function isInputValid(route, input) {
  return SECTIONS.every((section) => route[section]?.safeParse(input[section]).success ?? true);
}

/** Returns inputs, each with `params`, `query` and `body`, that the route's schemas accept. */
export function generateInputs(route, club) {
  const arbitraries = SECTIONS.filter((section) => route[section]).map((section) => [
    section,
    createArbitrary(route[section], club),
  ]);
  const inputs = fc
    .sample(fc.record(Object.fromEntries(arbitraries)), SAMPLE_COUNT * 10)
    .filter((input) => isInputValid(route, input));
  if (inputs.length === 0) {
    throw new Error(`No generated input is valid for ${getRouteName(route)}`);
  }
  const inputsByText = new Map(inputs.map((input) => [JSON.stringify(input), input]));
  return [...inputsByText.values()].slice(0, SAMPLE_COUNT);
}

function createRequest(app, route, user, { params, query = {}, body, rawBody }) {
  const path = route.path.replace(PATH_PARAMETER_PATTERN, (_, name) =>
    encodeURIComponent(String(params[name]).toWellFormed()),
  );
  const request = supertest(app)[route.method](path).query(query);
  if (user) {
    request.auth(user.token, { type: "bearer" });
  }
  return route.body ? request.type("json").send(rawBody ?? JSON.stringify(body)) : request;
}

/**
 * Sends one request and rolls its changes back, so that every request sees the same data.
 * `inspect` runs before the rollback, and its result is returned.
 */
export async function sendRequest(route, user, input, inspect = (response) => response) {
  let result;
  try {
    await runInTransaction(context, async (context) => {
      const response = await createRequest(createApp(context, [route]), route, user, input);
      result = await inspect(response, context.database);
      throw new TransactionRollbackError();
    });
  } catch (error) {
    if (!(error instanceof TransactionRollbackError)) {
      throw error;
    }
  }
  return result;
}

/** Falls back to the first input when the demo data has no state in which the route succeeds. */
async function findAcceptedInput(route, user, inputs) {
  for (const input of inputs) {
    if ((await sendRequest(route, user, input)).ok) {
      return input;
    }
  }
  return inputs[0];
}

function listPaths(value, path) {
  if (typeof value !== "object") {
    return [path];
  }
  const keys = Array.isArray(value) ? [0] : Object.keys(value);
  return [path, ...keys.flatMap((key) => listPaths(value[key], [...path, key]))];
}

function replaceValue(container, [key, ...path], value) {
  const copy = structuredClone(container);
  copy[key] = path.length > 0 ? replaceValue(container[key], path, value) : value;
  return copy;
}

function createField(input, path) {
  return {
    path,
    name: path.join("."),
    value: path.reduce((container, key) => container[key], input),
    createInput: (value) => replaceValue(input, path, value),
  };
}

/**
 * Lists the route's input fields at every depth. A field's `createInput(value)` returns an input
 * that the club's manager can send with success, except that this one field has `value`.
 */
export async function listFields(route, club) {
  const inputs = generateInputs(route, club);
  const acceptedInput = await findAcceptedInput(route, club.manager, inputs);
  const fields = [acceptedInput, ...inputs].flatMap((input) =>
    SECTIONS.flatMap((section) =>
      Object.entries(input[section] ?? {}).flatMap(([key, value]) => {
        const extendedInput = replaceValue(acceptedInput, [section, key], value);
        return listPaths(value, [section, key]).map((path) => createField(extendedInput, path));
      }),
    ),
  );
  return fields.filter(
    ({ name }, index) => fields.findIndex((field) => field.name === name) === index,
  );
}

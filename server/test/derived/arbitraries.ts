import { randomUUID } from "node:crypto";
import fc from "fast-check";
import { listFieldIds } from "./demoIds.ts";

/** A field takes those of these values that its schema accepts. Add one for a new format. */
const NUMBERS = [1, 2, 3, 4, 6, 16, 60, 100];
const FORMATTED_STRINGS = [
  "2027-01-30T07:00",
  "2027-02-20",
  "1990-05-14",
  "2026-12",
  "07:00",
  "#1747C4",
  "Europe/Madrid",
  "EUR",
  "https://pay.example.com",
];
const PLAIN_TEXT = "Sample text";

const MAX_ID_COUNT = 200;

function isAccepted(schema, value) {
  return schema.safeParse(value).success;
}

function createIdArbitrary(club, fieldName) {
  const ids = fieldName === "id" ? [] : listFieldIds(club, fieldName).slice(0, MAX_ID_COUNT);
  return ids.length > 0 ? fc.constantFrom(...ids) : fc.constant(randomUUID());
}

function createValueArbitrary(schema, fieldName, candidates) {
  const values = candidates.filter((value) => isAccepted(schema, value));
  if (values.length === 0) {
    throw new Error(
      `No sample value matches the schema of ${fieldName}; add one to arbitraries.ts`,
    );
  }
  return fc.constantFrom(...values);
}

function createStringArbitrary(schema, club, fieldName) {
  if (isAccepted(schema, PLAIN_TEXT)) {
    return fc.constant(PLAIN_TEXT);
  }
  if (schema.format === "guid" || schema.format === "uuid") {
    return createIdArbitrary(club, fieldName);
  }
  return createValueArbitrary(schema, fieldName, FORMATTED_STRINGS);
}

function createObjectArbitrary(shape, club) {
  const fields = Object.entries(shape);
  const requiredKeys = fields.filter(([, field]) => !isAccepted(field, undefined));
  return fc.record(
    Object.fromEntries(fields.map(([name, field]) => [name, createArbitrary(field, club, name)])),
    { requiredKeys: requiredKeys.map(([name]) => name), noNullPrototype: true },
  );
}

/** Generates inputs in the shape of a zod schema, with ids of `club` in the id fields. */
export function createArbitrary(schema, club, fieldName = "") {
  const { def } = schema;
  const createChild = (child) => createArbitrary(child, club, fieldName);
  switch (def.type) {
    case "object":
      return createObjectArbitrary(def.shape, club);
    case "array":
      return fc
        .array(createChild(def.element), { minLength: 1, maxLength: 4 })
        .filter((items) => isAccepted(schema, items));
    case "tuple":
      return fc.tuple(...def.items.map(createChild));
    case "union":
      return fc.oneof(...def.options.map(createChild));
    case "optional":
    case "nullable":
    case "default":
      return createChild(def.innerType);
    case "pipe":
      // A string has to pass both ends of the pipe.
      return def.in.def.type === "string"
        ? createStringArbitrary(schema, club, fieldName)
        : createChild(def.in);
    case "enum":
      return fc.constantFrom(...schema.options);
    case "literal":
      return fc.constantFrom(...def.values);
    case "boolean":
      return fc.boolean();
    case "number":
      return createValueArbitrary(schema, fieldName, NUMBERS);
    case "string":
      return createStringArbitrary(schema, club, fieldName);
    default:
      throw new Error(`Field ${fieldName} has the zod type ${def.type}; add it to arbitraries.ts`);
  }
}

import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import { LANGUAGE_NAMES } from "../language";

const ROOT_DIRECTORY = path.resolve(__dirname, "../../..");
const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;

function flattenMessages(messages, prefix = "") {
  return Object.entries(messages).flatMap(([key, value]) =>
    typeof value === "string"
      ? [[prefix + key, value]]
      : flattenMessages(value, `${prefix}${key}.`),
  );
}

function readMessages(directory, language) {
  const filePath = path.join(ROOT_DIRECTORY, directory, `${language}.json`);
  return Object.fromEntries(flattenMessages(JSON.parse(readFileSync(filePath, "utf8"))));
}

function listExpectedKeys(englishMessages, language) {
  const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
  const keys = Object.keys(englishMessages).flatMap((key) =>
    PLURAL_SUFFIX.test(key)
      ? pluralCategories.map((category) => key.replace(PLURAL_SUFFIX, `_${category}`))
      : [key],
  );
  return [...new Set(keys)].sort();
}

/** A plural form may spell its count out, as in "two hours". */
function listPlaceholders(key, message) {
  const names = Array.from(message.matchAll(/\{\{(\w+)/g), (match) => match[1]);
  return [...new Set(names)].filter((name) => name !== "count" || !PLURAL_SUFFIX.test(key)).sort();
}

describe.each(["src/i18n/locales", "server/src/i18n/locales"])("%s", (directory) => {
  const englishMessages = readMessages(directory, "en");

  it.each(Object.keys(LANGUAGE_NAMES))("has every key and plural form in %s", (language) => {
    const keys = Object.keys(readMessages(directory, language)).sort();

    expect(keys).toEqual(listExpectedKeys(englishMessages, language));
  });

  it.each(Object.keys(LANGUAGE_NAMES))("has the English placeholders in %s", (language) => {
    const mismatches = Object.entries(readMessages(directory, language)).filter(
      ([key, message]) => {
        const englishMessage = englishMessages[key.replace(PLURAL_SUFFIX, "_other")];
        return `${listPlaceholders(key, message)}` !== `${listPlaceholders(key, englishMessage)}`;
      },
    );

    expect(mismatches).toEqual([]);
  });
});

it("translates every error code of the server", () => {
  const sourceDirectory = path.join(ROOT_DIRECTORY, "server/src");
  const source = readdirSync(sourceDirectory, { recursive: true })
    .filter((name) => /(?<!\.test)\.ts$/.test(name))
    .map((name) => readFileSync(path.join(sourceDirectory, name), "utf8"))
    .join("\n");
  const codes = source.matchAll(/(?:new ApiError\(\s*\d+,|describeIssue\()\s*"(\w+)"/g);
  const messages = readMessages("src/i18n/locales", "en");

  const untranslatedCodes = Array.from(codes, (match) => match[1]).filter(
    (code) => !messages[`errors.${code}`] && !messages[`errors.${code}_other`],
  );

  expect(untranslatedCodes).toEqual([]);
});

import { expect, it } from "vitest";
import { searchLocations } from "./locations.ts";

it.each([
  ["madr", "Madrid"],
  ["  SAO paulo ", "Paulo"],
  ["tel-aviv", "Tel Aviv"],
  ["London, Canada", "Ontario"],
])("lists the expected city first for %s", (search, expectedText) => {
  expect(searchLocations(search)[0].name).toContain(expectedText);
});

it("returns an unnamed point for coordinates", () => {
  expect(searchLocations("32.08, 34.78")).toEqual([
    { name: null, latitude: 32.08, longitude: 34.78 },
  ]);
});

it("returns nothing for text without a letter or digit", () => {
  expect(searchLocations("???")).toEqual([]);
});

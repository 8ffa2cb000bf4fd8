import { expect, it } from "vitest";
import { parseCoordinates } from "./coordinates.ts";

it.each([
  "40.453, -3.688",
  "40,453, -3,688",
  "(40.453 −3.688)",
  "٤٠.٤٥٣, -٣.٦٨٨",
  "40.453° N, 3.688° W",
  `40°27'10.8"N 3°41'16.8"W`,
  "40°27′10.8″N 3°41′16.8″W",
  "geo:40.453,-3.688",
  "https://www.google.com/maps/@40.453,-3.688,17z",
  "https://www.google.com/maps/place/Club/@40.1,-3.1,17z/data=!3m1!8m2!3d40.453!4d-3.688",
  "https://maps.apple.com/?ll=40.453%2C-3.688&q=Club",
  "https://www.openstreetmap.org/#map=17/40.453/-3.688",
  "Our courts: https://waze.com/ul?ll=40.453,-3.688&navigate=yes",
])("reads the position in %s", (input) => {
  expect(parseCoordinates(input)).toEqual({
    latitude: expect.closeTo(40.453, 4),
    longitude: expect.closeTo(-3.688, 4),
  });
});

it.each(["Madrid", "https://maps.app.goo.gl/x7Yq2", "91.5, 10.5", "10.5, 181.5", "100%"])(
  "finds no position in %s",
  (input) => {
    expect(parseCoordinates(input)).toBeUndefined();
  },
);

import { getWritingDirection } from "../writingDirection";

it.each([
  ["Rematch, יעל?", "ltr"],
  ["🎾 19:00 מעולה, Omar!", "rtl"],
  ["مباراة جميلة!", "rtl"],
  ["6-3 6-4", "ltr"],
])("writes %s in the direction %s", (text, expectedDirection) => {
  expect(getWritingDirection(text)).toBe(expectedDirection);
});

import { parseHexColor } from "../colorInput";

it.each(["#11AA44", "11aa44", " #11aa44; ", "#1a4", "\u200F#١١AA٤٤"])("reads %j", (input) => {
  expect(parseHexColor(input)).toBe("#11AA44");
});

it.each(["", "#11AA4", "green", "#11AA44FF"])("refuses %j", (input) => {
  expect(parseHexColor(input)).toBeUndefined();
});

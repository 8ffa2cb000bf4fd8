import { parseJoinInput } from "../links";

const CLUB_ID = "3f2b8c1e-7a40-4d5b-9c11-0a1b2c3d4e5f";

it.each([
  ["H4RFAMUY", "/club/H4RFAMUY"],
  [" h4rf-amuy ", "/club/H4RFAMUY"],
  ["https://netcord.example.com/club/H4RFAMUY?utm=1", "/club/H4RFAMUY"],
  ["Join us: https://netcord.example.com/club/H4RFAMUY. See you!", "/club/H4RFAMUY"],
  [`netcord://${CLUB_ID}/ranking`, `/${CLUB_ID}/ranking`],
  [`https://netcord.example.com/${CLUB_ID}/game/${CLUB_ID}`, `/${CLUB_ID}/game/${CLUB_ID}`],
])("reads %s", (input, expectedPath) => {
  expect(parseJoinInput(input)).toBe(expectedPath);
});

it.each(["", "https://example.com/other"])("refuses '%s'", (input) => {
  expect(parseJoinInput(input)).toBeUndefined();
});

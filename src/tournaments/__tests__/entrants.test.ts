import { addPartner, balancePairs, groupPlayers, removePlayer, togglePlayer } from "../entrants";

const [ana, ben, cai, dov] = [5, 4, 3, 2].map((level) => ({
  userId: `user-${level}`,
  name: `Level ${level}`,
  photoUrl: null,
  level,
}));

it("gives a picked player to the first pair without a partner", () => {
  expect(togglePlayer([[ana], [ben, cai]], dov, 2)).toEqual([
    [ana, dov],
    [ben, cai],
  ]);
});

it("enters each picked player alone in singles", () => {
  expect(togglePlayer([[ana]], ben, 1)).toEqual([[ana], [ben]]);
});

it("removes a player who is picked again", () => {
  expect(togglePlayer([[ana], [ben]], ana, 1)).toEqual([[ben]]);
});

it("keeps the other pairs when a player is removed", () => {
  expect(
    removePlayer(
      [
        [ana, ben],
        [cai, dov],
      ],
      ana.userId,
    ),
  ).toEqual([[ben], [cai, dov]]);
});

it("takes a chosen partner out of their own pair", () => {
  expect(addPartner([[ana], [ben, cai]], ana, cai)).toEqual([[ana, cai], [ben]]);
});

it("balances pairs by joining the highest level with the lowest", () => {
  expect(
    balancePairs([
      [ana, ben],
      [cai, dov],
    ]),
  ).toEqual([
    [ana, dov],
    [ben, cai],
  ]);
});

it("leaves the last of an odd count without a partner", () => {
  expect(groupPlayers([ana, ben, cai], 2)).toEqual([[ana, ben], [cai]]);
});

/** Presses the keypad's keys in order, such as "6 3 6 4". */
export async function pressKeys(page, keys) {
  for (const key of keys.split(" ")) {
    await page.getByRole("button", { name: key, exact: true }).click();
  }
}

export function getRankingRow(page, name) {
  return page.getByRole("button").filter({ hasText: name, visible: true });
}

/** A singles game of Dana Amir against Omar Haddad that ended half an hour ago. */
export async function createPlayedSingles(api, clubInput = {}) {
  const setup = await api.createClub({ playerNames: ["Dana Amir", "Omar Haddad"], ...clubInput });
  const game = await api.createGame(setup, { lineup: setup.players, startsInMinutes: -120 });
  return { ...setup, game };
}

/** Side A wins 6-3 6-4. */
export function postResult(api, user, game) {
  const sets = [
    { a: 6, b: 3 },
    { a: 6, b: 4 },
  ];
  return api.request(user, "POST", `/games/${game.id}/result`, { sets });
}

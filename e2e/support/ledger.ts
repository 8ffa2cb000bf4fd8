/** `amount` is in minor units. */
export function createCharge(api, { club, manager }, user, amount, note = "") {
  const body = { userIds: [user.id], kind: "charge", amount, note };
  return api.request(manager, "POST", `/clubs/${club.id}/ledger-entries`, body);
}

export function getBalanceHistory(api, { club, manager }, user) {
  return api.request(manager, "GET", `/clubs/${club.id}/members/${user.id}/ledger-entries`);
}

/** Ivan Petrov owes 50.00. */
export async function createClubWithDebtor(api, clubInput = {}) {
  const setup = await api.createClub({ playerNames: ["Ivan Petrov"], ...clubInput });
  await createCharge(api, setup, setup.players[0], 5000);
  return { ...setup, debtor: setup.players[0] };
}

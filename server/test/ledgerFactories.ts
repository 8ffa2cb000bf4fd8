import { createClub, getSuccessBody } from "./factories.ts";
import { createClient } from "./testServer.ts";

/** The default is a charge of 50.00 to the first player. */
export function postEntry({ club, manager, players }, overrides = {}) {
  return createClient(manager)
    .post(`/clubs/${club.id}/ledger-entries`)
    .send({ userIds: [players[0].id], kind: "charge", amount: 5000, ...overrides });
}

export async function createEntry(setup, overrides = {}) {
  const { items } = await getSuccessBody(postEntry(setup, overrides));
  return items[0];
}

/** The first player owes 50.00. */
export async function createClubWithDebtor(clubInput = {}) {
  const setup = await createClub({ playerCount: 1, ...clubInput });
  const entry = await createEntry(setup);
  return { ...setup, debtor: setup.players[0], entry };
}

export function postReversal({ manager }, entry) {
  return createClient(manager).post(`/ledger-entries/${entry.id}/reversal`);
}

export function getHistory({ club, manager }, user, query = {}) {
  return getSuccessBody(
    createClient(manager).get(`/clubs/${club.id}/members/${user.id}/ledger-entries`).query(query),
  );
}

export async function getBalance(setup, user) {
  const { member } = await getHistory(setup, user);
  return member.balance;
}

export function getBalancePage({ club, manager }, query = {}) {
  return getSuccessBody(createClient(manager).get(`/clubs/${club.id}/balances`).query(query));
}

export function removeMember({ club, manager }, user) {
  return getSuccessBody(createClient(manager).delete(`/clubs/${club.id}/members/${user.id}`));
}

import { addMember, createClub, createUser, getSuccessBody } from "./factories.ts";
import { createClient } from "./testServer.ts";

export const LOCAL_OPTIONS = ["2027-01-12T19:00", "2027-01-14T18:00"];

export function postProposal(club, proposer, input) {
  return createClient(proposer)
    .post(`/clubs/${club.id}/proposals`)
    .send({ localOptions: LOCAL_OPTIONS, ...input });
}

export async function createSinglesProposal(clubInput = {}) {
  const setup = await createClub({ playerCount: 1, ...clubInput });
  const [proposer] = setup.players;
  const recipient = await addMember(setup.club, await createUser({ name: "Omar", level: 4.5 }));
  const proposal = await getSuccessBody(
    postProposal(setup.club, proposer, { toIds: [recipient.id] }),
  );
  return { ...setup, proposer, recipient, proposal };
}

export async function createDoublesProposal() {
  const { club, players } = await createClub({ playerCount: 4 });
  const [proposer, partner, ...recipients] = players;
  const input = { partnerId: partner.id, toIds: recipients.map(({ id }) => id) };
  const proposal = await getSuccessBody(postProposal(club, proposer, input));
  return { proposer, partner, recipients, proposal };
}

export async function listChatProposals(user, { conversationId }) {
  const path = `/conversations/${conversationId}/messages`;
  const { items } = await getSuccessBody(createClient(user).get(path));
  return items.map(({ proposal }) => proposal);
}

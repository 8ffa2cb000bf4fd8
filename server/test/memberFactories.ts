import { requestToJoin } from "../src/modules/members/service.ts";
import { createUser, getSuccessBody } from "./factories.ts";
import { context, createClient } from "./testServer.ts";

export async function createApplicant(club, profile = {}) {
  const user = await createUser(profile);
  await requestToJoin(context, user.id, club.id);
  return user;
}

export function getAccount(user) {
  return getSuccessBody(createClient(user).get("/me"));
}

export function putRole({ club, manager }, user, role) {
  return createClient(manager).put(`/clubs/${club.id}/members/${user.id}/role`).send({ role });
}

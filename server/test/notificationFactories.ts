import { randomUUID } from "node:crypto";
import { sendNotifications } from "../src/modules/notifications/send.ts";
import { getSuccessBody } from "./factories.ts";
import { context, createClient } from "./testServer.ts";

/** The default notifies the club's manager, whose inbox is otherwise empty in a club without players. */
export function buildNotification({ club, manager }, overrides = {}) {
  return {
    kind: "game_full",
    clubId: club.id,
    userIds: [manager.id],
    link: `/${club.id}/ranking`,
    getText: (_t, language) => ({ title: `Title in ${language}`, body: "Body" }),
    ...overrides,
  };
}

export function sendNotification(setup, overrides = {}) {
  return sendNotifications(context, buildNotification(setup, overrides));
}

export async function registerPushToken(user, pushToken = randomUUID()) {
  await getSuccessBody(createClient(user).put("/me/session/push-token").send({ pushToken }));
  return pushToken;
}

export function putDisabledKinds(user, disabledKinds: string[]) {
  return createClient(user).put("/me/notification-settings").send({ disabledKinds });
}

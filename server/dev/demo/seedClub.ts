import type { Context } from "../../src/context.ts";
import { authenticateViewer } from "../../src/http/access.ts";
import { createSession, updateProfile } from "../../src/modules/accounts/service.ts";
import { updateClub } from "../../src/modules/clubs/settings.ts";
import { createClub, decideJoinRequest, requestToJoin } from "../../src/modules/members/service.ts";
import { setDevPlan } from "../routes.ts";
import type { DemoClub } from "./demoClub.ts";

/** A club without games, in other colors. It gives the demo player a club to switch to. */
async function createNewClub(context: Context, { player }: DemoClub): Promise<void> {
  const { token, user } = await createSession(context, "hillcrest@example.com", "en");
  const profile = { name: "Alex Morgan", level: 4, birthDate: "1984-03-02" };
  await updateProfile(context, user.id, { ...profile, language: "en" });
  await setDevPlan(context, user.id, "manager");
  const club = await createClub(context, await authenticateViewer(context, token), {
    name: "Hillcrest Tennis",
    sport: "tennis",
    primaryColor: "#0F6B43",
    accentColor: "#F7D548",
    courts: ["Centre Court", "Court 2", "Court 3"],
    timeZone: "Europe/London",
    currency: "GBP",
  });
  await requestToJoin(context, player.userId, club.id);
  await decideJoinRequest(context, { clubId: club.id, userId: player.userId }, "active");
}

export async function seedClub(context: Context, demo: DemoClub): Promise<void> {
  const location = { name: "Madrid, Spain", latitude: 40.4, longitude: -3.68 };
  await updateClub(context, demo.manager, { location });
  await createNewClub(context, demo);
}

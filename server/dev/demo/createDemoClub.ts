import type { Context } from "../../src/context.ts";
import { authenticateViewer, clubScope } from "../../src/http/access.ts";
import { createSession, updateProfile } from "../../src/modules/accounts/service.ts";
import { createClub, decideJoinRequest, requestToJoin } from "../../src/modules/members/service.ts";
import type { Plan } from "../../src/modules/subscriptions/tables.ts";
import { setDevPlan } from "../routes.ts";
import {
  createContextAt,
  DEMO_TIME_ZONE,
  getLocalTime,
  type DemoClub,
  type DemoMember,
} from "./demoClub.ts";

export const DEMO_MANAGER_EMAIL = "manager@example.com";
const CLUB_AGE_DAYS = 120;

const LEVEL_BY_NAME = {
  "Omar Haddad": 4,
  "Ivan Petrov": 3.5,
  "Lucía Ortega": 5,
  "Rui Costa": 5,
  "Noa Katz": 4.5,
  "Tom Becker": 4.5,
  "Chloé Martin": 3.5,
  "Sam Reed": 3,
  "Ana Ferreira": 4,
  "יעל כהן": 3.5,
  "איתי ברק": 4,
  "ليلى منصور": 3,
  "كريم صالح": 4.5,
  "Ольга Смирнова": 4,
  "Дмитрий Волков": 3.5,
  "Jürgen Weiß": 3,
  "Sofía Navarro": 4.5,
  "Mateo Ruiz": 4,
  "Emma Dubois": 2.5,
  "Hugo Lefèvre": 3.5,
  "João Pereira": 4,
  "Inês Carvalho": 3,
  "Lena Hoffmann": 3.5,
  "Felix Wagner": 2.5,
  "Priya Nair": 4,
  "Kenji Sato": 4.5,
  "Grace O'Connor": 3,
  "Daniel Okafor": 5,
  "Marta Kowalska": 3.5,
  "Nikos Pappas": 3,
  "Elif Yılmaz": 4,
  "Pablo Serrano": 2.5,
  "Hannah Price": 3.5,
  "Luca Bianchi": 4,
  "Zoe Lambert": 3,
  "Adam Novak": 3.5,
  "Carmen Vidal": 2.5,
  "Maximiliane von Hohenberg-Schwarzenfeld": 3,
};

type DemoUser = { email: string; name: string; level: number; plan: Plan };
type DemoSession = { userId: string; token: string; name: string };

async function createDemoUser(context: Context, demoUser: DemoUser): Promise<DemoSession> {
  const { email, name, level, plan } = demoUser;
  const { token, user } = await createSession(context, email, "en");
  await updateProfile(context, user.id, { name, level, birthDate: "1990-05-14", language: "en" });
  await setDevPlan(context, user.id, plan);
  return { userId: user.id, token, name };
}

async function getDemoMember(
  context: Context,
  clubId: string,
  { token, name }: DemoSession,
): Promise<DemoMember> {
  return { ...(await clubScope.authenticateMember(context, token, clubId)), name };
}

async function addPlayer(
  context: Context,
  clubId: string,
  demoUser: Omit<DemoUser, "plan">,
): Promise<DemoMember> {
  const session = await createDemoUser(context, { ...demoUser, plan: "player" });
  await requestToJoin(context, session.userId, clubId);
  await decideJoinRequest(context, { clubId, userId: session.userId }, "active");
  return getDemoMember(context, clubId, session);
}

export async function createDemoClub(context: Context): Promise<DemoClub> {
  const pastContext = createContextAt(context, getLocalTime(context, -CLUB_AGE_DAYS, "09:00"));
  const managerSession = await createDemoUser(pastContext, {
    email: DEMO_MANAGER_EMAIL,
    name: "Maya Levi",
    level: 3.5,
    plan: "manager",
  });
  const creator = await authenticateViewer(pastContext, managerSession.token);
  const club = await createClub(pastContext, creator, {
    name: "Riverside Padel",
    sport: "padel",
    primaryColor: "#1747C4",
    accentColor: "#D9F43B",
    courts: ["Court 1", "Court 2", "Court 3", "Court 4"],
    timeZone: DEMO_TIME_ZONE,
    currency: "EUR",
    paymentLink: "https://pay.example.com/riverside",
  });
  const manager = await getDemoMember(pastContext, club.id, managerSession);
  const player = await addPlayer(pastContext, club.id, {
    email: "player@example.com",
    name: "Dana Amir",
    level: 3.5,
  });
  const members = [manager, player];
  for (const [name, level] of Object.entries(LEVEL_BY_NAME)) {
    const email = `member${members.length}@example.com`;
    members.push(await addPlayer(pastContext, club.id, { email, name, level }));
  }
  const applicant = await createDemoUser(context, {
    email: "applicant@example.com",
    name: "Yusuf Nasser",
    level: 3,
    plan: "player",
  });
  await requestToJoin(context, applicant.userId, club.id);
  return { club, manager, player, members };
}

import { getLocales } from "expo-localization";
import { requestApi } from "@/api/client";
import type { Language } from "@/i18n/language";
import type { Services } from "@/services/types";
import { startSession } from "@/session/sessionStore";

/** Returns the identifier as the server normalized it. */
export async function requestCode(identifier: string, language: Language): Promise<string> {
  const region = getLocales()[0].regionCode ?? undefined;
  const response = await requestApi("post", "/auth/request-code", {
    body: { identifier, language, region },
  });
  return response.identifier;
}

export async function signIn(
  services: Services,
  body: { identifier: string; code: string; language: Language },
): Promise<void> {
  const { token, user } = await requestApi("post", "/auth/verify-code", { body });
  await startSession(services, { token, userId: user.id });
}

import * as Linking from "expo-linking";
import { router, usePathname, type Href } from "expo-router";
import i18next from "i18next";
import { useEffect, useEffectEvent } from "react";
import { Appearance } from "react-native";
import { applyLanguage, useLanguage, type Language } from "@/i18n/language";
import { rememberLink } from "@/join";
import { getPreferences, updatePreferences, usePreferences } from "@/lib/preferences";
import { useStore } from "@/lib/store";
import { useServices } from "@/services/context";
import { useAccountQuery } from "@/session/account";
import { sessionStore } from "@/session/sessionStore";

export type AccessStage = "loading" | "signIn" | "profile" | "subscribe" | "ready";

/** The first step that the user has not completed. */
export function useAccessStage(): AccessStage {
  const session = useStore(sessionStore);
  const account = useAccountQuery().data;
  if (!session) {
    return "signIn";
  }
  if (!account) {
    return "loading";
  }
  if (!account.user.hasProfile) {
    return "profile";
  }
  return account.subscription?.active ? "ready" : "subscribe";
}

/** Keeps a link that arrives while the guards would discard it. */
export function usePendingLinkCapture(stage: AccessStage): void {
  useEffect(() => {
    if (stage !== "ready") {
      const subscription = Linking.addEventListener("url", ({ url }) => rememberLink(url));
      return () => subscription.remove();
    }
  }, [stage]);
}

/** Once a profile exists, its language is the app's. A change of direction reloads the app. */
export function useAccountLanguage(accountLanguage: Language | undefined): void {
  const services = useServices();
  const currentLanguage = useLanguage();
  const pathname = usePathname();
  const switchLanguage = useEffectEvent(async (language: Language) => {
    const isReloadNeeded = i18next.dir(language) !== i18next.dir(currentLanguage);
    await updatePreferences({ language, pathBeforeReload: isReloadNeeded ? pathname : undefined });
    await applyLanguage(services, language);
  });
  useEffect(() => {
    if (accountLanguage && accountLanguage !== currentLanguage) {
      void switchLanguage(accountLanguage);
    }
  }, [accountLanguage, currentLanguage]);
}

export function useScreenRestoreAfterReload(stage: AccessStage): void {
  useEffect(() => {
    const { pathBeforeReload } = getPreferences();
    if (stage === "ready" && pathBeforeReload) {
      void updatePreferences({ pathBeforeReload: undefined });
      router.replace(pathBeforeReload as Href);
    }
  }, [stage]);
}

/** Makes alerts, pickers and the keyboard follow the appearance setting. */
export function useNativeAppearance(): void {
  const { appearance } = usePreferences();
  useEffect(() => {
    Appearance.setColorScheme(appearance === "system" ? "unspecified" : appearance);
  }, [appearance]);
}

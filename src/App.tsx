import "../global.css";
import { Rubik_400Regular } from "@expo-google-fonts/rubik/400Regular";
import { Rubik_500Medium } from "@expo-google-fonts/rubik/500Medium";
import { Rubik_600SemiBold } from "@expo-google-fonts/rubik/600SemiBold";
import { Rubik_700Bold } from "@expo-google-fonts/rubik/700Bold";
import Ionicons from "@expo/vector-icons/Ionicons";
import { useFonts } from "expo-font";
import * as Linking from "expo-linking";
import { ExpoRoot } from "expo-router";
import * as SplashScreen from "expo-splash-screen";
import { useEffect, useState, type ReactNode } from "react";
import { httpClient } from "@/api/client";
import { QueryProvider } from "@/api/QueryProvider";
import { applyLanguage } from "@/i18n/language";
import { rememberLink } from "@/join";
import { loadPreferences } from "@/lib/preferences";
import { ServicesContext } from "@/services/context";
import type { Services } from "@/services/types";
import { restoreSession } from "@/session/sessionStore";

void SplashScreen.preventAutoHideAsync();

const routeModules = require.context("../app");
const fonts = {
  Rubik_400Regular,
  Rubik_500Medium,
  Rubik_600SemiBold,
  Rubik_700Bold,
  ...Ionicons.font,
};

async function loadStoredState(services: Services): Promise<void> {
  httpClient.defaults.baseURL = services.apiUrl;
  const [preferences] = await Promise.all([loadPreferences(), restoreSession(services)]);
  rememberLink(await Linking.getInitialURL());
  await applyLanguage(services, preferences.language);
}

type Props = {
  services: Services;
  /** Rendered above the screens. */
  children?: ReactNode;
};

export function App({ services, children }: Props): ReactNode {
  const [areFontsLoaded, fontError] = useFonts(fonts);
  const [isStateLoaded, setIsStateLoaded] = useState(false);

  useEffect(() => {
    void loadStoredState(services).finally(() => setIsStateLoaded(true));
  }, [services]);

  if (!isStateLoaded || !(areFontsLoaded || fontError)) {
    return null;
  }
  return (
    <ServicesContext value={services}>
      <QueryProvider>
        <ExpoRoot context={routeModules} />
        {children}
      </QueryProvider>
    </ServicesContext>
  );
}

import { BottomSheetModalProvider } from "@gorhom/bottom-sheet";
import { LocaleDirContext } from "@react-navigation/native";
import { useIsRestoring } from "@tanstack/react-query";
import * as SplashScreen from "expo-splash-screen";
import { useEffect, type ReactNode } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { ChatQueueProvider } from "@/chat";
import { ToastHost } from "@/components/ui";
import { useIsRightToLeft } from "@/i18n/language";
import { usePreferences } from "@/lib/preferences";
import { useStore } from "@/lib/store";
import { PushRegistration } from "@/notifications";
import { useRealtimeConnection } from "@/realtime";
import { AccountContext, useAccessErrorHandling, useAccountQuery } from "@/session/account";
import { sessionStore } from "@/session/sessionStore";
import { ThemeProvider } from "@/theme/ThemeProvider";
import {
  useAccessStage,
  useAccountLanguage,
  useNativeAppearance,
  usePendingLinkCapture,
  useScreenRestoreAfterReload,
} from "../hooks";
import { LaunchScreen } from "./FallbackScreens";

function RestoredShell({ children }: { children: ReactNode }): ReactNode {
  const stage = useAccessStage();
  const session = useStore(sessionStore);
  const account = useAccountQuery().data ?? null;
  const { lastClubId } = usePreferences();

  useAccessErrorHandling();
  useNativeAppearance();
  usePendingLinkCapture(stage);
  useScreenRestoreAfterReload(stage);
  useAccountLanguage(account?.user.hasProfile ? account.user.language : undefined);
  useRealtimeConnection(stage === "ready" ? session?.token : undefined);
  useEffect(() => SplashScreen.hide(), []);

  return (
    <AccountContext value={account}>
      <ThemeProvider brand={account?.clubs.find(({ id }) => id === lastClubId)}>
        <ChatQueueProvider>
          <BottomSheetModalProvider>
            {stage === "loading" ? <LaunchScreen /> : children}
          </BottomSheetModalProvider>
        </ChatQueueProvider>
        {stage === "ready" && <PushRegistration />}
        <ToastHost />
      </ThemeProvider>
    </AccountContext>
  );
}

/** The splash screen stays until the cache is restored, so the first frame has the club's theme. */
export function AppShell({ children }: { children: ReactNode }): ReactNode {
  const isRestoring = useIsRestoring();
  const direction = useIsRightToLeft() ? "rtl" : "ltr";
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <LocaleDirContext value={direction}>
          {!isRestoring && <RestoredShell>{children}</RestoredShell>}
        </LocaleDirContext>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}

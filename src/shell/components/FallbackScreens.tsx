import { router, type ErrorBoundaryProps } from "expo-router";
import * as SplashScreen from "expo-splash-screen";
import { useEffect, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, View } from "react-native";
import { EmptyState, HeaderBackground, NetcordMark, QueryContent } from "@/components/ui";
import { useAccountQuery } from "@/session/account";
import { ThemeProvider, useTheme } from "@/theme/ThemeProvider";

function BrandedPage({ children }: { children: ReactNode }): ReactNode {
  return (
    <View className="flex-1 justify-center gap-8 px-5">
      <HeaderBackground />
      <View className="items-center">
        <NetcordMark size={96} />
      </View>
      {children}
    </View>
  );
}

/** Shown while a signed-in device has no cached account. */
export function LaunchScreen(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const spinner = (
    <ActivityIndicator accessibilityLabel={t("common.loading")} color={colors.onHeader} />
  );
  return (
    <BrandedPage>
      <QueryContent query={useAccountQuery()} skeleton={spinner}>
        {() => null}
      </QueryContent>
    </BrandedPage>
  );
}

export function NotFoundScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <BrandedPage>
      <EmptyState
        icon="compass-outline"
        title={t("shell.notFoundTitle")}
        message={t("shell.notFoundMessage")}
        action={{ label: t("shell.goHome"), onPress: () => router.replace("/") }}
      />
    </BrandedPage>
  );
}

/** Replaces the root layout, so it brings its own theme. */
export function CrashScreen({ retry }: ErrorBoundaryProps): ReactNode {
  const { t } = useTranslation();
  useEffect(() => SplashScreen.hide(), []);
  return (
    <ThemeProvider>
      <BrandedPage>
        <EmptyState
          icon="alert-circle-outline"
          title={t("shell.crashTitle")}
          message={t("shell.crashMessage")}
          action={{ label: t("common.retry"), icon: "refresh", onPress: retry }}
        />
      </BrandedPage>
    </ThemeProvider>
  );
}

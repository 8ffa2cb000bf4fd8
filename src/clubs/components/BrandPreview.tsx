import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { Schemas } from "@/api/types";
import { HOME_TABS, type HomeTabName } from "@/components/homeTabs";
import { Lineup } from "@/components/Lineup";
import { Badge, Card, ClubLogo, HeaderBackground, Icon, TabBar, Text } from "@/components/ui";
import { isolateName } from "@/lib/text";
import { useAccount } from "@/session";
import type { ColorScheme } from "@/theme/createTheme";
import { ThemeProvider } from "@/theme/ThemeProvider";

export type PreviewClub = Omit<Schemas["ClubPreview"], "id" | "sport">;

function SampleLineup(): ReactNode {
  const { t } = useTranslation();
  const { name, photoUrl, level } = useAccount().user;
  const sample = { userId: "", photoUrl: null, level };
  return (
    <Lineup
      format="doubles"
      signups={[
        { ...sample, name, photoUrl, side: "A", slotIndex: 0 },
        { ...sample, name: t("auth.sample.second"), side: "A", slotIndex: 1 },
        { ...sample, name: t("auth.sample.third"), side: "B", slotIndex: 0 },
      ]}
    />
  );
}

function SampleGameCard({ hasLineup }: { hasLineup: boolean }): ReactNode {
  const { t } = useTranslation();
  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-2">
        <View className="flex-1 items-start gap-1">
          <Text weight="bold" numberOfLines={1}>
            {t("auth.sample.time")}
          </Text>
          <Badge label={t("clubs.preview.fitsYou")} tone="accent" icon="flash" />
        </View>
        <View className="min-h-11 max-w-[50%] justify-center rounded-button border border-primaryBorder bg-primary px-3">
          <Text variant="small" weight="semibold" color="onPrimary" numberOfLines={1}>
            {t("clubs.preview.signUp")}
          </Text>
        </View>
      </View>
      {hasLineup && <SampleLineup />}
    </Card>
  );
}

type Props = { club: PreviewClub; colorScheme?: ColorScheme; isCompact?: boolean };

/** A header, a game card and the tab bar, drawn with the app's own parts in unsaved colors. */
export function BrandPreview({ club, colorScheme, isCompact }: Props): ReactNode {
  const { t } = useTranslation();
  const name = club.name.trim() || t("clubs.preview.clubName");
  const tabs = (Object.keys(HOME_TABS) as HomeTabName[]).map((tabName) => ({
    ...HOME_TABS[tabName],
    label: t(`tabs.${tabName}`),
    isActive: tabName === "games",
  }));
  return (
    <View
      accessible
      role="img"
      aria-label={t("clubs.preview.label", { clubName: name })}
      className="pointer-events-none overflow-hidden rounded-card border border-border"
    >
      <ThemeProvider brand={club} colorScheme={colorScheme} className="bg-background">
        <View aria-hidden>
          <View className="flex-row items-center gap-2.5 px-4 py-3">
            <HeaderBackground />
            <ClubLogo club={{ ...club, name }} size={36} />
            <Text
              variant="heading"
              weight="bold"
              color="onHeader"
              numberOfLines={1}
              className="flex-1"
            >
              {isolateName(name)}
            </Text>
            <View className="h-9 w-9 items-center justify-center rounded-full bg-headerOverlay">
              <Icon name="notifications-outline" size={18} color="onHeader" />
            </View>
          </View>
          <View className="p-2">
            <SampleGameCard hasLineup={!isCompact} />
          </View>
          <TabBar tabs={tabs} />
        </View>
      </ThemeProvider>
    </View>
  );
}

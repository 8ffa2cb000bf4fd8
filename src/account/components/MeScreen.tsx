import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { invalidateTopics } from "@/api/queryClient";
import { MyCardsPreview } from "@/cards";
import {
  Avatar,
  Badge,
  IconButton,
  ListCard,
  ListRow,
  Screen,
  ScrollBody,
  Section,
  TabHeader,
  Text,
} from "@/components/ui";
import { MyBalanceCard } from "@/ledger";
import { formatLevel, isolateName } from "@/lib/text";
import { LeaveClubRow } from "@/members";
import { PlayerSummary } from "@/players";
import { useAccount, useClub } from "@/session";
import { AccountSection } from "./AccountSection";
import { SettingsSection } from "./SettingsSection";

function MeHeader(): ReactNode {
  const { t } = useTranslation();
  const { user } = useAccount();
  const { role } = useClub();
  return (
    <TabHeader
      center={
        <View className="flex-row items-center gap-3 py-1">
          <View className="rounded-full border-2 border-accent">
            <Avatar player={user} size={60} />
          </View>
          <View className="flex-1 gap-1.5">
            <Text role="heading" variant="title" color="onHeader" numberOfLines={2}>
              {user.name}
            </Text>
            <View className="flex-row flex-wrap gap-1.5">
              <Badge label={t("common.level", { level: formatLevel(user.level) })} tone="accent" />
              {role === "manager" && <Badge label={t("common.manager")} tone="header" />}
            </View>
          </View>
        </View>
      }
      actions={
        <IconButton
          icon="create-outline"
          label={t("profile.editTitle")}
          onPress={() => router.push("/edit-profile")}
        />
      }
    />
  );
}

function ClubSection(): ReactNode {
  const { t } = useTranslation();
  const club = useClub();
  return (
    <Section label={isolateName(club.name)}>
      <ListCard>
        {club.role === "manager" && (
          <ListRow
            icon="grid-outline"
            title={t("account.manageClub")}
            onPress={() => router.push(`/${club.id}/manage`)}
          />
        )}
        <ListRow
          icon="people-outline"
          title={t("account.members")}
          onPress={() => router.push(`/${club.id}/members`)}
        />
        <ListRow
          icon="sparkles-outline"
          title={t("account.myPredictions")}
          onPress={() => router.push(`/${club.id}/predictions`)}
        />
        <LeaveClubRow />
      </ListCard>
    </Section>
  );
}

export function MeScreen(): ReactNode {
  const { user } = useAccount();
  return (
    <Screen header={<MeHeader />}>
      <ScrollBody onRefresh={() => invalidateTopics(["account", "players", "balances", "cards"])}>
        <MyBalanceCard />
        <PlayerSummary userId={user.id} />
        <MyCardsPreview />
        <ClubSection />
        <SettingsSection />
        <AccountSection />
      </ScrollBody>
    </Screen>
  );
}

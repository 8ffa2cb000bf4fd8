import { router, type Href } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { Schemas } from "@/api/types";
import { formatClubSize, InviteSheet, ManagerGuard } from "@/clubs";
import {
  Badge,
  ClubLogo,
  Entrance,
  Header,
  Icon,
  ListCard,
  ListRow,
  Screen,
  ScrollBody,
  Section,
  Text,
  Touchable,
  useSheet,
  type BadgeTone,
  type IconName,
} from "@/components/ui";
import { isolateName } from "@/lib/text";
import { useClub } from "@/session";
import { CARD_SHADOW } from "@/theme/constants";
import { useOverviewQuery } from "../hooks";

type ShortcutProps = { icon: IconName; label: string; onPress(): void };

function Shortcut({ icon, label, onPress }: ShortcutProps): ReactNode {
  return (
    <Touchable
      onPress={() => onPress()}
      className="flex-1 gap-3 rounded-card border border-border bg-card p-4"
      style={CARD_SHADOW}
    >
      <View className="h-11 w-11 items-center justify-center rounded-button bg-accent">
        <Icon name={icon} size={22} color="onAccent" />
      </View>
      <Text weight="semibold">{label}</Text>
    </Touchable>
  );
}

type LinkRowProps = {
  name:
    | "members"
    | "balances"
    | "reports"
    | "schedules"
    | "recordGame"
    | "tournaments"
    | "createTournament"
    | "settings";
  icon: IconName;
  href: Href;
  badge?: { count?: number; tone: BadgeTone };
};

function LinkRow({ name, icon, href, badge }: LinkRowProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ListRow
      icon={icon}
      title={t(`members.manage.${name}.title`)}
      subtitle={t(`members.manage.${name}.subtitle`)}
      end={
        <View className="flex-row items-center gap-2">
          {!!badge?.count && <Badge label={String(badge.count)} tone={badge.tone} />}
          <Icon name="chevron-forward" size={18} color="muted" />
        </View>
      }
      onPress={() => router.push(href)}
    />
  );
}

function ManageHeader(): ReactNode {
  const { t } = useTranslation();
  const club = useClub();
  return (
    <Header title={t("account.manageClub")}>
      <View className="flex-row items-center gap-3 py-1">
        <ClubLogo club={club} size={52} />
        <View className="flex-1">
          <Text variant="title" color="onHeader" numberOfLines={2}>
            {isolateName(club.name)}
          </Text>
          <Text variant="small" color="onHeaderMuted">
            {formatClubSize(t, club)}
          </Text>
        </View>
      </View>
    </Header>
  );
}

function ManageLinks({ overview }: { overview?: Schemas["ManagerOverview"] }): ReactNode {
  const { t } = useTranslation();
  const { id } = useClub();
  return (
    <>
      <Section label={t("members.manage.people")}>
        <ListCard>
          <LinkRow
            name="members"
            icon="people-outline"
            href={`/${id}/members`}
            badge={{ count: overview?.requestCount, tone: "accent" }}
          />
          <LinkRow
            name="balances"
            icon="wallet-outline"
            href={`/${id}/balances`}
            badge={{ count: overview?.debtorCount, tone: "danger" }}
          />
          <LinkRow
            name="reports"
            icon="flag-outline"
            href={`/${id}/reports`}
            badge={{ count: overview?.reportCount, tone: "warning" }}
          />
        </ListCard>
      </Section>
      <Section label={t("tabs.games")}>
        <ListCard>
          <LinkRow name="schedules" icon="repeat" href={`/${id}/schedules`} />
          <LinkRow name="recordGame" icon="create-outline" href={`/${id}/record-game`} />
          <LinkRow name="tournaments" icon="trophy-outline" href={`/${id}/tournaments`} />
          <LinkRow
            name="createTournament"
            icon="git-network-outline"
            href={`/${id}/create-tournament`}
          />
        </ListCard>
      </Section>
      <Section label={t("members.manage.club")}>
        <ListCard>
          <LinkRow name="settings" icon="color-palette-outline" href={`/${id}/settings`} />
        </ListCard>
      </Section>
    </>
  );
}

export function ManageScreen(): ReactNode {
  const { t } = useTranslation();
  const club = useClub();
  const overviewQuery = useOverviewQuery();
  const inviteSheet = useSheet();
  return (
    <ManagerGuard>
      <Screen header={<ManageHeader />}>
        <ScrollBody onRefresh={overviewQuery.refetch}>
          <Entrance>
            <View className="flex-row gap-3">
              <Shortcut
                icon="add"
                label={t("members.manage.openGame")}
                onPress={() => router.push(`/${club.id}/open-game`)}
              />
              <Shortcut
                icon="qr-code-outline"
                label={t("clubs.invite.title")}
                onPress={inviteSheet.open}
              />
            </View>
          </Entrance>
          <ManageLinks overview={overviewQuery.data} />
        </ScrollBody>
        <InviteSheet {...inviteSheet.props} />
      </Screen>
    </ManagerGuard>
  );
}

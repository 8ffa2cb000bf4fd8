import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { Schemas } from "@/api/types";
import { AwardBadge } from "@/awards";
import { MessageButton } from "@/chat";
import {
  Avatar,
  Badge,
  Button,
  CardsSkeleton,
  Header,
  ListCard,
  ListRow,
  QueryContent,
  Screen,
  ScrollBody,
  Text,
} from "@/components/ui";
import { formatLevel, joinWithDots } from "@/lib/text";
import { BlockMemberRow } from "@/moderation";
import { useAccount, useClub, useDates } from "@/session";
import { usePlayerProfile } from "../hooks";
import { PairRecordSection, ProfileOverview, RecentResultSection } from "./ProfileSections";

type Profile = Schemas["PlayerProfile"];

function Identity({ profile }: { profile: Profile }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useDates();
  const award = profile.latestAward;
  return (
    <View className="flex-row items-center gap-3">
      <View className="rounded-full border-[3px] border-accent">
        <Avatar player={profile} size={70} />
      </View>
      <View className="flex-1 gap-1.5">
        <Text role="heading" variant="title" color="onHeader" numberOfLines={2}>
          {profile.name}
        </Text>
        <View className="flex-row flex-wrap gap-1.5">
          {profile.isActiveMember ? (
            <Badge label={t("common.level", { level: formatLevel(profile.level) })} tone="accent" />
          ) : (
            <Badge label={t("players.formerMember")} tone="header" />
          )}
          {award && (
            <AwardBadge
              category={award.category}
              tone="header"
              label={joinWithDots(
                t(`awards.categories.${award.category}`),
                formatDate(award.month, { month: "short" }),
              )}
            />
          )}
        </View>
      </View>
    </View>
  );
}

export function PlayerScreen({ userId }: { userId: string }): ReactNode {
  const { t } = useTranslation();
  const club = useClub();
  const isViewer = useAccount().user.id === userId;
  const query = usePlayerProfile(userId);
  const canContact = !isViewer && !!query.data?.isActiveMember;
  return (
    <Screen
      header={
        <Header
          isOverlapped={!!query.data}
          actions={canContact && <MessageButton userId={userId} />}
        >
          {query.data && <Identity profile={query.data} />}
        </Header>
      }
      footer={
        canContact && (
          <Button
            label={t("players.proposeMatch")}
            icon="tennisball-outline"
            onPress={() => router.push(`/${club.id}/propose/${userId}`)}
          />
        )
      }
    >
      <ScrollBody onRefresh={query.refetch}>
        {/* Starts at the header's edge and scrolls over it, so no text lands on the gradient. */}
        <View className="absolute inset-x-0 bottom-0 top-12 bg-background" />
        <QueryContent query={query} skeleton={<CardsSkeleton />}>
          {(profile) => (
            <>
              <ProfileOverview profile={profile} />
              <PairRecordSection profile={profile} relation="opponent" />
              <PairRecordSection profile={profile} relation="partner" />
              <RecentResultSection profile={profile} />
              {profile.isActiveMember && (
                <ListCard>
                  <ListRow
                    icon="albums-outline"
                    title={t("players.cardCollection")}
                    onPress={() => router.push(`/${club.id}/collection/${userId}`)}
                  />
                  {canContact && <BlockMemberRow userId={userId} name={profile.name} />}
                </ListCard>
              )}
            </>
          )}
        </QueryContent>
      </ScrollBody>
    </Screen>
  );
}

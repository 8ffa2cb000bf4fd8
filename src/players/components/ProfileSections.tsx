import { router, type Href } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { Schemas } from "@/api/types";
import { Button, Card, EmptyState, Entrance, ListCard, Section, Text } from "@/components/ui";
import { isolateLeftToRight, joinWithDots } from "@/lib/text";
import { useAccount, useClub } from "@/session";
import { PairRecordRow } from "./PairRecordRow";
import { PlayerResultRow } from "./PlayerResultRow";
import { RatingCard } from "./RatingCard";

const NO_VALUE = "–";

type Props = { profile: Schemas["PlayerProfile"] };

function StatisticsCard({ profile }: Props): ReactNode {
  const { t } = useTranslation();
  const { rank, winRate, longestWinStreak, winCount, lossCount } = profile;
  const statistics = [
    { label: t("players.rank"), value: rank === null ? NO_VALUE : `#${rank}` },
    {
      label: t("players.winRate"),
      value: winRate === null ? NO_VALUE : `${Math.round(winRate * 100)}%`,
    },
    { label: t("players.bestStreak"), value: String(longestWinStreak) },
    { label: t("players.gameCount"), value: String(winCount + lossCount) },
  ];
  return (
    <Card className="flex-row justify-around gap-2">
      {statistics.map(({ label, value }) => (
        <View key={label} accessible className="shrink">
          <Text variant="title" align="center" isNumeric maxFontSizeMultiplier={1.1}>
            {isolateLeftToRight(value)}
          </Text>
          <Text variant="caption" color="muted" align="center">
            {label}
          </Text>
        </View>
      ))}
    </Card>
  );
}

/** The headline figures and the rating chart. */
export function ProfileOverview({ profile }: Props): ReactNode {
  const { t } = useTranslation();
  const club = useClub();
  const isViewer = useAccount().user.id === profile.userId;
  if (profile.ratingHistory.length === 0) {
    return (
      <EmptyState
        icon="stats-chart-outline"
        title={t("players.unratedTitle")}
        message={t(isViewer ? "players.unratedViewerMessage" : "players.unratedMessage")}
        action={
          isViewer
            ? { label: t("players.findGame"), onPress: () => router.dismissTo(`/${club.id}`) }
            : undefined
        }
      />
    );
  }
  return (
    <>
      <StatisticsCard profile={profile} />
      <Entrance>
        <RatingCard profile={profile} />
      </Entrance>
    </>
  );
}

type ListSectionProps = { label: string; hasMore: boolean; listPath: Href; children: ReactNode[] };

function ListSection({ label, hasMore, listPath, children }: ListSectionProps): ReactNode {
  const { t } = useTranslation();
  if (children.length === 0) {
    return null;
  }
  return (
    <Section label={label}>
      <ListCard>
        {children}
        {hasMore && (
          <Button
            label={t("common.seeAll")}
            accessibilityLabel={joinWithDots(t("common.seeAll"), label)}
            variant="ghost"
            size="small"
            onPress={() => router.push(listPath)}
          />
        )}
      </ListCard>
    </Section>
  );
}

export function PairRecordSection({
  profile,
  relation,
}: Props & { relation: Schemas["Relation"] }): ReactNode {
  const { t } = useTranslation();
  const club = useClub();
  const { items, nextCursor } = relation === "partner" ? profile.partners : profile.opponents;
  return (
    <ListSection
      label={t(`players.records.${relation}`)}
      hasMore={nextCursor !== null}
      listPath={`/${club.id}/player-records/${profile.userId}?relation=${relation}`}
    >
      {items.map((record) => (
        <PairRecordRow
          key={record.userId}
          userId={profile.userId}
          relation={relation}
          record={record}
        />
      ))}
    </ListSection>
  );
}

export function RecentResultSection({ profile }: Props): ReactNode {
  const { t } = useTranslation();
  const club = useClub();
  const { items, nextCursor } = profile.recentResults;
  return (
    <ListSection
      label={t("players.recentResults")}
      hasMore={nextCursor !== null}
      listPath={`/${club.id}/player-results/${profile.userId}`}
    >
      {items.map((result) => (
        <PlayerResultRow key={result.gameId} result={result} />
      ))}
    </ListSection>
  );
}

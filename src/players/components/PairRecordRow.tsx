import clsx from "clsx";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { getPageItems } from "@/api/hooks";
import type { Schemas } from "@/api/types";
import {
  Avatar,
  Button,
  ListCard,
  ListRow,
  QueryContent,
  RowsSkeleton,
  Sheet,
  Text,
  Touchable,
  useSheet,
} from "@/components/ui";
import { useIsRightToLeft } from "@/i18n/language";
import { getFirstName, isolateLeftToRight } from "@/lib/text";
import { useClub } from "@/session";
import { usePlayerResults } from "../hooks";
import { PlayerResultRow } from "./PlayerResultRow";

const MAX_SKELETON_ROW_COUNT = 6;

type Props = { userId: string; relation: Schemas["Relation"]; record: Schemas["PairRecord"] };

function PairResults({
  userId,
  relation,
  record,
  onClose,
}: Props & { onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const club = useClub();
  const query = usePlayerResults(userId, { relation, otherUserId: record.userId });
  const { winCount, lossCount } = record;

  function openProfile(): void {
    onClose();
    router.push(`/${club.id}/player/${record.userId}`);
  }

  return (
    <>
      <ListCard>
        <ListRow
          title={record.name}
          subtitle={t("players.viewProfile")}
          start={<Avatar player={record} />}
          onPress={openProfile}
        />
      </ListCard>
      <QueryContent
        query={query}
        skeleton={
          <RowsSkeleton rowCount={Math.min(winCount + lossCount, MAX_SKELETON_ROW_COUNT)} />
        }
      >
        {(data) => (
          <ListCard>
            {getPageItems(data).map((result) => (
              <PlayerResultRow key={result.gameId} result={result} onBeforeOpen={onClose} />
            ))}
          </ListCard>
        )}
      </QueryContent>
      {query.hasNextPage && (
        <Button
          label={t("common.showMore")}
          variant="secondary"
          size="small"
          isLoading={query.isFetchingNextPage}
          onPress={query.fetchNextPage}
        />
      )}
    </>
  );
}

/** Wins and losses against one opponent or with one partner. Opens the games behind them. */
export function PairRecordRow(props: Props): ReactNode {
  const { relation, record } = props;
  const { t } = useTranslation();
  const sheet = useSheet();
  const { name, winCount, lossCount } = record;
  // The bar keeps the order of the numbers beside it: wins, then losses.
  const leftToRightClass = useIsRightToLeft() ? "flex-row-reverse" : "flex-row";
  const titleKey = relation === "partner" ? "players.gamesWith" : "players.gamesAgainst";
  return (
    <>
      <Touchable
        aria-label={t("players.recordLabel", { name, winCount, lossCount })}
        onPress={sheet.open}
        className="min-h-14 flex-row items-center gap-2 px-4 py-2.5"
      >
        <Avatar player={record} size={36} />
        <Text variant="small" weight="semibold" numberOfLines={2} className="flex-1">
          {name}
        </Text>
        <View className={clsx("h-1.5 w-1/5 gap-0.5", leftToRightClass)}>
          {winCount > 0 && <View className="rounded-full bg-winFill" style={{ flex: winCount }} />}
          {lossCount > 0 && (
            <View className="rounded-full bg-lossFill" style={{ flex: lossCount }} />
          )}
        </View>
        <Text variant="small" weight="bold" align="end" isNumeric className="min-w-9">
          {isolateLeftToRight(`${winCount}–${lossCount}`)}
        </Text>
      </Touchable>
      <Sheet {...sheet.props} title={t(titleKey, { name: getFirstName(name) })}>
        <PairResults {...props} onClose={sheet.close} />
      </Sheet>
    </>
  );
}

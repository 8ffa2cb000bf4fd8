import { router, useLocalSearchParams } from "expo-router";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions } from "react-native";
import { getPageItems } from "@/api/hooks";
import { AwardList } from "@/awards";
import { ShareSheet } from "@/components/ShareSheet";
import {
  IconButton,
  Screen,
  SearchField,
  SegmentedControl,
  TabHeader,
  useSheet,
} from "@/components/ui";
import { PredictionTable } from "@/predictions";
import { useClub } from "@/session";
import { useRanking } from "../hooks";
import { formatRankingShareText } from "../shareText";
import { Podium } from "./Podium";
import { RatingTable } from "./RatingTable";

const SEGMENTS = ["rating", "predictions", "awards"] as const;
type Segment = (typeof SEGMENTS)[number];

/** On a shorter screen the podium would leave too little room for the table. */
const MIN_PODIUM_SCREEN_HEIGHT = 700;

type HeaderProps = { segment: Segment; actions?: ReactNode; children?: ReactNode };

function RankingHeader({ segment, actions, children }: HeaderProps): ReactNode {
  const { t } = useTranslation();
  return (
    <TabHeader title={t("tabs.ranking")} actions={actions}>
      <SegmentedControl
        surface="header"
        options={SEGMENTS.map((value) => ({ value, label: t(`ranking.segments.${value}`) }))}
        value={segment}
        onChange={(value) => router.setParams({ segment: value })}
      />
      {children}
    </TabHeader>
  );
}

function RatingSegment(): ReactNode {
  const { t } = useTranslation();
  const club = useClub();
  const shareSheet = useSheet();
  /** Null while the search field is closed. */
  const [search, setSearch] = useState<string | null>(null);
  const ratedRows = getPageItems(useRanking("").data).filter(({ rank }) => rank !== null);
  const hasRoomForPodium = useWindowDimensions().height >= MIN_PODIUM_SCREEN_HEIGHT;
  const isSearching = search !== null;
  const actions = (
    <>
      <IconButton
        icon={isSearching ? "close" : "search-outline"}
        label={t(isSearching ? "ranking.closeSearch" : "ranking.search")}
        onPress={() => setSearch(isSearching ? null : "")}
      />
      <IconButton icon="share-outline" label={t("common.share")} onPress={shareSheet.open} />
    </>
  );
  return (
    <Screen
      header={
        <RankingHeader segment="rating" actions={actions}>
          {isSearching && (
            <SearchField
              surface="header"
              autoFocus
              label={t("ranking.search")}
              value={search}
              onChange={setSearch}
            />
          )}
          {!isSearching && hasRoomForPodium && ratedRows.length > 0 && <Podium rows={ratedRows} />}
        </RankingHeader>
      }
    >
      <RatingTable search={search ?? ""} />
      <ShareSheet
        {...shareSheet.props}
        text={formatRankingShareText(t, club.name, ratedRows)}
        path={`/${club.id}/ranking`}
      />
    </Screen>
  );
}

export function RankingScreen(): ReactNode {
  const { segment } = useLocalSearchParams<{ segment?: string }>();
  if (segment === "predictions") {
    return <PredictionTable header={<RankingHeader segment={segment} />} />;
  }
  if (segment === "awards") {
    return <AwardList header={<RankingHeader segment={segment} />} />;
  }
  return <RatingSegment />;
}

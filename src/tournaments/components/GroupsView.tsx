import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { Schemas } from "@/api/types";
import { Icon, Text, Touchable } from "@/components/ui";
import { isolateLeftToRight } from "@/lib/text";
import { useAccount } from "@/session";
import { formatGroupLetter } from "../labels";
import { hasPlayer, isPending } from "../matches";
import type { MatchViewProps } from "../types";
import { MatchCard } from "./MatchCard";
import { StandingsTable, type Column } from "./StandingsTable";

type Group = Schemas["TournamentGroup"];

const COLUMNS: Column<Group["standings"][number]>[] = [
  { name: "played", width: 28, getText: (row) => row.playedCount },
  { name: "wins", width: 28, isPrimary: true, getText: (row) => row.winCount },
  {
    name: "sets",
    width: 44,
    getText: (row) => isolateLeftToRight(`${row.setsWon}-${row.setsLost}`),
  },
  {
    name: "games",
    width: 52,
    getText: (row) => isolateLeftToRight(`${row.gamesWon}-${row.gamesLost}`),
  },
];

function GroupTable({
  tournament,
  group,
  onPressMatch,
}: MatchViewProps & { group: Group }): ReactNode {
  const { t } = useTranslation();
  const viewerId = useAccount().user.id;
  const matches = tournament.matches.filter(({ groupIndex }) => groupIndex === group.groupIndex);
  const [isExpanded, setIsExpanded] = useState(
    matches.some((match) => isPending(match) && hasPlayer(match, viewerId)),
  );
  const played = matches.filter(({ status }) => status === "finished").length;
  const footer = (
    <View>
      <Touchable
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        className="min-h-12 flex-row items-center gap-2 px-4"
      >
        <Text variant="small" weight="semibold" color="link" className="flex-1">
          {t("tournaments.progress", { played, total: matches.length })}
        </Text>
        <Icon name={isExpanded ? "chevron-up" : "chevron-down"} size={18} color="link" />
      </Touchable>
      {isExpanded && (
        <View className="gap-2 px-3 pb-3">
          {matches.map((match) => (
            <MatchCard
              key={match.id}
              tournament={tournament}
              match={match}
              onPress={onPressMatch}
            />
          ))}
        </View>
      )}
    </View>
  );
  return (
    <StandingsTable
      tournament={tournament}
      title={t("tournaments.groups.name", { letter: formatGroupLetter(group.groupIndex) })}
      columns={COLUMNS}
      rows={group.standings}
      isMarked={(row) => row.isQualifying}
      markLabel={t("tournaments.groups.qualifying")}
      footer={footer}
    />
  );
}

export function GroupsView(props: MatchViewProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      {props.tournament.groups.map((group) => (
        <GroupTable key={group.groupIndex} {...props} group={group} />
      ))}
      <View className="flex-row gap-2 px-1">
        <View className="mt-0.5 h-3.5 w-3.5 rounded bg-accent" />
        <Text variant="caption" color="muted" className="flex-1">
          {t("tournaments.groups.legend")}
        </Text>
      </View>
    </>
  );
}

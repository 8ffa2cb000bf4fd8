import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button, Screen, ScrollBody, SegmentedControl } from "@/components/ui";
import { useDraw, useTournament } from "../hooks";
import { isPending } from "../matches";
import { hasPairEntrants, isRotationType, type Tournament } from "../types";
import { useMatchActions } from "../useMatchActions";
import { BracketView } from "./BracketView";
import { DraftView } from "./DraftView";
import { EntrantList } from "./EntrantList";
import { GroupsView } from "./GroupsView";
import { Highlights } from "./Highlights";
import { LoadingScreen } from "./LoadingScreen";
import { MoveSheet } from "./MoveSheet";
import { PointsSheet } from "./PointsSheet";
import { PointTableView } from "./PointTableView";
import { RoundsView } from "./RoundsView";
import { ScheduleView } from "./ScheduleView";
import { TournamentHeader } from "./TournamentHeader";

type Tab = "bracket" | "groups" | "rounds" | "table" | "schedule" | "players" | "pairs";
type Props = { tournament: Tournament; onRefresh(): Promise<unknown> };

function listTabs(tournament: Tournament): Tab[] {
  if (isRotationType(tournament.type)) {
    return ["rounds", "table", "schedule"];
  }
  if (tournament.type === "groups") {
    return ["groups", "bracket", "schedule"];
  }
  return ["bracket", "schedule", hasPairEntrants(tournament) ? "pairs" : "players"];
}

/** The tab of the stage that is being played, or of the outcome. */
function getInitialTab({ type, status, matches }: Tournament): Tab {
  if (isRotationType(type)) {
    return status === "finished" ? "table" : "rounds";
  }
  return matches.some((match) => match.stage === "group" && isPending(match))
    ? "groups"
    : "bracket";
}

function DraftScreen({ tournament, onRefresh }: Props): ReactNode {
  const { t } = useTranslation();
  const draw = useDraw(tournament);
  return (
    <Screen
      header={<TournamentHeader tournament={tournament} />}
      footer={
        tournament.allowedActions.includes("draw") && (
          <Button
            label={t("tournaments.draw")}
            icon="shuffle"
            requiresConnection
            isLoading={draw.isPending}
            onPress={draw.mutate}
          />
        )
      }
    >
      <ScrollBody onRefresh={onRefresh}>
        <DraftView tournament={tournament} />
      </ScrollBody>
    </Screen>
  );
}

function DrawnScreen({ tournament, onRefresh }: Props): ReactNode {
  const { t } = useTranslation();
  const [tab, setTab] = useState(getInitialTab(tournament));
  const { openMatch, openMoveSheet, getSheetProps } = useMatchActions(tournament);
  const viewProps = { tournament, onPressMatch: openMatch };
  const views: Record<Tab, ReactNode> = {
    bracket: <BracketView {...viewProps} />,
    groups: <GroupsView {...viewProps} />,
    rounds: <RoundsView {...viewProps} />,
    table: <PointTableView tournament={tournament} />,
    schedule: <ScheduleView {...viewProps} onMoveMatch={openMoveSheet} />,
    players: <EntrantList tournament={tournament} />,
    pairs: <EntrantList tournament={tournament} />,
  };
  const tabs = listTabs(tournament).map((value) => ({
    value,
    label: t(`tournaments.tabs.${value}`),
  }));
  return (
    <Screen
      header={
        <TournamentHeader tournament={tournament}>
          <SegmentedControl surface="header" options={tabs} value={tab} onChange={setTab} />
        </TournamentHeader>
      }
    >
      <ScrollBody key={tab} onRefresh={onRefresh}>
        <Highlights {...viewProps} />
        {views[tab]}
      </ScrollBody>
      <PointsSheet {...getSheetProps("points")} />
      <MoveSheet {...getSheetProps("move")} />
    </Screen>
  );
}

export function TournamentScreen({ tournamentId }: { tournamentId: string }): ReactNode {
  const { t } = useTranslation();
  const query = useTournament(tournamentId);
  const tournament = query.data;
  if (!tournament) {
    return <LoadingScreen title={t("tournaments.screenTitle")} query={query} />;
  }
  if (tournament.matches.length === 0) {
    return <DraftScreen tournament={tournament} onRefresh={query.refetch} />;
  }
  return (
    <DrawnScreen key={tournament.drawNumber} tournament={tournament} onRefresh={query.refetch} />
  );
}

import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { Schemas } from "@/api/types";
import { Text } from "@/components/ui";
import { useLocale } from "@/i18n/language";
import type { Tournament } from "../types";
import { StandingsTable, type Column } from "./StandingsTable";

const PODIUM_SIZE = 3;

export function PointTableView({ tournament }: { tournament: Tournament }): ReactNode {
  const { t } = useTranslation();
  const locale = useLocale();
  if (!tournament.pointTable) {
    return null;
  }
  const { standings, isRankedByAverage } = tournament.pointTable;
  const averageFormat = new Intl.NumberFormat(locale, {
    minimumFractionDigits: 1,
    maximumFractionDigits: 1,
  });
  const columns: Column<Schemas["PointTable"]["standings"][number]>[] = [
    { name: "played", width: 30, getText: (row) => row.playedCount },
    { name: "wins", width: 30, getText: (row) => row.winCount },
    {
      name: "average",
      width: 46,
      isPrimary: isRankedByAverage,
      getText: (row) => averageFormat.format(row.pointsPerMatch),
    },
    { name: "points", width: 46, isPrimary: !isRankedByAverage, getText: (row) => row.points },
  ];
  return (
    <>
      <StandingsTable
        tournament={tournament}
        title={t("tournaments.tabs.players")}
        columns={columns}
        rows={standings}
        isMarked={(row, rankIndex) => row.playedCount > 0 && rankIndex < PODIUM_SIZE}
      />
      <Text variant="caption" color="muted" className="px-1">
        {isRankedByAverage
          ? t("tournaments.points.averageLegend")
          : t("tournaments.points.totalLegend")}
      </Text>
    </>
  );
}

import clsx from "clsx";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ListCard, Text } from "@/components/ui";
import { joinWithDots } from "@/lib/text";
import { useAccount } from "@/session";
import { formatEntrantName } from "../labels";
import { listPlayers } from "../matches";
import type { Tournament } from "../types";

type Standing = { userIds: string[] };

export type Column<Row> = {
  /** The key of its heading and its spoken name under `tournaments.columns`. */
  name: "played" | "wins" | "sets" | "games" | "points" | "average";
  width: number;
  /** The column that the table is ordered by. */
  isPrimary?: boolean;
  getText(row: Row): string | number;
};

type Props<Row> = {
  tournament: Tournament;
  title: string;
  columns: Column<Row>[];
  rows: Row[];
  isMarked(row: Row, rankIndex: number): boolean;
  /** What a marked rank means, for screen readers. */
  markLabel?: string;
  footer?: ReactNode;
};

export function StandingsTable<Row extends Standing>(props: Props<Row>): ReactNode {
  const { tournament, title, columns, rows, isMarked, markLabel, footer } = props;
  const { t } = useTranslation();
  const viewerId = useAccount().user.id;

  function renderRow(row: Row, rankIndex: number): ReactNode {
    const name = formatEntrantName(listPlayers(tournament, row.userIds));
    const hasMark = isMarked(row, rankIndex);
    const label = joinWithDots(
      `${rankIndex + 1}. ${name}`,
      hasMark && markLabel,
      ...columns.map(
        (column) => `${t(`tournaments.columns.${column.name}.name`)}: ${column.getText(row)}`,
      ),
    );
    return (
      <View
        key={row.userIds.join()}
        accessible
        aria-label={label}
        className={clsx(
          "min-h-12 flex-row items-center pe-2 ps-3",
          row.userIds.includes(viewerId) && "bg-tint",
        )}
      >
        <View
          className={clsx(
            "me-2.5 h-6 min-w-6 items-center justify-center rounded-lg",
            hasMark && "bg-accent",
          )}
        >
          <Text variant="caption" weight="bold" color={hasMark ? "onAccent" : "muted"} isNumeric>
            {rankIndex + 1}
          </Text>
        </View>
        <Text variant="small" weight="medium" numberOfLines={2} className="flex-1">
          {name}
        </Text>
        {columns.map(({ name, width, isPrimary, getText }) => (
          <Text
            key={name}
            variant={isPrimary ? "small" : "caption"}
            weight={isPrimary ? "bold" : "regular"}
            color={isPrimary ? "foreground" : "muted"}
            align="center"
            isNumeric
            maxFontSizeMultiplier={1.15}
            style={{ width }}
          >
            {getText(row)}
          </Text>
        ))}
      </View>
    );
  }

  return (
    <ListCard>
      <View className="min-h-12 flex-row items-center pe-2 ps-4">
        <Text role="heading" variant="heading" className="flex-1">
          {title}
        </Text>
        {columns.map(({ name, width }) => (
          <Text
            key={name}
            aria-hidden
            variant="tiny"
            weight="semibold"
            color="muted"
            align="center"
            numberOfLines={1}
            maxFontSizeMultiplier={1.15}
            style={{ width }}
          >
            {t(`tournaments.columns.${name}.heading`)}
          </Text>
        ))}
      </View>
      {rows.map(renderRow)}
      {footer}
    </ListCard>
  );
}

import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ListCard, ListRow, Section } from "@/components/ui";
import { isolateName, joinWithDots } from "@/lib/text";
import { useDates } from "@/session";
import { formatEntrantCount } from "../labels";
import type { Tournament } from "../types";
import { EntrantList } from "./EntrantList";

/** The settings and entrants of a tournament that has no draw. */
export function DraftView({ tournament }: { tournament: Tournament }): ReactNode {
  const { t } = useTranslation();
  const { formatDayAndTime } = useDates();
  const { groupCount, roundCount, pointsPerMatch } = tournament;
  const drawKind = tournament.isSeeded ? "seeded" : "random";
  return (
    <>
      <ListCard>
        <ListRow
          icon="calendar-outline"
          title={formatDayAndTime(tournament.startsAt)}
          subtitle={t("tournaments.endsAround", { time: formatDayAndTime(tournament.endsAt) })}
        />
        <ListRow
          icon="tennisball-outline"
          title={t("tournaments.matchCount", { count: tournament.matchCount })}
          subtitle={joinWithDots(
            groupCount !== null && t("tournaments.groupCount", { count: groupCount }),
            roundCount !== null && t("tournaments.roundCount", { count: roundCount }),
            pointsPerMatch !== null && t("tournaments.points.total", { total: pointsPerMatch }),
            t("tournaments.minutes", { minutes: tournament.matchDurationMinutes }),
          )}
        />
        <ListRow
          icon="location-outline"
          title={joinWithDots(...tournament.courts.map(({ name }) => isolateName(name)))}
        />
        <ListRow
          icon="shuffle"
          title={t(`tournaments.drawKinds.${drawKind}.name`)}
          subtitle={t(`tournaments.drawKinds.${drawKind}.description`)}
        />
      </ListCard>
      <Section label={formatEntrantCount(t, tournament)}>
        <EntrantList tournament={tournament} />
      </Section>
    </>
  );
}

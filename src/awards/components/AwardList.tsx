import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useApiQuery } from "@/api/hooks";
import { MonthSwitcher } from "@/components/MonthSwitcher";
import { CardsSkeleton, Entrance, QueryContent, Screen, ScrollBody } from "@/components/ui";
import { useClub } from "@/session";
import { AwardCard } from "./AwardCard";

/** The Awards segment of the Ranking tab. */
export function AwardList({ header }: { header: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const club = useClub();
  const [month, setMonth] = useState<string>();
  const query = useApiQuery(
    "awards",
    "/clubs/{clubId}/awards",
    { params: { clubId: club.id }, query: { month } },
    { shouldKeepPreviousData: true },
  );
  return (
    <Screen header={header}>
      <ScrollBody onRefresh={query.refetch}>
        <QueryContent query={query} skeleton={<CardsSkeleton />}>
          {({ period, isFinal, categories }) => (
            <>
              <MonthSwitcher
                period={period}
                caption={t(isFinal ? "awards.finalCaption" : "awards.liveCaption")}
                onChange={setMonth}
              />
              {categories.map((standing, index) => (
                <Entrance key={period.month + standing.category} index={index}>
                  <AwardCard standing={standing} isFinal={isFinal} />
                </Entrance>
              ))}
            </>
          )}
        </QueryContent>
      </ScrollBody>
    </Screen>
  );
}

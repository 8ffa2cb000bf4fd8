import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { getPageItems } from "@/api/hooks";
import type { Schemas } from "@/api/types";
import { EmptyState, Header, PagedList, Screen } from "@/components/ui";
import { usePairRecords, usePlayerResults } from "../hooks";
import { PairRecordRow } from "./PairRecordRow";
import { PlayerResultRow } from "./PlayerResultRow";

function NoResults(): ReactNode {
  const { t } = useTranslation();
  return <EmptyState title={t("players.unratedTitle")} message={t("players.unratedMessage")} />;
}

export function PlayerResultsScreen({ userId }: { userId: string }): ReactNode {
  const { t } = useTranslation();
  const query = usePlayerResults(userId);
  return (
    <Screen header={<Header title={t("players.allResults")} />}>
      <PagedList
        query={query}
        items={getPageItems(query.data)}
        getKey={(result) => result.gameId}
        renderItem={(result) => <PlayerResultRow result={result} />}
        empty={<NoResults />}
      />
    </Screen>
  );
}

export function PairRecordsScreen({
  userId,
  relation,
}: {
  userId: string;
  relation: Schemas["Relation"];
}): ReactNode {
  const { t } = useTranslation();
  const query = usePairRecords(userId, relation);
  return (
    <Screen header={<Header title={t(`players.records.${relation}`)} />}>
      <PagedList
        query={query}
        items={getPageItems(query.data)}
        getKey={(record) => record.userId}
        renderItem={(record) => (
          <PairRecordRow userId={userId} relation={relation} record={record} />
        )}
        empty={<NoResults />}
      />
    </Screen>
  );
}

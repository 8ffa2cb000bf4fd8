import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { getPageItems, useApiPages } from "@/api/hooks";
import type { Schemas } from "@/api/types";
import { CardsSkeleton, EmptyState, Header, PagedList, Screen } from "@/components/ui";
import { MediaViewer } from "@/media";
import { useClub } from "@/session";
import { ReportCard } from "./ReportCard";

export function ReportsScreen(): ReactNode {
  const { t } = useTranslation();
  const { id: clubId } = useClub();
  const query = useApiPages("reports", "/clubs/{clubId}/reports", { params: { clubId } });
  const [viewedReport, setViewedReport] = useState<Schemas["Report"]>();
  return (
    <Screen header={<Header title={t("moderation.reportsTitle")} />}>
      <PagedList
        query={query}
        items={getPageItems(query.data)}
        layout="cards"
        getKey={({ id }) => id}
        renderItem={(report) => (
          <ReportCard report={report} onOpenMedia={() => setViewedReport(report)} />
        )}
        skeleton={<CardsSkeleton cardCount={2} />}
        empty={
          <EmptyState
            icon="shield-checkmark-outline"
            title={t("moderation.noReportsTitle")}
            message={t("moderation.noReportsMessage")}
          />
        }
      />
      <MediaViewer
        media={viewedReport?.media ?? null}
        title={viewedReport?.author.name}
        onClose={() => setViewedReport(undefined)}
      />
    </Screen>
  );
}

import { router } from "expo-router";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { getPageItems, useApiPages } from "@/api/hooks";
import type { Schemas } from "@/api/types";
import {
  Button,
  EmptyState,
  PagedList,
  Screen,
  SectionLabel,
  TabHeader,
  useSheet,
} from "@/components/ui";
import { MediaViewer } from "@/media";
import { useClub, useDates } from "@/session";
import { MomentCard, MomentsSkeleton } from "./MomentCard";
import { MomentMenu } from "./MomentMenu";
import { NewsCarousel } from "./NewsCarousel";

function FeedHeader({ news }: { news: Schemas["Article"][] }): ReactNode {
  const { t } = useTranslation();
  if (news.length === 0) {
    return <SectionLabel label={t("feed.moments")} />;
  }
  return (
    <>
      <SectionLabel label={t("feed.news")} />
      <NewsCarousel articles={news} />
      <SectionLabel label={t("feed.moments")} className="pt-2" />
    </>
  );
}

export function FeedScreen(): ReactNode {
  const { t } = useTranslation();
  const { id: clubId } = useClub();
  const { formatDayAndTime } = useDates();
  const query = useApiPages("feed", "/clubs/{clubId}/feed", { params: { clubId } });
  const menu = useSheet();
  const [menuMoment, setMenuMoment] = useState<Schemas["Moment"]>();
  const [viewedMoment, setViewedMoment] = useState<Schemas["Moment"]>();

  function openMenu(moment: Schemas["Moment"]): void {
    setMenuMoment(moment);
    menu.open();
  }

  function openNewMoment(): void {
    router.push(`/${clubId}/new-moment`);
  }

  return (
    <Screen
      header={
        <TabHeader
          title={t("tabs.feed")}
          actions={
            <Button
              label={t("feed.add")}
              icon="camera"
              variant="accent"
              size="small"
              onPress={openNewMoment}
            />
          }
        />
      }
    >
      <PagedList
        query={query}
        items={getPageItems(query.data)}
        layout="cards"
        getKey={({ id }) => id}
        header={<FeedHeader news={query.data?.pages[0]?.news ?? []} />}
        renderItem={(moment) => (
          <MomentCard
            moment={moment}
            onOpenMedia={() => setViewedMoment(moment)}
            onOpenMenu={() => openMenu(moment)}
          />
        )}
        skeleton={<MomentsSkeleton />}
        empty={
          <EmptyState
            title={t("feed.emptyTitle")}
            message={t("feed.emptyMessage")}
            action={{
              label: t("feed.emptyAction"),
              icon: "camera-outline",
              onPress: openNewMoment,
            }}
          />
        }
      />
      {menuMoment && <MomentMenu {...menu.props} moment={menuMoment} />}
      <MediaViewer
        media={viewedMoment?.media ?? null}
        title={viewedMoment?.uploader.name}
        subtitle={viewedMoment && formatDayAndTime(viewedMoment.createdAt)}
        caption={viewedMoment?.caption}
        onClose={() => setViewedMoment(undefined)}
      />
    </Screen>
  );
}

import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ShareSheet } from "@/components/ShareSheet";
import { Header, IconButton, Text, useSheet } from "@/components/ui";
import { joinWithDots } from "@/lib/text";
import { useDates } from "@/session";
import { formatEntrantName, formatStructure } from "../labels";
import type { Tournament } from "../types";
import { ManagerMenu } from "./ManagerMenu";
import { StatusBadge } from "./StatusBadge";

type Props = { tournament: Tournament; children?: ReactNode };

export function TournamentHeader({ tournament, children }: Props): ReactNode {
  const { t } = useTranslation();
  const shareSheet = useSheet();
  const { id, clubId, name, champions } = tournament;
  const details = joinWithDots(
    formatStructure(t, tournament),
    useDates().formatLongDate(tournament.startsAt),
  );
  const shareText =
    champions.length > 0
      ? t("tournaments.shareChampion", { name, champion: formatEntrantName(champions) })
      : t("tournaments.shareText", { name, details });
  const actions = (
    <>
      <IconButton icon="share-outline" label={t("common.share")} onPress={shareSheet.open} />
      {tournament.allowedActions.length > 0 && <ManagerMenu tournament={tournament} />}
    </>
  );
  return (
    <>
      <Header actions={actions}>
        <View className="-mt-1 gap-0.5">
          <View className="flex-row flex-wrap items-center gap-x-2.5 gap-y-0.5">
            <Text
              role="heading"
              variant="title"
              color="onHeader"
              numberOfLines={2}
              className="shrink"
            >
              {name}
            </Text>
            <StatusBadge status={tournament.status} />
          </View>
          <Text variant="caption" color="onHeaderMuted">
            {details}
          </Text>
        </View>
        {children}
      </Header>
      <ShareSheet {...shareSheet.props} text={shareText} path={`/${clubId}/tournament/${id}`} />
    </>
  );
}

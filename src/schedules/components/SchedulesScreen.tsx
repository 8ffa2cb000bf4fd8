import { router } from "expo-router";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { getPageItems, useApiPages } from "@/api/hooks";
import type { Schemas } from "@/api/types";
import {
  Badge,
  Button,
  Card,
  EmptyState,
  Header,
  Icon,
  PagedList,
  Screen,
  Text,
  Touchable,
} from "@/components/ui";
import { describeGame } from "@/games";
import { useFormatMoney } from "@/ledger";
import { useClub, useDates } from "@/session";
import { getWeekdayDate } from "../weekdays";

function ScheduleCard({ schedule }: { schedule: Schemas["Schedule"] }): ReactNode {
  const { t } = useTranslation();
  const clubId = useClub().id;
  const { formatDate } = useDates();
  const formatMoney = useFormatMoney();
  const weekday = formatDate(getWeekdayDate(schedule.weekday), { weekday: "long" });
  const fee = schedule.feeAmount !== null && formatMoney(schedule.feeAmount);
  const until = formatDate(schedule.until, { day: "numeric", month: "short", year: "numeric" });
  return (
    <Touchable onPress={() => router.push(`/${clubId}/edit-schedule/${schedule.id}`)}>
      <Card className="gap-3">
        <View className="flex-row items-center gap-3">
          <View className="h-11 w-11 items-center justify-center rounded-button bg-accent">
            <Icon name="repeat" size={22} color="onAccent" />
          </View>
          <View className="flex-1">
            <Text variant="heading">{t("games.everyWeek", { weekday, time: schedule.time })}</Text>
            <Text variant="caption" color="muted">
              {describeGame(t, schedule)}
            </Text>
          </View>
          <Icon name="chevron-forward" size={18} color="muted" />
        </View>
        <View className="flex-row flex-wrap gap-1.5">
          <Badge label={t("schedules.upcomingCount", { count: schedule.upcomingGameCount })} />
          {fee && <Badge tone="neutral" label={fee} />}
          <Badge tone="neutral" label={t("schedules.until", { date: until })} />
        </View>
      </Card>
    </Touchable>
  );
}

function renderSchedule(schedule: Schemas["Schedule"]): ReactElement {
  return <ScheduleCard schedule={schedule} />;
}

export function SchedulesScreen(): ReactNode {
  const { t } = useTranslation();
  const clubId = useClub().id;
  const query = useApiPages("schedules", "/clubs/{clubId}/schedules", { params: { clubId } });
  const footer = (
    <Button
      label={t("schedules.add")}
      icon="add"
      onPress={() => router.push(`/${clubId}/open-game?repeat=weekly`)}
    />
  );
  return (
    <Screen header={<Header title={t("games.weeklySchedules")} />} footer={footer}>
      <PagedList
        query={query}
        items={getPageItems(query.data)}
        layout="cards"
        getKey={(schedule) => schedule.id}
        renderItem={renderSchedule}
        empty={
          <EmptyState title={t("schedules.emptyTitle")} message={t("schedules.emptyMessage")} />
        }
      />
    </Screen>
  );
}

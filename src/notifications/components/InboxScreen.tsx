import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { getPageItems, useApiMutation, useApiPages } from "@/api/hooks";
import {
  Button,
  EmptyState,
  Header,
  IconButton,
  PagedList,
  Screen,
  SectionLabel,
} from "@/components/ui";
import { useClub } from "@/session";
import { markNotificationsRead, useOpenNotification, useUnreadCount } from "../hooks";
import { NotificationRow } from "./NotificationRow";

/** The server stops counting at 100. */
const MAX_EXACT_COUNT = 99;

function UnreadSummary({ unreadCount }: { unreadCount: number }): ReactNode {
  const { t } = useTranslation();
  const markAllRead = useApiMutation({
    mutationFn: () => markNotificationsRead(),
    invalidates: ["notifications"],
  });
  const total = unreadCount > MAX_EXACT_COUNT ? `${MAX_EXACT_COUNT}+` : unreadCount;
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-2">
      <SectionLabel label={t("notifications.unreadWithCount", { total })} />
      <Button
        label={t("notifications.markAllRead")}
        icon="checkmark-done"
        variant="secondary"
        size="small"
        requiresConnection
        isLoading={markAllRead.isPending}
        onPress={markAllRead.mutate}
      />
    </View>
  );
}

export function InboxScreen(): ReactNode {
  const { t } = useTranslation();
  const club = useClub();
  const query = useApiPages("notifications", "/me/notifications", {});
  const unreadCount = useUnreadCount();
  const openNotification = useOpenNotification();
  return (
    <Screen
      header={
        <Header
          title={t("notifications.title")}
          actions={
            <IconButton
              icon="options-outline"
              label={t("notifications.settings.title")}
              onPress={() => router.push(`/${club.id}/notification-settings`)}
            />
          }
        />
      }
    >
      <PagedList
        query={query}
        items={getPageItems(query.data)}
        getKey={(notification) => notification.id}
        header={unreadCount > 0 && <UnreadSummary unreadCount={unreadCount} />}
        renderItem={(notification) => (
          <NotificationRow
            notification={notification}
            onPress={() => openNotification(notification.id, notification.link)}
          />
        )}
        empty={
          <EmptyState
            icon="notifications-outline"
            title={t("notifications.emptyTitle")}
            message={t("notifications.emptyMessage")}
          />
        }
      />
    </Screen>
  );
}

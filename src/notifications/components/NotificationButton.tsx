import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { IconButton } from "@/components/ui";
import { useClub } from "@/session";
import { useUnreadCount } from "../hooks";

export function NotificationButton(): ReactNode {
  const { t } = useTranslation();
  const club = useClub();
  const unreadCount = useUnreadCount();
  return (
    <IconButton
      icon="notifications-outline"
      label={
        unreadCount > 0
          ? t("notifications.buttonUnread", { total: unreadCount })
          : t("notifications.title")
      }
      badgeCount={unreadCount}
      onPress={() => router.push(`/${club.id}/notifications`)}
    />
  );
}

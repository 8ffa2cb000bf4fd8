import * as Notifications from "expo-notifications";
import { t } from "i18next";
import type { PushPayload, PushService } from "./types";

let openConversationId: string | null = null;

function getPayload(notification: Notifications.Notification): PushPayload {
  return notification.request.content.data as PushPayload;
}

Notifications.setNotificationHandler({
  async handleNotification(notification) {
    const { conversationId } = getPayload(notification);
    const isVisible = !conversationId || conversationId !== openConversationId;
    return {
      shouldShowBanner: isVisible,
      shouldShowList: isVisible,
      shouldPlaySound: isVisible,
      shouldSetBadge: false,
    };
  },
});

/** Android 13 shows the permission prompt only after a channel exists. iOS ignores channels. */
async function createChannels(): Promise<void> {
  const importance = Notifications.AndroidImportance.HIGH;
  await Notifications.setNotificationChannelAsync("club", { name: t("push.club"), importance });
  await Notifications.setNotificationChannelAsync("chat", { name: t("push.chat"), importance });
}

export const pushService: PushService = {
  async registerDevice() {
    await createChannels();
    // On Android even a request that cannot prompt pauses and resumes the app.
    const status = await Notifications.getPermissionsAsync();
    const shouldAsk = !status.granted && status.canAskAgain;
    const { granted } = shouldAsk ? await Notifications.requestPermissionsAsync() : status;
    if (!granted) {
      return null;
    }
    const { type, data } = await Notifications.getDevicePushTokenAsync();
    return `${type}:${data}`;
  },
  onOpen(handler) {
    function handleResponse(response: Notifications.NotificationResponse | null): void {
      if (response) {
        Notifications.clearLastNotificationResponse();
        handler(getPayload(response.notification));
      }
    }
    handleResponse(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },
  async clearNotifications(conversationId) {
    for (const notification of await Notifications.getPresentedNotificationsAsync()) {
      if (getPayload(notification).conversationId === conversationId) {
        await Notifications.dismissNotificationAsync(notification.request.identifier);
      }
    }
  },
  setOpenConversation(conversationId) {
    openConversationId = conversationId;
  },
};

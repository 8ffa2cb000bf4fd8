import { router, type Href } from "expo-router";
import { requestApi } from "@/api/client";
import { useApiMutation, useApiQuery } from "@/api/hooks";
import { createStore } from "@/lib/store";
import { useServices } from "@/services/context";

export function useUnreadCount(): number {
  const query = useApiQuery("notifications", "/me/notifications/unread-count", {});
  return query.data?.unreadCount ?? 0;
}

/** Without `ids`, marks the whole inbox. */
export function markNotificationsRead(ids?: string[]): Promise<void> {
  return requestApi("post", "/me/notifications/read", { body: { ids } });
}

/** Returns a function that opens a notification's screen and marks it as read. */
export function useOpenNotification(): (notificationId: string, link: string) => void {
  const { mutate: markRead } = useApiMutation({
    mutationFn: (notificationId: string) => markNotificationsRead([notificationId]),
    invalidates: ["notifications"],
    // Offline, the screen still opens and the notification stays unread.
    onError: null,
  });
  return (notificationId, link) => {
    router.navigate(link as Href);
    markRead(notificationId);
  };
}

export const isPushDeniedStore = createStore(false);

/** Returns a function that stores this phone's push token, and resolves to whether it has one. */
export function useRegisterDevice(): () => Promise<boolean> {
  const { push } = useServices();
  return async () => {
    const pushToken = await push.registerDevice();
    isPushDeniedStore.setValue(pushToken === null);
    if (pushToken !== null) {
      await requestApi("put", "/me/session/push-token", { body: { pushToken } });
    }
    return pushToken !== null;
  };
}

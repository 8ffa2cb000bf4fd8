import { usePathname } from "expo-router";
import { useEffect, useEffectEvent } from "react";
import { useApiMutation, useIsOnline } from "@/api/hooks";
import { useServices } from "@/services/context";
import { useAccount } from "@/session";
import { isPushDeniedStore, useOpenNotification, useRegisterDevice } from "../hooks";

/** The permission prompt waits for the first join request or club, when its purpose is evident. */
function useAutomaticRegistration(): void {
  const { clubs, joinRequests } = useAccount();
  const isOnline = useIsOnline();
  const hasClub = clubs.length + joinRequests.length > 0;
  // After a failure the inbox still works, and the next connection or launch tries again.
  const { mutate: registerDevice } = useApiMutation({
    mutationFn: useRegisterDevice(),
    onError: null,
  });
  useEffect(() => {
    if (hasClub && isOnline && !isPushDeniedStore.getValue()) {
      registerDevice();
    }
  }, [hasClub, isOnline, registerDevice]);
}

function usePushTapHandling(): void {
  const { push } = useServices();
  const openNotification = useEffectEvent(useOpenNotification());
  // At launch, the redirect from "/" to the club would replace the screen that a tap opened.
  const hasLeftLaunchRoute = usePathname() !== "/";
  useEffect(() => {
    if (hasLeftLaunchRoute) {
      return push.onOpen(({ notificationId, link }) => openNotification(notificationId, link));
    }
  }, [hasLeftLaunchRoute, push]);
}

/** Registers the phone for push messages and opens the screen of a tapped one. */
export function PushRegistration(): null {
  useAutomaticRegistration();
  usePushTapHandling();
  return null;
}

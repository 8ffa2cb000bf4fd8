import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { requestApi } from "@/api/client";
import { useApiMutation } from "@/api/hooks";
import { useConfirm } from "@/lib/dialogs";
import { useServices } from "@/services/context";
import { endSession } from "@/session";

export function useSignOut(): () => void {
  const { t } = useTranslation();
  const services = useServices();
  const confirm = useConfirm();
  const { mutate } = useApiMutation({
    async mutationFn() {
      const question = { title: t("auth.signOutTitle"), message: t("auth.signOutMessage") };
      if (await confirm({ ...question, confirmLabel: t("auth.signOut"), isDestructive: true })) {
        // The device signs out even when the server is unreachable.
        await requestApi("delete", "/me/session", {}).catch(() => undefined);
        await endSession(services);
      }
    },
  });
  return () => mutate();
}

/** Returns the remaining seconds, and a function that starts over. */
export function useCountdown(totalSeconds: number): [number, () => void] {
  const [remainingSeconds, setRemainingSeconds] = useState(totalSeconds);
  useEffect(() => {
    if (remainingSeconds > 0) {
      const timer = setTimeout(() => setRemainingSeconds(remainingSeconds - 1), 1000);
      return () => clearTimeout(timer);
    }
  }, [remainingSeconds]);
  return [remainingSeconds, () => setRemainingSeconds(totalSeconds)];
}

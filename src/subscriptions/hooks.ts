import { useQuery, type UseMutationResult, type UseQueryResult } from "@tanstack/react-query";
import * as Linking from "expo-linking";
import { useTranslation } from "react-i18next";
import { useApiMutation } from "@/api/hooks";
import { createQueryKey } from "@/api/queryClient";
import type { Schemas } from "@/api/types";
import { useConfirm } from "@/lib/dialogs";
import { copyText } from "@/lib/sharing";
import { showToast } from "@/lib/toast";
import { useServices } from "@/services/context";
import { useAccount } from "@/session";

export function usePlans(): UseQueryResult<Schemas["PlanOffer"][]> {
  const { billing } = useServices();
  return useQuery({
    queryKey: createQueryKey("account", "/plans"),
    queryFn: () => billing.getPlans(),
  });
}

/** Opens the mail app, or copies the address on a phone without one. */
export function useContactSupport(): () => Promise<unknown> {
  const { supportEmail } = useAccount();
  return () => Linking.openURL(`mailto:${supportEmail}`).catch(() => copyText(supportEmail));
}

export function usePurchasePlan(): UseMutationResult<void, Error, Schemas["Plan"]> {
  const { t } = useTranslation();
  const { billing } = useServices();
  const { supportEmail } = useAccount();
  const confirm = useConfirm();
  const contactSupport = useContactSupport();
  return useApiMutation({
    async mutationFn(plan: Schemas["Plan"]) {
      if ((await billing.purchasePlan(plan)) === "started") {
        return;
      }
      const isConfirmed = await confirm({
        title: t("subscriptions.contactTitle"),
        message: t("subscriptions.contactMessage", { email: supportEmail }),
        confirmLabel: t("subscriptions.contactSupport"),
      });
      if (isConfirmed) {
        await contactSupport();
      }
    },
    invalidates: ["account"],
  });
}

export function useRestorePurchase(): UseMutationResult<unknown, Error, void> {
  const { t } = useTranslation();
  const { billing } = useServices();
  return useApiMutation({
    mutationFn: () => billing.restorePurchase(),
    invalidates: ["account"],
    onSuccess: (subscription) =>
      subscription?.active
        ? showToast("success", t("subscriptions.restored"))
        : showToast("error", t("subscriptions.nothingToRestore")),
  });
}

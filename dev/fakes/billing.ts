import { httpClient } from "@/api/client";
import { billingService } from "@/services/billing";
import type { BillingService } from "@/services/types";

/** Activates either plan without payment, and restores the user's earlier plan. */
export const fakeBillingService: BillingService = {
  ...billingService,
  async purchasePlan(plan) {
    await httpClient.put("/dev/subscription", { plan });
    return "started";
  },
  async restorePurchase() {
    const subscription = await billingService.getStatus();
    if (subscription) {
      await fakeBillingService.purchasePlan(subscription.plan);
    }
    return billingService.getStatus();
  },
};

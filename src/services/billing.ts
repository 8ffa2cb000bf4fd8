import * as Linking from "expo-linking";
import { requestApi } from "@/api/client";
import type { Schemas } from "@/api/types";
import type { BillingService } from "./types";

async function getPlans(): Promise<Schemas["PlanOffer"][]> {
  return (await requestApi("get", "/plans", {})).plans;
}

async function getStatus(): Promise<Schemas["Subscription"] | null> {
  return (await requestApi("get", "/me", {})).subscription;
}

/** The operator takes payment outside the app and activates the subscription on the server. */
export const billingService: BillingService = {
  getPlans,
  getStatus,
  restorePurchase: getStatus,
  async purchasePlan(plan) {
    const checkoutUrl = (await getPlans()).find((offer) => offer.plan === plan)?.checkoutUrl;
    if (!checkoutUrl) {
      return "contact_support";
    }
    await Linking.openURL(checkoutUrl);
    return "started";
  },
};

import { registerRootComponent } from "expo";
import Constants from "expo-constants";
import { createElement } from "react";
import { App } from "@/App";
import { billingService } from "@/services/billing";
import { deviceServices } from "@/services/device";
import { pushService } from "@/services/push";
import type { Services } from "@/services/types";

const services: Services = {
  ...deviceServices,
  apiUrl: Constants.expoConfig?.extra?.apiUrl,
  billing: billingService,
  push: pushService,
};

registerRootComponent(() => createElement(App, { services }));

import "@expo/metro-runtime";
import { registerRootComponent } from "expo";
import Constants from "expo-constants";
import type { ReactNode } from "react";
import { Platform } from "react-native";
import { App } from "@/App";
import { deviceServices } from "@/services/device";
import type { Services } from "@/services/types";
import { BrowserFrame, prepareBrowser } from "./browser/BrowserFrame";
import { browserServices } from "./browser/services";
import { fakeBillingService } from "./fakes/billing";
import { fakePushService } from "./fakes/push";
import { DevTools } from "./tools/DevTools";

const apiPort = process.env.EXPO_PUBLIC_API_PORT ?? "4000";
const fakes = { billing: fakeBillingService, push: fakePushService };

function registerPhoneApp(): void {
  const [host] = (Constants.expoConfig?.hostUri ?? "localhost").split(":");
  const services: Services = { ...deviceServices, ...fakes, apiUrl: `http://${host}:${apiPort}` };
  registerRootComponent(function PhoneApp(): ReactNode {
    return (
      <App services={services}>
        <DevTools />
      </App>
    );
  });
}

/** End-to-end tests set `dev.apiUrl` to their own server, and `dev.hideTools` for screenshots. */
function registerBrowserApp(): void {
  prepareBrowser();
  const apiUrl = localStorage.getItem("dev.apiUrl") ?? `http://${location.hostname}:${apiPort}`;
  const services: Services = { ...browserServices, ...fakes, apiUrl };
  registerRootComponent(function BrowserApp(): ReactNode {
    return (
      <BrowserFrame>
        <App services={services}>
          <DevTools isHidden={localStorage.getItem("dev.hideTools") !== null} />
        </App>
      </BrowserFrame>
    );
  });
}

if (Platform.OS === "web") {
  registerBrowserApp();
} else {
  registerPhoneApp();
}

import AsyncStorage from "@react-native-async-storage/async-storage";
import { reloadAppAsync } from "expo";
import * as SecureStore from "expo-secure-store";
import { Alert, I18nManager, Linking, Share } from "react-native";
import { fileService } from "./files";
import { NativeDateTimeInput } from "./NativeDateTimeInput";
import type { Confirmation, DeviceServices } from "./types";

const RELOADED_DIRECTION_KEY = "reloadedDirection";

function requestConfirmation(confirmation: Confirmation): Promise<boolean> {
  const { title, message, confirmLabel, cancelLabel, isDestructive } = confirmation;
  return new Promise((resolve) => {
    Alert.alert(title, message, [
      { text: cancelLabel, style: "cancel", onPress: () => resolve(false) },
      {
        text: confirmLabel,
        style: isDestructive ? "destructive" : "default",
        onPress: () => resolve(true),
      },
    ]);
  });
}

/** A new direction takes effect after a reload. The stored direction prevents a reload loop. */
async function applyDirection(direction: "ltr" | "rtl"): Promise<void> {
  const isRightToLeft = direction === "rtl";
  I18nManager.allowRTL(isRightToLeft);
  I18nManager.forceRTL(isRightToLeft);
  if (I18nManager.isRTL === isRightToLeft) {
    await AsyncStorage.removeItem(RELOADED_DIRECTION_KEY);
  } else if ((await AsyncStorage.getItem(RELOADED_DIRECTION_KEY)) !== direction) {
    await AsyncStorage.setItem(RELOADED_DIRECTION_KEY, direction);
    await reloadAppAsync();
  }
}

export const deviceServices: DeviceServices = {
  secureStorage: {
    getItem: SecureStore.getItemAsync,
    setItem: SecureStore.setItemAsync,
    removeItem: SecureStore.deleteItemAsync,
  },
  files: fileService,
  requestConfirmation,
  async shareText(message) {
    await Share.share({ message });
  },
  openSettings: () => Linking.openSettings(),
  applyDirection,
  DateTimeInput: NativeDateTimeInput,
};

import AsyncStorage from "@react-native-async-storage/async-storage";
import type { Schemas } from "@/api/types";
import { createStore, useStore } from "./store";

const STORAGE_KEY = "preferences";

export type Appearance = "system" | "light" | "dark";

/** Settings of this device, which outlast a restart and a sign-out. */
export type Preferences = {
  /** Unset until the user chooses one: the device's language applies. */
  language?: Schemas["Language"];
  appearance: Appearance;
  lastClubId?: string;
  /** An app path that opens as soon as the user can reach it. */
  pendingLink?: string;
  /** The screen to return to after the reload that a change of direction needs. */
  pathBeforeReload?: string;
};

const preferenceStore = createStore<Preferences>({ appearance: "system" });

export async function loadPreferences(): Promise<Preferences> {
  const storedPreferences = JSON.parse((await AsyncStorage.getItem(STORAGE_KEY)) ?? "{}");
  preferenceStore.setValue({ ...preferenceStore.getValue(), ...storedPreferences });
  return preferenceStore.getValue();
}

export async function updatePreferences(changes: Partial<Preferences>): Promise<void> {
  preferenceStore.setValue({ ...preferenceStore.getValue(), ...changes });
  await AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(preferenceStore.getValue()));
}

export function getPreferences(): Preferences {
  return preferenceStore.getValue();
}

export function usePreferences(): Preferences {
  return useStore(preferenceStore);
}

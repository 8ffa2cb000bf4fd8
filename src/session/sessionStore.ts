import AsyncStorage from "@react-native-async-storage/async-storage";
import { httpClient, requestApi } from "@/api/client";
import { createQueryKey, queryClient } from "@/api/queryClient";
import { updatePreferences } from "@/lib/preferences";
import { createStore } from "@/lib/store";
import type { Services } from "@/services/types";

const SESSION_KEY = "session";
const USER_KEY_PREFIX = "user:";

export type Session = { token: string; userId: string };

export const sessionStore = createStore<Session | null>(null);

function setBearerToken(token: string | undefined): void {
  httpClient.defaults.headers.common.Authorization = token && `Bearer ${token}`;
}

function setSession(session: Session | null): void {
  setBearerToken(session?.token);
  sessionStore.setValue(session);
}

export async function restoreSession({ secureStorage }: Services): Promise<void> {
  setSession(JSON.parse((await secureStorage.getItem(SESSION_KEY)) ?? "null"));
}

export async function startSession({ secureStorage }: Services, session: Session): Promise<void> {
  await secureStorage.setItem(SESSION_KEY, JSON.stringify(session));
  // With the account cached first, the guards go straight from Sign-in to the right screen.
  setBearerToken(session.token);
  await queryClient.prefetchQuery({
    queryKey: createQueryKey("account", "/me"),
    queryFn: () => requestApi("get", "/me", {}),
  });
  setSession(session);
}

/** Removes the token, the cache, the queues and the queued files from this device. */
export async function endSession({ secureStorage, files }: Services): Promise<void> {
  setSession(null);
  queryClient.clear();
  await secureStorage.removeItem(SESSION_KEY);
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(keys.filter((key) => key.startsWith(USER_KEY_PREFIX)));
  await files.deleteAllDurableCopies();
  await updatePreferences({ lastClubId: undefined });
}

function getUserKey(key: string): string {
  return `${USER_KEY_PREFIX}${sessionStore.getValue()?.userId}:${key}`;
}

/** AsyncStorage keyed by the signed-in user. It stores nothing while nobody is signed in. */
export const userStorage = {
  getItem: (key: string): Promise<string | null> => AsyncStorage.getItem(getUserKey(key)),
  removeItem: (key: string): Promise<void> => AsyncStorage.removeItem(getUserKey(key)),
  async setItem(key: string, value: string): Promise<void> {
    if (sessionStore.getValue()) {
      await AsyncStorage.setItem(getUserKey(key), value);
    }
  },
};

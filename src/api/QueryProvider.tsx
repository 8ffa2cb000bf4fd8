import NetInfo from "@react-native-community/netinfo";
import { createAsyncStoragePersister } from "@tanstack/query-async-storage-persister";
import { focusManager, onlineManager } from "@tanstack/react-query";
import { PersistQueryClientProvider } from "@tanstack/react-query-persist-client";
import Constants from "expo-constants";
import type { ReactNode } from "react";
import { AppState } from "react-native";
import { userStorage } from "@/session/sessionStore";
import { CACHE_LIFETIME_MS, queryClient } from "./queryClient";

/** Android cannot read an AsyncStorage value over 2 MB, so long lists are stored in part. */
const MAX_STORED_PAGE_COUNT = 2;

// The default reachability check calls a third party's server.
NetInfo.configure({ reachabilityShouldRun: () => false });
onlineManager.setEventListener((setOnline) =>
  NetInfo.addEventListener(({ isConnected }) => setOnline(isConnected !== false)),
);
focusManager.setEventListener((setFocused) => {
  const subscription = AppState.addEventListener("change", (state) =>
    setFocused(state !== "background"),
  );
  return () => subscription.remove();
});

function limitPages(key: string, value: unknown): unknown {
  const isPageList = (key === "pages" || key === "pageParams") && Array.isArray(value);
  return isPageList ? value.slice(0, MAX_STORED_PAGE_COUNT) : value;
}

const persister = createAsyncStoragePersister({
  storage: userStorage,
  key: "queries",
  serialize: (client) => JSON.stringify(client, limitPages),
});

export function QueryProvider({ children }: { children: ReactNode }): ReactNode {
  return (
    <PersistQueryClientProvider
      client={queryClient}
      // The stored copy can miss the last second before the app closed, however recent it looks.
      onSuccess={() => void queryClient.invalidateQueries()}
      persistOptions={{
        persister,
        maxAge: CACHE_LIFETIME_MS,
        buster: Constants.expoConfig?.version,
        // The default drops a query's data when its latest refetch failed.
        dehydrateOptions: { shouldDehydrateQuery: ({ state }) => state.data !== undefined },
      }}
    >
      {children}
    </PersistQueryClientProvider>
  );
}

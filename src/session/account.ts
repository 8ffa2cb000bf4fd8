import { createContext, useContext, useEffect } from "react";
import { httpClient } from "@/api/client";
import { ApiError } from "@/api/errors";
import { useApiQuery, type ApiQuery } from "@/api/hooks";
import { invalidateTopics } from "@/api/queryClient";
import type { Schemas } from "@/api/types";
import { useStore } from "@/lib/store";
import { useServices } from "@/services/context";
import { endSession, sessionStore } from "./sessionStore";

export function useAccountQuery(): ApiQuery<"/me"> {
  const session = useStore(sessionStore);
  return useApiQuery("account", "/me", {}, { enabled: session !== null });
}

export const AccountContext = createContext<Schemas["Account"] | null>(null);

/** For screens behind the sign-in guard. */
export function useAccount(): Schemas["Account"] {
  const account = useContext(AccountContext);
  if (!account) {
    throw new Error("useAccount requires a loaded account");
  }
  return account;
}

/** Signs out on 401, and reloads the account when a response shows that its access changed. */
export function useAccessErrorHandling(): void {
  const services = useServices();
  useEffect(() => {
    const interceptorId = httpClient.interceptors.response.use(undefined, (error) => {
      const code = error instanceof ApiError ? error.code : undefined;
      if (code === "not_signed_in" && sessionStore.getValue()) {
        void endSession(services);
      } else if (code === "subscription_required" || code === "not_a_member") {
        void invalidateTopics(["account"]);
      }
      return Promise.reject(error);
    });
    return () => httpClient.interceptors.response.eject(interceptorId);
  }, [services]);
}

import { updatePreferences } from "@/lib/preferences";
import { findSharedPath } from "./links";

/** Stores a shared link, so that it survives sign-in, Subscribe, approval and a restart. */
export function rememberLink(url: string | null): void {
  const pendingLink = url && findSharedPath(url);
  if (pendingLink) {
    void updatePreferences({ pendingLink });
  }
}

export function forgetLink(): void {
  void updatePreferences({ pendingLink: undefined });
}

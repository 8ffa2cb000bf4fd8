import { createContext, useContext } from "react";
import type { Schemas } from "@/api/types";

export const ClubContext = createContext<Schemas["JoinedClub"] | null>(null);

/** The club in the route, with the user's role. For screens and sheets under `app/[clubId]`. */
export function useClub(): Schemas["JoinedClub"] {
  const club = useContext(ClubContext);
  if (!club) {
    throw new Error("useClub requires ClubContext");
  }
  return club;
}

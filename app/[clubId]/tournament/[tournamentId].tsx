import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { TournamentScreen } from "@/tournaments";

export default function TournamentRoute(): ReactNode {
  const { tournamentId } = useLocalSearchParams<{ tournamentId: string }>();
  return <TournamentScreen key={tournamentId} tournamentId={tournamentId} />;
}

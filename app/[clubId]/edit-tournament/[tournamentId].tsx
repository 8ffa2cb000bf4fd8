import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { EditTournamentScreen } from "@/tournaments";

export default function EditTournamentRoute(): ReactNode {
  const { tournamentId } = useLocalSearchParams<{ tournamentId: string }>();
  return <EditTournamentScreen tournamentId={tournamentId} />;
}

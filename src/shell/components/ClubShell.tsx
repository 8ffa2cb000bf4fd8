import { BottomSheetModalProvider } from "@gorhom/bottom-sheet";
import { useFocusEffect } from "expo-router";
import { useCallback, type ReactNode } from "react";
import type { Schemas } from "@/api/types";
import { ClubLinkScreen } from "@/join";
import { updatePreferences } from "@/lib/preferences";
import { useAccount } from "@/session";
import { ClubContext } from "@/session/club";
import { ThemeProvider } from "@/theme/ThemeProvider";

type MemberShellProps = { club: Schemas["JoinedClub"]; children: ReactNode };

function MemberShell({ club, children }: MemberShellProps): ReactNode {
  useFocusEffect(
    useCallback(() => {
      void updatePreferences({ lastClubId: club.id, pendingLink: undefined });
    }, [club.id]),
  );
  // Sheets render inside their provider, so this one gives them the club and its theme.
  return (
    <ClubContext value={club}>
      <ThemeProvider brand={club}>
        <BottomSheetModalProvider>{children}</BottomSheetModalProvider>
      </ThemeProvider>
    </ClubContext>
  );
}

/** Shows a club's screens to its members, and the Join screen to everyone else. */
export function ClubShell({
  clubId,
  children,
}: {
  clubId: string;
  children: ReactNode;
}): ReactNode {
  const club = useAccount().clubs.find(({ id }) => id === clubId);
  if (!club) {
    return <ClubLinkScreen clubId={clubId} />;
  }
  return (
    <MemberShell key={club.id} club={club}>
      {children}
    </MemberShell>
  );
}

import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState, Header, Screen, ScrollBody } from "@/components/ui";
import { isolateName } from "@/lib/text";
import { useClub } from "@/session";

/** A player can reach a manager's screen by a link, or be demoted while it is open. */
export function ManagerGuard({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const club = useClub();
  if (club.role === "manager") {
    return children;
  }
  return (
    <Screen header={<Header title={isolateName(club.name)} />}>
      <ScrollBody>
        <EmptyState
          icon="lock-closed-outline"
          title={t("errors.not_allowed")}
          message={t("clubs.managersOnly")}
        />
      </ScrollBody>
    </Screen>
  );
}

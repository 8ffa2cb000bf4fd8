import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { Schemas } from "@/api/types";
import { Button } from "@/components/ui";
import type { GameActions } from "../hooks";

const PRIMARY_ACTIONS = [
  "enter_result",
  "sign_up",
  "join_waitlist",
  "leave_waitlist",
  "withdraw",
] as const;

type PrimaryAction = (typeof PRIMARY_ACTIONS)[number];

export function findPrimaryAction(game: Schemas["Game"]): PrimaryAction | undefined {
  return PRIMARY_ACTIONS.find((action) => game.allowedActions.includes(action));
}

type Props = {
  game: Schemas["Game"];
  actions: GameActions;
  size: "large" | "small";
  /** Replaces "Sign up", for example to add the fee. */
  signUpLabel?: string;
  className?: string;
};

/** The one action that the viewer is most likely to take on the game, if any. */
export function GameActionButton({ game, actions, signUpLabel, ...props }: Props): ReactNode {
  const { t } = useTranslation();
  const buttons: Record<PrimaryAction, { label: string; onPress(): void }> = {
    enter_result: {
      label: t("games.enterResult"),
      onPress: () => router.push(`/${game.clubId}/enter-result/${game.id}`),
    },
    sign_up: { label: signUpLabel ?? t("games.signUp"), onPress: actions.signUp },
    join_waitlist: { label: t("games.joinWaitlist"), onPress: actions.joinWaitlist },
    leave_waitlist: { label: t("games.leaveWaitlist"), onPress: actions.leaveWaitlist },
    withdraw: { label: t("games.withdraw"), onPress: actions.withdraw },
  };
  const action = findPrimaryAction(game);
  if (!action) {
    return null;
  }
  return (
    <Button
      {...buttons[action]}
      {...props}
      variant={action === "sign_up" || action === "enter_result" ? "primary" : "secondary"}
      requiresConnection
      isLoading={actions.isPending}
    />
  );
}

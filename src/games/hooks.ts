import { useTranslation } from "react-i18next";
import { requestApi } from "@/api/client";
import {
  useApiMutation,
  useApiPages,
  useApiQuery,
  type ApiPages,
  type ApiQuery,
} from "@/api/hooks";
import type { Schemas } from "@/api/types";
import { useConfirm } from "@/lib/dialogs";
import { playSuccessHaptic } from "@/lib/haptics";
import { formatLevel } from "@/lib/text";
import { showSuccessToast, showToast } from "@/lib/toast";
import { useAccount, useClub, useDates } from "@/session";
import { formatLevelRange } from "./text";

export const GAME_FILTERS = ["all", "mine", "fits", "past"] as const;
export type GameFilter = (typeof GAME_FILTERS)[number];

/** Without `date`, the upcoming games start today. */
export function useGameList(filter: GameFilter, date?: string): ApiPages<"/clubs/{clubId}/games"> {
  const clubId = useClub().id;
  return useApiPages("games", "/clubs/{clubId}/games", {
    params: { clubId },
    query: { filter, date },
  });
}

export function useGame(gameId: string): ApiQuery<"/games/{gameId}"> {
  return useApiQuery("games", "/games/{gameId}", { params: { gameId } });
}

export type GameActions = {
  signUp(side?: Schemas["Side"]): Promise<void>;
  withdraw(): Promise<void>;
  joinWaitlist(): Promise<void>;
  leaveWaitlist(): void;
  cancelGame(): Promise<void>;
  isPending: boolean;
};

type GameRequest = { gameId: string; send(): Promise<unknown>; successMessage: string };

/** The writes on a game, each with its confirmation and its feedback. */
export function useGameActions(game: Schemas["Game"]): GameActions {
  const { t } = useTranslation();
  const { user } = useAccount();
  const confirm = useConfirm();
  const params = { gameId: game.id };
  const mutation = useApiMutation({
    mutationFn: ({ send }: GameRequest) => send(),
    invalidates: ["games"],
    onSuccess(_, { successMessage }) {
      playSuccessHaptic();
      showSuccessToast(successMessage);
    },
  });

  function sendRequest(send: GameRequest["send"], successMessage: string): void {
    mutation.mutate({ gameId: game.id, send, successMessage });
  }

  async function confirmLevel(confirmLabel: string): Promise<boolean> {
    if (game.isViewerLevelInRange) {
      return true;
    }
    const values = { range: formatLevelRange(t, game), level: formatLevel(user.level) };
    const message = t("games.outsideLevel.message", values);
    return confirm({ title: t("games.outsideLevel.title"), message, confirmLabel });
  }

  async function signUp(side?: Schemas["Side"]): Promise<void> {
    if (await confirmLevel(t("games.signUp"))) {
      sendRequest(
        () => requestApi("post", "/games/{gameId}/signups", { params, body: { side } }),
        t("games.toasts.signedUp"),
      );
    }
  }

  async function joinWaitlist(): Promise<void> {
    if (await confirmLevel(t("games.joinWaitlist"))) {
      sendRequest(
        () => requestApi("post", "/games/{gameId}/waitlist", { params }),
        t("games.toasts.joinedWaitlist"),
      );
    }
  }

  function leaveWaitlist(): void {
    sendRequest(
      () => requestApi("delete", "/games/{gameId}/waitlist/me", { params }),
      t("games.toasts.leftWaitlist"),
    );
  }

  async function withdraw(): Promise<void> {
    const isConfirmed = await confirm({
      title: t("games.withdrawal.title"),
      message: t(`games.withdrawal.${game.waitlistCount > 0 ? "toWaitlist" : "reopens"}`),
      confirmLabel: t("games.withdraw"),
      isDestructive: true,
    });
    if (isConfirmed) {
      sendRequest(
        () => requestApi("delete", "/games/{gameId}/signups/me", { params }),
        t("games.toasts.withdrew"),
      );
    }
  }

  async function cancelGame(): Promise<void> {
    const isConfirmed = await confirm({
      title: t("games.cancellation.title"),
      message: t("games.cancellation.message"),
      confirmLabel: t("games.cancellation.confirm"),
      isDestructive: true,
    });
    if (isConfirmed) {
      sendRequest(
        () => requestApi("post", "/games/{gameId}/cancellation", { params }),
        t("games.toasts.cancelled"),
      );
    }
  }

  // A list recycles its cards, so the pending request may belong to another game.
  const isPending = mutation.isPending && mutation.variables.gameId === game.id;
  return { signUp, withdraw, joinWaitlist, leaveWaitlist, cancelGame, isPending };
}

/** Returns a function that confirms a saved schedule, or names the dates that it skipped. */
export function useScheduleSavedToast(): (schedule: Schemas["SavedSchedule"]) => void {
  const { t } = useTranslation();
  const { formatDay } = useDates();
  return ({ skippedDates, upcomingGameCount }) => {
    if (skippedDates.length > 0) {
      const dates = skippedDates.map(formatDay).join(" · ");
      showToast("error", t("games.toasts.scheduleSkipped", { dates }));
    } else {
      showSuccessToast(t("games.toasts.scheduleSaved", { total: upcomingGameCount }));
    }
  };
}

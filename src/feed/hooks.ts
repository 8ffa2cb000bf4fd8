import { randomUUID } from "expo-crypto";
import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { requestApi } from "@/api/client";
import { useApiMutation } from "@/api/hooks";
import type { Schemas } from "@/api/types";
import { useApiForm, type ApiForm } from "@/api/useApiForm";
import { useConfirm } from "@/lib/dialogs";
import { formatSideNames } from "@/lib/score";
import { showSuccessToast } from "@/lib/toast";
import { uploadMedia, type PickedMedia } from "@/media";
import { useServices } from "@/services/context";
import { useClub } from "@/session";

export type MomentValues = {
  media: PickedMedia | null;
  caption: string;
  game: Schemas["LinkedGame"] | null;
};

/** `uploadProgress` is the uploaded fraction, from 0 to 1. */
export function useMomentForm(
  onPosted: () => void,
): ApiForm<MomentValues> & { uploadProgress: number } {
  const { t } = useTranslation();
  const { id: clubId } = useClub();
  const { files } = useServices();
  const [id] = useState(randomUUID);
  const [uploadProgress, setUploadProgress] = useState(0);
  const lastUploadRef = useRef<{ uri: string; url: string }>(null);

  /** A retry after a refused caption or a lost response does not upload the file again. */
  async function uploadOnce(media: PickedMedia): Promise<string> {
    if (lastUploadRef.current?.uri !== media.uri) {
      setUploadProgress(0);
      const { url } = await uploadMedia(files, media, setUploadProgress);
      lastUploadRef.current = { uri: media.uri, url };
    }
    return lastUploadRef.current.url;
  }

  async function createMoment({ media, caption, game }: MomentValues): Promise<void> {
    if (!media) {
      throw new Error("The form was submitted without media");
    }
    const body = { id, mediaUrl: await uploadOnce(media), caption, gameId: game?.id };
    await requestApi("post", "/clubs/{clubId}/moments", { params: { clubId }, body });
  }

  const momentForm = useApiForm({
    defaultValues: { media: null, caption: "", game: null },
    mutationFn: createMoment,
    invalidates: ["feed"],
    onSuccess() {
      showSuccessToast(t("feed.posted"));
      onPosted();
    },
  });
  return { ...momentForm, uploadProgress };
}

/** Returns a function that asks first, then deletes the moment. */
export function useDeleteMoment(): (momentId: string) => Promise<void> {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const deletion = useApiMutation({
    mutationFn: (momentId: string) =>
      requestApi("delete", "/moments/{momentId}", { params: { momentId } }),
    invalidates: ["feed", "reports"],
    onSuccess: () => showSuccessToast(t("feed.deleted")),
  });
  return async (momentId) => {
    const isConfirmed = await confirm({
      title: t("feed.deleteTitle"),
      message: t("feed.deleteMessage"),
      confirmLabel: t("common.delete"),
      isDestructive: true,
    });
    if (isConfirmed) {
      deletion.mutate(momentId);
    }
  };
}

/** Returns a function that names a game by its sides, or by its court while a side is empty. */
export function useGameTitle(): (game: Schemas["LinkedGame"]) => string {
  const { t } = useTranslation();
  return ({ players, result, courtName }) => {
    // The score is shown with the winner's games first, so the winner is named first.
    const isSideBFirst = result?.winnerSide === "B";
    const first = formatSideNames(players, isSideBFirst ? "B" : "A");
    const second = formatSideNames(players, isSideBFirst ? "A" : "B");
    return first && second ? t("proposals.sides", { first, second }) : courtName;
  };
}

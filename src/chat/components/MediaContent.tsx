import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Touchable } from "@/components/ui";
import { MediaThumbnail, type DisplayMedia } from "@/media";
import { useUploadProgress } from "../queue/ChatQueueProvider";
import { useRoomControls } from "../room/RoomContext";
import type { DisplayedMessage } from "../types";

const THUMBNAIL_WIDTH = 240;

type Props = { message: DisplayedMessage; media: DisplayMedia };

/** A photo or video in a bubble. */
export function MediaContent({ message, media }: Props): ReactNode {
  const { t } = useTranslation();
  const { showMedia, showActions } = useRoomControls();
  const progress = useUploadProgress(message.id);
  return (
    <Touchable
      aria-label={t(`chat.kinds.${media.type}`)}
      onPress={() => showMedia(message)}
      onLongPress={() => showActions(message)}
    >
      <MediaThumbnail media={media} width={THUMBNAIL_WIDTH} progress={progress} />
    </Touchable>
  );
}

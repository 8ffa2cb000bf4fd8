import type { Schemas } from "@/api/types";
import type { DisplayMedia } from "@/media";
import type { LocalFile } from "@/services/types";

export type Conversation = Schemas["Conversation"];
export type Message = Schemas["Message"];
export type MessagePreview = Schemas["MessagePreview"];
export type MessagePage = Schemas["MessagePage"];

/** A photo, video or recording on this device. */
export type Attachment = LocalFile &
  Pick<Schemas["Media"], "type" | "width" | "height" | "durationSec"> & { waveform?: number[] };

export type QueuedMessage = {
  id: string;
  conversationId: string;
  body: string;
  attachment: Attachment | null;
  replyTo: MessagePreview | null;
  /** The club's wall-clock time, shown until the server assigns its own. */
  createdAt: string;
  /** Set once the attachment is uploaded, so that a retry does not upload it again. */
  mediaUrl?: string;
  /** Set when the server refuses the message, which then waits for Retry or Delete. */
  failureReason?: string;
};

export type SendState = "queued" | "failed" | "sent" | "read";

/** A stored or queued message as a bubble shows it. `sendState` is null for other senders. */
export type DisplayedMessage = Omit<Message, "sequence" | "media"> & {
  sequence: number | null;
  media: DisplayMedia | null;
  sendState: SendState | null;
  failureReason?: string;
};

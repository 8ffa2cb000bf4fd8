import { z } from "zod";
import { createPageSchema, pageQuerySchema } from "../../http/pagination.ts";
import {
  clubTimeSchema,
  createTextSchema,
  describeIssue,
  idSchema,
} from "../../http/validation.ts";
import { playerSchema } from "../accounts/schemas.ts";
import { mediaSchema } from "../media/schemas.ts";
import { proposalSchema } from "../proposals/views.ts";
import { CONVERSATION_KINDS, MESSAGE_TYPES } from "./tables.ts";

const MAX_BODY_LENGTH = 4000;
const MAX_WAVEFORM_LENGTH = 64;

export const sequenceSchema = z.int32().min(0);

export const messagePreviewSchema = z
  .object({
    id: z.string(),
    sequence: z.number(),
    sender: playerSchema,
    type: z.enum(MESSAGE_TYPES),
    body: z.string(),
    isDeleted: z.boolean(),
    createdAt: clubTimeSchema,
  })
  .meta({ id: "MessagePreview" });

export const messageSchema = messagePreviewSchema
  .extend({
    conversationId: z.string(),
    media: mediaSchema.nullable(),
    waveform: z.array(z.number()).nullable(),
    proposal: proposalSchema.nullable(),
    replyTo: messagePreviewSchema.nullable(),
    allowedActions: z.array(z.enum(["delete", "report"])),
  })
  .meta({ id: "Message" });

export const conversationSchema = z
  .object({
    id: z.string(),
    kind: z.enum(CONVERSATION_KINDS),
    game: z.object({ id: z.string(), startsAt: clubTimeSchema, courtName: z.string() }).nullable(),
    otherPlayers: z.array(playerSchema).describe("Empty in a club conversation"),
    lastMessage: messagePreviewSchema.nullable(),
    unreadCount: z.number().describe("Stops at 100"),
    lastReadSequence: z.number(),
    readByOthersSequence: z.number().describe("Every other player has read up to this sequence"),
    isMuted: z.boolean(),
  })
  .meta({ id: "Conversation" });

export const conversationPageSchema = createPageSchema(conversationSchema).extend({
  unreadCount: z.number().describe("On the first page, the sum over all unmuted conversations"),
});

export const conversationInputSchema = z.union([
  z.object({ gameId: idSchema }),
  z.object({ userId: idSchema }),
]);

export const SEND_RESTRICTIONS = ["blocked_by_viewer", "recipient_unavailable"] as const;
export type SendRestriction = (typeof SEND_RESTRICTIONS)[number];

export const messageQuerySchema = pageQuerySchema.extend({
  afterRevision: z.coerce.number().pipe(sequenceSchema).optional(),
});

export const messagePageSchema = createPageSchema(messageSchema)
  .extend({
    conversation: conversationSchema,
    revision: z.number().describe("The next request's afterRevision"),
    isDelta: z.boolean().describe("items holds every change after afterRevision, not a page"),
    blockedUserIds: z.array(z.string()),
    sendRestriction: z.enum(SEND_RESTRICTIONS).nullable(),
  })
  .meta({ id: "MessagePage" });

export const messageInputSchema = z
  .object({
    id: idSchema.optional(),
    body: createTextSchema(MAX_BODY_LENGTH, 0).default(""),
    mediaUrl: createTextSchema(1000).optional(),
    waveform: z.array(z.int().min(0).max(100)).max(MAX_WAVEFORM_LENGTH).optional(),
    replyToId: idSchema.optional(),
  })
  .refine(({ body, mediaUrl }) => body !== "" || mediaUrl !== undefined, {
    ...describeIssue("required", "is required without mediaUrl"),
    path: ["body"],
  });

export const readMarkInputSchema = z.object({
  sequence: sequenceSchema,
  isOpen: z.boolean().default(false).describe("Suppresses notifications for one minute"),
});

export const muteInputSchema = z.object({ isMuted: z.boolean() });

export type MessagePreview = z.infer<typeof messagePreviewSchema>;
export type Message = z.infer<typeof messageSchema>;
export type Conversation = z.infer<typeof conversationSchema>;
export type ConversationPage = z.infer<typeof conversationPageSchema>;
export type ConversationInput = z.infer<typeof conversationInputSchema>;
export type MessageQuery = z.infer<typeof messageQuerySchema>;
export type MessagePage = z.infer<typeof messagePageSchema>;
export type MessageInput = z.infer<typeof messageInputSchema>;
export type ReadMarkInput = z.infer<typeof readMarkInputSchema>;

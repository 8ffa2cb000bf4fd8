import { idSchema } from "../../http/validation.ts";
import { defineFrameHandler } from "../../realtime/frame.ts";
import { sendMessage } from "./commands.ts";
import { messageInputSchema } from "./schemas.ts";
import { conversationScope } from "./scope.ts";

/** The frame's `id` becomes the message's id, so a frame can be sent again after a lost ack. */
export const messageFrameHandler = defineFrameHandler({
  type: "message",
  schema: messageInputSchema.safeExtend({ conversationId: idSchema }),
  async handle({ context, token, frame }) {
    const viewer = await conversationScope.authenticateMember(context, token, frame.conversationId);
    const message = await sendMessage(context, viewer, frame.conversationId, frame);
    return { id: message.id, message };
  },
});

import type { z } from "zod";
import type { Context } from "../context.ts";

/**
 * Handles one type of client frame. The returned fields go back in an `ack` frame and a thrown
 * error in an `error` frame, both with the `id` that the client sent.
 */
export type FrameHandler<Frame = unknown> = {
  type: string;
  schema: z.ZodType<Frame>;
  /** Authenticates `token` on every frame, since access can end while the socket is open. */
  handle(input: { context: Context; token: string; frame: Frame }): Promise<object>;
};

export function defineFrameHandler<Frame>(handler: FrameHandler<Frame>): FrameHandler<Frame> {
  return handler;
}

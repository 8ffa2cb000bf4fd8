import { messageFrameHandler } from "../modules/chat/frames.ts";
import type { FrameHandler } from "./frame.ts";

export const frameHandlers: FrameHandler[] = [messageFrameHandler];

import type { FrameHandler } from "./frame.ts";

export const frameHandlers: FrameHandler[] = [];

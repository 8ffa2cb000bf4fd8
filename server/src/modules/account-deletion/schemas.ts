import { z } from "zod";
import { idSchema } from "../../http/validation.ts";
import { playerSchema } from "../accounts/schemas.ts";
import { clubPreviewSchema } from "../clubs/schemas.ts";

const handoverSchema = z
  .object({
    club: clubPreviewSchema,
    candidates: z
      .array(playerSchema)
      .describe("The other active members. Without any, the club is archived"),
  })
  .meta({ id: "ClubHandover" });

export const deletionPreviewSchema = z.object({
  handovers: z.array(handoverSchema).describe("The clubs whose only manager is the caller"),
});

export const deletionInputSchema = z.object({
  successors: z
    .array(z.object({ clubId: idSchema, userId: idSchema }))
    .max(100)
    .default([]),
});

export type ClubHandover = z.infer<typeof handoverSchema>;
export type DeletionInput = z.infer<typeof deletionInputSchema>;

import { z } from "zod";
import { createPageSchema } from "../../http/pagination.ts";
import { clubTimeSchema, createTextSchema, idSchema } from "../../http/validation.ts";
import { playerSchema } from "../accounts/schemas.ts";
import { scoreSchema, sideSchema } from "../games/schemas.ts";
import { mediaSchema } from "../media/schemas.ts";

const MAX_CAPTION_LENGTH = 300;

export const linkedGameSchema = z
  .object({
    id: z.string(),
    startsAt: clubTimeSchema,
    courtName: z.string(),
    players: z.array(z.object({ name: z.string(), side: sideSchema })),
    result: scoreSchema.nullable(),
  })
  .meta({ id: "LinkedGame" });

export const momentSchema = z
  .object({
    id: z.string(),
    uploader: playerSchema,
    media: mediaSchema,
    caption: z.string(),
    game: linkedGameSchema.nullable(),
    createdAt: clubTimeSchema,
    allowedActions: z.array(z.enum(["delete", "report", "block"])),
  })
  .meta({ id: "Moment" });

export const articleSchema = z
  .object({ title: z.string(), source: z.string(), url: z.string(), publishedAt: clubTimeSchema })
  .meta({ id: "Article" });

export const feedPageSchema = createPageSchema(momentSchema).extend({
  news: z.array(articleSchema).meta({ description: "Empty on later pages and when news fails." }),
});

export const momentInputSchema = z.object({
  id: idSchema.optional(),
  mediaUrl: z.string().max(1000),
  gameId: idSchema.nullish(),
  caption: createTextSchema(MAX_CAPTION_LENGTH, 0).optional(),
});

export type LinkedGame = z.infer<typeof linkedGameSchema>;
export type Moment = z.infer<typeof momentSchema>;
export type Article = z.infer<typeof articleSchema>;
export type MomentInput = z.infer<typeof momentInputSchema>;

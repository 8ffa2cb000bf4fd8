import { z } from "zod";
import { MEDIA_TYPES } from "./tables.ts";

export const mediaSchema = z
  .object({
    id: z.string(),
    type: z.enum(MEDIA_TYPES),
    url: z.string(),
    thumbnailUrl: z.string().nullable(),
    width: z.number().nullable(),
    height: z.number().nullable(),
    durationSec: z.number().nullable(),
  })
  .meta({ id: "Media" });

export const signatureQuerySchema = z.object({
  expires: z.coerce.number().int(),
  signature: z.string().max(100),
});

export type Media = z.infer<typeof mediaSchema>;
export type SignatureQuery = z.infer<typeof signatureQuerySchema>;

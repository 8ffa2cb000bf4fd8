import { z } from "zod";
import {
  createTextSchema,
  createTypedValueSchema,
  idSchema,
  levelSchema,
} from "../../http/validation.ts";
import { LANGUAGES } from "../../i18n/languages.ts";

export const languageSchema = z.enum(LANGUAGES).meta({ id: "Language" });

export const userSchema = z
  .object({
    id: z.string(),
    identifier: z.string(),
    name: z.string(),
    photoUrl: z.string().nullable(),
    birthDate: z.string().nullable(),
    level: z.number(),
    language: languageSchema,
    hasProfile: z.boolean(),
  })
  .meta({ id: "User" });

/** A user as other members see them. */
export const playerSchema = z
  .object({
    userId: z.string(),
    name: z.string(),
    photoUrl: z.string().nullable(),
    level: z.number(),
  })
  .meta({ id: "Player" });

export const codeRequestSchema = z.object({
  identifier: createTypedValueSchema(254),
  region: z.string().max(3).toUpperCase().optional(),
  language: languageSchema.default("en"),
});

export const codeVerificationSchema = codeRequestSchema.extend({
  code: createTypedValueSchema(20).overwrite((code) => code.replace(/[\s-]/g, "")),
});

export const sessionSchema = z.object({ token: z.string(), user: userSchema });

export const profileInputSchema = z.object({
  name: createTextSchema(60),
  birthDate: z.string().min(1).pipe(z.iso.date()),
  level: levelSchema,
  language: languageSchema,
  photoMediaId: idSchema.nullable().optional().describe("Omit to keep the photo; null removes it"),
});

export type User = z.infer<typeof userSchema>;
export type Player = z.infer<typeof playerSchema>;
export type CodeRequest = z.infer<typeof codeRequestSchema>;
export type CodeVerification = z.infer<typeof codeVerificationSchema>;
export type Session = z.infer<typeof sessionSchema>;
export type ProfileInput = z.infer<typeof profileInputSchema>;

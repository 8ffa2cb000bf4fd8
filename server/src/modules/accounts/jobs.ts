import { randomInt } from "node:crypto";
import { addMinutes } from "date-fns";
import { z } from "zod";
import type { Context } from "../../context.ts";
import { getTranslator } from "../../i18n/translate.ts";
import { defineJob } from "../../jobs/job.ts";
import { calculateSignature } from "../../lib/signing.ts";
import { CODE_LIFETIME_MINUTES, isEmailAddress } from "./rules.ts";
import { languageSchema } from "./schemas.ts";
import { signInCodes } from "./tables.ts";

export function signCode(context: Context, identifier: string, code: string): string {
  return calculateSignature(context.config.SIGNING_SECRET, `sign-in:${identifier}:${code}`);
}

async function createSignInCode(context: Context, identifier: string): Promise<string> {
  const code = String(randomInt(1_000_000)).padStart(6, "0");
  const row = {
    identifier,
    codeSignature: signCode(context, identifier, code),
    attemptCount: 0,
    expiresAt: addMinutes(context.clock.getNow(), CODE_LIFETIME_MINUTES),
  };
  await context.database
    .insert(signInCodes)
    .values(row)
    .onConflictDoUpdate({ target: signInCodes.identifier, set: row });
  return code;
}

/** The job generates the code, so that no stored payload holds one. */
export const sendSignInCodeJob = defineJob({
  name: "send_sign_in_code",
  payloadSchema: z.object({ identifier: z.string(), language: languageSchema }),
  maxAttempts: 5,
  async run(context, { identifier, language }) {
    const t = getTranslator(language);
    const code = await createSignInCode(context, identifier);
    if (isEmailAddress(identifier)) {
      const subject = t("accounts.codeSubject", { code });
      const text = t("accounts.codeMail", { code });
      await context.mailSender.sendMail({ to: identifier, subject, text });
    } else {
      await context.smsSender?.sendSms({ to: identifier, text: t("accounts.codeSms", { code }) });
    }
  },
});

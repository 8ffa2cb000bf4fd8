import nodemailer from "nodemailer";
import type { Config } from "../config.ts";
import type { Adapters, MailSender, PushSender, SmsSender } from "./types.ts";

const GATEWAY_TIMEOUT_MS = 10_000;

function createMailSender(config: Config): MailSender {
  const transport = nodemailer.createTransport(config.SMTP_URL, { from: config.MAIL_FROM });
  return {
    async sendMail(mail) {
      await transport.sendMail(mail);
    },
  };
}

async function postToGateway(url: string, token: string | undefined, body: object): Promise<void> {
  const response = await fetch(url, {
    method: "POST",
    headers: {
      "content-type": "application/json",
      ...(token && { authorization: `Bearer ${token}` }),
    },
    body: JSON.stringify(body),
    signal: AbortSignal.timeout(GATEWAY_TIMEOUT_MS),
  });
  await response.body?.cancel();
  if (!response.ok) {
    throw new Error(`Gateway ${new URL(url).host} responded with status ${response.status}`);
  }
}

function createSmsSender({ SMS_GATEWAY_URL: url, GATEWAY_TOKEN }: Config): SmsSender | null {
  return url ? { sendSms: (sms) => postToGateway(url, GATEWAY_TOKEN, sms) } : null;
}

function createPushSender({ PUSH_GATEWAY_URL: url, GATEWAY_TOKEN }: Config): PushSender | null {
  if (!url) {
    return null;
  }
  return { sendPushMessages: (messages) => postToGateway(url, GATEWAY_TOKEN, { messages }) };
}

export function createProductionAdapters(config: Config): Adapters {
  return {
    clock: { getNow: () => new Date() },
    mailSender: createMailSender(config),
    smsSender: createSmsSender(config),
    pushSender: createPushSender(config),
    weatherProvider: null,
    newsProvider: null,
  };
}

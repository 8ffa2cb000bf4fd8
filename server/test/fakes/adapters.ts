import type { Adapters, Mail, PushMessage, Sms } from "../../src/adapters/types.ts";
import type { FakeClock } from "./clock.ts";
import { createFakeNewsProvider } from "./news.ts";
import { createFakeWeatherProvider } from "./weather.ts";

export type Outbox = { mails: Mail[]; smsMessages: Sms[]; pushMessages: PushMessage[] };
export type FakeAdapters = Adapters & { clock: FakeClock; outbox: Outbox };

export function createFakeAdapters(clock: FakeClock): FakeAdapters {
  const outbox: Outbox = { mails: [], smsMessages: [], pushMessages: [] };
  return {
    clock,
    outbox,
    mailSender: {
      async sendMail(mail) {
        outbox.mails.push(mail);
      },
    },
    smsSender: {
      async sendSms(sms) {
        outbox.smsMessages.push(sms);
      },
    },
    pushSender: {
      async sendPushMessages(messages) {
        outbox.pushMessages.push(...messages);
      },
    },
    weatherProvider: createFakeWeatherProvider(clock),
    newsProvider: createFakeNewsProvider(clock),
  };
}

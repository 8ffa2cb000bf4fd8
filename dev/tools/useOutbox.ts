import { useEffect, useState } from "react";
import { httpClient } from "@/api/client";
import { receivePushMessage, type PushMessage } from "../fakes/push";

const POLL_INTERVAL_MS = 1500;

type TextMessage = { to: string; text: string };
type Outbox = { mails: TextMessage[]; smsMessages: TextMessage[]; pushMessages: PushMessage[] };

function listNewItems<Item>(items: Item[], previousItems: Item[] = items): Item[] {
  return items.slice(previousItems.length);
}

/** Polls the server's fakes: delivers new push messages and returns the latest sign-in code. */
export function useOutbox(): string | undefined {
  const [latestCode, setLatestCode] = useState<string>();
  useEffect(() => {
    let previousOutbox: Outbox | undefined;

    async function readOutbox(): Promise<void> {
      const { data: outbox } = await httpClient.get<Outbox>("/dev/outbox");
      listNewItems(outbox.pushMessages, previousOutbox?.pushMessages).forEach(receivePushMessage);
      const [codeMessage] = [
        ...listNewItems(outbox.mails, previousOutbox?.mails),
        ...listNewItems(outbox.smsMessages, previousOutbox?.smsMessages),
      ];
      if (codeMessage) {
        setLatestCode(/\d{6}/.exec(codeMessage.text)?.[0]);
      }
      previousOutbox = outbox;
    }

    const pollOutbox = (): void => void readOutbox().catch(() => undefined);
    pollOutbox();
    const timer = setInterval(pollOutbox, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  return latestCode;
}

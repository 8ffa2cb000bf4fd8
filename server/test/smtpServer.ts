import { once } from "node:events";
import { text } from "node:stream/consumers";
import { SMTPServer } from "smtp-server";
import { onTestFinished } from "vitest";

/** Records the source of each mail, after refusing the first `refusalCount` of them. */
export async function startSmtpServer({ refusalCount = 0 } = {}) {
  const mails = [];
  let attemptCount = 0;
  const smtpServer = new SMTPServer({
    authOptional: true,
    disabledCommands: ["STARTTLS"],
    disableReverseLookup: true,
    async onData(stream, _session, callback) {
      const source = await text(stream);
      attemptCount += 1;
      if (attemptCount <= refusalCount) {
        callback(new Error("Temporary failure"));
        return;
      }
      mails.push(source);
      callback();
    },
  });
  await once(smtpServer.listen(0, "127.0.0.1"), "listening");
  onTestFinished(() => new Promise((resolve) => smtpServer.close(resolve)));
  return { url: `smtp://127.0.0.1:${smtpServer.server.address().port}`, mails };
}

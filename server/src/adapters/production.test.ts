import { once } from "node:events";
import { createServer } from "node:http";
import { json } from "node:stream/consumers";
import { expect, it, onTestFinished } from "vitest";
import { createDevConfig } from "../../dev/config.ts";
import { startSmtpServer } from "../../test/smtpServer.ts";
import { createProductionAdapters } from "./production.ts";

async function startGateway(status) {
  const requests = [];
  const server = createServer(async (request, response) => {
    requests.push({ authorization: request.headers.authorization, body: await json(request) });
    response.writeHead(status).end();
  });
  await once(server.listen(0, "127.0.0.1"), "listening");
  onTestFinished(() => void server.close());
  return { url: `http://127.0.0.1:${server.address().port}`, requests };
}

it("sends mail over SMTP", async () => {
  const smtpServer = await startSmtpServer();
  const { mailSender } = createProductionAdapters(createDevConfig({ SMTP_URL: smtpServer.url }));

  await mailSender.sendMail({ to: "dana@example.com", subject: "Code", text: "123456" });

  expect(smtpServer.mails).toEqual([expect.stringMatching(/To: dana@example.com.*123456/s)]);
});

it("posts an SMS to the gateway with its token", async () => {
  const gateway = await startGateway(200);
  const config = createDevConfig({ SMS_GATEWAY_URL: gateway.url, GATEWAY_TOKEN: "secret" });
  const sms = { to: "+972502345678", text: "123456" };

  await createProductionAdapters(config).smsSender.sendSms(sms);

  expect(gateway.requests).toEqual([{ authorization: "Bearer secret", body: sms }]);
});

it("throws when the gateway fails, so that the job is retried", async () => {
  const gateway = await startGateway(502);
  const { pushSender } = createProductionAdapters(
    createDevConfig({ PUSH_GATEWAY_URL: gateway.url }),
  );

  await expect(pushSender.sendPushMessages([])).rejects.toThrow("status 502");
});

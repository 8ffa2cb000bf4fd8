import { expect } from "@playwright/test";

export async function signInWithCode(page, api, email) {
  const findMail = async () => (await api.getOutbox()).mails.find(({ to }) => to === email);
  await page.getByLabel("Email address").fill(email);
  await page.getByRole("button", { name: "Send code" }).click();
  await expect.poll(findMail).toBeDefined();
  await page.getByLabel("6-digit code").fill((await findMail()).text.match(/\d{6}/)[0]);
}

export async function completeProfile(page, name) {
  await page.getByLabel("Full name").fill(name);
  await page.getByLabel("Birth date").fill("1988-03-02");
  await page.getByRole("button", { name: "Continue" }).click();
}

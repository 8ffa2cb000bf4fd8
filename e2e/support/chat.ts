import { expect } from "./fixtures";

/** Dana and Omar, and their private conversation. */
export async function createPrivateChat(api) {
  const setup = await api.createClub({ playerNames: ["Dana Amir", "Omar Haddad"] });
  const [dana, omar] = setup.players;
  const conversation = await api.request(dana, "POST", `/clubs/${setup.club.id}/conversations`, {
    userId: omar.id,
  });
  const messagesPath = `/conversations/${conversation.id}/messages`;
  return {
    ...setup,
    dana,
    omar,
    roomPath: `/${setup.club.id}/conversation/${conversation.id}`,
    postMessage: (user, body) => api.request(user, "POST", messagesPath, { body }),
    getMessagePage: (user, query = "") => api.request(user, "GET", messagesPath + query),
  };
}

export function getComposer(page) {
  return page.getByRole("textbox", { name: "Message" });
}

export function getBubble(page, text) {
  return page.getByRole("article").filter({ hasText: text });
}

export function getSendStateIcon(scope, label) {
  return scope.getByRole("img", { name: label, exact: true });
}

export async function sendText(page, text) {
  await getComposer(page).fill(text);
  await page.getByRole("button", { name: "Send", exact: true }).click();
}

/** Records from Chromium's fake microphone until the timer shows two seconds or more. */
export async function recordVoice(page, label = "Record a voice message") {
  await page.getByRole("button", { name: label }).click();
  await expect(page.getByRole("timer")).toHaveText(/0:(0[2-9]|[1-5]\d)/);
}

export async function chooseMessageAction(page, text, action) {
  await getBubble(page, text).getByRole("button", { name: "Options for the message" }).click();
  await page.getByRole("dialog").getByRole("button", { name: action }).click();
}

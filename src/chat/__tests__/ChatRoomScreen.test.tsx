import AsyncStorage from "@react-native-async-storage/async-storage";
import { buildMessage, buildMessagePage, RECIPIENT, VIEWER } from "@test/chatFactories";
import { mockApi, renderScreen } from "@test/renderScreen";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { requestRecordingPermissionsAsync } from "expo-audio";
import { sessionStore } from "@/session/sessionStore";
import { ChatQueueProvider, ChatRoomScreen } from "..";

function renderRoom(status, body) {
  sessionStore.setValue({ token: "token", userId: "user-1" });
  mockApi().get("/clubs/club-1/conversations").reply(200, { items: [], nextCursor: null });
  mockApi().get("/conversations/conversation-1/messages").reply(status, body);
  mockApi().persist().put("/conversations/conversation-1/read-mark").reply(204);
  return renderScreen(
    <ChatQueueProvider>
      <ChatRoomScreen conversationId="conversation-1" />
    </ChatQueueProvider>,
  );
}

beforeEach(() => AsyncStorage.clear());

it("shows a message with a clock while the socket is down", async () => {
  renderRoom(200, buildMessagePage([]));
  fireEvent.changeText(await screen.findByLabelText("Message"), "Running late");

  fireEvent.press(screen.getByRole("button", { name: "Send" }));

  expect(await screen.findByText("Running late")).toBeOnTheScreen();
  expect(screen.getByLabelText("Waiting to send")).toBeOnTheScreen();
});

it("keeps a text over the limit and says how much to cut", async () => {
  renderRoom(200, buildMessagePage([]));

  fireEvent.changeText(await screen.findByLabelText("Message"), "a".repeat(4003));

  expect(screen.getByRole("alert")).toHaveTextContent("This message is 3 characters too long.");
  expect(screen.getByRole("button", { name: "Send" })).toBeDisabled();
});

it("clears the conversation's delivered notifications", async () => {
  const { services } = renderRoom(200, buildMessagePage([buildMessage(1)]));

  await screen.findByText("Message 1");

  expect(services.push.clearNotifications).toHaveBeenCalledWith("conversation-1");
});

it("offers to delete an own proposal on a long press", async () => {
  const proposal = {
    format: "singles",
    fromPlayers: [VIEWER],
    toPlayers: [RECIPIENT],
    options: [{ startsAt: "2027-01-12T09:30:00+01:00", isPast: false }],
    durationMin: 90,
    status: "pending",
    allowedActions: [],
  };
  const overrides = { type: "proposal", sender: VIEWER, proposal, allowedActions: ["delete"] };
  renderRoom(200, buildMessagePage([buildMessage(1, overrides)]));

  fireEvent(await screen.findByText("Match proposal"), "longPress");

  expect(await screen.findByRole("button", { name: "Delete" })).toBeOnTheScreen();
});

it("leads to the settings when microphone access is denied", async () => {
  requestRecordingPermissionsAsync.mockResolvedValueOnce({ granted: false });
  const { services } = renderRoom(200, buildMessagePage([]));

  fireEvent.press(await screen.findByRole("button", { name: "Record a voice message" }));

  await waitFor(() => expect(services.openSettings).toHaveBeenCalled());
});

it("explains a conversation that the user cannot read", async () => {
  renderRoom(403, { code: "not_in_conversation", message: "" });

  expect(await screen.findByText(/only for the players who are in it/)).toBeOnTheScreen();
});

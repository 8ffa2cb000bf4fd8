import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { CLUB, mockApi, renderScreen } from "@test/renderScreen";
import { router } from "expo-router";
import { NotificationSettingsScreen, PushRegistration } from "..";
import { isPushDeniedStore } from "../hooks";

const PAYLOAD = { notificationId: "notification-1", link: `/${CLUB.id}/game/game-1` };

beforeEach(() => isPushDeniedStore.setValue(false));

function setPathname(pathname) {
  jest.spyOn(jest.requireMock("expo-router"), "usePathname").mockReturnValue(pathname);
}

/** Denies permission, and reports the tap that launched the app to each subscriber. */
function createLaunchedPushService() {
  return {
    registerDevice: async () => null,
    onOpen(handler) {
      handler(PAYLOAD);
      return () => undefined;
    },
  };
}

function mockSettings(disabledKinds) {
  mockApi().get("/me/notification-settings").times(2).reply(200, { disabledKinds });
}

describe("PushRegistration", () => {
  it("stores the phone's push token", async () => {
    const request = mockApi().put("/me/session/push-token", { pushToken: "push-token" }).reply(204);

    renderScreen(<PushRegistration />);

    await waitFor(() => expect(request.isDone()).toBe(true));
  });

  it("opens the notification that launched the app and marks it as read", async () => {
    const request = mockApi()
      .post("/me/notifications/read", { ids: [PAYLOAD.notificationId] })
      .reply(204);
    setPathname(`/${CLUB.id}`);

    renderScreen(<PushRegistration />, { services: { push: createLaunchedPushService() } });

    await waitFor(() => expect(request.isDone()).toBe(true));
    expect(router.navigate).toHaveBeenCalledWith(PAYLOAD.link);
  });

  it("opens nothing while the launch route is redirecting", async () => {
    setPathname("/");

    renderScreen(<PushRegistration />, { services: { push: createLaunchedPushService() } });

    await waitFor(() => expect(isPushDeniedStore.getValue()).toBe(true));
    expect(router.navigate).not.toHaveBeenCalled();
  });
});

describe("NotificationSettingsScreen", () => {
  it.each([
    ["Only games that fit me", true, ["award", "game_opened"]],
    ["New games", false, ["award", "game_opened", "game_fits"]],
    ["Awards", true, []],
  ])("saves %s set to %s as %j", async (label, isOn, disabledKinds) => {
    mockSettings(["award"]);
    const request = mockApi()
      .put("/me/notification-settings", { disabledKinds })
      .reply(200, { disabledKinds });
    renderScreen(<NotificationSettingsScreen />);

    fireEvent(await screen.findByLabelText(label), "valueChange", isOn);

    await waitFor(() => expect(request.isDone()).toBe(true));
  });

  it("has no switch for payment reminders", async () => {
    mockSettings([]);

    renderScreen(<NotificationSettingsScreen />);

    await screen.findByText("Payment reminders");
    expect(screen.queryByLabelText("Payment reminders")).toBeNull();
  });

  it("opens the system settings when permission stays denied", async () => {
    mockSettings([]);
    isPushDeniedStore.setValue(true);
    const push = { registerDevice: async () => null };
    const { services } = renderScreen(<NotificationSettingsScreen />, { services: { push } });

    fireEvent.press(screen.getByRole("button", { name: "Turn on" }));

    await waitFor(() => expect(services.openSettings).toHaveBeenCalled());
  });
});

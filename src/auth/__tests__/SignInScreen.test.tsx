import { mockApi, renderScreen } from "@test/renderScreen";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { router } from "expo-router";
import { SignInScreen } from "..";

async function submitEmail(email) {
  mockApi().get("/auth/options").reply(200, { isPhoneAvailable: true });
  renderScreen(<SignInScreen />);
  await screen.findByRole("tab", { name: "Phone" });
  fireEvent.changeText(screen.getByLabelText("Email address"), email);
  fireEvent.press(screen.getByRole("button", { name: "Send code" }));
}

it("opens the code screen with the normalized address", async () => {
  mockApi().post("/auth/request-code").reply(200, { identifier: "dana@example.com" });

  await submitEmail(" Dana@Example.com");

  await waitFor(() =>
    expect(router.push).toHaveBeenCalledWith({
      pathname: "/sign-in-code",
      params: { identifier: "dana@example.com" },
    }),
  );
});

it("shows how long to wait after 429", async () => {
  mockApi()
    .post("/auth/request-code")
    .reply(429, { code: "too_many_requests", message: "", details: { retryAfterSeconds: 290 } });

  await submitEmail("dana@example.com");

  expect(await screen.findByText("Too many attempts. Please wait 5 minutes.")).toBeOnTheScreen();
});

it("offers Retry when the server is unreachable", async () => {
  mockApi().post("/auth/request-code").replyWithError("connect ECONNREFUSED");

  await submitEmail("dana@example.com");

  expect(await screen.findByRole("button", { name: "Retry" })).toBeOnTheScreen();
});

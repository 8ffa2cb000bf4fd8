import { mockApi, renderScreen } from "@test/renderScreen";
import { fireEvent, screen } from "@testing-library/react-native";
import { SignInCodeScreen } from "..";

it("submits a code that is pasted in Arabic-Indic digits", async () => {
  const request = mockApi()
    .post("/auth/verify-code", (body) => body.code === "123456")
    .reply(422, { code: "code_incorrect", message: "" });
  renderScreen(<SignInCodeScreen identifier="dana@example.com" />);

  fireEvent.changeText(screen.getByLabelText("6-digit code"), "١٢٣ ٤٥٦");

  await screen.findByRole("alert");
  expect(request.isDone()).toBe(true);
});

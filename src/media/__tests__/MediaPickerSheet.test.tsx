import { renderScreen } from "@test/renderScreen";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { requestRecordingPermissionsAsync } from "expo-audio";
import * as ImagePicker from "expo-image-picker";
import { MediaPickerSheet } from "..";

jest.mock("expo-image-picker", () => ({
  ...jest.requireActual("expo-image-picker"),
  requestCameraPermissionsAsync: jest.fn(async () => ({ granted: true })),
  getMediaLibraryPermissionsAsync: jest.fn(async () => ({ status: "undetermined" })),
  launchImageLibraryAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
}));

function chooseSource(name) {
  const onPick = jest.fn();
  const { services } = renderScreen(
    <MediaPickerSheet isOpen onClose={jest.fn()} onPick={onPick} />,
  );
  fireEvent.press(screen.getByRole("button", { name }));
  return { services, onPick };
}

function mockLibraryVideo(durationMs) {
  const asset = { type: "video", uri: "file:///rally.mp4", width: 720, height: 1280 };
  ImagePicker.launchImageLibraryAsync.mockResolvedValueOnce({
    assets: [{ ...asset, duration: durationMs }],
  });
}

async function expectPermissionExplained(services, title) {
  await waitFor(() => expect(services.openSettings).toHaveBeenCalled());
  expect(services.requestConfirmation).toHaveBeenCalledWith(expect.objectContaining({ title }));
}

it("explains denied camera access and opens the settings", async () => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValueOnce({ granted: false });

  const { services } = chooseSource("Take a photo");

  await expectPermissionExplained(services, "Camera access is off");
});

it("explains denied microphone access before recording a video", async () => {
  requestRecordingPermissionsAsync.mockResolvedValueOnce({ granted: false });

  const { services } = chooseSource(/Record a video/);

  await expectPermissionExplained(services, "Microphone access is off");
});

it("explains denied library access when the picker cannot read the file", async () => {
  ImagePicker.launchImageLibraryAsync.mockRejectedValueOnce(new Error("Access denied"));
  ImagePicker.getMediaLibraryPermissionsAsync.mockResolvedValueOnce({ status: "denied" });

  const { services } = chooseSource("Choose from library");

  await expectPermissionExplained(services, "Photo access is off");
});

it("refuses a 70-second video before any upload", async () => {
  mockLibraryVideo(70_000);

  const { onPick } = chooseSource("Choose from library");

  expect(await screen.findByText(/That video runs 70 seconds/)).toBeOnTheScreen();
  expect(onPick).not.toHaveBeenCalled();
});

it("accepts a video that the camera stopped just past the limit", async () => {
  mockLibraryVideo(60_400);

  const { onPick } = chooseSource("Choose from library");

  await waitFor(() =>
    expect(onPick).toHaveBeenCalledWith(expect.objectContaining({ type: "video" })),
  );
});

import { configure } from "@testing-library/react-native";
import fc from "fast-check";

fc.configureGlobal({ seed: 20_270_111 });
configure({ asyncUtilTimeout: 30_000 });

jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("@react-native-community/netinfo", () =>
  jest.requireActual("@react-native-community/netinfo/jest/netinfo-mock"),
);
jest.mock("react-native-keyboard-controller", () =>
  jest.requireActual("react-native-keyboard-controller/jest"),
);
jest.mock("react-native-worklets", () => jest.requireActual("react-native-worklets/src/mock"));
jest.mock("react-native-reanimated", () => ({
  ...jest.requireActual("react-native-reanimated/mock"),
  useReducedMotion: () => true,
}));
jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);
jest.mock("@gorhom/bottom-sheet", () => jest.requireActual("./bottomSheetMock"));
jest.mock("react-native-toast-message", () => jest.requireActual("./toastMock"));
jest.mock("@shopify/flash-list", () => ({
  FlashList: jest.requireActual("react-native").FlatList,
}));
jest.mock("expo-crypto", () => ({ randomUUID: jest.requireActual("node:crypto").randomUUID }));
jest.mock("expo-image-manipulator", () => ({ SaveFormat: { JPEG: "jpeg", PNG: "png" } }));
jest.mock("expo-keep-awake", () => ({ useKeepAwake: jest.fn() }));
jest.mock("expo-video", () => ({ useVideoPlayer: () => ({}), VideoView: () => null }));
jest.mock("expo-audio", () => ({
  RecordingPresets: { HIGH_QUALITY: {}, LOW_QUALITY: {} },
  getRecordingPermissionsAsync: jest.fn(async () => ({ granted: false })),
  requestRecordingPermissionsAsync: jest.fn(async () => ({ granted: true })),
  setAudioModeAsync: jest.fn(async () => undefined),
  useAudioPlayer: () => ({ addListener: () => ({ remove: jest.fn() }), pause: jest.fn() }),
  useAudioPlayerStatus: () => ({ playing: false, currentTime: 0 }),
  useAudioRecorder: () => ({}),
  useAudioRecorderState: () => ({ isRecording: false, durationMillis: 0 }),
}));
jest.mock("expo-router", () => {
  const { useEffect } = jest.requireActual("react");
  const methodNames = ["push", "replace", "navigate", "back", "dismissTo", "setParams"];
  const router = {
    ...Object.fromEntries(methodNames.map((name) => [name, jest.fn()])),
    canGoBack: () => true,
  };
  return {
    router,
    Redirect: ({ href }) => useEffect(() => void router.replace(href), [href]),
    useFocusEffect: (effect) => useEffect(effect, [effect]),
    useNavigation: () => ({ dispatch: jest.fn(), addListener: () => jest.fn() }),
    usePathname: () => "/",
  };
});
jest.mock("@react-navigation/native", () => ({
  usePreventRemove: jest.fn(),
  useIsFocused: () => true,
}));

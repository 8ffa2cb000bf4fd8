const PUBLIC_URL = process.env.PUBLIC_URL ?? "https://netcord.example.com";
const linkHost = new URL(PUBLIC_URL).hostname;
const { permissions } = require("./src/i18n/locales/en.json");

const BRAND_COLOR = "#1747C4";
const LANGUAGES = ["en", "he", "ru", "ar", "es", "fr", "de", "pt"];

/** The text of iOS permission prompts in one language. */
function getNativeStrings(language) {
  const text = require(`./src/i18n/locales/${language}.json`).permissions;
  return {
    ios: {
      NSCameraUsageDescription: text.camera.reason,
      NSMicrophoneUsageDescription: text.microphone.reason,
      NSPhotoLibraryUsageDescription: text.library.reason,
    },
  };
}

/** @type {import("expo/config").ExpoConfig} */
module.exports = {
  name: "Netcord",
  slug: "netcord",
  scheme: "netcord",
  version: "0.1.0",
  platforms: ["ios", "android"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: "./assets/icon.png",
  locales: Object.fromEntries(LANGUAGES.map((language) => [language, getNativeStrings(language)])),
  ios: {
    bundleIdentifier: "app.netcord",
    associatedDomains: [`applinks:${linkHost}`],
    config: { usesNonExemptEncryption: false },
    infoPlist: { CFBundleAllowMixedLocalizations: true },
  },
  android: {
    package: "app.netcord",
    adaptiveIcon: { foregroundImage: "./assets/adaptive-icon.png", backgroundColor: BRAND_COLOR },
    intentFilters: [
      {
        action: "VIEW",
        autoVerify: true,
        category: ["BROWSABLE", "DEFAULT"],
        data: [
          { scheme: "https", host: linkHost, pathPrefix: "/club/" },
          { scheme: "https", host: linkHost, pathPrefix: "/result/" },
          { scheme: "https", host: linkHost, path: "/ranking" },
          ...["game/.*", "ranking", "result/.*", "tournament/.*"].map((suffix) => ({
            scheme: "https",
            host: linkHost,
            pathPattern: `/.*/${suffix}`,
          })),
        ],
      },
    ],
  },
  plugins: [
    "expo-router",
    "expo-secure-store",
    "expo-localization",
    "expo-video",
    "@react-native-community/datetimepicker",
    [
      "expo-splash-screen",
      { image: "./assets/splash.png", imageWidth: 140, backgroundColor: BRAND_COLOR },
    ],
    ["expo-notifications", { icon: "./assets/notification-icon.png", color: BRAND_COLOR }],
    [
      "expo-audio",
      { microphonePermission: permissions.microphone.reason, enableBackgroundPlayback: false },
    ],
    [
      "expo-image-picker",
      {
        photosPermission: permissions.library.reason,
        cameraPermission: permissions.camera.reason,
        microphonePermission: permissions.microphone.reason,
      },
    ],
  ],
  experiments: { typedRoutes: true, reactCompiler: true },
  extra: { apiUrl: PUBLIC_URL },
};

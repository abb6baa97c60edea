import type { ExpoConfig } from "expo/config";

import { canvas } from "./src/constants/palette.json";

const APP_ID = "app.tabletop.groupfinder";

const config: ExpoConfig = {
  name: "Tabletop Group Finder",
  slug: "tabletop-group-finder",
  version: "0.1.0",
  scheme: "tabletop",
  orientation: "portrait",
  userInterfaceStyle: "dark",
  backgroundColor: canvas,
  icon: "./assets/icon.png",
  ios: { bundleIdentifier: APP_ID },
  android: {
    package: APP_ID,
    // A backup would copy the login and the messages off the device.
    allowBackup: false,
    adaptiveIcon: { foregroundImage: "./assets/adaptive-icon.png", backgroundColor: canvas },
    blockedPermissions: [
      "android.permission.ACCESS_COARSE_LOCATION",
      "android.permission.ACCESS_FINE_LOCATION",
      "android.permission.CAMERA",
      "android.permission.RECORD_AUDIO",
    ],
  },
  web: { output: "single", favicon: "./assets/favicon.png", themeColor: canvas },
  plugins: [
    ["expo-router", { sitemap: false }],
    "expo-localization",
    "@react-native-community/datetimepicker",
    [
      "expo-splash-screen",
      { image: "./assets/splash.png", imageWidth: 160, backgroundColor: canvas },
    ],
    [
      "expo-image-picker",
      {
        photosPermission: "Choose a photo to use as your profile picture.",
        cameraPermission: false,
        microphonePermission: false,
      },
    ],
  ],
  experiments: {
    reactCompiler: true,
    typedRoutes: true,
    // Set only for the web build, which the server hosts below the API.
    baseUrl: process.env.WEB_BASE_PATH,
  },
};

export default config;

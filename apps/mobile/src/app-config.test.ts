import { execFileSync } from "node:child_process";
import { createRequire } from "node:module";

import { beforeAll, expect, test } from "vitest";

let native;

// What the config and its plugins write into Info.plist and AndroidManifest.xml.
beforeAll(() => {
  const expo = createRequire(import.meta.url).resolve("expo/bin/cli");
  const output = execFileSync(
    process.execPath,
    [expo, "config", "--type", "introspect", "--json"],
    {
      cwd: new URL("..", import.meta.url),
      env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
    },
  );
  native = JSON.parse(output.toString())._internal.modResults;
}, 120_000);

test("iOS is told of the photo library only", () => {
  const purposes = Object.keys(native.ios.infoPlist).filter((key) => key.endsWith("Description"));
  expect(purposes).toEqual(["NSPhotoLibraryUsageDescription"]);
});

test("Android drops location, camera and microphone, whichever library asks", () => {
  const sensitive = native.android.manifest.manifest["uses-permission"]
    .filter(({ $ }) => /LOCATION|CAMERA|AUDIO/.test($["android:name"]))
    .map(({ $ }) => [$["android:name"], $["tools:node"]]);
  expect(Object.fromEntries(sensitive)).toEqual({
    "android.permission.ACCESS_COARSE_LOCATION": "remove",
    "android.permission.ACCESS_FINE_LOCATION": "remove",
    "android.permission.CAMERA": "remove",
    "android.permission.RECORD_AUDIO": "remove",
  });
});

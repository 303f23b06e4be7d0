// The native projects as Expo really writes them. Nothing here is compiled.
import { execFileSync } from "node:child_process";
import { cpSync, globSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { afterAll, expect, test } from "vitest";

const root = join(import.meta.dirname, "../..");
const folder = mkdtempSync(join(tmpdir(), "team-mileage-prebuild-"));
afterAll(() => rmSync(folder, { recursive: true }));

for (const name of ["app.json", "package.json", "assets", "plugins"]) {
  cpSync(join(root, "apps/mobile", name), join(folder, name), { recursive: true });
}
symlinkSync(join(root, "node_modules"), join(folder, "node_modules"));

const prebuild = (...options: string[]) =>
  execFileSync(
    process.execPath,
    [join(root, "node_modules/expo/bin/cli"), "prebuild", "--no-install", ...options],
    {
      cwd: folder,
      env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", CI: "1" },
      stdio: "pipe",
    },
  );
const read = (pattern: string) => readFileSync(join(folder, globSync(pattern, { cwd: folder })[0]), "utf8");
prebuild();

test("iOS may run in the background, and explains each permission in the app's own words", () => {
  const plist = read("ios/*/Info.plist");
  const modes = plist.match(/UIBackgroundModes<\/key>(.*?)<\/array>/s)[1];
  expect(modes).toContain("location");
  expect(modes).toContain("processing");
  expect(modes).not.toContain("remote-notification");
  expect(plist).toContain("BGTaskSchedulerPermittedIdentifiers");
  for (const key of ["LocationWhenInUse", "LocationAlwaysAndWhenInUse", "LocationAlways", "Motion"]) {
    expect(plist).toMatch(new RegExp(`NS${key}UsageDescription</key>\\s*<string>Team Mileage `));
  }
  // Push would need an account with Apple, and complete protection would lock the log with the screen.
  expect(read("ios/*/*.entitlements")).not.toMatch(/aps-environment|data-protection/);
});

test("iOS starts JavaScript on a launch with no scene, once however often the project is generated", () => {
  prebuild("--platform", "ios", "--no-clean");
  const delegate = read("ios/*/AppDelegate.swift");
  expect(delegate).toMatch(/reactNativeFactory = factory.*initializeReactHost\(.*return super\.application/s);
  expect(delegate.match(/initializeReactHost/g)).toHaveLength(1);
  expect(read("node_modules/react-native/Libraries/AppDelegate/RCTRootViewFactory.h")).toMatch(
    /initializeReactHostWithLaunchOptions:.*\s+bundleConfiguration:.*\s+devMenuConfiguration:[^:]*;/,
  );
});

test("Android asks for background location and a location service, and for no storage or overlay", () => {
  const manifest = read("android/app/src/main/AndroidManifest.xml");
  const asked = [...manifest.matchAll(/<uses-permission android:name="android\.permission\.(\w+)"([^>]*)>/g)]
    .filter(([, , rest]) => !rest.includes('tools:node="remove"'))
    .map(([, name]) => name);
  expect(asked).toEqual(
    expect.arrayContaining([
      "ACCESS_FINE_LOCATION",
      "ACCESS_BACKGROUND_LOCATION",
      "FOREGROUND_SERVICE_LOCATION",
      "ACTIVITY_RECOGNITION",
      "POST_NOTIFICATIONS",
      "RECEIVE_BOOT_COMPLETED",
    ]),
  );
  expect(asked.join()).not.toMatch(/STORAGE|ALERT_WINDOW/);
});

import { execFileSync } from "node:child_process";

let resolved;

beforeAll(() => {
  const output = execFileSync(
    process.execPath,
    [require.resolve("expo/bin/cli"), "config", "--type", "introspect", "--json"],
    { env: { ...process.env, EXPO_OFFLINE: "1" }, timeout: 50000 },
  );
  resolved = JSON.parse(output)._internal.modResults;
});

test.each(["USE_EXACT_ALARM", "SCHEDULE_EXACT_ALARM"])("Android declares %s", (name) => {
  const names = resolved.android.manifest.manifest["uses-permission"].map(
    ({ $ }) => $["android:name"],
  );
  expect(names).toContain(`android.permission.${name}`);
});

test("iOS has the time-sensitive entitlement and no push entitlement", () => {
  expect(resolved.ios.entitlements).toEqual({
    "com.apple.developer.usernotifications.time-sensitive": true,
  });
});

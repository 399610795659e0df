import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { text } from "node:stream/consumers";
import { expect, onTestFinished, test } from "vitest";
import { startTool, succeeds } from "./tools";

const timeout = 120_000;

async function expo(args: string[], env = {}) {
  const child = startTool("expo", args, {
    stdio: "pipe",
    env: { CI: "1", ...env },
  });
  const [passed, output, errors] = await Promise.all([
    succeeds(child),
    text(child.stdout as NodeJS.ReadableStream),
    text(child.stderr as NodeJS.ReadableStream),
  ]);
  return { passed, output, errors };
}

test.for([
  ["ios", undefined],
  ["android", "http://booth.example.org"],
])(
  "an %s release with the address %s is refused",
  { timeout },
  async ([platform, address]) => {
    const folder = mkdtempSync(join(tmpdir(), "booth-bundle-"));
    onTestFinished(() => rmSync(folder, { recursive: true }));
    // What Xcode and Gradle run.
    const { passed, errors } = await expo(
      [
        "export:embed",
        `--platform=${platform}`,
        "--dev=false",
        `--bundle-output=${folder}/app.js`,
      ],
      { EXPO_PUBLIC_SERVER_URL: address },
    );
    expect(errors).toContain("Set EXPO_PUBLIC_SERVER_URL");
    expect(passed).toBe(false);
  },
);

test(
  "the native projects have our splash, and neither push nor drawing over other apps",
  { timeout },
  async () => {
    const { output, errors } = await expo([
      "config",
      "--type=introspect",
      "--json",
    ]);
    const { ios, android } = JSON.parse(output)._internal.modResults;
    expect(errors).not.toContain("outdated");
    expect(ios.entitlements).toEqual({});
    expect(ios.infoPlist.UIBackgroundModes).toBeUndefined();
    expect(android.manifest.manifest["uses-permission"]).toContainEqual({
      $: {
        "android:name": "android.permission.SYSTEM_ALERT_WINDOW",
        "tools:node": "remove",
      },
    });
    expect(android.colors.resources.color).toContainEqual({
      $: { name: "splashscreen_background" },
      _: "#FF385C",
    });
  },
);

import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { expect, onTestFinished, test, vi } from "vitest";
import { loadSettingsFile } from "./settingsFile";

test("a byte-order mark or a line of spaces drops no setting, and the environment wins", () => {
  const folder = mkdtempSync(join(tmpdir(), "booth-env-"));
  onTestFinished(() => {
    rmSync(folder, { recursive: true });
    vi.unstubAllEnvs();
  });
  vi.stubEnv("FIRST", undefined)
    .stubEnv("SECOND", undefined)
    .stubEnv("THIRD", "set");
  const file = join(folder, ".env");
  loadSettingsFile(file);

  writeFileSync(file, "\uFEFFFIRST=1\r\n   \r\nSECOND=2\r\nTHIRD=3\r\n");
  loadSettingsFile(file);
  expect(process.env).toMatchObject({ FIRST: "1", SECOND: "2", THIRD: "set" });
});

import { spawnSync } from "node:child_process";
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

test("a UTF-16 file stops the program with one line that names it", () => {
  const folder = mkdtempSync(join(tmpdir(), "booth-env-"));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  const file = join(folder, ".env");
  writeFileSync(file, "\uFEFFPORT=4000\r\n", "utf16le");

  const load = `import("./settingsFile.ts").then((it) => it.loadSettingsFile(process.argv[1]))`;
  expect(
    spawnSync(process.execPath, ["--import=tsx", "--eval", load, file], {
      cwd: import.meta.dirname,
      encoding: "utf8",
    }),
  ).toMatchObject({
    status: 1,
    stderr: expect.stringContaining(`${file} is saved as UTF-16.`),
  });
});

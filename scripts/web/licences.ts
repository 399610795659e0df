import { existsSync, readdirSync, readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { ROOT } from "../paths";

interface LockedPackage {
  version?: string;
  license?: string;
  dev?: boolean;
  link?: boolean;
}

const HEADING = `This server and its web app are built from some of the packages below.
Each is unmodified, and its source is published on npm under the name and version given.

@mediabunny/aac-encoder holds a WebAssembly build of FFmpeg's AAC encoder. FFmpeg is under the GNU Lesser
General Public License 2.1 or later (https://www.gnu.org/licenses/old-licenses/lgpl-2.1.html), and its
source is at https://ffmpeg.org. That package's README says how to build it again.

Backdrops are made with Google's MediaPipe Selfie Segmentation model, selfie_segmentation.tflite in
@mediapipe/selfie_segmentation, which LiteRT (@litertjs/core) runs on this server. Both are under the
Apache License 2.0 (https://www.apache.org/licenses/LICENSE-2.0).`;
const RULE = `\n\n${"-".repeat(80)}\n\n`;

const noticesIn = (folder: string): string =>
  readdirSync(folder, { withFileTypes: true })
    .filter(
      (entry) =>
        entry.isFile() && /^(licen[cs]e|copying|notice|ofl)/i.test(entry.name),
    )
    .map(({ name }) => readFileSync(join(folder, name), "utf8").trim())
    .join("\n\n");

/** The licences of everything that the app and the server depend on, each text once. */
export function writeLicences(file: string): void {
  const { packages } = JSON.parse(
    readFileSync(join(ROOT, "package-lock.json"), "utf8"),
  ) as {
    packages: Record<string, LockedPackage>;
  };
  const namesByText = new Map<string, Set<string>>();
  for (const [path, { version, license, dev, link }] of Object.entries(
    packages,
  )) {
    const [, name] = /.*node_modules\/(.*)/.exec(path) ?? [];
    if (!name || dev || link || !existsSync(join(ROOT, path))) continue;
    const text =
      noticesIn(join(ROOT, path)) || `Licence: ${license ?? "not stated"}`;
    namesByText.set(
      text,
      (namesByText.get(text) ?? new Set<string>()).add(`${name}@${version}`),
    );
  }
  const sections = [...namesByText].map(
    ([text, names]) => `${[...names].join("\n")}\n\n${text}`,
  );
  writeFileSync(file, `${[HEADING, ...sections].join(RULE)}\n`);
}

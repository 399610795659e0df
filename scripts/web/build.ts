import {
  existsSync,
  mkdirSync,
  mkdtempSync,
  readFileSync,
  readdirSync,
  renameSync,
  rmSync,
  writeFileSync,
} from "node:fs";
import { dirname, join, relative } from "node:path";
import { promisify } from "node:util";
import { brotliCompress, gzip } from "node:zlib";
import { APP, ROOT, WEB_BUILD } from "../paths";
import { exportApp, succeeds } from "../tools";
import { filesUnder, hashOf } from "./files";
import { writeFonts } from "./fonts";
import { writeLicences } from "./licences";
import { writeServiceWorker } from "./serviceWorker";

const STAMP = `${WEB_BUILD}.stamp`;

/** Everything that goes into the web build, as one hash. */
function sourceHash(): string {
  const folders = [
    ...["assets", "public", "src", "web"].map((name) => join(APP, name)),
    join(ROOT, "packages/protocol/src"),
    import.meta.dirname,
  ];
  const files = [
    join(ROOT, "package-lock.json"),
    ...readdirSync(APP)
      .filter((name) => /\.(css|js|json|tsx?)$/.test(name))
      .map((name) => join(APP, name)),
    ...folders
      .flatMap(filesUnder)
      .filter((file) => !/\.test\.tsx?$/.test(file)),
  ];
  return hashOf(
    files.flatMap((file) => [relative(ROOT, file), readFileSync(file)]),
  );
}

async function addFonts(build: string): Promise<void> {
  const page = join(build, "index.html");
  const tags = await writeFonts(build);
  const html = readFileSync(page, "utf8");
  writeFileSync(page, html.replace("</head>", `${tags}\n</head>`));
}

async function compress(build: string, file: string): Promise<void> {
  const content = readFileSync(file);
  // Brotli takes most of a rebuild's time, and most files have not changed.
  const last = join(WEB_BUILD, relative(build, file));
  const brotli =
    existsSync(last) && readFileSync(last).equals(content)
      ? readFileSync(`${last}.br`)
      : await promisify(brotliCompress)(content);
  writeFileSync(`${file}.br`, brotli);
  writeFileSync(`${file}.gz`, await promisify(gzip)(content, { level: 9 }));
}

/** Makes the web build, unless its sources are as they were. A failed build leaves the last one in place. */
export async function buildWeb(): Promise<void> {
  const hash = sourceHash();
  const built = existsSync(WEB_BUILD) && existsSync(STAMP);
  if (built && readFileSync(STAMP, "utf8") === hash) return;

  console.error("Building the web app. This takes about a minute.");
  mkdirSync(dirname(WEB_BUILD), { recursive: true });
  const build = mkdtempSync(`${WEB_BUILD}-`);
  try {
    if (!(await succeeds(exportApp("web", build, 2)))) {
      throw new Error("The web build failed. Expo's message is above.");
    }
    rmSync(join(build, "metadata.json"));
    await addFonts(build);
    await writeServiceWorker(build);
    // After the service worker, which need not keep it for offline use.
    writeLicences(join(build, "licences.txt"));
    await Promise.all(
      filesUnder(build)
        .filter((file) => /\.(css|js)$/.test(file))
        .map((file) => compress(build, file)),
    );
    rmSync(WEB_BUILD, { recursive: true, force: true });
    renameSync(build, WEB_BUILD);
    writeFileSync(STAMP, hash);
  } finally {
    rmSync(build, { recursive: true, force: true });
  }
}

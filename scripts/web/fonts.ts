import { mkdirSync, readFileSync, writeFileSync } from "node:fs";
import { createRequire } from "node:module";
import { join } from "node:path";
import subsetFont from "subset-font";
import { FONTS, ICON_FONT } from "../../apps/mobile/src/config/tokens";
import { APP } from "../paths";
import { filesUnder, hashOf } from "./files";

const { resolve } = createRequire(join(APP, "package.json"));
const ICONS = "@expo/vector-icons/build/vendor/react-native-vector-icons";

/** A browser fetches a part only when it has to draw one of its characters. Other scripts use the system's fonts. */
const TEXT_PARTS = {
  latin: "20-7E A0 B7 D7 2010-2027 2039-203A 20AC 2122 2190-2193 2212 2713",
  western: "A1-B6 B8-D6 D8-FF",
  extended: "100-36F 1E00-1EFF 20A0-20AB 20AD-20BF",
  "greek-cyrillic": "370-52F 1F00-1FFF",
};
const FEATURES = ["calt", "ccmp", "kern", "locl", "mark", "mkmk", "tnum"];

function charactersOf(ranges: string): string {
  return ranges
    .split(" ")
    .flatMap((range) => {
      const [first = 0, last = first] = range
        .split("-")
        .map((hex) => parseInt(hex, 16));
      return Array.from({ length: last - first + 1 }, (_, offset) =>
        String.fromCodePoint(first + offset),
      );
    })
    .join("");
}

/** The glyph of every icon whose name stands in the app's source as a string. */
function iconsInUse(): string {
  const source = filesUnder(join(APP, "src"))
    .map((file) => readFileSync(file, "utf8"))
    .join("");
  const glyphs = JSON.parse(
    readFileSync(resolve(`${ICONS}/glyphmaps/Ionicons.json`), "utf8"),
  ) as Record<string, number>;
  return Object.entries(glyphs)
    .filter(([name]) => source.includes(`"${name}"`))
    .map(([, glyph]) => String.fromCodePoint(glyph))
    .join("");
}

/** Writes cut-down fonts into the build, and returns the tags that declare them. */
export async function writeFonts(build: string): Promise<string> {
  const rules: string[] = [];
  const preloads: string[] = [];
  mkdirSync(join(build, "assets/fonts"), { recursive: true });

  async function write(name: string, file: string, characters: string) {
    const font = await subsetFont(readFileSync(resolve(file)), characters, {
      targetFormat: "woff2",
      keepFeatures: FEATURES,
      noHinting: true,
    });
    const url = `/assets/fonts/${name}.${hashOf([font])}.woff2`;
    writeFileSync(join(build, url), font);
    return url;
  }

  for (const family of Object.values(FONTS)) {
    const file = `@expo-google-fonts/inter/${family.replace("Inter_", "")}/${family}.ttf`;
    for (const [part, ranges] of Object.entries(TEXT_PARTS)) {
      const url = await write(`${family}-${part}`, file, charactersOf(ranges));
      const unicodeRange = `U+${ranges.replaceAll(" ", ",U+")}`;
      // Each family answers for every weight, so that the browser never thickens it.
      rules.push(
        `@font-face{font-family:${family};src:url(${url});font-weight:1 999;font-display:swap;unicode-range:${unicodeRange}}`,
      );
      if (part === "latin") preloads.push(url);
    }
  }

  const url = await write(
    ICON_FONT,
    `${ICONS}/Fonts/Ionicons.ttf`,
    iconsInUse(),
  );
  rules.push(
    `@font-face{font-family:${ICON_FONT};src:url(${url});font-display:block}`,
  );

  return [
    ...preloads.map(
      (href) => `<link rel="preload" href="${href}" as="font" crossorigin>`,
    ),
    `<style>${rules.join("")}</style>`,
  ].join("\n");
}

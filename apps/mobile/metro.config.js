const { getDefaultConfig } = require("expo/metro-config");
const { withNativeWind } = require("nativewind/metro");

/** Modules of libraries that the web build does without, and what stands in their place. */
const WEB_REPLACEMENTS = [
  [/\/useWebQRScanner$/, require.resolve("./metro/noQrScanner.js")],
  // zod re-exports its messages in some fifty languages, and Metro would bundle them all.
  [/^\.\.\/locales\/index\.js$/, require.resolve("./metro/empty.js")],
];

const config = getDefaultConfig(__dirname);

config.resolver.resolveRequest = (context, name, platform) => {
  const [, filePath] =
    WEB_REPLACEMENTS.find(([pattern]) => pattern.test(name)) ?? [];
  return platform === "web" && filePath
    ? { type: "sourceFile", filePath }
    : context.resolveRequest(context, name, platform);
};

module.exports = withNativeWind(config, {
  input: "./global.css",
  configPath: "./tailwind.config.ts",
  inlineRem: 16,
});

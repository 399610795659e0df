// Expo's command line, without the red paragraph on Node 20 that it prints at every start.
// The install says the same in one line.
import { createRequire } from "node:module";

const { error } = console;
console.error = (...parts) => {
  if (!/Node\.js .* is outdated/.test(parts[0])) error(...parts);
};
createRequire(import.meta.url)("expo/bin/cli");

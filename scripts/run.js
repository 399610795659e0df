// Runs one of the TypeScript scripts, after installing the packages that are missing.
// It is plain JavaScript with no dependencies, because a fresh clone has only Node.
import { resolve } from "node:path";
import { pathToFileURL } from "node:url";
import { installPackages } from "./installPackages.js";

installPackages(resolve(import.meta.dirname, ".."));

// The script sees itself as the program, with its own arguments.
process.argv.splice(1, 2, resolve(process.argv[2]));
await import("tsx");
await import(pathToFileURL(process.argv[1]).href);

import expo from "eslint-config-expo/flat.js";
import { defineConfig, globalIgnores } from "eslint/config";
import typescript from "typescript-eslint";
import { importRules } from "./eslint.imports.js";

const TESTS = ["**/*.test.{ts,tsx}", "**/test/**", "e2e/**", "**/*.config.ts"];

export default defineConfig(
  globalIgnores(["**/dist/", "**/.expo/", "data/"]),
  expo,
  {
    // tsc checks all of this, and knows about package exports and `.web` twins.
    rules: {
      "import/namespace": "off",
      "import/no-unresolved": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
    },
  },
  {
    files: ["**/*.{ts,tsx}"],
    extends: [typescript.configs.strict],
    // A zod shape and its type share a name; tsc catches real clashes.
    rules: { "@typescript-eslint/no-redeclare": "off" },
  },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: TESTS,
    extends: [typescript.configs.recommendedTypeCheckedOnly],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      "@typescript-eslint/switch-exhaustiveness-check": [
        "error",
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
  {
    files: ["{apps,packages}/*/src/**"],
    rules: { "no-console": "error" },
  },
  {
    // Loops over pixels stay within their arrays, and a check at each read would only slow them.
    files: ["apps/server/src/adapters/backdrop/*.ts"],
    rules: { "@typescript-eslint/no-non-null-assertion": "off" },
  },
  {
    // Only the app has React, so elsewhere `useThing` is an ordinary name.
    ignores: ["apps/mobile/**"],
    rules: { "react-hooks/rules-of-hooks": "off" },
  },
  importRules(TESTS),
);

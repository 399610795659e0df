import { format } from "node:util";

// On a phone, console.error is a red box.
const errors: string[] = [];
console.error = (...parts) =>
  void errors.push(new Error(format(...parts)).stack);

afterEach(() => {
  if (errors.length > 0) throw new Error(errors.splice(0).join("\n\n"));
});

/** Remote push, which the app does not use, and how the toast library calls Reanimated. */
const LIBRARY_NOTICES = /^\[?expo-notifications|^\[Reanimated\] Dependencies/;
const { warn } = console;
console.debug = () => undefined;
console.warn = (...parts) => LIBRARY_NOTICES.test(parts[0]) || warn(...parts);

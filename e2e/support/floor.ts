/** The oldest browsers that the web build starts in, as `public/oldBrowser.js` states them. */
export const FLOOR = ["safari15.4", "chrome98", "firefox125"];

/** Runs in every page: takes away the language's built-ins that one of those browsers lacks. */
export function dropNewBuiltIns() {
  const lacking: [object, ...string[]][] = [
    [Array, "fromAsync"],
    [Array.prototype, "toReversed", "toSorted", "toSpliced", "with"],
    [Object, "groupBy"],
    [Map, "groupBy"],
    [Set.prototype, "union", "intersection", "difference"],
    [String.prototype, "isWellFormed", "toWellFormed"],
    [Promise, "withResolvers", "try"],
    [AbortSignal, "any", "timeout"],
    [URL, "canParse", "parse"],
    [Uint8Array, "fromBase64"],
    [Uint8Array.prototype, "toBase64"],
    [globalThis, "requestIdleCallback", "cancelIdleCallback"],
  ];
  for (const [owner, ...names] of lacking) {
    for (const name of names) Reflect.deleteProperty(owner, name);
  }
}

// A thread cannot start from TypeScript, so in a checkout it starts here.
// The package has worker.ts bundled under this file's name.
import { register } from "tsx/esm/api";

register();
await import("./worker.ts");

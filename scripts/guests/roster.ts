import { createHmac, randomBytes } from "node:crypto";
import { mkdirSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { ANIMALS, type Animal } from "./animals";

/** Enough for several booths at once. No server ever gets more accounts than this. */
const ROSTER_SIZE = 4 * ANIMALS.length;

export interface Member {
  animal: Animal;
  email: string;
  password: string;
  /** Lets another run use this account. */
  release(): void;
}

/**
 * The accounts that practice guests use again and again, since deleting one would blank its cuts.
 * The folder holds the secret behind their passwords, and says which process is using which.
 */
export function* freeMembers(folder: string): Generator<Member> {
  mkdirSync(folder, { recursive: true, mode: 0o700 });
  const secretFile = join(folder, "secret");
  createOnce(secretFile, randomBytes(32).toString("hex"));
  const secret = readFileSync(secretFile, "utf8");
  const derive = (label: string) =>
    createHmac("sha256", secret).update(label).digest("hex");

  for (let place = 0; place < ROSTER_SIZE; place++) {
    const claim = join(folder, `${place}.pid`);
    const release = () => rmSync(claim, { force: true });
    if (isAbandoned(claim)) release();
    if (!createOnce(claim, String(process.pid))) continue;
    yield {
      animal: ANIMALS[place % ANIMALS.length] as Animal,
      email: `guest-${derive(`email ${place}`).slice(0, 12)}@practice.invalid`,
      password: derive(`password ${place}`),
      release,
    };
  }
}

const codeOf = (error: unknown) => (error as NodeJS.ErrnoException).code;

/** False if the file was there already. */
function createOnce(file: string, text: string): boolean {
  try {
    writeFileSync(file, text, { flag: "wx", mode: 0o600 });
    return true;
  } catch (error) {
    if (codeOf(error) === "EEXIST") return false;
    throw error;
  }
}

function isAbandoned(claim: string): boolean {
  try {
    // Signal 0 only asks whether the process exists.
    process.kill(Number(readFileSync(claim, "utf8")), 0);
    return false;
  } catch (error) {
    return codeOf(error) === "ESRCH";
  }
}

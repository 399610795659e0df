import { spawn, type ChildProcess } from "node:child_process";
import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { cp, mkdir, mkdtemp, rm, symlink, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { dirname, join } from "node:path";
import { afterAll, beforeAll, onTestFinished } from "vitest";
import manifest from "../../../package.json";
import { bundleServer } from "../../../scripts/package/bundle";
import { ROOT } from "../../../scripts/paths";
import { createClient } from "../../mobile/src/services/client";
import { reconnect, type Phone } from "./harness";

/** One run of the built command. It is killed when the test ends. */
export class Run {
  stdout = "";
  stderr = "";
  /** The exit code, or null if a signal ended it. */
  readonly ended: Promise<number | null>;

  constructor(readonly child: ChildProcess) {
    child.stdout?.on("data", (chunk) => (this.stdout += chunk));
    child.stderr?.on("data", (chunk) => (this.stderr += chunk));
    this.ended = once(child, "close").then(() => child.exitCode);
    onTestFinished(async () => void (await this.kill()));
  }

  get url(): string {
    return /is at (\S+)\n/.exec(this.stdout)?.[1] ?? "";
  }

  kill(signal: NodeJS.Signals = "SIGKILL"): Promise<number | null> {
    this.child.kill(signal);
    return this.ended;
  }
}

/**
 * The command as an operator has it: bundled, in a folder outside the checkout that holds only the
 * package's own dependencies. The page's template stands in for the web build.
 */
export function useProgram() {
  let folder: string;
  let program: string;

  beforeAll(async () => {
    folder = await mkdtemp(join(tmpdir(), "booth-package-"));
    program = await bundleServer(folder);
    await writeFile(join(folder, "package.json"), JSON.stringify(manifest));
    await cp(
      join(ROOT, "apps/mobile/public"),
      join(folder, "apps/mobile/dist/web"),
      { recursive: true },
    );
    for (const name of Object.keys(manifest.dependencies)) {
      const link = join(folder, "node_modules", name);
      await mkdir(dirname(link), { recursive: true });
      await symlink(join(ROOT, "node_modules", name), link, "junction");
    }
  });
  afterAll(() => rm(folder, { recursive: true }));

  const run = (env: Record<string, string>, ...args: string[]) =>
    new Run(
      spawn(process.execPath, [program, ...args], {
        cwd: folder,
        env: { PORT: "0", ...env },
      }),
    );

  async function serve(env: Record<string, string>): Promise<Run> {
    const server = run(env);
    await new Promise((resolve, reject) => {
      server.child.stdout?.on("data", () => server.url && resolve(server));
      server.ended.then(() => reject(new Error(server.stderr)));
    });
    return server;
  }
  return { run, serve };
}

/** A new account, made as a person would make it, and connected until the test ends. */
export async function signUp(
  baseUrl: string,
  displayName: string,
): Promise<Phone> {
  const client = createClient({ baseUrl, newId: randomUUID });
  onTestFinished(() => client.realtime.disconnect());
  const { token, account } = await client.accounts.signUp({
    email: `${randomUUID()}@example.test`,
    password: "a long enough password",
  });
  const phone = { ...client, token, userId: account.id };
  phone.credentials.set(phone);
  await phone.accounts.saveProfile({ displayName });
  await reconnect(phone);
  return phone;
}

import { Refusal } from "@booth/protocol";
import { client } from "../services/appClient";
import { storedSecret } from "../services/device/storage/secrets";

const RETRY_MS = 5000;

/** Tokens that were signed out of, and that the server may still accept. They outlive a restart. */
const stored = storedSecret("tokensToRevoke");

let lastEdit: Promise<unknown> = Promise.resolve();

const storedTokens = async () => (await stored.read())?.split(" ") ?? [];

/** One at a time, since each reads before it writes. */
function edit(change: (tokens: string[]) => string[]): Promise<unknown> {
  const write = async () => {
    const tokens = change(await storedTokens());
    await (tokens.length ? stored.write(tokens.join(" ")) : stored.remove());
  };
  return (lastEdit = Promise.allSettled([lastEdit.then(write)]));
}

async function send(token: string): Promise<void> {
  try {
    await client.accounts.signOut(token);
    await edit((tokens) => tokens.filter((kept) => kept !== token));
  } catch (error) {
    if (error instanceof Refusal && error.code !== "bad_request") {
      setTimeout(() => void send(token), RETRY_MS);
    }
  }
}

/** Ends a session on the server now, or else as soon as it can be reached. */
export async function revoke(token: string): Promise<void> {
  await edit((tokens) => [...tokens, token]);
  void send(token);
}

export async function resumeRevocations(): Promise<void> {
  await Promise.all((await storedTokens()).map(send));
}

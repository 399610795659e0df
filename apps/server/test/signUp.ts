import type { Session } from "@booth/protocol";
import type { TestServer } from "./harness";

export const PASSWORD = "four friends";

/** Settings want a `PUBLIC_URL` before the port is known: start with this, then call `publish`. */
export const SOME_PUBLIC_URL = { PUBLIC_URL: "http://127.0.0.1" };

export function publish(server: TestServer): void {
  server.app.deps.settings.publicUrl = server.url;
}

/** A client that holds this session, with no socket. */
export function clientOf(server: TestServer, { token, account }: Session) {
  const user = { token, userId: account.id };
  const client = server.client();
  client.credentials.set(user);
  return { ...client, ...user };
}

/** A person with a real password and a profile, made through the API. */
export async function signUp(
  server: TestServer,
  email: string,
  displayName = "Ann",
) {
  const session = await server
    .client()
    .accounts.signUp({ email, password: PASSWORD });
  const client = clientOf(server, session);
  await client.accounts.saveProfile({ displayName });
  return client;
}

export const signIn = (
  server: TestServer,
  email: string,
  password = PASSWORD,
) => server.client().accounts.signIn({ email, password });

export const tokenIn = (link: string): string =>
  /token=(\S+)/.exec(link)?.[1] ?? "";

import { afterEach, beforeEach, expect, onTestFinished } from "vitest";
import { BreakableLink } from "./breakableLink";
import { TestServer, type ServerOptions } from "./harness";

/** A fresh server for each test of the file. */
export function useServer(options?: ServerOptions): { server: TestServer } {
  const context = {} as { server: TestServer };
  beforeEach(async () => {
    context.server = await TestServer.start(options);
  });
  afterEach(() => context.server.stop());
  return context;
}

/** A link to the server that closes when the test ends. */
export async function linkTo(server: TestServer): Promise<BreakableLink> {
  const link = await BreakableLink.to(server.url);
  onTestFinished(() => link.close());
  return link;
}

export const expectRefusal = (attempt: Promise<unknown>, code: string) =>
  expect(attempt).rejects.toMatchObject({ code });

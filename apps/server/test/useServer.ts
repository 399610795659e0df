import { afterEach, beforeEach, expect, onTestFinished } from "vitest";
import { BreakableLink } from "./breakableLink";
import { TestServer, type ServerOptions } from "./harness";
import { createPlace } from "./place";

/** A fresh server for each test of the file. */
export function useServer(options?: ServerOptions): { server: TestServer } {
  const context = {} as { server: TestServer };
  beforeEach(async () => {
    context.server = await TestServer.start(options);
  });
  afterEach(() => context.server.stop());
  return context;
}

/** One more server, which stops when the test ends. */
export async function startServer(
  options?: ServerOptions,
): Promise<TestServer> {
  const server = await TestServer.start(options);
  onTestFinished(() => server.stop());
  return server;
}

/** The settings of a new place, which is removed when the test ends. */
export async function placeForTest(
  create = createPlace,
): Promise<Record<string, string>> {
  const place = await create();
  onTestFinished(() => place.remove());
  return place.env;
}

/** A link to the server that closes when the test ends. */
export async function linkTo(server: { url: string }): Promise<BreakableLink> {
  const link = await BreakableLink.to(server.url);
  onTestFinished(() => link.close());
  return link;
}

export const expectRefusal = (attempt: Promise<unknown>, code: string) =>
  expect(attempt).rejects.toMatchObject({ code });

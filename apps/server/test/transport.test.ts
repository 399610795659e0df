import { expect, test, vi } from "vitest";
import { expectRefusal, useServer } from "./useServer";

const context = useServer();

test("every request under way fails as cancelled when its session ends", async () => {
  const { server } = context;
  const ann = await server.phone("Ann");
  const ben = await server.createUser("Ben");
  const rejected = vi.fn();
  ann.credentials.rejected.on(rejected);

  const requests = [
    ann.accounts.me(),
    ann.http.download("/api/nothing"),
    ann.realtime.request("lobby:watch", {}),
  ];
  const site = ann.accounts.site();
  ann.credentials.set(ben);

  await Promise.all(requests.map((each) => expectRefusal(each, "cancelled")));
  expect(await site).toHaveProperty("providers");
  expect((await ann.accounts.me()).displayName).toBe("Ben");
  expect(rejected).not.toHaveBeenCalled();
});

test("a request goes on when the same token is set again", async () => {
  const ann = await context.server.phone("Ann");
  const me = ann.accounts.me();
  ann.credentials.set(ann);
  expect((await me).displayName).toBe("Ann");
});

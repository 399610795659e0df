import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { connect, createServer } from "node:net";
import { setTimeout } from "node:timers/promises";
import { NOT_AFTER_HEADER } from "@booth/protocol";
import { expect, onTestFinished, test, vi } from "vitest";
import { expectRefusal, linkTo, startServer, useServer } from "./useServer";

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

/** A loopback proxy that carries what `passes` allows, once it has decided, and hangs up if it rejects. */
async function filter(
  server,
  passes: (sent: string) => boolean | Promise<boolean>,
) {
  const sockets = [];
  const proxy = createServer((near) => {
    const far = connect(Number(new URL(server.url).port), "127.0.0.1");
    sockets.push(near, far);
    for (const socket of [near, far]) socket.on("error", () => near.destroy());
    far.pipe(near);
    near.on("data", (chunk) =>
      Promise.resolve(passes(String(chunk))).then(
        (isPassed) => isPassed && far.write(chunk),
        () => near.destroy(),
      ),
    );
    near.on("close", () => far.end());
  });
  await once(proxy.listen(0, "127.0.0.1"), "listening");
  onTestFinished(() => {
    for (const socket of sockets) socket.destroy();
    proxy.close();
  });
  return `http://127.0.0.1:${proxy.address().port}`;
}

test("a change that is overdue says so, and one that comes too late is not made", async () => {
  const { server } = context;
  let stall: boolean | Promise<boolean> = true;
  const ann = await server.phone("Ann", await filter(server, () => stall));
  const watcher = await server.phone(ann);
  await ann.realtime.probe();
  let resume;
  stall = new Promise((resolve) => (resume = resolve));

  const opening = ann.realtime.request("booth:open", {
    boothId: randomUUID(),
    kind: "lobby",
    frameStyleId: "paper",
    timeZone: "UTC",
  });
  await expect.poll(() => ann.answers.isOverdue).toBe(true);
  await expect(opening).rejects.toThrow("we can't tell if that worked");
  expect(ann.answers.isOverdue).toBe(false);

  server.clock.skip(100);
  resume(true);
  // Commands run in order, so by this answer the first has had its turn.
  expect((await ann.realtime.request("lobby:watch", {})).items).toEqual([]);
  expect(watcher.tracker.booth).toBeNull();
});

test("a seat whose answer was lost is given up, and never shown", async () => {
  const link = await linkTo(context.server);
  const ann = await context.server.phone("Ann", link.url);
  const lobby = async () =>
    (await ben.realtime.request("lobby:watch", {})).items;
  const ben = await context.server.phone("Ben");
  const shown = vi.fn();
  ann.tracker.changed.on(shown);

  link.silence("down");
  link.setDown(true);
  await expect(ann.booths.open("lobby", "paper")).rejects.toThrow("called off");
  expect(await lobby()).toHaveLength(1);
  link.setDown(false);
  link.cut();
  await expect.poll(lobby).toEqual([]);
  expect(shown).not.toHaveBeenCalled();
});

test("a request past its deadline is refused, unless its sender is still waiting", async () => {
  const { server } = context;
  const ann = await server.phone("Ann");
  const late = await fetch(`${server.url}/api/me`, {
    method: "DELETE",
    headers: {
      authorization: `Bearer ${ann.token}`,
      [NOT_AFTER_HEADER]: String(server.clock.now() - 1),
    },
  });
  expect(await late.json()).toMatchObject({ code: "too_late" });

  for (const change of [
    () => ann.accounts.saveProfile({ displayName: "Annie" }),
    () => ann.booths.open("private", "paper"),
  ]) {
    await ann.realtime.probe();
    server.clock.skip(60_000);
    await change();
  }
  expect(ann.tracker.mySeat.person.displayName).toBe("Annie");
});

test.each([
  ["refuses", () => Promise.reject(new Error("Blocked"))],
  ["swallows", () => false],
])("a booth works on a network that %s WebSockets", async (_, block) => {
  const server = await startServer({
    limits: { connections: 2, unreadMs: 50 },
    settings: { pingIntervalMs: 100 },
  });
  const url = await filter(
    server,
    (sent) => !/upgrade: websocket/i.test(sent) || block(),
  );
  const ann = await server.phone("Ann", url);
  const { code } = await ann.booths.open("private", "paper");
  const lost = vi.fn();
  ann.realtime.connection.on(lost);

  const ben = await server.phone("Ben");
  await ben.booths.join({ code });
  await expect.poll(() => ann.tracker.booth.seats).toHaveLength(2);
  await setTimeout(500);
  await ann.booths.leave();
  expect(lost).not.toHaveBeenCalled();
});

test("online means that the server answers, whatever the device says of its network", async () => {
  const link = await linkTo(context.server);
  const { connectivity } = await context.server.phone("Ann", link.url);
  const states = [];
  connectivity.changed.on(() => states.push(connectivity.isOnline));
  connectivity.setHasNetwork(false);
  await expect.poll(() => states).toEqual([true]);

  const signedOut = context.server.client(link.url).connectivity;
  link.setDown(true);
  link.cut();
  signedOut.setHasNetwork(false);
  const both = () => [connectivity.isOnline, signedOut.isOnline];
  await expect.poll(both).toEqual([false, false]);
  link.setDown(false);
  await expect.poll(both).toEqual([true, true]);
});

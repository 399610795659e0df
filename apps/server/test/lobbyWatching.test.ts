import { PAGE_SIZE } from "@booth/protocol";
import { expect, test } from "vitest";
import { seat } from "./factories";
import { reconnect, type Phone } from "./harness";
import { useServer } from "./useServer";

const context = useServer();

const listed = ({ lobby }: Phone) =>
  lobby.lobby.booths?.map(
    ({ host, seatsFilled }) => `${host.displayName} ${seatsFilled}`,
  );

async function openAs(name: string) {
  const host = await context.server.phone(name);
  context.server.clock.skip(10);
  return { host, booth: await seat([host], "lobby") };
}

test("the list follows the Lobby only while it is watched, and again after a reconnect", async () => {
  const watcher = await context.server.phone("Watcher");
  const other = await context.server.phone("Other");
  watcher.lobby.watch();
  other.lobby.watch();
  await expect.poll(() => listed(watcher)).toEqual([]);

  watcher.realtime.disconnect();
  await openAs("Ada");
  await reconnect(watcher);
  await expect.poll(() => listed(watcher)).toEqual(["Ada 1"]);
  await openAs("Ben");
  await expect.poll(() => listed(watcher)).toEqual(["Ben 1", "Ada 1"]);

  watcher.lobby.unwatch();
  await watcher.booths.takeCamera();
  let updates = 0;
  watcher.realtime.on("lobby:update", () => updates++);
  await openAs("Cleo");
  await expect.poll(() => listed(other)).toHaveLength(3);
  await watcher.booths.takeCamera();
  expect(updates).toBe(0);
});

test("later pages neither repeat nor skip a booth as others open, and stay fresh", async () => {
  const opened = [];
  for (let count = 0; count < PAGE_SIZE + 3; count++) {
    opened.push(await openAs(`Host${count}`));
  }
  const all = opened.map((_, count) => `Host${count} 1`).reverse();
  const watcher = await context.server.phone("Watcher");
  watcher.lobby.watch();
  await expect.poll(() => listed(watcher)).toEqual(all.slice(0, PAGE_SIZE));
  expect(watcher.lobby.lobby.hasMore).toBe(true);

  await watcher.lobby.loadMore();
  expect(listed(watcher)).toEqual(all);
  expect(watcher.lobby.lobby.hasMore).toBe(false);

  await openAs("Newest");
  await expect.poll(() => listed(watcher)?.[0]).toBe("Newest 1");
  expect(listed(watcher)).toEqual(["Newest 1", ...all]);

  // Neither change touches the first page, so no event tells of them.
  await opened[0].host.booths.leave();
  await watcher.booths.join({ boothId: opened[1].booth.id });
  await expect
    .poll(() => listed(watcher))
    .toEqual(["Newest 1", ...all.slice(0, -2), "Host1 2"]);
  watcher.lobby.unwatch();
});

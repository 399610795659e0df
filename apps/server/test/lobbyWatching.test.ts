import { PAGE_SIZE } from "@booth/protocol";
import { environmentManager } from "@tanstack/query-core";
import { expect, test } from "vitest";
import { unwatchLobby } from "../../mobile/src/services/cache/lobbyQuery";
import { cachedDevice } from "./cachedDevice";
import { seat } from "./factories";
import { reconnect } from "./harness";
import { useServer } from "./useServer";

const context = useServer();

// Under Node, queries would otherwise set no timers.
environmentManager.setIsServer(() => false);

async function watchAs(name: string) {
  const phone = await context.server.phone(name);
  const { cache, watch } = cachedDevice(phone);
  await cache.open();
  const lobby = watch(cache.queries.lobby());
  await lobby.refresh();
  return { ...phone, lobby };
}

const listed = ({ lobby }) =>
  lobby
    .items()
    .map(({ host, seatsFilled }) => `${host.displayName} ${seatsFilled}`);

async function openAs(name: string) {
  const host = await context.server.phone(name);
  context.server.clock.skip(10);
  return { host, booth: await seat([host], "lobby") };
}

test("the list follows the Lobby only while it is watched, and again after a reconnect", async () => {
  const watcher = await watchAs("Watcher");
  const other = await watchAs("Other");
  await expect.poll(() => listed(watcher)).toEqual([]);

  watcher.realtime.disconnect();
  await openAs("Ada");
  await reconnect(watcher);
  await expect.poll(() => listed(watcher)).toEqual(["Ada 1"]);
  await openAs("Ben");
  await expect.poll(() => listed(watcher)).toEqual(["Ben 1", "Ada 1"]);

  watcher.lobby.stop();
  unwatchLobby(watcher);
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
  const watcher = await watchAs("Watcher");
  await expect.poll(() => listed(watcher)).toEqual(all.slice(0, PAGE_SIZE));
  expect(watcher.lobby.state().hasNextPage).toBe(true);

  await watcher.lobby.loadMore();
  expect(listed(watcher)).toEqual(all);
  expect(watcher.lobby.state().hasNextPage).toBe(false);

  await openAs("Newest");
  await expect.poll(() => listed(watcher)?.[0]).toBe("Newest 1");
  expect(listed(watcher)).toEqual(["Newest 1", ...all]);

  // Neither change touches the first page, so no event tells of them.
  await opened[0].host.booths.leave();
  await watcher.booths.join({ boothId: opened[1].booth.id });
  await expect
    .poll(() => listed(watcher))
    .toEqual(["Newest 1", ...all.slice(0, -2), "Host1 2"]);
  watcher.lobby.stop();
});

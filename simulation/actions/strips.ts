import { Refusal } from "@booth/protocol";
import { onScreen } from "../offers";

/** The Archive, and what can be done on the screen of my newest strip. */
export default onScreen((tab) => {
  if (!tab.userId || tab.showsRoom || !tab.isOnline) return [];
  const { cache, client } = tab.app;
  const [strip] = tab.listed("rolls");
  const isShown = strip?.visibility === "shown";
  const isShowing = [...tab.pending].some(
    ({ name }) => name === "shows their strip",
  );
  return [
    !tab.isNameOnly && {
      name: "opens the Archive",
      weight: strip ? 2 : 0.3,
      async run() {
        await cache.refresh(cache.queries.archive());
        await cache.queryClient
          .infiniteQuery(cache.queries.archive())
          .catch((error: Error) => {
            // The cache drops a request at a sign-out, or for a newer one. No screen hears of that.
            throw error.message === "CancelledError"
              ? new Refusal("cancelled")
              : error;
          });
      },
    },
    strip &&
      !isShown &&
      tab.pending.size === 0 && {
        name: "shows their strip",
        stripId: strip.id,
        weight: 4,
        run: () =>
          client.strips.setVisibility(strip.id, "shown", strip.revision),
      },
    strip &&
      (isShown || isShowing) && {
        name: "makes their strip private",
        weight: isShowing ? 8 : 3,
        run: () =>
          client.strips.setVisibility(strip.id, "private", strip.revision),
      },
    strip && {
      name: "Remove my cut",
      weight: 2,
      run: () => client.strips.removeCut(strip.id),
    },
  ];
});

import { Strip, stripApi, StripPage } from "@booth/protocol";
import type { Tab } from "../app/tab";
import type { Check, Press } from "../types";

const versionOf = ({ id, revision }: Strip) => `${id} at revision ${revision}`;
const versionsOf = (strips: Strip[]) =>
  strips.map(versionOf).join(", ") || "nothing";

/** What a device's cache and storage hold, against what the server would answer. */
const check: Check = (world) => {
  const thumbnails = new Map<Tab, Set<string>>();
  const withdrawn = new Map<Press, string[]>();

  async function ask({ app }: Tab, list: "rolls" | "archive") {
    const json = await world.server.get(
      stripApi[list].path,
      app.client.credentials.token ?? "",
    );
    return json && StripPage.parse(JSON.parse(String(json))).items;
  }

  async function outdatedInArchive(tab: Tab): Promise<string[]> {
    const current = (await ask(tab, "archive"))?.map(versionOf) ?? [];
    return tab
      .listed("archive")
      .map(versionOf)
      .filter((version) => !current.includes(version));
  }

  async function checkRolls(tab: Tab): Promise<void> {
    const {
      app: { cache },
      device,
      person,
    } = tab;
    // While it asks, or after that has failed, the screen says so.
    const state = cache.queryClient.getQueryState(
      cache.queries.rolls().queryKey,
    );
    const rolls =
      state?.data && !state.isInvalidated ? await ask(tab, "rolls") : null;
    if (!rolls) return;
    const compare = (rule: string, held: Strip[]) => {
      if (versionsOf(held) !== versionsOf(rolls))
        world.broke(
          "Seen",
          rule,
          `${person.name} has ${versionsOf(held)} in place of ${versionsOf(rolls)}.`,
        );
    };
    compare("Rolls is true without being opened", tab.listed("rolls"));
    // Two tabs of one browser store their lists in one place.
    if (!device.wasShared)
      compare(
        "What opens offline is true",
        Strip.array().parse(
          JSON.parse(device.stored.get("private:rolls") ?? "[]"),
        ),
      );

    const wanted = [...rolls, ...tab.listed("archive")].map(
      ({ thumbnail }) => thumbnail,
    );
    for (const path of thumbnails.get(tab) ?? []) {
      if (!wanted.includes(path) && cache.media.peek(path))
        world.broke(
          "Seen",
          "A withdrawn picture leaves the device",
          `${person.name} still has ${path}.`,
        );
    }
  }

  return {
    stepped() {
      for (const tab of world.tabs) {
        for (const { thumbnail } of tab.listed("rolls"))
          thumbnails.set(
            tab,
            (thumbnails.get(tab) ?? new Set<string>()).add(thumbnail),
          );
      }
    },

    async pressed(press) {
      if (press.name === "opens the Archive")
        withdrawn.set(press, await outdatedInArchive(press.tab));
    },

    async answered(press) {
      const before = withdrawn.get(press);
      if (!before?.length || press.error) return;
      const kept = (await outdatedInArchive(press.tab)).find((version) =>
        before.includes(version),
      );
      if (kept)
        world.broke(
          "Seen",
          "The Archive drops what was withdrawn",
          `${press.tab.person.name} still sees ${kept}.`,
        );
    },

    async calm() {
      for (const tab of world.tabs) if (!tab.isBusy) await checkRolls(tab);
    },
  };
};
export default check;

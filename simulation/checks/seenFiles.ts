import { boothApi, pathOf } from "@booth/protocol";
import type { Check } from "../types";
import { peopleIn, seatOf } from "../world/history";

/** What a member and a stranger can fetch, whether or not the app would ask for it. */
const check: Check = (world) => {
  const { server, marks, history } = world;
  return {
    async boothChanged(booth, before) {
      for (const { person, cut } of peopleIn(booth)) {
        if (!cut || before?.seats.some((seat) => seat.cut?.id === cut.id))
          continue;
        const what = `${person.displayName}'s cut was fetched.`;
        const token = world.friendsToken(booth, person.id);
        for (const path of [cut.picture, cut.preview]) {
          if (await server.get(path, world.strangerToken))
            world.broke("Seen", "A stranger gets no cut", what);
          const jpeg =
            token &&
            cut.source === "library" &&
            (await server.get(path, token));
          if (jpeg && (await marks.showsCroppedEnds(jpeg)))
            world.broke(
              "Seen",
              "Others get only what the cells show of a photo",
              what,
            );
        }
      }
      if (booth.endReason !== "archived" || before?.state !== "lab") return;
      if (
        booth.visibilityDraft === "private" &&
        (await server.strip(booth.id, world.strangerToken))
      )
        world.broke(
          "Seen",
          "A stranger gets no private strip",
          "A stranger opened it.",
        );
    },

    async calm() {
      for (const { shoot, userId, person } of world.tabs) {
        const booth = history.boothOf(userId);
        if (!booth || !userId || !shoot.picture || seatOf(booth, userId)?.cut)
          continue;
        const token = world.friendsToken(booth, userId);
        const path = pathOf(boothApi.cutPicture, {
          boothId: booth.id,
          takeId: shoot.picture.id,
        });
        if (token && (await server.get(path, token)))
          world.broke(
            "Seen",
            "Nobody can fetch an unlocked take",
            `${person.name}'s take was fetched.`,
          );
      }
    },
  };
};
export default check;

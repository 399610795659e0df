import { COVER, LOOKS, PRINT, type Booth, type Cut } from "@booth/protocol";
import type { Shoot } from "../../apps/mobile/src/types/shoot";
import type { Tab } from "../app/tab";
import type { Check, Press } from "../types";
import { nameOf, peopleIn, seatOf } from "../world/history";
import { bytesAt, describe, type Mark } from "../world/marks";

const PARTS = ["picture", "voice"] as const;
type Part = (typeof PARTS)[number];
type Content = Record<Part, Mark | null>;
/** What a person last chose in one tab. A part is absent while either of two would be right. */
type Choice = Partial<Record<Part, { mark: Mark | null; how: string }>>;

const UNLOCKS = ["Unlock", "Join in", "Again together"];
const GIVE_UP_PHOTO = ["cancels the photo", "Retake", "Start my 3-2-1"];

const keyOf = (cut: Cut) => `${cut.id} ${cut.voice?.path}`;

/** Follows each choice of a picture or a voice tag to the screen, the locked cut and the strip. */
const check: Check = (world) => {
  const { marks, server, history } = world;
  const choices = new Map<Tab, Choice & { boothId?: string }>();
  const recordings = new Map<Tab, Mark>();
  const cuts = new Map<string, Content>();
  const locking = new Map<Press, Choice>();

  /** A seat in another booth starts afresh. */
  function choiceOf(tab: Tab): Choice {
    const boothId = tab.room?.booth.id;
    const known = choices.get(tab);
    const choice = known && known.boothId === boothId ? known : { boothId };
    choices.set(tab, choice);
    return choice;
  }

  async function read(
    jpeg?: Uint8Array | null,
    m4a?: Uint8Array | null,
  ): Promise<Content> {
    return {
      picture: (jpeg && (await marks.inPicture(jpeg))[0]) ?? null,
      voice: (m4a && marks.inSound(m4a)) ?? null,
    };
  }
  const shownIn = ({ picture, voice }: Shoot) =>
    read(picture && bytesAt(picture.uri), voice && bytesAt(voice.uri));

  function compare(choice: Choice, found: Content, where: string): void {
    for (const part of PARTS) {
      const chosen = choice[part];
      if (!chosen || chosen.mark === found[part]) continue;
      world.broke(
        "Kept",
        `${where} has the ${part} that I ${chosen.how}`,
        `It has ${describe(found[part])} in place of ${describe(chosen.mark)}.`,
      );
    }
  }
  const whole = ({ picture, voice }: Content, how: string): Choice => ({
    picture: { mark: picture, how },
    voice: { mark: voice, how },
  });

  async function checkStrip(booth: Booth): Promise<void> {
    const token = world.tokenOf((id) => id === booth.hostId);
    const strip = token && (await server.strip(booth.id, token));
    if (!token || !strip) return;
    for (const [path, { cells }] of [
      [strip.cover, COVER],
      [strip.print, PRINT],
    ] as const) {
      const sheet = await server.get(path, token);
      const pictures = sheet ? await marks.inPicture(sheet, cells) : [];
      for (const { index, cut } of peopleIn(booth)) {
        const tag = strip.members[index]?.voice;
        const { voice } = await read(
          null,
          tag && (await server.get(tag.path, token)),
        );
        const locked = cut && cuts.get(keyOf(cut));
        if (!locked) continue;
        const choice = whole(locked, "locked");
        // A tone changes a picture's mark, so the check of looks compares those cells.
        if (LOOKS[booth.lookId].tone) delete choice.picture;
        compare(
          choice,
          { picture: pictures[index] ?? null, voice },
          "The strip",
        );
      }
    }
  }

  return {
    making(tab, mark) {
      const choice = choiceOf(tab);
      if (mark.kind === "voice tag") {
        recordings.set(tab, mark);
        delete choice.voice;
      } else if (mark.kind === "library photo")
        choice.picture = { mark, how: "picked last" };
      // A shutter while a photo opens is no choice between the two.
      else if (tab.timers.working > 0) delete choice.picture;
      else choice.picture = { mark, how: "shot last" };
    },

    async pressed(press) {
      const { name, tab, shoot, about } = press;
      if (!tab.room) return;
      const choice = choiceOf(tab);
      const { cut } = tab.room.mySeat;
      const locked = cut && cuts.get(keyOf(cut));
      // Once another tab has unlocked it, the server no longer hands it out.
      const isOvertaken = [...(tab.person.otherTab?.pending ?? [])].some(
        (other) => UNLOCKS.includes(other.name),
      );
      if (locked && UNLOCKS.includes(name) && !isOvertaken)
        Object.assign(choice, whole(locked, "had locked"));
      if (name === "Stop")
        choice.voice = { mark: recordings.get(tab) ?? null, how: "recorded" };
      if (name === "Remove voice tag")
        choice.voice = { mark: null, how: "left out" };
      if (name === "cancels the voice tag") delete choice.voice;
      if (shoot.isOpeningPhoto && GIVE_UP_PHOTO.includes(name))
        delete choice.picture;
      if (name === "chooses a take") {
        const { picture } = await shownIn({
          ...shoot,
          picture: shoot.pictures[Number(about) - 1] ?? null,
        });
        choice.picture = { mark: picture, how: "chose from the row" };
      }
      if (name === "Lock cut") {
        const chosen = { ...choice };
        const { picture } = whole(await shownIn(shoot), "saw");
        locking.set(press, { picture, ...chosen });
      }
    },

    toldOfError(tab) {
      for (const press of tab.pending) locking.delete(press);
    },

    answered(press) {
      const choice = locking.get(press);
      if (!choice || !press.room) return;
      const held = history
        .between(press.room.booth.id, press.at)
        .flatMap((booth) => seatOf(booth, press.userId)?.cut ?? [])
        .flatMap((cut) => cuts.get(keyOf(cut)) ?? []);
      const fits = (content: Content) =>
        PARTS.every(
          (part) => !choice[part] || choice[part].mark === content[part],
        );
      if (held[0] && !held.some(fits))
        compare(choice, held[0], "My locked cut");
    },

    async boothChanged(booth, before) {
      for (const { person, cut } of peopleIn(booth)) {
        if (!cut || cuts.has(keyOf(cut))) continue;
        const token = world.tokenOf((id) => id === person.id);
        const jpeg = token && (await server.get(cut.picture, token));
        if (!token || !jpeg) continue;
        const content = await read(
          jpeg,
          cut.voice && (await server.get(cut.voice.path, token)),
        );
        cuts.set(keyOf(cut), content);
        if (
          [content.picture, content.voice ?? content.picture].some(
            (mark) => mark?.owner !== nameOf(person),
          )
        )
          world.broke(
            "Kept",
            "A cut is its owner's",
            `${person.displayName} has ${describe(content.picture)}.`,
          );
      }
      if (booth.endReason === "archived" && before?.state === "lab")
        await checkStrip(booth);
    },

    screenChanged(tab) {
      // Takes may go with the session. In a merge, only one that is still being made may.
      const keepsTakes =
        [...tab.pending].some(({ name }) => name === "Sign in") &&
        tab.timers.working === 0;
      if (
        tab.app.useSessionStore.getState().stage === "signedOut" &&
        !keepsTakes
      )
        choices.delete(tab);
      if (!tab.room) return;
      const choice = choiceOf(tab);
      const { cut } = tab.room.mySeat;
      const content = cut && cuts.get(keyOf(cut));
      if (!content) return;
      // Another tab locked it. If that one unlocks it too, this one may keep its own takes.
      if (choice.picture?.mark !== content.picture) delete choice.picture;
      if (choice.voice?.mark !== content.voice) delete choice.voice;
    },

    reloaded(tab, closed) {
      const choice = choices.get(closed);
      // A picture that was still being opened or taken had never been shown as mine.
      if (closed.shoot.isOpeningPhoto || closed.shoot.stage === "taking")
        delete choice?.picture;
      // Two tabs of one browser store their drafts in one place.
      if (choice && !closed.device.wasShared) choices.set(tab, choice);
    },

    async calm() {
      for (const tab of world.tabs) {
        const stage = tab.parts?.shoot.stage;
        if (stage === "review" || stage === "empty")
          compare(choiceOf(tab), await shownIn(tab.shoot), "My screen");
      }
    },
  };
};
export default check;

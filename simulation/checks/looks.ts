import {
  isSameStyle,
  LOOKS,
  matrixOf,
  PRINT,
  type Booth,
  type BoothStyle,
  type Rect,
  type Rgb,
} from "@booth/protocol";
import sharp from "sharp";
import type { Check } from "../types";
import { peopleIn } from "../world/history";
import { bytesAt } from "../world/marks";

/** Under half of the step between two marks. */
const TOLERANCE = 7;

/** The colour above the person: their room's, or a backdrop's. */
async function wallIn(jpeg: Uint8Array, cell?: Rect): Promise<Rgb> {
  const { x, y, width, height } = cell ?? {
    ...(await sharp(jpeg).metadata()),
    x: 0,
    y: 0,
  };
  // Clear of the JPEG block that a cell shares with the frame.
  const top = y + Math.round(height / 32);
  const spot = { left: x + width / 2, top, width: 1, height: 1 };
  return [...(await sharp(jpeg).extract(spot).raw().toBuffer())] as Rgb;
}

const isNear = (one: Rgb, other: number[]) =>
  one.every((value, at) => Math.abs(value - (other[at] ?? NaN)) <= TOLERANCE);

function printed([red, green, blue]: Rgb, { lookId }: BoothStyle): number[] {
  const { tone } = LOOKS[lookId];
  return tone
    ? matrixOf(tone).map(([r, g, b]) => r * red + g * green + b * blue)
    : [red, green, blue];
}

/** Follows the style and the wall that were on screen at "Lock cut" to the friends and the print. */
const check: Check = (world) => {
  const { server, history } = world;
  const presses: {
    takeId: string;
    style: BoothStyle;
    hasBackdrop: boolean;
    uri: string;
  }[] = [];
  const walls = new Map<string, Rgb>();

  async function checkLocks(booth: Booth, before: Booth | undefined) {
    for (const { person, cut } of peopleIn(booth)) {
      if (!cut) continue;
      const what = `${person.displayName}'s cut is locked in the ${booth.lookId} look.`;
      const press = presses.find(
        ({ takeId, style, hasBackdrop }) =>
          takeId === cut.id &&
          hasBackdrop === cut.hasBackdrop &&
          isSameStyle(style, booth),
      );
      if (!press)
        world.broke(
          "Kept",
          "A locked cut has the style and backdrop that I saw",
          what,
        );
      if (!press || before?.seats.some((seat) => seat.cut?.id === cut.id))
        continue;

      const wall = await wallIn(bytesAt(press.uri));
      walls.set(cut.id, wall);
      const token = cut.hasBackdrop && world.friendsToken(booth, person.id);
      for (const path of [cut.picture, cut.preview]) {
        const jpeg = token && (await server.get(path, token));
        if (jpeg && !isNear(await wallIn(jpeg), wall))
          world.broke(
            "Seen",
            "Nobody is served the room of a cut with a backdrop",
            what,
          );
      }
    }
  }

  async function checkPrint(booth: Booth) {
    const token = world.tokenOf((id) => id === booth.hostId);
    const strip = token && (await server.strip(booth.id, token));
    const print = token && strip && (await server.get(strip.print, token));
    for (const { index, person, cut } of peopleIn(booth)) {
      const wall = cut && walls.get(cut.id);
      if (
        print &&
        wall &&
        !isNear(await wallIn(print, PRINT.cells[index]), printed(wall, booth))
      )
        world.broke(
          "Kept",
          "The print has the look that I locked",
          `${person.displayName}'s cell has another.`,
        );
    }
  }

  return {
    pressed({ name, room, shoot: { picture, backdrop } }) {
      if (name === "Lock cut" && room && picture)
        presses.push({
          takeId: picture.id,
          style: room.booth,
          hasBackdrop: backdrop === "on",
          uri: picture.uri,
        });
    },

    async boothChanged(booth, before) {
      await checkLocks(booth, before);
      if (booth.endReason === "archived" && before?.state === "lab")
        await checkPrint(booth);
    },

    calm() {
      for (const { app, userId, person: viewer } of world.tabs) {
        for (const { person, cut } of history.boothOf(userId)?.seats ?? []) {
          if (cut?.hasBackdrop && app.shootSession.live.tiles.of(person.id))
            world.broke(
              "Seen",
              "A lock with a backdrop takes the live still away",
              `${viewer.name} still has ${person.displayName}'s.`,
            );
        }
      }
    },
  };
};
export default check;

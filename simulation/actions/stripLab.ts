import { COVER, PRINT, type Size } from "@booth/protocol";
import sharp from "sharp";
import { onScreen } from "../offers";

async function paper({ width, height }: Size): Promise<string> {
  const sheet = sharp({
    create: { width, height, channels: 3, background: "white" },
  });
  return (await sheet.jpeg().toBuffer()).toString("base64");
}
const RENDERS = { cover: await paper(COVER), print: await paper(PRINT) };

export default onScreen(({ app, room, showsRoom, isOnline, pending }) => {
  if (
    room?.booth.state !== "lab" ||
    !showsRoom ||
    !isOnline ||
    pending.size > 0
  )
    return [];
  const { booths, strips } = app.client;
  return [
    room.booth.visibilityDraft === "shown"
      ? { name: "Keep Private", weight: 3, run: () => booths.choose("private") }
      : {
          name: room.booth.party ? "Show at the party" : "Show in Archive",
          weight: 4,
          run: () => booths.choose("shown"),
        },
    room.isHost && {
      name: "Confirm",
      weight: 10,
      isWayOn: true,
      run: () => strips.confirm(room.booth, () => Promise.resolve(RENDERS)),
    },
  ];
});

import { inRoom, seconds } from "../offers";

const ENCODING_MS = [50, 3000];

export default inRoom(({ app, device, isOnline }, { room, shoot }) => {
  if (
    room.booth.state !== "shooting" ||
    shoot.stage !== "review" ||
    shoot.voiceSave
  )
    return [];
  const { recorder, removeVoice } = app.shootSession;
  const { phase } = recorder.state;
  return [
    phase === "idle" &&
      isOnline && {
        name: "Record a voice tag",
        weight: shoot.voice ? 0.7 : 4,
        run: () => recorder.start(),
      },
    phase === "idle" &&
      shoot.voice && {
        name: "Remove voice tag",
        weight: 0.4,
        run: removeVoice,
      },
    ...ENCODING_MS.map(
      (ms) =>
        phase === "recording" && {
          name: "Stop",
          about: `saving takes ${seconds(ms)}`,
          weight: 6,
          isWayOn: true,
          run() {
            device.encodingMs = ms;
            void recorder.stop();
          },
        },
    ),
  ];
});

import { STALL_LIMIT_MS, WAITING_LIMIT_MS } from "@booth/protocol";
import { seconds } from "../offers";
import type { Actions } from "../types";

const DOWN_MS = [0, 5000, WAITING_LIMIT_MS];

const actions: Actions = (world) => {
  const { time, server } = world;
  const isCounting = world.tabs.some(({ shoot }) => shoot.countdown);
  const mayStall = world.tabs.some(
    ({ room }) => room?.booth.state === "shooting" && room.mySeat.cut,
  );
  const passing = (ms: number, weight: number) => ({
    name: "time passes",
    about: seconds(ms),
    weight,
    isEssential: true,
    run: () => time.pass(ms),
  });
  return [
    passing(1000, 3),
    passing(4000, isCounting ? 6 : 0.5),
    passing(8000, isCounting ? 2 : 0.2),
    passing(STALL_LIMIT_MS, mayStall ? 0.15 : 0.005),
    {
      name: "all calms down",
      weight: 0.8,
      isEssential: true,
      run: () => world.calmDown(),
    },
    ...DOWN_MS.map((ms) => ({
      name: "the server restarts",
      about: `down for ${seconds(ms)}`,
      weight: 0.08,
      crossing: "server restart",
      async run() {
        await server.stop();
        await time.pass(100);
        await (ms < WAITING_LIMIT_MS ? time.pass(ms) : time.sleep(ms));
        await server.start();
      },
    })),
  ];
};
export default actions;

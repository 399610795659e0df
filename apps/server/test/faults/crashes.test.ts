import { once } from "node:events";
import { setTimeout } from "node:timers/promises";
import { expect, test } from "vitest";
import { seededRandom } from "../../../../bench/support/random";
import { NAMES, type Four } from "../factories";
import { signUp, useProgram } from "../serverProcess";
import { linkTo, placeForTest } from "../useServer";
import { audit } from "./audit";
import { Ledger, makeStrip } from "./party";

const KILLS = 50;
const PARTIES = 3;

const program = useProgram();

test(
  "kill -9 at 50 moments loses nothing acknowledged, and every booth finishes",
  { timeout: 600_000 },
  async () => {
    const random = seededRandom("crashes", 1);
    const env = await placeForTest();
    let server = await program.serve(env);
    const link = await linkTo(server);
    const parties: Four[] = [];
    while (parties.length < PARTIES) {
      parties.push(
        (await Promise.all(
          NAMES.map((name) => signUp(link.url, name)),
        )) as Four,
      );
    }

    const ledger = new Ledger();
    let kills = 0;
    const partying = Promise.all(
      parties.map(async (party) => {
        while (kills < KILLS) await makeStrip(party, ledger);
      }),
    );

    while (kills < KILLS) {
      // Counted in answers, so that a slow machine is killed as deep into the work as a fast one.
      for (let answers = 1 + random() * 8; answers >= 1; answers -= 1) {
        await Promise.race([once(ledger, "entry"), partying]);
      }
      await setTimeout(random() * 30);
      link.setDown(true);
      await server.kill();
      expect(server.stderr).toBe("");
      await audit(env, ledger);

      server = await program.serve(env);
      link.redirect(server.url);
      link.setDown(false);
      for (const phone of parties.flat()) void phone.realtime.wake();
      kills += 1;
    }
    await partying;
    expect(await server.kill("SIGTERM")).toBe(0);

    const { booths, strips, walletTxs } = await audit(env, ledger);
    expect(booths.length).toBeGreaterThan(2 * PARTIES);
    expect(booths.map(({ endReason }) => endReason)).toEqual(
      ledger.strips.map(() => "archived"),
    );
    expect(strips).toHaveLength(booths.length);
    // A receipt whose answer was lost was sent again, and still counts once.
    expect(walletTxs).toHaveLength(ledger.credits.length);
  },
);

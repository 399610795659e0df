import { expect, test } from "vitest";
import {
  boothOf,
  getReady,
  lockCut,
  NAMES,
  seat,
  type Four,
} from "../factories";
import { audit } from "../faults/audit";
import { Ledger, persist } from "../faults/party";
import { signUp, useProgram } from "../serverProcess";
import { confirmStrip } from "../stripFactories";
import { expectRefusal, linkTo, placeForTest } from "../useServer";

const program = useProgram();

/** Makes every clock that the process can read wrong by this much. */
function skewedBy(ms: number) {
  const code = `const { now } = Date; Date.now = () => now() + ${ms};
    Object.defineProperty(performance, "timeOrigin", { value: performance.timeOrigin + ${ms} });`;
  return {
    NODE_OPTIONS: `--import=data:text/javascript,${encodeURIComponent(code)}`,
  };
}

/** The same address, reached through a link that the test can break. */
async function behindLink(address: string) {
  const link = await linkTo({ url: address });
  return {
    link,
    address: Object.assign(new URL(address), { port: new URL(link.url).port })
      .href,
  };
}

const signUpFour = (urlOf: (index: number) => string) =>
  Promise.all(
    NAMES.map((name, index) => signUp(urlOf(index), name)),
  ) as Promise<Four>;
const healthOf = async ({ url }) => (await fetch(`${url}/health`)).status;

async function finish(phones: Four, env: Record<string, string>) {
  for (const phone of phones) await persist(() => lockCut(phone));
  await expect.poll(() => boothOf(phones[0]).state).toBe("lab");
  const strip = await confirmStrip(phones[0]);
  for (const phone of phones)
    await expect.poll(() => phone.tracker.booth).toBeNull();
  expect((await audit(env, new Ledger())).strips).toMatchObject([
    { id: strip.id },
  ]);
}

test("one of two instances dies mid-countdown, their clocks 2 s apart: the four shoot together and finish", async () => {
  const env = await placeForTest();
  const [survivor, doomed] = await Promise.all([
    program.serve({ ...env, ...skewedBy(-1000) }),
    program.serve({ ...env, ...skewedBy(1000) }),
  ]);
  const balancer = await linkTo(doomed);
  const phones = await signUpFour((index) =>
    index < 2 ? survivor.url : balancer.url,
  );
  const shots = phones.map(({ shutter }) => {
    const moments: number[] = [];
    shutter.fired.on(() => moments.push(Date.now()));
    return moments;
  });

  await seat(phones);
  // The last to be ready starts the countdown, so the doomed instance sets the moment.
  for (const phone of phones) await getReady(phone);
  const { shutterAt } = boothOf(phones[3]);
  await expect
    .poll(() =>
      phones.every(
        ({ shutter }) =>
          shutter.state.phase === "counting" && shutter.state.digit,
      ),
    )
    .toBe(true);
  balancer.redirect(survivor.url);
  await doomed.kill();
  expect(shots.flat()).toEqual([]);

  await expect
    .poll(() => shots.map(({ length }) => length))
    .toEqual([1, 1, 1, 1]);
  // Either instance's own clock would be a second out.
  for (const moment of shots.flat())
    expect(Math.abs(moment - shutterAt)).toBeLessThan(500);
  await finish(phones, env);
});

test("the database goes away: a clear error, then both instances recover and hear each other again", async () => {
  const env = await placeForTest();
  const { link, address: DATABASE_URL } = await behindLink(env.DATABASE_URL);
  const servers = await Promise.all(
    [1, 2].map(() => program.serve({ ...env, DATABASE_URL })),
  );
  const phones = await signUpFour((index) => servers[index % 2].url);
  const { code } = await seat([phones[0], phones[1], phones[2]]);

  link.setDown(true);
  link.cut();
  for (const server of servers)
    await expect.poll(() => healthOf(server)).toBe(503);
  await expectRefusal(phones[3].booths.join({ code }), "unavailable");
  await expectRefusal(phones[0].strips.rolls(), "unavailable");

  link.setDown(false);
  for (const server of servers)
    await expect.poll(() => healthOf(server)).toBe(200);
  await phones[3].booths.join({ code });
  for (const phone of phones)
    await expect.poll(() => boothOf(phone).state).toBe("shooting");
  await finish(phones, env);
  for (const server of servers) expect(await server.kill("SIGTERM")).toBe(0);
});

test("a database or a store that falls silent is given up on, and then reached afresh", async () => {
  const env = await placeForTest();
  const [database, store] = [
    await behindLink(env.DATABASE_URL),
    await behindLink(env.S3_URL),
  ];
  const [one, two] = await Promise.all([
    program.serve({ ...env, DATABASE_URL: database.address }),
    program.serve({ ...env, S3_URL: store.address }),
  ]);
  const phones = await signUpFour(() => two.url);
  const eve = await signUp(one.url, "Eve");
  await seat(phones);
  await lockCut(phones[0]);
  await phones[0].booths.unlockCut();

  for (const { link } of [database, store]) {
    link.silence();
    link.setDown(true);
  }
  await Promise.all([
    expectRefusal(eve.strips.rolls(), "unavailable"),
    expectRefusal(lockCut(phones[0]), "unavailable"),
  ]);

  for (const { link } of [database, store]) link.setDown(false);
  expect((await persist(() => eve.strips.rolls())).items).toEqual([]);
  await expect.poll(() => healthOf(one)).toBe(200);
  await finish(phones, env);
});

test("the store goes away: uploads get a clear error while booths still fill, then it all works again", async () => {
  const env = await placeForTest();
  const { link, address: S3_URL } = await behindLink(env.S3_URL);
  const server = await program.serve({ ...env, S3_URL });
  const phones = await signUpFour(() => server.url);

  link.setDown(true);
  link.cut();
  await seat(phones);
  await expect(lockCut(phones[0])).rejects.toThrow(
    "The server is having trouble",
  );
  expect(await healthOf(server)).toBe(200);

  link.setDown(false);
  await finish(phones, env);
});

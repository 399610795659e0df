import { REACTIONS_A_MINUTE, SELFIE_FOCUS } from "@booth/protocol";
import { expect, test } from "vitest";
import { headlessShoot } from "../../mobile/src/services/shoot/headlessShoot";
import { isCalledBack } from "../../mobile/src/utils/shootSeats";
import {
  boothOf,
  drawPicture,
  fourPhones,
  seat,
  shootingBooth,
} from "./factories";
import { expectRefusal, useServer } from "./useServer";

const context = useServer();

const photo = async () => ({
  bytes: await drawPicture("teal", 64, 64),
  width: 64,
  height: 64,
});
const reaches = (sessions, wanted) =>
  Promise.all(
    sessions.map((session) =>
      expect.poll(() => session.snapshot).toMatchObject(wanted),
    ),
  );

async function fourLooking() {
  const phones = await fourPhones(context.server);
  return { phones, sessions: phones.map((it) => headlessShoot(it, photo)) };
}

test("the booth waits for a friend in another app, and then for whoever asks for a moment", async () => {
  const { server } = context;
  server.skipsPoseTime = false;
  const { phones, sessions } = await fourLooking();
  const [ada, ben, , dev] = sessions;
  dev.setInForeground(false);
  await seat(phones);
  await reaches([ada, ben], { stage: "gathering", canStartNow: true });
  await expect
    .poll(() => boothOf(phones[0]).seats.map((each) => each.attention))
    .toEqual(["booth", "booth", "booth", "other_app"]);
  const callsBack = ({ tracker: { booth, mySeat } }) =>
    isCalledBack({ booth, mySeat, holdsCamera: true });
  await expect
    .poll(() => phones.map(callsBack))
    .toEqual([false, false, false, true]);

  dev.setInForeground(true);
  await reaches(sessions, { stage: "posing", canWait: true });
  await ben.wait();
  await reaches(sessions, { stage: "gathering", canStartNow: false });
  expect(sessions.map(({ snapshot }) => snapshot.isHolding)).toEqual([
    false,
    true,
    false,
    false,
  ]);

  server.skipsPoseTime = true;
  await ben.ready();
  await reaches(sessions, { stage: "review", pictures: [{}] });
});

test("a guest calls another round, which one sits out and one joins though locked, and all see who has chosen which", async () => {
  const { phones, sessions } = await fourLooking();
  const [ada, ben, cleo, dev] = sessions;
  await seat(phones);
  await reaches(sessions, { stage: "review", canShootAgain: true });
  const first = sessions.map(({ snapshot }) => snapshot.picture.id);
  await ada.lock();
  await ben.lock();

  dev.setInForeground(false);
  await expect.poll(() => boothOf(phones[1]).seats[3].ready).toBe(false);
  await ben.shootAgain();
  await reaches([ada], { stage: "locked", canJoinIn: true });
  await reaches([cleo], { stage: "gathering", canSitOut: true });
  await ada.joinIn();
  await cleo.sitOut();
  expect(cleo.snapshot).toMatchObject({ stage: "review", canJoinIn: true });
  await cleo.startNow();

  await reaches([ada, ben], { stage: "review", pictures: [{}, {}] });
  await reaches([cleo, dev], { countdown: null, pictures: [{}] });
  const rounds = () => boothOf(phones[3]).seats.map((it) => it.chosenRound);
  await expect.poll(rounds).toEqual([2, 2, 1, 1]);
  ada.choosePicture(first[0]);
  await cleo.chooseFrom(photo);
  await expect.poll(rounds).toEqual([1, 2, null, 1]);
  await ada.lock();
  expect(phones[0].tracker.mySeat.cut).toMatchObject({
    id: first[0],
    focus: SELFIE_FOCUS,
  });

  phones[0].realtime.disconnect();
  await expect.poll(() => boothOf(phones[3]).seats[0].awaySince).not.toBeNull();
  expect(rounds()).toEqual([1, 2, null, 1]);
});

test("nobody is shown to have chosen a round that never was", async () => {
  const { phones } = await shootingBooth(context.server);
  const status = { ready: false, progress: "reviewing", chosenRound: 7 };
  await phones[0].booths.reportStatus(status);
  expect(boothOf(phones[0]).seats[0]).toMatchObject({
    progress: "reviewing",
    chosenRound: null,
  });
});

test("a pose card and a hold outlast a restart", async () => {
  const { server } = context;
  const { phones, booth } = await shootingBooth(server);
  await phones[0].booths.choosePose("heart");
  await expect.poll(() => boothOf(phones[1]).state).toBe("shooting");
  await phones[1].booths.wait();
  await phones[2].booths.sitOut(true);
  await server.restart();
  expect(await server.app.deps.store.booths.find(booth.id)).toMatchObject({
    poseId: "heart",
    phase: { kind: "gathering", calledAt: booth.filledAt },
    seats: [
      { holds: 0, heldUntil: null, sitsOut: false },
      { holds: 1, heldUntil: expect.any(Number) },
      { sitsOut: true },
      {},
    ],
  });
});

test("a booth that was stored in any phase of a round opens in that phase", async () => {
  const { db, deps } = context.server.app;
  const { booth } = await shootingBooth(context.server);
  const { filledAt } = booth;
  const [calledAt, shutterAt] = [filledAt + 1, filledAt + 7000];
  const gathering = { kind: "gathering", calledAt };
  const starting = { kind: "starting" };
  for (const [columns, phase] of [
    [{ calledAt }, gathering],
    [{}, starting],
    [
      { calledAt, shutterAt },
      { kind: "timed", shutterAt, previous: gathering },
    ],
    [{ shutterAt }, { kind: "timed", shutterAt, previous: starting }],
    // Earlier releases left the call behind when a seat was freed.
    [{ calledAt, filledAt: null }, { kind: "idle" }],
  ]) {
    const row = { filledAt, calledAt: null, shutterAt: null, ...columns };
    await db.updateTable("booths").set(row).execute();
    expect((await deps.store.booths.find(booth.id)).phase).toEqual(phase);
  }
});

test("the first release's status still starts the countdown", async () => {
  const { phones, booth } = await shootingBooth(context.server);
  const status = { ready: true, progress: "posing", roundTripMs: 40 };
  for (const { realtime } of phones)
    await realtime.request("seat:status", { boothId: booth.id, ...status });
  await expect.poll(() => boothOf(phones[0]).round).toBe(1);
});

test("a reaction reaches the booth's seats and nobody else, and a flood is refused", async () => {
  const { server } = context;
  const { phones, booth } = await shootingBooth(server);
  const [ada, ben, , dev] = phones;
  await ada.booths.removeGuest(dev.userId);
  const heard = phones.map((phone) => {
    const reactions = [];
    phone.realtime.on("seat:reacted", (each) => reactions.push(each));
    return reactions;
  });
  await expectRefusal(
    dev.realtime.request("seat:react", { boothId: booth.id, reaction: "fire" }),
    "no_such_booth",
  );

  await ben.booths.react("heart");
  const sent = [{ boothId: booth.id, seatIndex: 1, reaction: "heart" }];
  await expect.poll(() => heard).toEqual([sent, sent, sent, []]);

  for (let count = 1; count < REACTIONS_A_MINUTE; count += 1)
    await ben.booths.react("laugh");
  await expectRefusal(ben.booths.react("laugh"), "busy");
  await ada.booths.react("fire");
  await server.pass(60_000);
  await ben.booths.react("laugh");
});

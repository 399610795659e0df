import { expect, test } from "vitest";
import { Pacer } from "./pacer";

/** A link with a round trip of 60 ms, on which the first frame has been timed. */
function pacerAfter(frameMs) {
  const pacer = new Pacer(0.4, 1);
  pacer.notePing(0);
  pacer.noteAnswer(60);
  expect([pacer.waitMs(100), pacer.noteFrame(100)]).toEqual([0, true]);
  expect(pacer.waitMs(150)).toBe(Infinity);
  pacer.noteAnswer(160 + frameMs);
  return pacer;
}

test("frames take two fifths of a thin link, and a long link costs them nothing", () => {
  const thin = pacerAfter(80);
  expect([thin.costMs, thin.waitMs(250)]).toEqual([80, 50]);
  expect(pacerAfter(0).waitMs(160)).toBe(0);
});

test("a stalled link gets no frame until it answers, and the stall is not taken for its cost", () => {
  const pacer = pacerAfter(10);
  expect([pacer.noteFrame(200), pacer.noteFrame(500)]).toEqual([false, true]);
  expect([pacer.waitMs(1000), pacer.waitMs(1100)]).toEqual([0, Infinity]);
  pacer.noteAnswer(3000);
  expect([pacer.costMs, pacer.waitMs(3000)]).toEqual([10, 0]);
});

test("a queue that holds up every ping is not taken for a longer link", () => {
  const pacer = pacerAfter(0);
  for (let at = 1000; at <= 8000; at += 1000) {
    pacer.notePing(at);
    pacer.noteFrame(at);
    pacer.noteAnswer(at + 260);
    pacer.noteAnswer(at + 260);
  }
  expect(pacer.costMs).toBe(200);
});

test("regular pings pause while frames flow, and find a silent link once they stop", () => {
  const pacer = pacerAfter(0);
  expect([pacer.notePing(500), pacer.isSilent(20_000)]).toEqual([false, false]);
  expect([pacer.notePing(1500), pacer.isSilent(20_000)]).toEqual([true, true]);
});

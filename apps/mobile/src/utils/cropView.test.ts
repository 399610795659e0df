import { CENTRED, COVER, cropFor, PRINT } from "@booth/protocol";
import fc from "fast-check";
import { expect, test } from "vitest";
import { cropViewOf, dragFocus } from "./cropView";

const SIDE = 300;
const length = fc.integer({ min: 1, max: 1080 });
const share = fc.integer({ min: 0, max: 100 }).map((percent) => percent / 100);
const sizes = fc.record({ width: length, height: length });
const focuses = fc.record({ x: share, y: share });

test("the review shows both crops whole, unstretched and where the strip will cut", () => {
  fc.assert(
    fc.property(sizes, focuses, (size, focus) => {
      const { picture, cover, print } = cropViewOf(size, focus, SIDE);
      const scale = picture.width / size.width;
      expect(picture.height / size.height).toBeCloseTo(scale);

      for (const [frame, layout] of [
        [cover, COVER],
        [print, PRINT],
      ]) {
        const crop = cropFor(size, layout.cells[0], focus);
        expect((frame.x - picture.x) / scale).toBeCloseTo(crop.x);
        expect((frame.y - picture.y) / scale).toBeCloseTo(crop.y);
        expect(frame.width / scale).toBeCloseTo(crop.width);
        expect(Math.min(frame.x, frame.y)).toBeGreaterThan(-0.01);
        expect(
          Math.max(frame.x + frame.width, frame.y + frame.height),
        ).toBeLessThan(SIDE + 0.01);
      }
    }),
    { seed: 4 },
  );
});

function drag(size, by) {
  const before = cropViewOf(size, CENTRED, SIDE);
  const focus = dragFocus(CENTRED, before.travel, by);
  return { before, focus, after: cropViewOf(size, focus, SIDE) };
}

test("a wide photo follows the finger, as far as its edge", () => {
  const panorama = { width: 1080, height: 270 };
  const { before, after } = drag(panorama, { x: 40, y: 25 });
  expect(after.picture.x - before.picture.x).toBeCloseTo(40);
  expect(after.picture.y).toBe(before.picture.y);
  expect(drag(panorama, { x: 9000, y: 0 }).focus).toEqual({ x: 0, y: 0.5 });
});

test("over a square shot it is the print's frame that follows the finger", () => {
  const { before, after } = drag(
    { width: 1080, height: 1080 },
    { x: 9, y: -20 },
  );
  expect(after.picture).toEqual(before.picture);
  expect(after.print.y - before.print.y).toBeCloseTo(-20);
});

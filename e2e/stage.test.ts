// The other browser tests trust these fittings, so they are tested too.
import { expect, test } from "vitest";
import { setStage } from "./support";

const stage = setStage();
const BARE_PAGE = { signedIn: false, path: "/health" };

test("a page that throws, or asks another host, is reported", async () => {
  const { page } = await stage.openPhone(BARE_PAGE);
  // The same test server under another name, so the request has nowhere else to go.
  const otherHost = `${stage.server.url.replace("127.0.0.1", "localhost")}/health`;
  await page.evaluate(`setTimeout(() => { throw new Error("oops"); })`);
  await expect.poll(() => stage.offences.join()).toMatch(/threw.*oops/);
  await page.goto(otherHost);
  expect(stage.offences.splice(0).join()).toContain(
    `another host: ${otherHost}`,
  );
});

test("a call of console.error is reported, and a request that fails is not", async () => {
  const { page } = await stage.openPhone(BARE_PAGE);
  await page.evaluate(
    `fetch("/api/nothing").then(() => console.error("oops"))`,
  );
  await expect.poll(() => stage.offences).not.toEqual([]);
  expect(stage.offences.splice(0)).toEqual([
    "Ada's page logged an error: oops",
  ]);
});

test("going offline ends a WebSocket that is open", async () => {
  const { page, setOffline } = await stage.openPhone(BARE_PAGE);
  await page.evaluate(`new Promise((resolve) => {
    self.socket = new WebSocket("ws://" + location.host + "/socket.io/?EIO=4&transport=websocket");
    socket.onopen = resolve;
  })`);
  await setOffline(true);
  await expect.poll(() => page.evaluate("socket.readyState")).toBe(3);
  await setOffline(false);
  expect(await page.evaluate(`fetch("/health").then((r) => r.status)`)).toBe(
    200,
  );
});

test("each phone's camera shows its own scene, unless it is denied", async () => {
  const LOOK = `navigator.mediaDevices.getUserMedia({ video: true }).then(async (stream) => {
    const frame = await new ImageCapture(stream.getVideoTracks()[0]).grabFrame();
    const pen = new OffscreenCanvas(1, 1).getContext("2d");
    pen.drawImage(frame, 0, 0);
    return [...pen.getImageData(0, 0, 1, 1).data].map((value) => value > 128);
  }, (error) => error.name)`;
  const seenBy = async (camera) =>
    (await stage.openPhone({ ...BARE_PAGE, camera })).page.evaluate(LOOK);

  expect(await seenBy("#f00")).toEqual([true, false, false, true]);
  expect(await seenBy("#00f")).toEqual([false, false, true, true]);
  expect(await seenBy("denied")).toBe("NotAllowedError");
});

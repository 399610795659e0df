import { Refusal, siteApi } from "@booth/protocol";
import { expect, test } from "vitest";
import { ErrorReporter } from "../../mobile/src/services/errorReporter";
import { createLog } from "../src/adapters/log";
import { expectRefusal, startServer } from "./useServer";

async function setUp() {
  const lines = [];
  const log = createLog("warn", {
    write: (line) => lines.push(JSON.parse(line)),
  });
  const ann = await (await startServer({ log })).phone("Annabel");
  const reporter = new ErrorReporter(ann.http, "ios", () => ["Annabel", null]);
  return { lines, ann, reporter };
}

test("an app's error reaches the log once, with no name, code, email or token", async () => {
  const { lines, ann, reporter } = await setUp();
  const message = `No camera for Annabel in K7M2QX, ann@example.test ${ann.token}`;
  const stack = [
    `TypeError: ${message}`,
    "    at shoot (address at /data/app/index.android.bundle:1:2345)",
    "lock@https://booth.example.org/_expo/static/js/web/index-1a2b.js:10:20",
    "    at https://booth.example.org/j/K7M2QX:3:4",
  ].join("\n");
  const error = Object.assign(new TypeError(message), { stack });
  for (const each of [new Refusal("booth_full"), error, error])
    reporter.report(each);
  reporter.report(new Error("The last"));

  await expect.poll(() => lines).toHaveLength(2);
  expect(lines.find(({ err }) => err.type === "TypeError")).toMatchObject({
    platform: "ios",
    err: {
      message: "No camera for … in …, … …",
      frames: [
        "shoot index.android.bundle:1:2345",
        "lock index-1a2b.js:10:20",
        "anonymous :3:4",
      ],
    },
  });
  expect(JSON.stringify(lines)).not.toContain(ann.userId);
});

test("a flood of reports is cut short, and a malformed one is refused", async () => {
  const { lines, ann } = await setUp();
  const body = { platform: "web", type: "Error", message: "Again", frames: [] };
  for (let count = 0; count < 30; count++)
    await ann.http.call(siteApi.reportError, { body });
  expect(lines).toHaveLength(10);
  await expectRefusal(
    ann.http.call(siteApi.reportError, {
      body: { ...body, frames: ["https://booth.example.org/j/K7M2QX"] },
    }),
    "bad_request",
  );
});

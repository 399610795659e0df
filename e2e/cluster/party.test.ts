import { expect, onTestFinished, test } from "vitest";
import { placeForTest, startServer } from "../../apps/server/test/useServer";
import { launchBrowser } from "../../scripts/browser";
import { holdPartyOfNine } from "../support/nineGuests";
import { openPhone } from "../support/phone";

test(
  "nine guests' browsers make three strips on two instances",
  { timeout: 280_000 },
  async () => {
    const env = await placeForTest();
    const servers = await Promise.all([
      startServer({ env }),
      startServer({ env }),
    ]);
    // Skipping it on one instance would set their clocks apart.
    for (const server of servers) server.skipsPoseTime = false;
    const browser = await launchBrowser();
    onTestFinished(() => browser.close());

    const offences: string[] = [];
    let visits = 0;
    await holdPartyOfNine(
      (path, options) =>
        openPhone(
          browser,
          servers[visits++ % 2],
          (offence) => offences.push(offence),
          { viewport: "small", path, ...options },
        ),
      { stripSays: "Save to library", downloadUrl: /^http:/ },
    );
    expect(offences).toEqual([]);
  },
);

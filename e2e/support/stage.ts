import type { Browser } from "playwright-core";
import { afterAll, afterEach, beforeAll, beforeEach, expect } from "vitest";
import { TestServer, type ServerOptions } from "../../apps/server/test/harness";
import { launchBrowser } from "../../scripts/browser";
import { openPhone, type BrowserPhone, type PhoneOptions } from "./phone";

/**
 * Call it at the top of a test file. Each test gets a fresh server, and fails if one of its pages
 * asks another host, throws, calls `console.error`, or breaks the content security policy.
 */
export function setStage(
  options: ServerOptions | (() => ServerOptions | Promise<ServerOptions>) = {},
) {
  let browser: Browser;
  let server: TestServer;
  const phones: BrowserPhone[] = [];
  const offences: string[] = [];

  beforeAll(async () => {
    browser = await launchBrowser();
  });
  afterAll(() => browser.close());

  beforeEach(async () => {
    server = await TestServer.start(
      typeof options === "function" ? await options() : options,
    );
  });
  afterEach(async ({ task }) => {
    for (const phone of phones.splice(0)) {
      if (task.result?.state === "fail" && !phone.page.isClosed()) {
        const file = `failed ${task.name} ${phone.name}`.replace(/\W+/g, "-");
        await phone.screenshot(file).catch(console.error);
      }
      await phone.close();
    }
    await server.stop();
    expect(offences.splice(0)).toEqual([]);
  });

  return {
    get server() {
      return server;
    },
    /** What the pages have done wrong so far in this test. */
    offences,
    async openPhone(phoneOptions: PhoneOptions = {}) {
      const report = (offence: string) => offences.push(offence);
      const phone = await openPhone(browser, server, report, phoneOptions);
      phones.push(phone);
      return phone;
    },
  };
}

import { siteApi } from "@booth/protocol";
import type { BrowserContext } from "playwright-core";

/** Collects what must never happen in a page: another host, an error thrown, logged or reported, a broken security policy. */
export async function guard(
  context: BrowserContext,
  origins: string[],
  report: (offence: string) => void,
) {
  const hosts = origins.map((origin) => new URL(origin).host);

  function checkAddress(address: string) {
    const { protocol, host } = new URL(address);
    if (/^(http|ws)s?:$/.test(protocol) && !hosts.includes(host)) {
      report(`asked another host: ${address}`);
    }
  }

  context.on("request", (request) => {
    checkAddress(request.url());
    if (request.url().endsWith(siteApi.reportError.path))
      report(`reported an error: ${request.postData()}`);
  });
  context.on("page", (page) =>
    page.on("websocket", (socket) => checkAddress(socket.url())),
  );
  context.on("weberror", (failure) => {
    const { stack, message } = failure.error();
    report(`threw: ${stack || message}`);
  });
  context.on("console", (message) => {
    // The browser's own lines, such as a failed request's, are no calls and have no arguments.
    if (message.type() === "error" && message.args().length > 0) {
      report(`logged an error: ${message.text()}`);
    }
  });
  await context.exposeFunction("reportViolation", (what: string) =>
    report(`broke the content security policy: ${what}`),
  );
  await context.addInitScript(`
    addEventListener("securitypolicyviolation", (event) =>
      reportViolation(event.violatedDirective + " " + event.blockedURI + " in " + event.sourceFile));
  `);
}

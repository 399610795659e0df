import { safetyApi, siteApi } from "@booth/protocol";
import type { Services } from "../services";
import type { Route } from "./router";

export function safetyRoutes(route: Route, { safety, appErrors }: Services) {
  route(safetyApi.report, async ({ caller, body }) => {
    await safety.report(caller, body);
    return {};
  });
  route(siteApi.reportError, ({ body, address }) => {
    appErrors.record(body, address);
    return {};
  });
  route(safetyApi.blocked, ({ caller }) => safety.blocked(caller));
  route(safetyApi.block, ({ caller, params }) =>
    safety.block(caller, params.personId),
  );
  route(safetyApi.unblock, ({ caller, params }) =>
    safety.unblock(caller, params.personId),
  );
}

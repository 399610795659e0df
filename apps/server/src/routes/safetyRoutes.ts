import { safetyApi } from "@booth/protocol";
import type { Services } from "../services";
import type { Route } from "./router";

export function safetyRoutes(route: Route, { safety }: Services) {
  route(safetyApi.report, async ({ caller, body }) => {
    await safety.report(caller, body);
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

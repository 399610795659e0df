import { inviteApi, stripApi } from "@booth/protocol";
import type { Services } from "../services";
import type { Route } from "./router";

export function stripRoutes(
  route: Route,
  { confirms, cutRemovals, strips }: Services,
) {
  route(stripApi.confirm, ({ caller, params, body }) =>
    confirms.confirm(caller, params.stripId, body),
  );
  route(stripApi.rolls, ({ caller, query }) => strips.rolls(caller, query));
  route(stripApi.archive, ({ caller, query }) => strips.archive(caller, query));
  route(stripApi.find, ({ caller, params }) =>
    strips.find(caller, params.stripId),
  );
  route(inviteApi.strip, ({ caller, params }) =>
    strips.idByCode(caller, params.code),
  );
  route(stripApi.picture, ({ caller, params }) =>
    strips.picture(caller, params),
  );
  route(stripApi.voice, ({ caller, params }) => strips.voice(caller, params));
  route(stripApi.setVisibility, ({ caller, params, body }) =>
    strips.setVisibility(caller, params.stripId, body),
  );
  route(stripApi.removeCut, async ({ caller, params }) => {
    await cutRemovals.remove(caller, params.stripId);
    return {};
  });
}

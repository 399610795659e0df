import { partyApi } from "@booth/protocol";
import type { Services } from "../services";
import type { Route } from "./router";

const done = () => ({});

export function partyRoutes(
  route: Route,
  { parties, partyGuests, regroups, walls, downloads }: Services,
) {
  route(partyApi.host, ({ caller, isLocal, body }) =>
    parties.host({ ...caller, isLocal }, body),
  );
  route(partyApi.mine, ({ caller }) => parties.mine(caller));
  route(partyApi.find, ({ caller, params }) =>
    parties.find(caller, params.partyId),
  );
  route(partyApi.replaceCode, ({ caller, params, body }) =>
    parties.replaceCode(caller, params.partyId, body.oldCode),
  );
  route(partyApi.end, ({ caller, params }) =>
    parties.end(caller, params.partyId),
  );
  route(partyApi.remove, ({ caller, params }) =>
    parties.remove(caller, params.partyId).then(done),
  );

  route(partyApi.seats, ({ caller, params }) =>
    regroups.seats(caller, params.partyId),
  );
  route(partyApi.guests, ({ caller, params, query }) =>
    partyGuests.page(caller, params.partyId, query.cursor),
  );
  route(partyApi.bar, ({ caller, params }) =>
    partyGuests.setBarred(caller, params, true).then(done),
  );
  route(partyApi.unbar, ({ caller, params }) =>
    partyGuests.setBarred(caller, params, false).then(done),
  );

  route(partyApi.wall, ({ caller, params, query }) =>
    walls.page(caller, params.partyId, query),
  );
  route(partyApi.hide, ({ caller, params }) =>
    walls.hide(caller, params).then(done),
  );
  route(partyApi.addScreen, ({ caller, params }) =>
    parties.addScreen(caller, params.partyId),
  );
  route(partyApi.revokeScreens, ({ caller, params }) =>
    parties.revokeScreens(caller, params.partyId),
  );
  route(partyApi.screen, ({ token }) => walls.screen(token));
  route(partyApi.screenPicture, ({ token, params }) =>
    walls.screenPicture(token, params),
  );

  route(partyApi.beginDownload, ({ caller, params }) =>
    downloads.begin(caller, params.partyId),
  );
  route(partyApi.download, async ({ params, reply }) => {
    const { fileName, zip } = await downloads.open(params.ticket);
    reply.header(
      "content-disposition",
      `attachment; filename="party.zip"; filename*=UTF-8''${encodeURIComponent(fileName)}`,
    );
    return { bytes: zip, contentType: partyApi.download.produces };
  });
}

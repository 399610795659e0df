import { boothApi, practiceApi } from "@booth/protocol";
import type { Services } from "../services";
import type { Route } from "./router";

export function boothRoutes(
  route: Route,
  { lobby, booths, takes, lockedCuts, practice }: Services,
) {
  route(boothApi.lobby, ({ caller, query }) =>
    lobby.page(caller, query.cursor),
  );
  route(boothApi.unfinishedRolls, ({ caller, query }) =>
    booths.unfinishedRolls(caller, query.cursor),
  );
  route(practiceApi.add, ({ params, body, address }) =>
    practice.addByCode(params.code, body.count, address),
  );
  route(practiceApi.picture, ({ params, query }) =>
    practice.picture(params, query.look),
  );
  route(boothApi.uploadPicture, ({ caller, params, body }) =>
    takes.addPicture(caller, params, body),
  );
  route(boothApi.uploadVoice, ({ caller, params, body }) =>
    takes.addVoice(caller, params, body),
  );
  route(boothApi.makeBackdrop, ({ caller, params, body, gone }) =>
    takes.addBackdrop(caller, params, body.lookId, gone),
  );
  route(boothApi.cutPicture, ({ caller, params }) =>
    lockedCuts.picture(caller, params),
  );
  route(boothApi.cutPreview, ({ caller, params, query }) =>
    lockedCuts.preview(caller, params, query.version),
  );
  route(boothApi.cutVoice, ({ caller, params }) =>
    lockedCuts.voice(caller, params),
  );
}

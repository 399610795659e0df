import { boothApi, practiceApi } from "@booth/protocol";
import type { Services } from "../services";
import type { Route } from "./router";

export function boothRoutes(
  route: Route,
  { lobby, booths, takes, practice }: Services,
) {
  route(boothApi.lobby, ({ caller, query }) =>
    lobby.page(caller, query.cursor),
  );
  route(boothApi.unfinishedRolls, async ({ caller }) => ({
    booths: await booths.unfinishedRolls(caller),
  }));
  route(practiceApi.add, ({ params, body, address }) =>
    practice.addByCode(params.code, body.count, address),
  );
  route(practiceApi.picture, ({ params }) => practice.picture(params));
  route(boothApi.uploadPicture, ({ caller, params, body }) =>
    takes.addPicture(caller, params, body),
  );
  route(boothApi.uploadVoice, ({ caller, params, body }) =>
    takes.addVoice(caller, params, body),
  );
  route(boothApi.cutPicture, ({ caller, params }) =>
    takes.readLocked(caller, params, "picture"),
  );
  route(boothApi.cutPreview, ({ caller, params }) =>
    takes.readPreview(caller, params),
  );
  route(boothApi.cutVoice, ({ caller, params }) =>
    takes.readLocked(caller, params, "voice"),
  );
}

import type { Command, CommandReply, CommandRequest } from "@booth/protocol";
import type { Socket } from "socket.io";
import type { Services } from "../services";
import { requireAccount } from "../services/account/sessionService";
import type { ConnectedCaller } from "../services/booth/presenceService";
import type { LobbyFeed } from "./lobbyFeed";

export type Handlers = {
  [C in Command]: (
    caller: ConnectedCaller,
    request: CommandRequest<C>,
    socket: Socket,
  ) => Promise<CommandReply<C>>;
};

const done = () => ({});

export const createHandlers = (
  {
    seating,
    codes,
    offers,
    removals,
    booths,
    cutRemovals,
    lockedCuts,
    practice,
    presence,
    reactions,
    regroups,
  }: Services,
  lobbyFeed: LobbyFeed,
): Handlers => ({
  "booth:sync": (caller, request) => presence.sync(caller, request),
  "booth:open": (caller, request) => seating.open(caller, request),
  "booth:again": (caller, request) => seating.again(caller, request),
  "booth:reopen": (caller, request) => seating.reopen(caller, request),
  "booth:wayBack": async (caller, { boothId }) => ({
    way: await seating.wayBack(caller, boothId),
  }),
  "booth:newCode": (caller, request) => codes.renew(caller, request),
  "booth:join": (caller, request) => seating.join(caller, request),
  "booth:dealing": ({ userId }, { boothId, isDealt }) =>
    booths.act(boothId, { type: "setDealing", userId, isDealt }),
  "booth:combine": (caller, request) => regroups.combine(caller, request),
  "booth:resume": (caller, request) => seating.resume(caller, request),
  "booth:leave": async (caller, { boothId, leaveEffect }) => {
    await booths.leave(caller, boothId, leaveEffect);
    if (leaveEffect) await cutRemovals.followLeave(caller, boothId);
    return done();
  },
  "offer:decline": (caller, { boothId }) =>
    offers.decline(caller, boothId).then(done),
  "seat:status": ({ userId, connection }, { boothId, ...status }) =>
    booths.act(boothId, {
      type: "status",
      userId,
      connectionId: connection.id,
      ...status,
    }),
  "booth:practise": (caller, { boothId }) => practice.add(caller, boothId),
  "seat:remove": (caller, request) => removals.remove(caller, request),
  "seat:free": ({ userId }, { boothId, userId: targetId }) =>
    booths.act(boothId, { type: "freeStalled", userId, targetId }),
  "seat:react": (caller, request) => reactions.send(caller, request).then(done),
  "booth:style": (caller, request) => booths.changeStyle(caller, request),
  "shoot:pose": ({ userId }, { boothId, poseId }) =>
    booths.act(boothId, { type: "choosePose", userId, poseId }),
  "shoot:now": ({ userId }, { boothId, round }) =>
    booths.act(boothId, { type: "startNow", userId, round }),
  "shoot:wait": ({ userId }, { boothId, round }) =>
    booths.act(boothId, { type: "hold", userId, round }),
  "shoot:ready": ({ userId }, { boothId }) =>
    booths.act(boothId, { type: "release", userId }),
  "shoot:sitOut": ({ userId }, { boothId, sitsOut }) =>
    booths.act(boothId, { type: "sitOut", userId, sitsOut }),
  "shoot:again": ({ userId }, { boothId, round }) =>
    booths.act(boothId, { type: "shootAgain", userId, round }),
  "shoot:fired": ({ userId }, { boothId, ...report }) =>
    booths.act(boothId, { type: "fired", userId, ...report }).then(done),
  "cut:lock": (caller, request) => lockedCuts.lock(caller, request),
  "cut:unlock": ({ userId }, { boothId }) =>
    booths.act(boothId, { type: "unlock", userId }),
  "lab:choose": (caller, request) => booths.choose(caller, request),
  "lab:decorate": (caller, { boothId, stickers }) =>
    booths.decorate(caller, boothId, stickers),
  "lab:pass": ({ userId }, { boothId }) =>
    booths.act(boothId, { type: "passHosting", userId }),
  "lobby:watch": (caller, _request, socket) =>
    lobbyFeed.watch(requireAccount(caller), socket),
  "lobby:unwatch": (_caller, _request, socket) =>
    lobbyFeed.unwatch(socket).then(done),
});

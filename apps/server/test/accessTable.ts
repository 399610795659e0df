import { randomUUID } from "node:crypto";
import { CENTRED, TEST_STORE } from "@booth/protocol";
import { silence } from "./silence";
import { drawPicture } from "./factories";
import { renderStrip } from "./stripFactories";

// Each row gives the outcome for a signed-out person, a stranger, a member with only a name, a member
// and the host, tried in that order on a private booth or strip. `at` is the stage that they find it
// in, and `send` makes the request from the scene.

// `atParty` gives it for a party's organiser, its screen's link, a guest of that party and a guest of
// another, on a booth or shown strip of the party that none of them is in. Without it, the screen's
// link must fare as a signed-out person does, and the other three as the stranger, in a scene that
// the row shares with others.

const OK = "ok";
const ALL = (outcome) => Array(5).fill(outcome);
const SIGNED_IN = ["unauthorized", OK, OK, OK, OK];
const registered = (outcomes) => outcomes.with(2, "account_needed");
const members = (refusal) => ["unauthorized", refusal, OK, OK, OK];
const NEEDS_PASSWORD = registered(
  ALL("wrong_password").with(0, "unauthorized"),
);
const HOST_ONLY = [
  "unauthorized",
  "no_such_booth",
  "host_only",
  "host_only",
  OK,
];

const PASSWORD = "a long password";
const take = ({ boothId }) => ({ boothId, takeId: randomUUID() });
const strip = ({ boothId }) => ({ params: { stripId: boothId } });
const outsider = (scene) => ({ params: { personId: scene.outsiderId } });

const party = ({ partyId }) => ({ params: { partyId } });
const NO_PARTY = ALL("no_such_party").with(0, "unauthorized");
const FOR_ORGANISER = {
  at: "waiting",
  outcomes: NO_PARTY,
  atParty: [OK, "unauthorized", "no_such_party", "no_such_party"],
  send: party,
};
const BARRING = {
  ...FOR_ORGANISER,
  send: ({ partyId, hostId }) => ({ params: { partyId, personId: hostId } }),
};
const FOR_SCREEN = {
  at: "archived",
  outcomes: ALL("screen_revoked"),
  atParty: ["screen_revoked", OK, "screen_revoked", "screen_revoked"],
};
const ON_WALL = [OK, "unauthorized", "no_such_strip", "no_such_strip"];

export const ROUTES = {
  "GET /*": { outcomes: ALL(OK), send: () => ({ path: "/" }) },
  "GET /health": { outcomes: ALL(OK) },
  "GET /metrics": { outcomes: ALL("not_found") },
  "GET /openapi.json": { outcomes: ALL(OK) },
  "GET /j/*": {
    at: "waiting",
    outcomes: ALL(OK),
    send: ({ code }) => ({ path: `/j/${code}` }),
  },
  "GET /invite.png": { outcomes: ALL(OK) },
  "GET /.well-known/apple-app-site-association": { outcomes: ALL("not_found") },
  "GET /.well-known/assetlinks.json": { outcomes: ALL("not_found") },
  "GET /api/site": { outcomes: ALL(OK) },
  "POST /api/app-errors": {
    outcomes: ALL(OK),
    send: () => ({
      body: { platform: "web", type: "Error", message: "", frames: [] },
    }),
  },
  "GET /api/invite-origin": { outcomes: ALL(OK) },

  "GET /api/invites/:code": {
    at: "waiting",
    outcomes: ALL(OK),
    send: ({ code }) => ({ params: { code } }),
  },
  "GET /api/invites/:code/strip": {
    at: "archived",
    outcomes: SIGNED_IN,
    send: ({ code }) => ({ params: { code } }),
  },
  "POST /api/invites/:code/seats": {
    at: "shooting",
    outcomes: ALL("booth_full"),
    send: ({ code }) => ({
      params: { code },
      body: { displayName: "Gus", secret: randomUUID(), timeZone: "UTC" },
    }),
  },
  "POST /api/invites/:code/practice-guests": {
    at: "shooting",
    outcomes: ALL("booth_full"),
    send: ({ code }) => ({ params: { code }, body: { count: 1 } }),
  },
  "GET /api/practice-guests/:animal/:pose": {
    outcomes: ALL(OK),
    send: () => ({ params: { animal: "Fox", pose: 0 } }),
  },
  "POST /api/merges": {
    outcomes: ALL("unauthorized"),
    send: ({ askers }) => ({
      body: { nameOnlyToken: askers[2].token, accountToken: "unknown" },
    }),
  },
  "POST /api/accounts": {
    outcomes: ALL(OK),
    send: () => ({
      body: { email: `${randomUUID()}@example.test`, password: PASSWORD },
    }),
  },
  "POST /api/sessions": {
    outcomes: ALL("wrong_password"),
    send: ({ emails }) => ({ body: { email: emails[0], password: PASSWORD } }),
  },
  "POST /api/sessions/revoke": {
    outcomes: ALL(OK),
    send: () => ({ body: { token: "unknown" } }),
  },
  "PUT /api/sessions/cookie": { outcomes: SIGNED_IN },
  "POST /api/sessions/cookie": { outcomes: ALL("unauthorized") },
  "POST /api/password/reset-links": {
    outcomes: ALL("no_mail"),
    send: ({ emails }) => ({ body: { email: emails[0] } }),
  },
  "POST /api/handovers": { outcomes: SIGNED_IN },
  "POST /api/handovers/owners": {
    outcomes: ALL("link_expired"),
    send: () => ({ body: { code: "unknown" } }),
  },
  "POST /api/handovers/sessions": {
    outcomes: ALL("link_expired"),
    send: () => ({ body: { code: "unknown" } }),
  },
  "POST /api/password/reset-checks": {
    outcomes: ALL("link_expired"),
    send: () => ({ body: { token: "unknown" } }),
  },
  "POST /api/password/resets": {
    outcomes: ALL("link_expired"),
    send: () => ({ body: { token: "unknown", password: PASSWORD } }),
  },
  "GET /api/social/start": { outcomes: ALL("bad_request") },
  "GET /api/social/callback": { outcomes: ALL("not_found") },
  "POST /api/social/sessions": {
    outcomes: ALL("social_failed"),
    send: () => ({ body: { code: "unknown", codeVerifier: "unknown" } }),
  },
  "GET /api/me": { outcomes: SIGNED_IN },
  "DELETE /api/me": {
    at: "archived",
    outcomes: SIGNED_IN,
    atParty: [OK, "unauthorized", OK, OK],
  },
  "PUT /api/me/password": {
    outcomes: NEEDS_PASSWORD,
    send: () => ({ body: { currentPassword: PASSWORD, password: PASSWORD } }),
  },
  "PUT /api/me/email": {
    outcomes: NEEDS_PASSWORD,
    send: () => ({
      body: { currentPassword: PASSWORD, email: "new@example.test" },
    }),
  },
  "PUT /api/me/profile": {
    outcomes: SIGNED_IN,
    send: () => ({ body: { displayName: "Renamed" } }),
  },
  "PUT /api/me/portrait": {
    outcomes: SIGNED_IN,
    send: async () => ({ body: await drawPicture("red") }),
  },
  "DELETE /api/me/portrait": { outcomes: SIGNED_IN },
  "GET /api/people/:personId/portraits/:portraitId": {
    outcomes: SIGNED_IN,
    send: ({ portrait }) => ({ path: portrait }),
  },

  "GET /api/wallet": { outcomes: SIGNED_IN },
  "POST /api/wallet/receipts": {
    atParty: [OK, "unauthorized", OK, OK],
    outcomes: registered(SIGNED_IN),
    send: () => ({
      body: { store: TEST_STORE, packId: "emulsion_50", proof: randomUUID() },
    }),
  },
  "PUT /api/wallet/additions/:additionId": {
    outcomes: registered([
      "unauthorized",
      ...ALL("not_enough_emulsion").slice(1),
    ]),
    send: () => ({ params: { additionId: "heart" } }),
  },

  "GET /api/lobby": { at: "waiting", outcomes: registered(SIGNED_IN) },
  "GET /api/rolls/unfinished": { at: "lab", outcomes: SIGNED_IN },
  "PUT /api/booths/:boothId/pictures/:takeId": {
    at: "shooting",
    outcomes: members("no_such_booth"),
    send: async (scene) => ({
      params: take(scene),
      body: await drawPicture("red"),
    }),
  },
  // Nobody can have one made from another seat's take.
  "PUT /api/booths/:boothId/backdrops/:takeId": {
    at: "shooting",
    outcomes: [
      "unauthorized",
      "no_such_booth",
      ...ALL("take_missing").slice(2),
    ],
    send: ({ boothId, cut }) => ({
      params: { boothId, takeId: cut.id },
      body: { lookId: "natural" },
    }),
  },
  "PUT /api/booths/:boothId/voices/:takeId": {
    at: "shooting",
    outcomes: members("no_such_booth"),
    send: async (scene) => ({ params: take(scene), body: await silence(1) }),
  },
  "GET /api/booths/:boothId/pictures/:takeId": {
    at: "lab",
    outcomes: members("not_found"),
    send: ({ cut }) => ({ path: cut.picture }),
  },
  "GET /api/booths/:boothId/previews/:takeId": {
    at: "lab",
    outcomes: members("not_found"),
    send: ({ cut }) => ({ path: cut.preview }),
  },
  "GET /api/booths/:boothId/voices/:takeId": {
    at: "lab",
    outcomes: members("not_found"),
    send: ({ cut }) => ({ path: cut.voice.path }),
  },

  "PUT /api/strips/:stripId": {
    at: "lab",
    outcomes: HOST_ONLY,
    send: async (scene) => ({
      ...strip(scene),
      body: {
        ...(await renderStrip(scene.last)),
        visibility: "private",
        stickers: [null, null, null],
      },
    }),
  },
  "GET /api/rolls": { at: "archived", outcomes: SIGNED_IN },
  "GET /api/archive": { at: "archived", outcomes: registered(SIGNED_IN) },
  "GET /api/strips/:stripId": {
    atParty: ON_WALL,
    at: "archived",
    outcomes: members("no_such_strip"),
    send: strip,
  },
  "GET /api/strips/:stripId/pictures/:edition/:picture": {
    atParty: ON_WALL,
    at: "archived",
    outcomes: members("no_such_strip"),
    send: (scene) => ({ path: scene.strip.print }),
  },
  "GET /api/strips/:stripId/voices/:voiceId": {
    atParty: ON_WALL,
    at: "archived",
    outcomes: members("no_such_strip"),
    send: (scene) => ({ path: scene.strip.members[3].voice.path }),
  },
  "PUT /api/strips/:stripId/visibility": {
    atParty: ON_WALL.with(0, "members_only"),
    at: "archived",
    outcomes: members("no_such_strip"),
    send: (scene) => ({ ...strip(scene), body: { visibility: "shown" } }),
  },
  "DELETE /api/strips/:stripId/cut": {
    at: "archived",
    outcomes: SIGNED_IN,
    send: strip,
  },

  "POST /api/parties": {
    outcomes: registered(SIGNED_IN),
    send: () => ({
      body: {
        title: "Ours",
        frameStyleId: "paper",
        lookId: "natural",
        requestId: randomUUID(),
        timeZone: "UTC",
      },
    }),
  },
  "GET /api/parties": { at: "waiting", outcomes: SIGNED_IN },
  "GET /api/parties/:partyId": FOR_ORGANISER,
  // It does nothing for anyone but the organiser.
  "DELETE /api/parties/:partyId": {
    ...FOR_ORGANISER,
    outcomes: SIGNED_IN,
    atParty: [OK, "unauthorized", OK, OK],
  },
  "GET /api/parties/:partyId/seats": {
    ...FOR_ORGANISER,
    atParty: FOR_ORGANISER.atParty.with(2, OK),
  },
  "POST /api/parties/:partyId/codes": {
    ...FOR_ORGANISER,
    send: (scene) => ({ ...party(scene), body: { oldCode: scene.partyCode } }),
  },
  "PUT /api/parties/:partyId/end": FOR_ORGANISER,
  "GET /api/parties/:partyId/guests": FOR_ORGANISER,
  "PUT /api/parties/:partyId/bars/:personId": BARRING,
  "DELETE /api/parties/:partyId/bars/:personId": BARRING,
  "GET /api/parties/:partyId/strips": { ...FOR_ORGANISER, at: "archived" },
  "DELETE /api/parties/:partyId/strips/:stripId": {
    ...FOR_ORGANISER,
    at: "archived",
    send: ({ partyId, boothId }) => ({ params: { partyId, stripId: boothId } }),
  },
  "POST /api/parties/:partyId/downloads": FOR_ORGANISER,
  "GET /api/party-downloads/:ticket": {
    outcomes: ALL("link_expired"),
    send: ({ partyId }) => ({ params: { ticket: partyId } }),
  },
  "POST /api/parties/:partyId/screens": FOR_ORGANISER,
  "DELETE /api/parties/:partyId/screens": FOR_ORGANISER,
  "GET /api/screen": FOR_SCREEN,
  "GET /api/screen/:stripId/:edition/:picture": {
    ...FOR_SCREEN,
    send: ({ boothId }) => ({
      params: { stripId: boothId, edition: 1, picture: "print" },
    }),
  },

  "POST /api/reports": {
    atParty: ON_WALL,
    at: "archived",
    outcomes: members("no_such_strip"),
    send: ({ boothId }) => ({
      body: {
        subject: { kind: "strip", id: boothId },
        reason: "other",
        note: "",
      },
    }),
  },
  "GET /api/blocks": { outcomes: SIGNED_IN },
  "PUT /api/blocks/:personId": { outcomes: SIGNED_IN, send: outsider },
  "DELETE /api/blocks/:personId": { outcomes: SIGNED_IN, send: outsider },
};

const inBooth =
  (more = {}) =>
  ({ boothId }) => ({ boothId, ...more });
const arriving = { timeZone: "UTC" };
const againstLast = ({ boothId, last }) => ({ boothId, userId: last.userId });

export const COMMANDS = {
  "clock:probe": { outcomes: SIGNED_IN },
  "lobby:watch": { at: "waiting", outcomes: registered(SIGNED_IN) },
  "lobby:unwatch": { outcomes: SIGNED_IN },
  "booth:sync": {
    at: "waiting",
    outcomes: SIGNED_IN,
    send: ({ boothId }) => ({ lastBoothId: boothId, takeCamera: true }),
  },
  "booth:open": {
    at: "waiting",
    outcomes: registered(members("no_such_booth")),
    send: inBooth({ kind: "private", frameStyleId: "paper", ...arriving }),
  },
  "booth:join": {
    at: "waiting",
    outcomes: members("no_such_booth"),
    send: ({ boothId }) => ({ to: { boothId }, ...arriving }),
  },
  "booth:again": {
    at: "archived",
    outcomes: members("not_found"),
    send: ({ boothId }) => ({
      boothId: randomUUID(),
      stripId: boothId,
      ...arriving,
    }),
  },
  "booth:reopen": {
    at: "archived",
    outcomes: ["unauthorized", ...ALL("not_found").slice(1)],
    send: ({ boothId }) => ({
      boothId: randomUUID(),
      expiredId: boothId,
      ...arriving,
    }),
  },
  "booth:wayBack": { at: "waiting", outcomes: SIGNED_IN, send: inBooth() },
  "booth:newCode": {
    at: "waiting",
    outcomes: HOST_ONLY,
    send: ({ boothId, code }) => ({ boothId, oldCode: code }),
  },
  "booth:dealing": {
    at: "waiting",
    outcomes: HOST_ONLY.with(4, "no_such_party"),
    send: inBooth({ isDealt: false }),
  },
  "booth:combine": {
    at: "waiting",
    outcomes: ALL("no_such_booth").with(0, "unauthorized"),
    send: ({ boothId }) => ({ boothId, otherId: boothId, movesAlone: false }),
  },
  "booth:resume": {
    at: "lab",
    outcomes: members("no_such_booth"),
    send: inBooth(arriving),
  },
  "booth:leave": { at: "waiting", outcomes: SIGNED_IN, send: inBooth() },
  "offer:decline": { at: "waiting", outcomes: SIGNED_IN, send: inBooth() },
  "seat:status": {
    at: "shooting",
    outcomes: members("no_such_booth"),
    send: inBooth({ ready: true, progress: "posing" }),
  },
  "seat:remove": { at: "shooting", outcomes: HOST_ONLY, send: againstLast },
  "seat:free": {
    at: "shooting",
    outcomes: ["unauthorized", "no_such_booth", ...ALL("lock_first").slice(2)],
    send: againstLast,
  },
  "seat:react": {
    at: "shooting",
    outcomes: members("no_such_booth"),
    send: inBooth({ reaction: "heart" }),
  },
  "booth:style": {
    at: "waiting",
    outcomes: HOST_ONLY,
    send: inBooth({ lookId: "mono" }),
  },
  "shoot:pose": {
    at: "shooting",
    outcomes: HOST_ONLY,
    send: inBooth({ poseId: "jump" }),
  },
  "shoot:now": {
    at: "shooting",
    outcomes: members("no_such_booth"),
    send: inBooth({ round: 1 }),
  },
  "shoot:wait": {
    at: "shooting",
    outcomes: members("no_such_booth"),
    send: inBooth({ round: 0 }),
  },
  "shoot:ready": {
    at: "shooting",
    outcomes: members("no_such_booth"),
    send: inBooth(),
  },
  "shoot:sitOut": {
    at: "shooting",
    outcomes: members("no_such_booth"),
    send: inBooth({ sitsOut: true }),
  },
  "shoot:again": {
    at: "shooting",
    outcomes: members("no_such_booth"),
    send: inBooth({ round: 0 }),
  },
  "shoot:fired": {
    at: "shooting",
    outcomes: members("no_such_booth"),
    send: inBooth({ round: 0, firedAt: 0 }),
  },
  "cut:lock": {
    at: "shooting",
    outcomes: [
      "unauthorized",
      "no_such_booth",
      ...ALL("take_missing").slice(2),
    ],
    send: ({ boothId, cut }) => ({
      boothId,
      pictureId: cut.id,
      voiceId: null,
      source: "camera",
      focus: CENTRED,
    }),
  },
  "cut:unlock": {
    at: "shooting",
    outcomes: members("no_such_booth"),
    send: inBooth(),
  },
  "booth:practise": { at: "waiting", outcomes: HOST_ONLY, send: inBooth() },
  "lab:choose": {
    at: "lab",
    outcomes: members("no_such_booth"),
    send: inBooth({ visibility: "shown" }),
  },
  "lab:pass": {
    at: "lab",
    outcomes: members("no_such_booth"),
    send: inBooth(),
  },
  "lab:decorate": {
    at: "lab",
    outcomes: HOST_ONLY,
    send: inBooth({ stickers: [null, null, null] }),
  },
};

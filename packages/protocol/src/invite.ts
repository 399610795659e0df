import { z } from "zod";
import { ProfileForm, Session } from "./account";
import { Booth, PartyEntry } from "./booth";
import { Id, type Endpoint } from "./endpoint";

const ByCode = z.object({ code: z.string().max(100) });

export const InviteStatus = z.object({
  state: z.enum(["open", "full", "ended"]).catch("open"),
  seatsFilled: z.int(),
  /** Only the invite has ended: its booth or party goes on under a new code. */
  isReplaced: z.boolean().optional(),
  /** The code is a party's, or that of one booth at a party. An ended party's code gives no title. */
  party: z.object({ title: z.string(), isBooth: z.boolean() }).optional(),
});
export type InviteStatus = z.infer<typeof InviteStatus>;

export const InviteOrigin = z.object({
  origin: z.url({ protocol: /^https?$/ }).nullable(),
});

export const SitDown = ProfileForm.extend({
  ...PartyEntry.shape,
  /** Random, and chosen by the caller. A repeat with the same one is the same person. */
  secret: Id,
  timeZone: z.string().max(64),
});
export type SitDown = z.infer<typeof SitDown>;

export const inviteApi = {
  status: {
    method: "GET",
    path: "/api/invites/:code",
    summary: "Whether a code's booth has room, and how many are in it",
    access: "anyone",
    params: ByCode,
    reply: InviteStatus,
  },
  sitDown: {
    method: "POST",
    path: "/api/invites/:code/seats",
    summary: "Take a seat as a new user with only a name, and sign in",
    access: "anyone",
    params: ByCode,
    body: SitDown,
    reply: Session.extend({ booth: Booth }),
  },
  strip: {
    method: "GET",
    path: "/api/invites/:code/strip",
    summary:
      "The strip of mine that a finished booth with this code made, if any",
    access: "person",
    params: ByCode,
    reply: z.object({ stripId: Id.nullable() }),
  },
  origin: {
    method: "GET",
    path: "/api/invite-origin",
    summary: "The address that invite links carry, if the operator has set one",
    access: "anyone",
    reply: InviteOrigin,
  },
} as const satisfies Record<string, Endpoint>;

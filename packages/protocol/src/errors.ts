import { z } from "zod";

type Refusals = Record<string, readonly [status: number, words: string]>;

/** Every way that the server refuses a request. */
const FROM_SERVER = {
  // Any request
  bad_request: [400, "That request could not be read."],
  unauthorized: [401, "Please sign in again."],
  not_found: [404, "That is not here any more."],
  too_large: [413, "That is too large to send."],
  too_many_tries: [429, "Too many tries. Wait a few minutes and try again."],
  busy: [429, "Too much at once. Wait a moment and try again."],
  internal: [500, "Something went wrong on our side. Try again."],
  unavailable: [503, "The server is having trouble. Try again in a moment."],
  too_late: [408, "That arrived after its deadline, so it was not done."],
  app_too_old: [426, "This version of the app is too old. Update it to go on."],

  // Accounts
  profile_needed: [403, "Choose a display name first."],
  account_needed: [403, "That needs an account. Your rolls come with you."],
  wrong_password: [
    403,
    "That email and password don't match. Try again, or create an account.",
  ],
  email_taken: [409, "This email already has an account. Sign in to it."],
  password_account: [
    409,
    "This email has an account with a password. Sign in with that, or reset it.",
  ],
  social_failed: [403, "That sign-in didn't finish. Try again."],
  link_expired: [410, "This link has expired or been used. Ask for a new one."],
  no_mail: [
    409,
    "This server sends no mail. Ask its operator for a reset link.",
  ],
  mail_failed: [503, "The mail could not be sent. Try again in a while."],
  suspended: [403, "This account is suspended. See Support for whom to ask."],

  // Booths
  code_invalid: [400, "An invite code has 6 letters and digits."],
  no_such_code: [404, "No booth has this code. Check it with your friend."],
  no_such_booth: [404, "This booth is no longer open."],
  booth_full: [409, "Booth full"],
  booth_ended: [410, "This booth has ended. Ask your friend for a new code."],
  in_another_booth: [409, "You are in another booth."],
  barred: [403, "You can't join this booth."],
  host_only: [403, "Only the host can do that."],
  booth_moved_on: [
    409,
    "The booth has moved on, so that is no longer possible.",
  ],
  too_soon: [
    409,
    "Give them a little longer. A seat can be freed after 3 minutes.",
  ],
  lock_first: [409, "Lock your own cut first."],
  cut_locked: [409, "That cut is locked."],
  style_changed: [
    409,
    "The host has just changed the look, frame or title. Check your cut and lock it again.",
  ],
  style_locked: [
    409,
    "Someone has locked their cut, so the look, frame and title stay as they are.",
  ],
  style_fixed: [403, "This booth's look, frame and title can't be changed."],
  take_missing: [409, "Your picture has not arrived yet. Send it again."],
  choice_changed: [
    409,
    "The choice changed just now. Check it and confirm again.",
  ],
  not_owned: [403, "You don't own that addition. Find it in Print Lab."],

  // Parties
  no_such_party: [404, "This party is no longer here."],
  party_ended: [410, "This party has ended."],
  // Only an app that knows nothing of parties shows these words.
  party_notice: [
    409,
    "This is a party's invite, and its strips start as shown at the party. Open its link in a browser, or update the app.",
  ],
  party_barred: [403, "The organiser has barred you from this party."],
  party_deleted: [409, "Its party was deleted, so this strip stays private."],
  strip_hidden: [
    403,
    "The organiser has taken this strip off the party's wall. It stays with its members.",
  ],
  others_waiting: [
    409,
    "Other guests are waiting for seats, so practice guests can't join.",
  ],
  screen_revoked: [
    403,
    "This screen's link no longer works. Ask the organiser for a new one.",
  ],

  // Pictures and voice tags
  picture_type: [
    415,
    "That file is not a picture we can use. Choose a JPEG, PNG or WebP.",
  ],
  picture_heic: [
    415,
    "HEIC photos can't be read here. Choose another photo, or export it as JPEG.",
  ],
  picture_damaged: [
    422,
    "That picture is damaged or cut short. Try again, or choose another.",
  ],
  picture_too_large: [
    413,
    "That picture is too large. The limit is 10 MB and 50 megapixels.",
  ],
  voice_type: [415, "A voice tag must be AAC sound in an M4A file."],
  voice_damaged: [
    422,
    "That voice tag is damaged or cut short. Record it again.",
  ],
  voice_too_long: [422, "A voice tag can be at most 10 seconds long."],

  // Strips
  no_such_strip: [404, "This strip is private, or no longer here."],
  members_only: [403, "Only the people in a strip can change it."],
  cut_lost: [
    409,
    "The server has lost a cut. Confirm again to leave its cell blank.",
  ],
  strip_size: [422, "A cover is 1080×1080 and a print strip is 600×1800."],

  // Emulsion
  not_enough_emulsion: [402, "Not enough Emulsion"],
  packs_unavailable: [403, "Packs are unavailable here."],
  receipt_refused: [
    422,
    "The store did not confirm that purchase. See Support for whom to ask.",
  ],

  // Safety
  no_such_person: [404, "This person is no longer here."],
} as const satisfies Refusals;

const REFUSALS = {
  ...FROM_SERVER,
  // Raised by the device itself.
  offline: [503, "You're offline."],
  cancelled: [409, "That was stopped, because its session ended."],
  refused: [400, "The server refused that."],
  camera_denied: [403, "Allow the camera in Settings, or choose a photo."],
  camera_failed: [409, "The camera didn't take the picture. Have another go."],
  render_failed: [
    409,
    "No device here could draw the frame. Confirm again to make the strip on plain paper.",
  ],
  microphone_denied: [403, "Allow the microphone to add a voice tag."],
  microphone_busy: [409, "No microphone is free. Another app may be using it."],
} as const satisfies Refusals;

export type RefusalCode = keyof typeof REFUSALS;

export const RefusalBody = z.object({
  code: z.enum(Object.keys(FROM_SERVER) as RefusalCode[]),
  message: z.string(),
});
export type RefusalBody = z.infer<typeof RefusalBody>;

/** A failure that a person can be told about. It is the same class on both ends of the wire. */
export class Refusal extends Error {
  readonly status: number;

  constructor(
    readonly code: RefusalCode,
    message: string = REFUSALS[code][1],
  ) {
    super(message);
    this.name = "Refusal";
    this.status = REFUSALS[code][0];
  }

  /** Whether sending the same request again could succeed. */
  get isRetryable(): boolean {
    return this.status >= 500 || this.code === "busy";
  }

  toJSON(): RefusalBody {
    return { code: this.code, message: this.message };
  }
}

export const isRefusal = (error: unknown, code: RefusalCode): boolean =>
  error instanceof Refusal && error.code === code;

const AnyRefusal = z.object({ code: z.string(), message: z.string() });

/** Null if `body` is no refusal. A newer server's code keeps its words, and counts by its status. */
export function readRefusal(body: unknown, status = 400): Refusal | null {
  const { data } = AnyRefusal.safeParse(body);
  if (!data) return null;
  const code = RefusalBody.shape.code.catch(
    status >= 500 ? "unavailable" : "refused",
  );
  return new Refusal(code.parse(data.code), data.message);
}

import { z } from "zod";
import { DisplayName } from "./displayName";
import { Bytes, Done, Id, MediaPath, type Endpoint } from "./endpoint";
import { MAX_PICTURE_BYTES } from "./limits";

export const PASSWORD_MIN = 8;
const PASSWORD_MAX = 256;
export const PORTRAIT_SIDE = 512;

const WORD = String.raw`[^\x00-\x1f\x7f-\x9f@"(),.:;<>[\]\\]+`;
const EMAIL_HELP = "Enter an email address, such as ann@example.com.";

/** Keyboards add capitals, spaces and full-width letters, and pasting adds invisible marks. */
export const Email = z
  .string()
  .overwrite((typed) =>
    typed
      .normalize("NFKC")
      .replace(/[\s\p{Default_Ignorable_Code_Point}]/gu, "")
      .toLowerCase(),
  )
  .max(254, { error: EMAIL_HELP, abort: true })
  .regex(new RegExp(`^${WORD}(\\.${WORD})*@${WORD}(\\.${WORD})+$`), EMAIL_HELP);

const Password = z
  .string()
  .max(PASSWORD_MAX, `Use at most ${PASSWORD_MAX} characters.`);
const NewPassword = Password.min(
  PASSWORD_MIN,
  `Use at least ${PASSWORD_MIN} characters.`,
);

export const SignInForm = z.object({
  email: Email,
  password: Password.min(1, "Enter your password."),
});
export type SignInForm = z.infer<typeof SignInForm>;
export const SignUpForm = SignInForm.extend({ password: NewPassword });

export const ResetForm = z.object({ password: NewPassword });
export type ResetForm = z.infer<typeof ResetForm>;

const CurrentPassword = z.object({
  currentPassword: SignInForm.shape.password,
});

export const PasswordChange = CurrentPassword.extend({ password: NewPassword });
export type PasswordChange = z.infer<typeof PasswordChange>;

export const EmailChange = CurrentPassword.extend({ email: Email });
export type EmailChange = z.infer<typeof EmailChange>;

export const ProfileForm = z.object({ displayName: DisplayName });
export type ProfileForm = z.infer<typeof ProfileForm>;

/** A random string that stands for a session, a reset link or a one-time code. */
export const Secret = z.string().min(1).max(128);

export const Account = z.object({
  id: Id,
  email: z.string().nullable(),
  /** Null until Profile setup is done. */
  displayName: z.string().nullable(),
  portrait: MediaPath.nullable(),
  /** Came by an invite, and has neither an email nor a provider yet. */
  isNameOnly: z.boolean().default(false),
  hasPassword: z.boolean().default(false),
});
export type Account = z.infer<typeof Account>;

export const Session = z.object({ token: Secret, account: Account });
export type Session = z.infer<typeof Session>;

export const Merge = z.object({ nameOnlyToken: Secret, accountToken: Secret });
export type Merge = z.infer<typeof Merge>;

const NAME_ONLY_COOKIE_PATH = "/api/sessions/cookie";
/**
 * The session's own cookie is hidden from scripts, so it counts only together with this one, which
 * a page can delete even offline.
 */
export const RESTORABLE_COOKIE = "restorable";

export const accountApi = {
  signUp: {
    method: "POST",
    path: "/api/accounts",
    summary: "Create an account and sign in to it",
    access: "anyone",
    body: SignUpForm,
    takesRequestKey: true,
    reply: Session,
  },
  signIn: {
    method: "POST",
    path: "/api/sessions",
    summary: "Sign in with an email and a password",
    access: "anyone",
    body: SignInForm,
    reply: Session,
  },
  signOut: {
    method: "POST",
    path: "/api/sessions/revoke",
    summary: "End the session that a token stands for",
    access: "anyone",
    body: z.object({ token: Secret }),
    reply: Done,
  },
  saveCookie: {
    method: "PUT",
    path: NAME_ONLY_COOKIE_PATH,
    summary: "Keep my session in a cookie, if I have only a name",
    access: "account",
    reply: Done,
  },
  restoreFromCookie: {
    method: "POST",
    path: NAME_ONLY_COOKIE_PATH,
    summary: "Get back the name-only session that this browser's cookie holds",
    access: "anyone",
    reply: Session,
  },
  merge: {
    method: "POST",
    path: "/api/merges",
    summary:
      "Make a user with only a name part of an account, whose token then stands for both",
    access: "anyone",
    body: Merge,
    reply: Account,
  },
  askForReset: {
    method: "POST",
    path: "/api/password/reset-links",
    summary: "Mail a reset link, if this email has an account",
    access: "anyone",
    body: z.object({ email: Email }),
    reply: Done,
  },
  checkResetLink: {
    method: "POST",
    path: "/api/password/reset-checks",
    summary: "Whose password a reset link would replace, without using it",
    access: "anyone",
    body: z.object({ token: Secret }),
    takesRequestKey: true,
    reply: Account.pick({ email: true }),
  },
  resetPassword: {
    method: "POST",
    path: "/api/password/resets",
    summary: "Choose a new password with a reset link's token, and sign in",
    access: "anyone",
    body: ResetForm.extend({ token: Secret }),
    takesRequestKey: true,
    reply: Session,
  },
  changePassword: {
    method: "PUT",
    path: "/api/me/password",
    summary: "Change my password, and sign my other devices out",
    access: "registered",
    body: PasswordChange,
    takesRequestKey: true,
    reply: Done,
  },
  changeEmail: {
    method: "PUT",
    path: "/api/me/email",
    summary: "Change my email, which voids my reset links",
    access: "registered",
    body: EmailChange,
    reply: Account,
  },
  deleteAccount: {
    method: "DELETE",
    path: "/api/me",
    summary: "Delete my account, and blank my cut in every strip",
    access: "account",
    takesRequestKey: true,
    /** False if a cut could not be removed yet. The server keeps trying. */
    reply: z.object({ isComplete: z.boolean() }),
  },
  me: {
    method: "GET",
    path: "/api/me",
    summary: "My account",
    access: "account",
    reply: Account,
  },
  saveProfile: {
    method: "PUT",
    path: "/api/me/profile",
    summary: "Set my display name",
    access: "account",
    body: ProfileForm,
    reply: Account,
  },
  savePortrait: {
    method: "PUT",
    path: "/api/me/portrait",
    summary: "Set my portrait",
    access: "account",
    body: Bytes,
    maxBytes: MAX_PICTURE_BYTES,
    reply: Account,
  },
  removePortrait: {
    method: "DELETE",
    path: "/api/me/portrait",
    summary: "Remove my portrait",
    access: "account",
    reply: Account,
  },
  portrait: {
    method: "GET",
    path: "/api/people/:personId/portraits/:portraitId",
    summary: "A person's portrait",
    access: "account",
    params: z.object({ personId: Id, portraitId: Id }),
    reply: Bytes,
  },
} as const satisfies Record<string, Endpoint>;

// A handover carries a person from a chat app's own browser into their real one.

export const HANDOVER_MINUTES = 3;
/** The code follows as the fragment, which reaches no server, log or Referer. */
export const HANDOVER_PATH = "continue";

const Handover = z.object({ code: Secret });

export const HandoverOwner = z.object({ id: Id, displayName: z.string() });
export type HandoverOwner = z.infer<typeof HandoverOwner>;

export const handoverApi = {
  begin: {
    method: "POST",
    path: "/api/handovers",
    summary: "Get a one-time code that signs me in to another browser",
    access: "person",
    reply: Handover,
  },
  owner: {
    method: "POST",
    path: "/api/handovers/owners",
    summary: "Whom a one-time code would sign in, without using it",
    access: "anyone",
    body: Handover,
    reply: HandoverOwner,
  },
  finish: {
    method: "POST",
    path: "/api/handovers/sessions",
    summary: "Swap a one-time code for a session",
    access: "anyone",
    body: Handover,
    takesRequestKey: true,
    reply: Session,
  },
} as const satisfies Record<string, Endpoint>;

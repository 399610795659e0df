import {
  accountApi,
  isRefusal,
  handoverApi,
  siteApi,
  socialApi,
  type Account,
  type EmailChange,
  type HandoverOwner,
  type PasswordChange,
  type ProfileForm,
  type Session,
  type SignInForm,
  type Site,
  type SocialProof,
} from "@booth/protocol";
import type { Http } from "../transport/http";

const CROWD_PAUSE_MS = 2000;
const CROWD_LIMIT_MS = 3 * 60 * 1000;

/** The server hashes a few passwords a second, and answers `busy` when more arrive together. */
async function waitOutCrowd<T>(send: () => Promise<T>): Promise<T> {
  const giveUpAt = Date.now() + CROWD_LIMIT_MS;
  for (;;) {
    try {
      return await send();
    } catch (error) {
      if (!isRefusal(error, "busy") || Date.now() > giveUpAt) throw error;
    }
    const pause = CROWD_PAUSE_MS * (0.5 + Math.random());
    await new Promise((resolve) => setTimeout(resolve, pause));
  }
}

export class AccountService {
  constructor(private readonly http: Http) {}

  site(): Promise<Site> {
    return this.http.call(siteApi.site, {});
  }

  signUp(body: SignInForm, requestKey?: string): Promise<Session> {
    return waitOutCrowd(() =>
      this.http.call(accountApi.signUp, { body }, { requestKey }),
    );
  }

  signIn(body: SignInForm): Promise<Session> {
    return waitOutCrowd(() => this.http.call(accountApi.signIn, { body }));
  }

  signInSocially(body: SocialProof): Promise<Session> {
    return this.http.call(socialApi.socialSignIn, { body });
  }

  merge(nameOnlyToken: string, accountToken: string): Promise<Account> {
    const body = { nameOnlyToken, accountToken };
    return this.http.call(accountApi.merge, { body });
  }

  async beginHandover(): Promise<string> {
    return (await this.http.call(handoverApi.begin, {})).code;
  }

  handoverOwner(code: string): Promise<HandoverOwner> {
    return this.http.call(handoverApi.owner, { body: { code } });
  }

  finishHandover(code: string, requestKey?: string): Promise<Session> {
    return this.http.call(
      handoverApi.finish,
      { body: { code } },
      { requestKey },
    );
  }

  async askForReset(email: string): Promise<void> {
    await this.http.call(accountApi.askForReset, { body: { email } });
  }

  checkResetLink(
    token: string,
    requestKey?: string,
  ): Promise<Pick<Account, "email">> {
    return this.http.call(
      accountApi.checkResetLink,
      { body: { token } },
      { requestKey },
    );
  }

  resetPassword(
    token: string,
    password: string,
    requestKey?: string,
  ): Promise<Session> {
    const body = { token, password };
    return waitOutCrowd(() =>
      this.http.call(accountApi.resetPassword, { body }, { requestKey }),
    );
  }

  async changePassword(
    body: PasswordChange,
    requestKey?: string,
  ): Promise<void> {
    await waitOutCrowd(() =>
      this.http.call(accountApi.changePassword, { body }, { requestKey }),
    );
  }

  changeEmail(body: EmailChange): Promise<Account> {
    return waitOutCrowd(() => this.http.call(accountApi.changeEmail, { body }));
  }

  async saveCookie(): Promise<void> {
    await this.http.call(accountApi.saveCookie, {}, { inBackground: true });
  }

  restoreFromCookie(): Promise<Session> {
    return this.http.call(
      accountApi.restoreFromCookie,
      {},
      { inBackground: true },
    );
  }

  deleteAccount(requestKey?: string) {
    return this.http.call(
      accountApi.deleteAccount,
      {},
      { outlivesSession: true, requestKey },
    );
  }

  async signOut(token: string): Promise<void> {
    await this.http.call(
      accountApi.signOut,
      { body: { token } },
      { inBackground: true },
    );
  }

  me(): Promise<Account> {
    return this.http.call(accountApi.me, {});
  }

  saveProfile(body: ProfileForm): Promise<Account> {
    return this.http.call(accountApi.saveProfile, { body });
  }

  /** Null removes the portrait. */
  savePortrait(body: Uint8Array | null): Promise<Account> {
    return body
      ? this.http.call(accountApi.savePortrait, { body })
      : this.http.call(accountApi.removePortrait, {});
  }
}

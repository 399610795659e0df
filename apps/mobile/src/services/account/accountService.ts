import {
  accountApi,
  isRefusal,
  handoverApi,
  siteApi,
  socialApi,
  type Account,
  type HandoverOwner,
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
async function waitOutCrowd(send: () => Promise<Session>): Promise<Session> {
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

  signUp(body: SignInForm): Promise<Session> {
    return waitOutCrowd(() => this.http.call(accountApi.signUp, { body }));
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

  finishHandover(code: string): Promise<Session> {
    return this.http.call(handoverApi.finish, { body: { code } });
  }

  async askForReset(email: string): Promise<void> {
    await this.http.call(accountApi.askForReset, { body: { email } });
  }

  checkResetLink(token: string): Promise<Pick<Account, "email">> {
    return this.http.call(accountApi.checkResetLink, { body: { token } });
  }

  resetPassword(token: string, password: string): Promise<Session> {
    const body = { token, password };
    return waitOutCrowd(() =>
      this.http.call(accountApi.resetPassword, { body }),
    );
  }

  deleteAccount() {
    return this.http.call(
      accountApi.deleteAccount,
      {},
      { outlivesSession: true },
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

import {
  accountApi,
  type Account,
  type ProfileForm,
  type Session,
  type SignInForm,
} from "@booth/protocol";
import type { Http } from "./http";

export class AccountService {
  constructor(private readonly http: Http) {}

  signUp(body: SignInForm): Promise<Session> {
    return this.http.call(accountApi.signUp, { body });
  }

  signIn(body: SignInForm): Promise<Session> {
    return this.http.call(accountApi.signIn, { body });
  }

  async signOut(token: string): Promise<void> {
    await this.http.call(accountApi.signOut, { body: { token } });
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

import { inviteApi, type InviteStatus } from "@booth/protocol";
import type { Http } from "../transport/http";

export class InviteService {
  constructor(private readonly http: Http) {}

  status(code: string): Promise<InviteStatus> {
    return this.http.call(inviteApi.status, { params: { code } });
  }

  /** Needs no session, and answers with one. Requests with the same `secret` are one person. */
  sitDown(code: string, displayName: string, secret: string) {
    const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
    return this.http.call(inviteApi.sitDown, {
      params: { code },
      body: { displayName, secret, timeZone },
    });
  }

  /** Where invite links point: the server's public address, or else the one that this device uses. */
  async origin(): Promise<string> {
    const { origin } = await this.http.call(inviteApi.origin, {});
    return origin ?? this.http.baseUrl;
  }
}

import { inviteApi, type InviteStatus, type PartyEntry } from "@booth/protocol";
import type { Http } from "../transport/http";
import { deviceTimeZone } from "./boothService";

export class InviteService {
  constructor(private readonly http: Http) {}

  status(code: string): Promise<InviteStatus> {
    const status = this.http.call(inviteApi.status, { params: { code } });
    // The first look-up takes tens of milliseconds, which pass unnoticed during this request.
    deviceTimeZone();
    return status;
  }

  /** Needs no session, and answers with one. Requests with the same `secret` are one person. */
  sitDown(
    code: string,
    displayName: string,
    secret: string,
    entry: PartyEntry = {},
  ) {
    return this.http.call(inviteApi.sitDown, {
      params: { code },
      body: { ...entry, displayName, secret, timeZone: deviceTimeZone() },
    });
  }

  /** The strip of mine that this code's booth made, if any. */
  async stripId(code: string): Promise<string | null> {
    return (await this.http.call(inviteApi.strip, { params: { code } }))
      .stripId;
  }

  /** Where invite links point: the server's public address, or else the one that this device uses. */
  async origin(): Promise<string> {
    const { origin } = await this.http.call(inviteApi.origin, {});
    return origin ?? this.http.baseUrl;
  }
}

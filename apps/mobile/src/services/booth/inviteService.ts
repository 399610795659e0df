import { inviteApi, type InviteStatus } from "@booth/protocol";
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
  sitDown(code: string, displayName: string, secret: string) {
    return this.http.call(inviteApi.sitDown, {
      params: { code },
      body: { displayName, secret, timeZone: deviceTimeZone() },
    });
  }

  /** Where invite links point: the server's public address, or else the one that this device uses. */
  async origin(): Promise<string> {
    const { origin } = await this.http.call(inviteApi.origin, {});
    return origin ?? this.http.baseUrl;
  }
}

import { inviteApi } from "@booth/protocol";
import type { Http } from "../transport/http";

export class InviteService {
  constructor(private readonly http: Http) {}

  /** Where invite links point: the server's public address, or else the one that this device uses. */
  async origin(): Promise<string> {
    const { origin } = await this.http.call(inviteApi.origin, {});
    return origin ?? this.http.baseUrl;
  }
}

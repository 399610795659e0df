import {
  partyApi,
  pathOf,
  SCREEN_PATH,
  type MyParties,
  type Page,
  type Party,
  type PartyForm,
  type PartyGuest,
  type PartySeats,
  type StripPage,
} from "@booth/protocol";
import { deviceTimeZone } from "../booth/boothService";
import type { Http } from "../transport/http";

/** What an organiser does, and what a guest can ask. Seats are taken through the booth service. */
export class PartyService {
  constructor(private readonly http: Http) {}

  /** Tries with the same `requestId` make one party. */
  host(form: PartyForm, requestId: string): Promise<Party> {
    const body = { ...form, requestId, timeZone: deviceTimeZone() };
    return this.http.call(partyApi.host, { body });
  }

  mine(): Promise<MyParties> {
    return this.http.call(partyApi.mine, {});
  }

  find(partyId: string): Promise<Party> {
    return this.http.call(partyApi.find, { params: { partyId } });
  }

  seats(partyId: string): Promise<PartySeats> {
    return this.http.call(partyApi.seats, { params: { partyId } });
  }

  replaceCode(partyId: string, oldCode: string): Promise<Party> {
    return this.http.call(partyApi.replaceCode, {
      params: { partyId },
      body: { oldCode },
    });
  }

  end(partyId: string): Promise<Party> {
    return this.http.call(partyApi.end, { params: { partyId } });
  }

  async remove(partyId: string): Promise<void> {
    await this.http.call(partyApi.remove, { params: { partyId } });
  }

  guests(partyId: string, cursor?: string): Promise<Page<PartyGuest>> {
    return this.http.call(partyApi.guests, {
      params: { partyId },
      query: { cursor },
    });
  }

  async bar(partyId: string, personId: string): Promise<void> {
    await this.http.call(partyApi.bar, { params: { partyId, personId } });
  }

  async unbar(partyId: string, personId: string): Promise<void> {
    await this.http.call(partyApi.unbar, { params: { partyId, personId } });
  }

  wall(partyId: string, cursor?: string, limit?: number): Promise<StripPage> {
    return this.http.call(partyApi.wall, {
      params: { partyId },
      query: { cursor, limit },
    });
  }

  async hide(partyId: string, stripId: string): Promise<void> {
    await this.http.call(partyApi.hide, { params: { partyId, stripId } });
  }

  /** For a browser to open at once. It needs no session, and works for two minutes. */
  async downloadLink(partyId: string): Promise<string> {
    const params = await this.http.call(partyApi.beginDownload, {
      params: { partyId },
    });
    return this.http.baseUrl + pathOf(partyApi.download, params);
  }

  /** Another link each time. `origin` is where invite links point. */
  async screenLink(partyId: string, origin: string): Promise<string> {
    const { secret } = await this.http.call(partyApi.addScreen, {
      params: { partyId },
    });
    return `${origin}/${SCREEN_PATH}#${secret}`;
  }

  revokeScreens(partyId: string): Promise<Party> {
    return this.http.call(partyApi.revokeScreens, { params: { partyId } });
  }
}

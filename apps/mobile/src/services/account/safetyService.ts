import { safetyApi, type Person, type Report } from "@booth/protocol";
import type { Http } from "../transport/http";

/** Blocking and unblocking return the whole list of blocked people, as it is afterwards. */
export class SafetyService {
  constructor(private readonly http: Http) {}

  async report(body: Report): Promise<void> {
    await this.http.call(safetyApi.report, { body });
  }

  async blocked(): Promise<Person[]> {
    return (await this.http.call(safetyApi.blocked, {})).people;
  }

  async block(personId: string): Promise<Person[]> {
    return (await this.http.call(safetyApi.block, { params: { personId } }))
      .people;
  }

  async unblock(personId: string): Promise<Person[]> {
    return (await this.http.call(safetyApi.unblock, { params: { personId } }))
      .people;
  }
}

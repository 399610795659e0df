import { isRefusal, Refusal } from "@booth/protocol";
import { zipOf, type ZipEntry } from "../../adapters/zip";
import { isoFormatIn } from "../../domain/localTime";
import type { PartyRecord } from "../../domain/party/record";
import { isOnWallOf } from "../../domain/strip/record";
import { OneTimeSecrets } from "../account/oneTimeSecrets";
import type { Caller } from "../account/sessionService";
import type { Dependencies } from "../dependencies";
import type { StripService } from "../strip/stripService";
import { requireOrganiser } from "./access";

const TICKET_LIFE_MS = 2 * 60 * 1000;

/** Only a title's words, so that it can be neither a path nor markup. */
const fileNameOf = (title: string): string =>
  `${
    title
      .replace(/['’]/g, "")
      .match(/[\p{L}\p{N}][\p{L}\p{M}\p{N}]*/gu)
      ?.join("-") ?? "party"
  }.zip`;

/** "Download all". A browser saves a stream to disk only from a plain link, so a ticket stands in for the session. */
export class DownloadService {
  private readonly tickets: OneTimeSecrets<string>;

  constructor(
    private readonly deps: Dependencies,
    private readonly strips: StripService,
  ) {
    this.tickets = new OneTimeSecrets(deps, "partyDownload", TICKET_LIFE_MS);
  }

  async begin(caller: Caller, partyId: string): Promise<{ ticket: string }> {
    requireOrganiser(caller, await this.deps.store.parties.find(partyId));
    return { ticket: await this.tickets.issue(partyId, caller.userId) };
  }

  async open(ticket: string) {
    // Not used up, since a browser may hand the link on to its download manager.
    const partyId = await this.tickets.peek(ticket);
    const party = partyId && (await this.deps.store.parties.find(partyId));
    if (!party) throw new Refusal("link_expired");
    return {
      fileName: fileNameOf(party.title),
      zip: zipOf(this.entriesOf(party)),
    };
  }

  private async *entriesOf(party: PartyRecord): AsyncIterable<ZipEntry> {
    const format = isoFormatIn(party.timeZone, "medium");
    const wall = await this.deps.store.strips.wholeWall(party.id);
    for (const [index, { id, archivedAt }] of wall.entries()) {
      const time = format
        .format(archivedAt)
        .replace(" ", "_")
        .replaceAll(":", "-");
      // Two strips can share a second.
      const number = String(index + 1).padStart(4, "0");
      for (const picture of ["cover", "print"] as const) {
        const bytes = await this.read(party, id, picture);
        if (bytes)
          yield {
            name: `${time}_${number}_${picture}.jpg`,
            modifiedAt: archivedAt,
            bytes,
          };
      }
    }
  }

  /** As the strip is now, since a member may have changed it while the download ran. */
  private async read(
    party: PartyRecord,
    stripId: string,
    picture: "cover" | "print",
  ): Promise<Uint8Array | null> {
    let triedEdition: number | undefined;
    for (;;) {
      const strip = await this.deps.store.strips.find(stripId);
      if (!strip || !isOnWallOf(strip, party.id)) return null;
      const { edition } = strip;
      if (edition === triedEdition) {
        this.deps.log.warn(
          { stripId },
          "A download goes on without a picture whose file is lost",
        );
        return null;
      }
      try {
        return (await this.strips.readPicture(strip, { edition, picture }))
          .bytes;
      } catch (error) {
        if (!isRefusal(error, "not_found")) throw error;
        triedEdition = edition;
      }
    }
  }
}

import {
  partyApi,
  pathOf,
  Refusal,
  SCREEN_STRIPS,
  type PartyScreen,
  type StripPage,
  type StripQuery,
} from "@booth/protocol";
import { hashOf } from "../../adapters/secrets";
import { hasEnded, type PartyRecord } from "../../domain/party/record";
import { isOnWallOf, type StripRecord } from "../../domain/strip/record";
import type { Caller } from "../account/sessionService";
import type { Dependencies } from "../dependencies";
import type { MediaFile } from "../media/mediaService";
import {
  viewOfPage,
  type PictureAddress,
  type StripService,
} from "../strip/stripService";
import { requireOrganiser } from "./access";
import { seatsFreeAt } from "./waitingBooths";

/**
 * The strips shown at a party, for its organiser and its screens. No block applies here, or a guest
 * could put a strip on the screen that the organiser cannot take off.
 */
export class WallService {
  constructor(
    private readonly deps: Dependencies,
    private readonly strips: StripService,
  ) {}

  async page(
    caller: Caller,
    partyId: string,
    query: StripQuery,
  ): Promise<StripPage> {
    const { parties, strips } = this.deps.store;
    requireOrganiser(caller, await parties.find(partyId));
    return viewOfPage(await strips.wall(partyId, query));
  }

  /** It holds even if a member made the strip private a moment before. */
  async hide(
    caller: Caller,
    { partyId, stripId }: { partyId: string; stripId: string },
  ): Promise<void> {
    const hidden = await this.deps.store.transaction(async (tx) => {
      requireOrganiser(caller, await tx.parties.find(partyId));
      const before = await tx.strips.lock(stripId);
      if (before?.party?.id !== partyId) throw new Refusal("no_such_strip");
      if (before.party.keptOff) return before;
      const after: StripRecord = {
        ...before,
        revision: before.revision + 1,
        shownAt: null,
        party: { id: partyId, keptOff: "hidden" },
      };
      await tx.strips.update(after);
      return after;
    });
    await this.strips.announce(hidden);
  }

  async screen(secret: string): Promise<PartyScreen> {
    const { store, clock, settings } = this.deps;
    const party = await this.requireScreen(secret);
    const { items } = await store.strips.wall(party.id, {
      limit: SCREEN_STRIPS,
    });
    return {
      title: party.title,
      code: hasEnded(party, clock.now()) ? null : party.code,
      origin: settings.publicUrl,
      isLocalHttps: settings.isLocalHttps,
      seatsFree: await seatsFreeAt(store, party, clock.now()),
      strips: items.map(({ id, edition }) => ({
        id,
        print: pathOf(partyApi.screenPicture, {
          stripId: id,
          edition,
          picture: "print",
        }),
      })),
    };
  }

  async screenPicture(
    secret: string,
    address: PictureAddress,
  ): Promise<MediaFile> {
    const party = await this.requireScreen(secret);
    const strip = await this.deps.store.strips.find(address.stripId);
    if (!strip || !isOnWallOf(strip, party.id))
      throw new Refusal("no_such_strip");
    return this.strips.readPicture(strip, address);
  }

  private async requireScreen(secret: string): Promise<PartyRecord> {
    const party = await this.deps.store.parties.findByScreen(hashOf(secret));
    if (!party) throw new Refusal("screen_revoked");
    return party;
  }
}

import type { Page, StripQuery } from "@booth/protocol";
import { compiledOnce } from "../db/compiledOnce";
import type { Db } from "../db/tables";
import type { StripRow } from "../db/tables/strips";
import type { StripRecord } from "../domain/strip/record";
import { readCursor, toPage } from "./cursor";
import { PERSON_COLUMNS, toPerson } from "./personRow";

const toRow = ({
  keys,
  members: _,
  party,
  shownAt,
  ...strip
}: StripRecord): StripRow => ({
  ...strip,
  shownAt: party ? null : shownAt,
  onWallAt: party ? shownAt : null,
  partyId: party?.id ?? null,
  keptOff: party?.keptOff ?? null,
  practiceSeats: JSON.stringify(strip.practiceSeats),
  lostSeats: JSON.stringify(strip.lostSeats),
  coverKey: keys.cover,
  printKey: keys.print,
  thumbnailKey: keys.thumbnail,
});

const selectStrip = compiledOnce((db, { id }: { id: string }) =>
  db.selectFrom("strips").selectAll().where("id", "=", id),
);

const selectMembers = compiledOnce((db, { ids }: { ids: string[] }) =>
  db
    .selectFrom("stripMembers")
    .innerJoin("users", "users.id", "stripMembers.userId")
    .select(["stripId", "seatIndex", "voiceId", "voiceMs", ...PERSON_COLUMNS])
    .where("stripId", "in", ids)
    .orderBy("stripId")
    .orderBy("seatIndex"),
);

export class StripRepository {
  constructor(private readonly db: Db) {}

  async find(id: string): Promise<StripRecord | undefined> {
    return (await this.complete(await selectStrip(this.db, { id })))[0];
  }

  /** Writing the row first makes every other change to this strip wait. */
  async lock(id: string): Promise<StripRecord | undefined> {
    const rows = await this.db
      .updateTable("strips")
      .set((eb) => ({ revision: eb.ref("revision") }))
      .where("id", "=", id)
      .returningAll()
      .execute();
    return (await this.complete(rows))[0];
  }

  async rolls(
    userId: string,
    { cursor, limit }: StripQuery,
  ): Promise<Page<StripRecord>> {
    let query = this.db
      .selectFrom("stripMembers as mine")
      .innerJoin("strips", "strips.id", "mine.stripId")
      .selectAll("strips")
      .where("mine.userId", "=", userId)
      // After a merge, two cells of a strip can be one person's.
      .where((eb) =>
        eb.not(
          eb.exists(
            eb
              .selectFrom("stripMembers as earlier")
              .select("seatIndex")
              .whereRef("earlier.stripId", "=", "mine.stripId")
              .whereRef("earlier.userId", "=", "mine.userId")
              .whereRef("earlier.seatIndex", "<", "mine.seatIndex"),
          ),
        ),
      )
      .orderBy("mine.archivedAt", "desc")
      .orderBy("mine.stripId", "desc")
      .limit(limit + 1);
    if (cursor !== undefined) {
      const { at, id } = readCursor(cursor);
      query = query.where((eb) =>
        eb(
          eb.refTuple("mine.archivedAt", "mine.stripId"),
          "<",
          eb.tuple(at, id),
        ),
      );
    }
    const strips = await this.complete(await query.execute());
    return toPage(
      strips,
      ({ id, archivedAt }) => ({ id, at: archivedAt }),
      limit,
    );
  }

  /** Leaves out strips with a member whom the viewer has blocked, or who has blocked them. */
  async archive(
    viewerId: string,
    { cursor, limit }: StripQuery,
  ): Promise<Page<StripRecord>> {
    let query = this.db
      .selectFrom("strips")
      .selectAll()
      .where("shownAt", "is not", null)
      .where((eb) => {
        // A count and not `exists`, which a planner may turn into a join over all of a
        // blocked person's strips.
        const blocks = eb
          .selectFrom("stripMembers as member")
          .innerJoin("blocks", (join) =>
            join.on((on) =>
              on.or([
                on("blocks.userId", "=", viewerId).and(
                  "blocks.blockedId",
                  "=",
                  on.ref("member.userId"),
                ),
                on("blocks.blockedId", "=", viewerId).and(
                  "blocks.userId",
                  "=",
                  on.ref("member.userId"),
                ),
              ]),
            ),
          )
          .whereRef("member.stripId", "=", "strips.id")
          .select(({ fn }) => fn.countAll().as("count"));
        return eb(blocks, "=", 0);
      })
      .orderBy("shownAt", "desc")
      .orderBy("id", "desc")
      .limit(limit + 1);
    if (cursor !== undefined) {
      const { at, id } = readCursor(cursor);
      query = query.where((eb) =>
        eb(eb.refTuple("shownAt", "id"), "<", eb.tuple(at, id)),
      );
    }
    const strips = await this.complete(await query.execute());
    return toPage(
      strips,
      ({ id, shownAt }) => ({ id, at: shownAt ?? 0 }),
      limit,
    );
  }

  async wall(
    partyId: string,
    { cursor, limit }: StripQuery,
  ): Promise<Page<StripRecord>> {
    let query = this.onWall(partyId)
      .selectAll()
      .orderBy("onWallAt", "desc")
      .orderBy("id", "desc")
      .limit(limit + 1);
    if (cursor !== undefined) {
      const { at, id } = readCursor(cursor);
      query = query.where((eb) =>
        eb(eb.refTuple("onWallAt", "id"), "<", eb.tuple(at, id)),
      );
    }
    const strips = await this.complete(await query.execute());
    return toPage(
      strips,
      ({ id, shownAt }) => ({ id, at: shownAt ?? 0 }),
      limit,
    );
  }

  /** In the order in which they were made. */
  wholeWall(partyId: string) {
    return this.onWall(partyId)
      .select(["id", "archivedAt"])
      .orderBy("archivedAt")
      .execute();
  }

  /** Makes all of a party's strips private for good, and gives their members' ids. */
  async loseParty(partyId: string): Promise<string[]> {
    await this.db
      .updateTable("strips")
      .set((eb) => ({
        onWallAt: null,
        keptOff: "deleted",
        revision: eb("revision", "+", 1),
      }))
      .where("partyId", "=", partyId)
      .execute();
    const members = await this.db
      .selectFrom("strips")
      .innerJoin("stripMembers", "stripMembers.stripId", "strips.id")
      .select("userId")
      .distinct()
      .where("partyId", "=", partyId)
      .execute();
    return members.map((row) => row.userId);
  }

  /** The user's strip from a booth that has had this code. */
  async idByCode(userId: string, code: string): Promise<string | undefined> {
    const { db } = this;
    const boothIds = db
      .selectFrom("booths")
      .select("id")
      .where("code", "=", code)
      .unionAll(
        db
          .selectFrom("replacedCodes")
          .select("boothId as id")
          .where("code", "=", code),
      );
    const row = await db
      .selectFrom("stripMembers")
      .select("stripId")
      .where("stripId", "in", boothIds)
      .where("userId", "=", userId)
      .executeTakeFirst();
    return row?.stripId;
  }

  /** A place above every shown strip, even where instances' clocks differ. */
  async topOfArchive(now: number): Promise<number> {
    const top = await this.db
      .selectFrom("strips")
      .select("shownAt")
      .where("shownAt", "is not", null)
      .orderBy("shownAt", "desc")
      .limit(1)
      .executeTakeFirst();
    return Math.max(now, (top?.shownAt ?? 0) + 1);
  }

  async idsOf(userId: string): Promise<string[]> {
    const rows = await this.db
      .selectFrom("stripMembers")
      .select("stripId")
      .where("userId", "=", userId)
      .execute();
    return rows.map((row) => row.stripId);
  }

  async insert(strip: StripRecord): Promise<void> {
    await this.db.insertInto("strips").values(toRow(strip)).execute();
    const members = strip.members.map(({ seatIndex, person, voice }) => ({
      stripId: strip.id,
      seatIndex,
      userId: person.id,
      archivedAt: strip.archivedAt,
      voiceId: voice?.id ?? null,
      voiceMs: voice?.ms ?? null,
    }));
    await this.db.insertInto("stripMembers").values(members).execute();
  }

  /** Members can only go, never come or change. */
  async update(strip: StripRecord): Promise<void> {
    const { id, ...columns } = toRow(strip);
    await this.db
      .updateTable("strips")
      .set(columns)
      .where("id", "=", id)
      .execute();
    await this.db
      .deleteFrom("stripMembers")
      .where("stripId", "=", id)
      .where(
        "seatIndex",
        "not in",
        strip.members.map((member) => member.seatIndex),
      )
      .execute();
  }

  async delete(id: string): Promise<void> {
    await this.db.deleteFrom("strips").where("id", "=", id).execute();
  }

  private onWall(partyId: string) {
    return this.db
      .selectFrom("strips")
      .where("partyId", "=", partyId)
      .where("onWallAt", "is not", null);
  }

  private async complete(rows: StripRow[]): Promise<StripRecord[]> {
    if (rows.length === 0) return [];
    const ids = rows.map((row) => row.id);
    const members = await selectMembers(this.db, { ids });
    return rows.map(
      ({
        coverKey,
        printKey,
        thumbnailKey,
        partyId,
        onWallAt,
        keptOff,
        ...strip
      }) => ({
        ...strip,
        party: partyId === null ? null : { id: partyId, keptOff },
        shownAt: strip.shownAt ?? onWallAt,
        practiceSeats: JSON.parse(strip.practiceSeats) as number[],
        lostSeats: JSON.parse(strip.lostSeats) as number[],
        keys: { cover: coverKey, print: printKey, thumbnail: thumbnailKey },
        members: members
          .filter((member) => member.stripId === strip.id)
          .map(({ seatIndex, voiceId, voiceMs, ...person }) => ({
            seatIndex,
            person: toPerson(person),
            voice: voiceId === null ? null : { id: voiceId, ms: voiceMs ?? 0 },
          })),
      }),
    );
  }
}

import { Refusal, type Person, type Report } from "@booth/protocol";
import type { Repositories } from "../../repositories/store";
import type { BoothChanges } from "../booth/boothChanges";
import type { RemovalService } from "../booth/removalService";
import type { Dependencies } from "../dependencies";
import type { MediaService } from "../media/mediaService";
import type { Caller } from "./sessionService";
import type { StripService } from "../strip/stripService";
import type { TryLimiter } from "../runtime/tryLimiter";

const REPORTS = { max: 20, windowMs: 10 * 60_000 };

/** Reports and blocks. The other person is told of neither. */
export class SafetyService {
  constructor(
    private readonly deps: Dependencies,
    private readonly changes: BoothChanges,
    private readonly removals: RemovalService,
    private readonly files: MediaService,
    private readonly strips: StripService,
    private readonly tries: TryLimiter,
  ) {}

  async report(
    caller: Caller,
    { subject, reason, note }: Report,
  ): Promise<void> {
    const { store, clock } = this.deps;
    const { id: subjectId } = await (subject.kind === "strip"
      ? this.strips.requireVisible(caller, subject.id)
      : requireOther(store, caller, subject.id));

    await this.tries.spend([{ key: `report:${caller.userId}`, ...REPORTS }]);
    await store.reports.file({
      reporterId: caller.userId,
      subjectKind: subject.kind,
      subjectId,
      reason,
      note,
      createdAt: clock.now(),
    });
  }

  async blocked({ userId }: Caller): Promise<{ people: Person[] }> {
    return { people: await this.deps.store.blocks.blockedBy(userId) };
  }

  async block(caller: Caller, personId: string) {
    const { userId } = caller;
    await this.changes.transact(async (tx) => {
      const { id } = await requireOther(tx, caller, personId);
      await tx.blocks.add(userId, id, this.deps.clock.now());
      await this.removals.followBlock(tx, userId, id);
    });
    return this.announceBlocks(caller);
  }

  async unblock(caller: Caller, personId: string) {
    await this.deps.store.blocks.remove(caller.userId, personId);
    return this.announceBlocks(caller);
  }

  private announceBlocks(caller: Caller) {
    this.deps.publisher.toUsers([caller.userId], "strips:changed", {});
    return this.blocked(caller);
  }

  /** For the operator. */
  openReports() {
    return this.deps.store.reports.open();
  }

  /** For the operator, to judge a report. It opens no strip that nobody has reported. */
  async reportedStrip(stripId: string) {
    const { strips, reports } = this.deps.store;
    const strip = await strips.find(stripId);
    if (!strip || !(await reports.areOpenOn(stripId))) {
      throw new Refusal("not_found", "No reported strip has this id.");
    }
    const { bytes } = await this.files.read(strip.keys.print);
    return { members: strip.members, picture: bytes };
  }

  /** For the operator: closes the reports of a strip or a person, and says how many there were. */
  dismissReports(subjectId: string): Promise<number> {
    return this.deps.store.reports.close(subjectId);
  }
}

async function requireOther(
  { users, merges }: Repositories,
  { userId }: Caller,
  personId: string,
): Promise<Person> {
  const id = await merges.currentId(personId);
  if (id === userId)
    throw new Refusal("bad_request", "You can't do that to yourself.");
  const person = await users.lock(id);
  if (!person) throw new Refusal("no_such_person");
  return person;
}

import type { Press, Watcher } from "../types";

/** The blocks and merges that people were told had worked. */
export class Relations implements Watcher {
  private readonly merges = new Map<
    string | null,
    { into: string; at: number }
  >();
  private readonly blocks: { by: string | null; of: string; at: number }[] = [];

  /** Even with no answer, these may have become accounts of their own, which cannot merge. */
  private readonly signedUp = new Set<string | null>();

  pressed({ name, userId }: Press): void {
    if (name === "Create account") this.signedUp.add(userId);
  }

  answered({ name, tab, userId, target, wasNameOnly, error }: Press): void {
    if (error) return;
    const at = Date.now();
    if (name === "Block" && target)
      this.blocks.push({ by: userId, of: target.id, at });
    if (name === "Sign in" && wasNameOnly && !this.signedUp.has(userId))
      this.merges.set(userId, { into: tab.person.accountId, at });
  }

  isSameUser(one: string | null, other: string | null, at = Infinity): boolean {
    const resolve = (id: string | null) => {
      const merge = this.merges.get(id);
      return merge && merge.at <= at ? merge.into : id;
    };
    return resolve(one) === resolve(other);
  }

  hasBlocked(by: string | null, of: string | null, at = Infinity): boolean {
    return this.blocks.some(
      (block) =>
        block.at <= at &&
        this.isSameUser(block.by, by, at) &&
        this.isSameUser(block.of, of, at),
    );
  }

  isBlockBetween(
    one: string | null,
    other: string | null,
    at = Infinity,
  ): boolean {
    return this.hasBlocked(one, other, at) || this.hasBlocked(other, one, at);
  }
}

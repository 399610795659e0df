/** A map that drops its least recently used values once their sizes pass a limit. */
export class ByteBudget<Value> {
  private readonly entries = new Map<string, { value: Value; size: number }>();
  private used = 0;

  constructor(
    private readonly limit: number,
    private readonly onDrop: (value: Value) => void,
  ) {}

  get(key: string): Value | undefined {
    const entry = this.entries.get(key);
    if (!entry) return undefined;
    // A Map keeps the order of insertion, so the least recently used comes first.
    this.entries.delete(key);
    this.entries.set(key, entry);
    return entry.value;
  }

  /** The newest value always stays, even if it alone is over the limit. */
  set(key: string, value: Value, size: number): void {
    this.used += size - (this.entries.get(key)?.size ?? 0);
    this.entries.delete(key);
    this.entries.set(key, { value, size });
    if (this.used > this.limit)
      this.drop((oldKey) => this.used > this.limit && oldKey !== key);
  }

  /** Drops the values whose keys pass the test, the least recently used first, and counts them. */
  drop(isUnwanted: (key: string) => boolean): number {
    const before = this.entries.size;
    for (const [key, { value, size }] of this.entries) {
      if (!isUnwanted(key)) continue;
      this.entries.delete(key);
      this.used -= size;
      this.onDrop(value);
    }
    return before - this.entries.size;
  }

  clear(): void {
    this.drop(() => true);
  }
}

/** A version 4 UUID. `crypto.randomUUID` is missing from pages on plain HTTP, as on a local network. */
export function newId(): string {
  const digits = crypto.getRandomValues(new Uint8Array(36));
  return "xxxxxxxx-xxxx-4xxx-yxxx-xxxxxxxxxxxx".replace(
    /[xy]/g,
    (mark, at: number) => {
      const digit = (digits[at] ?? 0) % 16;
      return (mark === "x" ? digit : 8 + (digit % 4)).toString(16);
    },
  );
}

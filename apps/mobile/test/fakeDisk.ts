/** Stands in for expo-file-system in jest. Like the library, it throws for a file that is not there. */
export const disk = new Map<string, Uint8Array>();

export const Paths = { document: "file:///documents", cache: "file:///cache" };

type Place = string | { uri: string };
const join = (places: Place[]) =>
  places
    .map((place) => (typeof place === "string" ? place : place.uri))
    .join("/");

export class File {
  readonly uri: string;

  constructor(...places: Place[]) {
    this.uri = join(places);
  }

  get name() {
    return this.uri.slice(this.uri.lastIndexOf("/") + 1);
  }
  get exists() {
    return disk.has(this.uri);
  }
  create() {
    disk.set(this.uri, new Uint8Array());
  }
  writeSync(bytes: Uint8Array) {
    disk.set(this.uri, bytes);
  }
  bytes() {
    const bytes = disk.get(this.uri);
    return bytes
      ? Promise.resolve(bytes)
      : Promise.reject(new Error("No such file"));
  }
  delete() {
    if (!disk.delete(this.uri)) throw new Error("No such file");
  }
}

export class Directory {
  readonly uri: string;

  constructor(...places: Place[]) {
    this.uri = join(places);
  }

  get exists() {
    return this.list().length > 0;
  }
  list() {
    return [...disk.keys()]
      .filter((uri) => uri.startsWith(`${this.uri}/`))
      .map((uri) => new File(uri));
  }
}

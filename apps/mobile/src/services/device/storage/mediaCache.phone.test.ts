const mockDisk = { files: new Map(), full: false };

jest.mock("expo-file-system", () => {
  class File {
    constructor(_, name) {
      this.name = name;
      this.uri = `file:///cache/media/${name}`;
    }
    get exists() {
      return mockDisk.files.has(this.name);
    }
    get size() {
      return mockDisk.files.get(this.name).size;
    }
    get modificationTime() {
      return mockDisk.files.get(this.name).savedAt;
    }
    create() {
      mockDisk.files.set(this.name, { size: 0, savedAt: Date.now() });
    }
    writeSync(bytes) {
      if (mockDisk.full) throw new Error("No space left on device");
      mockDisk.files.get(this.name).size = bytes.length;
    }
    delete() {
      mockDisk.files.delete(this.name);
    }
  }
  class Directory {
    exists = true;
    list = () => [...mockDisk.files.keys()].map((name) => new File(this, name));
    delete = () => mockDisk.files.clear();
  }
  return { File, Directory, Paths: {} };
});

const JPEG = Uint8Array.of(0xff, 0xd8, 0xff);
const M4A = new TextEncoder().encode("\0\0\0\x18ftypM4A ");

function launch() {
  jest.resetModules();
  return jest.requireActual("./mediaCache").mediaCache;
}

beforeEach(() => Object.assign(mockDisk, { files: new Map(), full: false }));

test("files are named by their type, and found again at the next launch", async () => {
  const cache = launch();
  const picture = cache.write("/api/strips/1/cover", JPEG);
  expect(picture).toMatch(/\.jpg$/);
  expect(cache.write("/api/strips/1/voice", M4A)).toMatch(/\.m4a$/);
  expect(await launch().read("/api/strips/1/cover")).toBe(picture);
});

test("the oldest file goes when the cache is full", () => {
  const size = 100 * 1024 * 1024;
  mockDisk.files.set("newer.jpg", { size, savedAt: 2 });
  mockDisk.files.set("older.jpg", { size, savedAt: 1 });
  launch().write("next", JPEG);
  expect([...mockDisk.files.keys()]).toEqual(["newer.jpg", "next.jpg"]);
});

test("a file that the system removed counts as missing", () => {
  const cache = launch();
  cache.write("a", JPEG);
  mockDisk.files.clear();
  expect(cache.peek("a")).toBeUndefined();
});

test("a full disk leaves no half-written file", () => {
  mockDisk.full = true;
  expect(() => launch().write("a", JPEG)).toThrow(/No space/);
  expect(mockDisk.files.size).toBe(0);
});

test("a removed file takes the copies made for sharing with it, also in a later launch", () => {
  const cache = launch();
  cache.write("/api/strips/1/pictures/1/print", JPEG);
  cache.write("/api/strips/2/pictures/1/print", JPEG);
  mockDisk.files.set("strip-2027-01-06-1-print.jpg", { size: 3, savedAt: 1 });
  launch().remove((path) => path.startsWith("/api/strips/1/"));
  expect([...mockDisk.files.keys()]).toEqual([
    "_api_strips_2_pictures_1_print.jpg",
  ]);
});

test("clearing leaves nothing behind", async () => {
  const cache = launch();
  cache.write("a", JPEG);
  await cache.clear();
  expect(mockDisk.files.size).toBe(0);
});

test("a file whose address has a query is removed by that address", () => {
  const { mediaCache } = jest.requireActual("./mediaCache");
  const path = "/api/booths/a/cuts/b/preview?version=1_2.5";
  mediaCache.write(path, Uint8Array.of(0xff, 0xd8, 1));
  expect(mediaCache.peek(path)).toBeDefined();
  mediaCache.remove((stored) => stored === path);
  expect(mediaCache.peek(path)).toBeUndefined();
});

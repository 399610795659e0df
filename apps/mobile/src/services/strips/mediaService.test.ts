import { Refusal } from "@booth/protocol";
import { expect, test, vi } from "vitest";
import { MediaService } from "./mediaService";

function setUp() {
  const kept = new Map<string, string>();
  const download = vi.fn(async () => Uint8Array.of(1));
  const media = new MediaService(
    { download },
    {
      peek: (path) => kept.get(path),
      read: async (path) => kept.get(path),
      write(path, bytes) {
        kept.set(path, `local:${bytes}`);
        return `local:${bytes}`;
      },
      remove: (isUnwanted) =>
        [...kept.keys()]
          .filter(isUnwanted)
          .forEach((path) => kept.delete(path)),
      clear: async () => kept.clear(),
    },
  );
  return { media, download, kept };
}

test("a picture that many ask for is downloaded once", async () => {
  const { media, download } = setUp();
  const uris = await Promise.all([media.uriOf("/a"), media.uriOf("/a")]);
  expect([...uris, await media.uriOf("/a")]).toEqual(Array(3).fill("local:1"));
  expect(download).toHaveBeenCalledOnce();
});

test("a picture that came over the socket shows at once, with no download", async () => {
  const { media, download } = setUp();
  media.prime("/a", Uint8Array.of(7));
  expect(media.peek("/a")).toBe("local:7");
  expect(await media.uriOf("/a")).toBe("local:7");
  expect(download).not.toHaveBeenCalled();
});

test("a failed download is tried again when next asked for", async () => {
  const { media, download } = setUp();
  download.mockRejectedValueOnce(new Refusal("offline"));
  await expect(media.uriOf("/a")).rejects.toMatchObject({ code: "offline" });
  expect(await media.uriOf("/a")).toBe("local:1");
});

test("a file that is removed while it downloads is not kept", async () => {
  const { media, download, kept } = setUp();
  download.mockImplementationOnce(async () => {
    media.remove((path) => path === "/a");
    return Uint8Array.of(1);
  });
  await expect(media.uriOf("/a")).rejects.toBeInstanceOf(Refusal);
  expect(kept.size).toBe(0);
});

import { join } from "node:path";
import { invitePath } from "@booth/protocol";
import sharp from "sharp";
import { describe, expect, test, vi } from "vitest";
import withInviteLinks from "../../mobile/app.config";
import { readSettings } from "../src/config/settings";
import { boothOf, seat } from "./factories";
import type { TestServer } from "./harness";
import { useServer } from "./useServer";

const settings = { webRoot: join(import.meta.dirname, "../../mobile/public") };
const APPLE_FILE = "/.well-known/apple-app-site-association";
const ANDROID_FILE = "/.well-known/assetlinks.json";
const FINGERPRINT = Array(32).fill("AB").join(":");

const pictureOf = (page: string) =>
  /property="og:image" content="(.*?)"/.exec(page)?.[1];
const pageOf = async ({ url }: TestServer, code: string) =>
  (await fetch(url + invitePath(code))).text();

describe("with nothing set", () => {
  const context = useServer({ settings });

  test("a link's preview has a title and a picture, takes no seat and is the same for any code", async () => {
    const { server } = context;
    const ada = await server.phone("Ada");
    const { code, revision } = await seat([ada]);

    const page = await pageOf(server, code);
    expect(page).toContain(
      'property="og:title" content="Take a seat in my photo booth"',
    );
    expect(page).toContain('<div id="root">');
    for (const other of ["ZZZZZZ", `${code}/`, "K7M2QX.", "%3Cb%3E"]) {
      expect(await pageOf(server, other)).toBe(page);
    }
    await ada.booths.takeCamera();
    expect(boothOf(ada).revision).toBe(revision);

    expect(pictureOf(page)).toBe(`${server.url}/invite.png`);
    const picture = await fetch(`${server.url}/invite.png`);
    expect(await sharp(await picture.arrayBuffer()).metadata()).toMatchObject({
      format: "png",
      width: 1200,
      height: 630,
    });
  });

  test("the name that the server was called by stays text in the page", async () => {
    const { body } = await context.server.app.http.inject({
      url: invitePath("K7M2QX"),
      headers: { host: 'a"><b>$&' },
    });
    expect(pictureOf(body)).toBe(
      "http://a&#34;&#62;&#60;b&#62;$&#38;/invite.png",
    );
  });

  test("links carry the address that the device uses, and no app claims them", async () => {
    const { server } = context;
    expect(await server.client().invites.origin()).toBe(server.url);
    for (const file of [APPLE_FILE, ANDROID_FILE]) {
      const headers = { accept: "text/html" };
      expect((await fetch(server.url + file, { headers })).status).toBe(404);
    }
  });
});

describe("with a public address and app ids", () => {
  const env = {
    PUBLIC_URL: "https://booth.example.org",
    IOS_APP_ID: "ABCDE12345.org.example.booth",
    ANDROID_APP_ID: "org.example.booth",
    ANDROID_CERT_SHA256: `${FINGERPRINT.toLowerCase()}, ${FINGERPRINT}`,
  };
  const context = useServer({ env, settings });

  async function read(file: string): Promise<unknown> {
    const response = await fetch(context.server.url + file, {
      redirect: "error",
    });
    expect(response.headers.get("content-type")).toMatch(/^application\/json/);
    return response.json();
  }

  test("links and previews carry that address", async () => {
    const { server } = context;
    expect(await server.client().invites.origin()).toBe(env.PUBLIC_URL);
    expect(pictureOf(await pageOf(server, "K7M2QX"))).toBe(
      `${env.PUBLIC_URL}/invite.png`,
    );
  });

  test("the association files and the app's config name each other", async ({
    onTestFinished,
  }) => {
    expect(await read(APPLE_FILE)).toEqual({
      applinks: {
        details: [{ appIDs: [env.IOS_APP_ID], components: [{ "/": "/j/*" }] }],
      },
    });
    expect(await read(ANDROID_FILE)).toEqual([
      {
        relation: ["delegate_permission/common.handle_all_urls"],
        target: {
          namespace: "android_app",
          package_name: "org.example.booth",
          sha256_cert_fingerprints: [FINGERPRINT, FINGERPRINT],
        },
      },
    ]);

    onTestFinished(() => void vi.unstubAllEnvs());
    for (const [name, value] of Object.entries(env)) vi.stubEnv(name, value);
    const config = { android: { edgeToEdgeEnabled: true } };
    expect(withInviteLinks({ config })).toMatchObject({
      ios: {
        bundleIdentifier: "org.example.booth",
        associatedDomains: ["applinks:booth.example.org"],
      },
      android: {
        edgeToEdgeEnabled: true,
        package: "org.example.booth",
        intentFilters: [
          {
            autoVerify: true,
            data: [{ host: "booth.example.org", pathPrefix: invitePath("") }],
          },
        ],
      },
    });
  });
});

test.each([
  [{ IOS_APP_ID: "org.example.booth" }, "IOS_APP_ID must be the team id"],
  [{ ANDROID_APP_ID: "org.example.booth" }, "ANDROID_CERT_SHA256 must be set"],
  [{ ANDROID_CERT_SHA256: "AB:CD" }, "ANDROID_CERT_SHA256 must list"],
])("%j is refused at the start", (env, words) => {
  expect(() => readSettings(env)).toThrow(words);
});

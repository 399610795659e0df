import { SocialStart } from "@booth/protocol";
import { createHash } from "node:crypto";
import { openAuthSessionAsync } from "expo-web-browser";
import { visitProvider } from "./socialVisit";

jest.mock("expo-web-browser", () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock("expo-constants", () => ({
  __esModule: true,
  ...jest.requireActual("expo-constants"),
  default: {
    executionEnvironment: "standalone",
    expoConfig: jest.requireActual("../../../../app.json").expo,
  },
}));

const queryOf = (url) => Object.fromEntries(new URL(url).searchParams);

/** The sign-in browser comes back with this query, after the request's own state. */
function returnWith(query) {
  openAuthSessionAsync.mockImplementation(async (url, redirect) => ({
    type: "success",
    url: `${redirect}?state=${queryOf(url).state}&${query}`,
  }));
}

test("the visit goes through our server with a PKCE challenge, and brings back the code", async () => {
  returnWith("code=once");
  const { code, codeVerifier } = await visitProvider("acme");

  const [url] = openAuthSessionAsync.mock.lastCall;
  expect(url).toMatch(/^https:\/\/booth\.example\.org\/api\/social\/start\?/);
  expect(url).not.toContain(codeVerifier);
  expect(SocialStart.parse(queryOf(url))).toMatchObject({
    client_id: "acme",
    redirect_uri: "sharedphotobooth://signed-in",
    code_challenge: createHash("sha256")
      .update(codeVerifier)
      .digest("base64url"),
  });
  expect(code).toBe("once");
});

test("backing out is no error", async () => {
  openAuthSessionAsync.mockResolvedValue({ type: "cancel" });
  expect(await visitProvider("acme")).toBeNull();
  returnWith("error=access_denied");
  expect(await visitProvider("acme")).toBeNull();
});

test.each(["error=server_error", "code=theirs&state=theirs"])(
  "a return with %s is refused",
  async (query) => {
    returnWith(query);
    await expect(visitProvider("acme")).rejects.toMatchObject({
      code: "social_failed",
    });
  },
);

import { accountApi, Refusal } from "@booth/protocol";
import AsyncStorage from "@react-native-async-storage/async-storage";
import * as SecureStore from "expo-secure-store";
import { system } from "../../test/native/system";
import { client } from "../services/appClient";
import { mediaCache } from "../services/device/storage/mediaCache";
import {
  beginSession,
  restoreSession,
  signOut,
  useSessionStore,
} from "./session";

jest.mock("../services/device/storage/mediaCache", () => ({
  mediaCache: { clear: jest.fn() },
}));

const ANN = {
  id: "0b0e3f0e-6f0c-4c56-9d3e-3a4f1a2b7c11",
  email: "ann@example.com",
  displayName: "Ann",
  portrait: null,
  isNameOnly: false,
  hasPassword: true,
};
const everythingStored = async () =>
  JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));

async function relaunch() {
  await jest.advanceTimersByTimeAsync(0);
  jest.clearAllTimers();
  client.credentials.set(null);
  useSessionStore.setState(useSessionStore.getInitialState());
  return restoreSession();
}

jest.useFakeTimers();

// This phone has no network.
beforeEach(async () => {
  jest.spyOn(client.http, "call").mockRejectedValue(new Refusal("offline"));
  jest.spyOn(client.realtime, "connect").mockImplementation(() => undefined);
  system.keychain.clear();
  await relaunch();
  await beginSession({ token: "the-token", account: ANN });
  jest.clearAllMocks();
});

test("the token is in the keychain alone, and opens the app with no network", async () => {
  expect(await SecureStore.getItemAsync("sessionToken")).toBe("the-token");
  expect(await everythingStored()).not.toContain("the-token");

  await relaunch();

  expect(useSessionStore.getState()).toEqual({
    stage: "signedIn",
    account: ANN,
    hasExpired: false,
  });
  expect(client.credentials).toMatchObject({
    token: "the-token",
    userId: ANN.id,
  });
  expect(client.realtime.connect).toHaveBeenCalledTimes(1);
});

test("a keychain that can't be read leads to Sign in, with the last person's things gone", async () => {
  system.keychain.set("sessionToken", new Error("Could not decrypt"));
  await relaunch();

  expect(useSessionStore.getState().stage).toBe("signedOut");
  expect(await everythingStored()).not.toContain(ANN.email);
  expect(mediaCache.clear).toHaveBeenCalled();
});

test("signing out offline empties the device, and revokes the token at the next connection, even after a restart", async () => {
  await signOut();

  expect(useSessionStore.getState().stage).toBe("signedOut");
  expect(await SecureStore.getItemAsync("sessionToken")).toBeNull();
  expect(await everythingStored()).not.toMatch(/ann@example|the-token/);

  await relaunch();
  await jest.advanceTimersByTimeAsync(0);
  client.http.call.mockClear().mockResolvedValue({});
  await jest.advanceTimersByTimeAsync(60_000);

  expect(client.http.call.mock.calls).toEqual([
    [accountApi.signOut, { body: { token: "the-token" } }, expect.anything()],
  ]);
  expect(await SecureStore.getItemAsync("tokensToRevoke")).toBeNull();
});

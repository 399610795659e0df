// The whole app, with its phone modules, from launch to its first screens.
import { act, render, screen, userEvent } from "@testing-library/react-native";
import { Platform } from "react-native";
import App from "../App";
import { useSessionStore } from "./stores/session";
import { showError } from "./utils/toast";

const TAB = Platform.select({ ios: "button", android: "tab" });

beforeAll(() => {
  global.fetch = jest
    .fn()
    .mockRejectedValue(new TypeError("Network request failed"));
});

test("a first launch shows Sign in, and toasts", async () => {
  render(<App />);
  await screen.findByRole("button", { name: "Sign in" }, { timeout: 30_000 });
  act(() => showError("Booth full"));
  expect(await screen.findByText("Booth full")).toBeOnTheScreen();
});

test("every tab draws once a person is signed in", async () => {
  render(<App />);
  const account = {
    id: "ada",
    email: null,
    displayName: "Ada",
    portrait: null,
  };
  await act(async () =>
    useSessionStore.setState({ stage: "signedIn", account }),
  );
  for (const name of ["Rolls", "Archive", "Atelier", "Booths"]) {
    await userEvent.press(await screen.findByRole(TAB, { name }));
    expect(await screen.findByRole("heading", { name })).toBeOnTheScreen();
  }
});

// The real app on its native fakes, in real time, against the real server.
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import {
  configure,
  fireEvent,
  render,
  screen,
  waitFor,
} from "@testing-library/react-native";
import { View } from "react-native";
import { Child } from "../../../bench/support/child";
import type { Friends } from "./friends.child";
import { connectNetwork, endNetwork } from "./native/network";

configure({ asyncUtilTimeout: 30_000 });
jest.setTimeout(300_000);

/** An app never stops by itself, so its timers would outlive the test. */
const timers = new Set<NodeJS.Timeout>();
for (const name of ["setTimeout", "setInterval"]) {
  const start = globalThis[name];
  globalThis[name] = Object.assign((...args) => {
    const timer = start(...args);
    timers.add(timer);
    return timer;
  }, start);
}

/** Starts the server and the friends for this file's one launch of the app. */
export function withFriends(): Child<Friends> {
  const folder = mkdtempSync(join(tmpdir(), "booth-phone-"));
  const friends = new Child<Friends>(
    join(__dirname, "friends.child.ts") as never,
  );
  beforeAll(async () => {
    process.env.EXPO_PUBLIC_SERVER_URL = await friends.call("start", folder);
  });
  afterAll(async () => {
    endNetwork();
    for (const timer of timers) clearTimeout(timer);
    await friends.stop();
    rmSync(folder, { recursive: true });
  });
  return friends;
}

export function launchApp(): void {
  connectNetwork();
  // Nothing is laid out here, so every view that asks is told a small phone's width.
  View.prototype.componentDidMount = function () {
    const layout = { x: 0, y: 0, width: 360, height: 360 };
    this.props.onLayout?.({ nativeEvent: { layout }, persist() {} });
  };
  const App = jest.requireActual("../App").default;
  render(<App />);
  // The app changes whenever the server speaks, and not only inside `act`.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
}

/** A failure says what was on the screen. */
function onTimeout(error: Error): Error {
  const words = screen
    .queryAllByText(/\w/)
    .map((text) => text.children.join(""));
  return new Error(
    `${error.message.split("\n\n")[0]}\nOn the screen: ${words.join(" | ")}`,
  );
}

export const sees = (text: string | RegExp) =>
  screen.findAllByText(text, {}, { onTimeout });

export const find = (role: string, name: string | RegExp) =>
  screen.findByRole(role, { name, disabled: false }, { onTimeout });

/** Presses a control once it takes presses. */
export async function press(name: string | RegExp, role = "button") {
  fireEvent.press(await find(role, name));
}

export async function fill(label: string, text: string) {
  fireEvent.changeText(
    await screen.findByLabelText(label, {}, { onTimeout }),
    text,
  );
}

/** The seat of this name as the friends see it, once it passes `check`. */
export const seatOf = (friends: Child<Friends>, name: string, check = {}) =>
  waitFor(async () => {
    const { seats } = await friends.call("booth");
    const seat = seats.find(({ person }) => person.displayName === name);
    expect(seat).toMatchObject(check);
    return seat;
  });

// After PermissionsService.kt, and each module's requester on iOS.
import { Platform } from "react-native";
import { turnApp } from "./app";

const isAndroid = Platform.OS === "android";

type State = "unasked" | "granted" | "lapsed" | "blocked";

export class Permission {
  /** Android's "Only this time" lapses once the app has been closed. */
  state: State = "unasked";
  /** What the person presses at the next prompt. */
  allows = true;
  prompts = 0;

  get = async () => ({
    status:
      { unasked: "undetermined", granted: "granted" }[this.state] ?? "denied",
    granted: this.state === "granted",
    canAskAgain: this.state !== "blocked",
    expires: "never",
  });

  request = async () => {
    const prompts = this.state === "unasked" || this.state === "lapsed";
    // Android pauses the app even where it shows nothing.
    const covers = prompts || isAndroid;
    if (covers) turnApp(isAndroid ? "background" : "inactive");
    await Promise.resolve();
    if (prompts) {
      // Android asks again after one refusal, and iOS never does.
      const asksAgain = isAndroid && this.state === "unasked";
      this.state = this.allows ? "granted" : asksAgain ? "lapsed" : "blocked";
      this.prompts++;
    }
    if (covers) turnApp("active");
    return this.get();
  };

  reset(state: State = "unasked") {
    Object.assign(this, { state, allows: true, prompts: 0 });
  }
}

export const permissions = {
  camera: new Permission(),
  microphone: new Permission(),
  notifications: new Permission(),
  photos: new Permission(),
};

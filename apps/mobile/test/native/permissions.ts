// After PermissionsService.kt, and each module's requester on iOS.
import { Platform } from "react-native";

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

  request = () => {
    if (this.state === "unasked" || this.state === "lapsed") {
      // Android asks again after one refusal, and iOS never does.
      const asksAgain = Platform.OS === "android" && this.state === "unasked";
      this.state = this.allows ? "granted" : asksAgain ? "lapsed" : "blocked";
      this.prompts++;
    }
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

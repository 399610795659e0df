import type { Notifier, Push, PushMessage } from "../../types/push";
import { Signal } from "../../utils/signal";
import type { Realtime } from "../transport/realtime";

/** Push with no vendor. Its messages come over the socket, so they reach only an app that is running. */
export class LocalPush implements Push {
  private readonly messages = new Signal<[PushMessage]>();

  constructor(
    private readonly realtime: Realtime,
    private readonly notifier: Pick<Notifier, "requestPermission">,
  ) {
    // The server never replays an event, so a reconnect repeats no message.
    realtime.on("seat:joined", ({ booth }) => {
      if (booth.state !== "shooting") return;
      this.messages.emit({ type: "booth filled", boothId: booth.id });
    });
    realtime.on("booth:closed", ({ booth }) => {
      if (booth.endReason !== "archived") return;
      this.messages.emit({ type: "strip archived", boothId: booth.id });
    });
  }

  async register(): Promise<string | null> {
    const isGranted = await this.notifier.requestPermission();
    return isGranted ? `local:${this.realtime.deviceId}` : null;
  }

  onMessage(handler: (message: PushMessage) => void): () => void {
    return this.messages.on(handler);
  }
}

import { randomUUID } from "node:crypto";
import type { ServerEvent, ServerPayload } from "@booth/protocol";
import type { Dependencies, Publisher } from "../dependencies";

// An operator's command is a process with no sockets, so it leaves its events in the database.

type Message =
  | { to: string[]; event: ServerEvent; payload: ServerPayload<ServerEvent> }
  | { disconnect: string };

export class OutboxPublisher implements Publisher {
  private readonly messages: Message[] = [];

  toUsers<E extends ServerEvent>(
    to: string[],
    event: E,
    payload: ServerPayload<E>,
  ): void {
    this.messages.push({ to, event, payload });
  }

  disconnect(userId: string): void {
    this.messages.push({ disconnect: userId });
  }

  disconnectLocal(): void {
    // This process has no sockets of its own.
  }

  block(): void {
    // No command blocks anyone.
  }

  catchUp(): void {
    // Only a server watches for lost events.
  }

  async send({ store, clock }: Dependencies): Promise<void> {
    if (this.messages.length === 0) return;
    const messages = JSON.stringify(this.messages.splice(0));
    await store.outbox.leave({
      id: randomUUID(),
      leftAt: clock.now(),
      messages,
    });
  }
}

/** Publishes what commands have left. Whichever instance comes first takes it. */
export async function publishOutbox({ store, publisher }: Dependencies) {
  for (const { messages } of await store.outbox.takeAll()) {
    for (const message of JSON.parse(messages) as Message[]) {
      if ("disconnect" in message) publisher.disconnect(message.disconnect);
      else publisher.toUsers(message.to, message.event, message.payload);
    }
  }
}

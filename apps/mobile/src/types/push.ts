export interface PushMessage {
  type: "booth filled" | "strip archived";
  /** Also the id of the booth's strip. */
  boothId: string;
}

export interface Push {
  /** Asks for the permission. The token is null when it is denied. */
  register(): Promise<string | null>;
  /** Returns a function that stops listening. */
  onMessage(handler: (message: PushMessage) => void): () => void;
}

export interface Notice {
  id: string;
  title: string;
  body: string;
  /** A browser chimes for it, even without the permission. On a phone every notice sounds. */
  isUrgent?: boolean;
}

/** The device's own notifications. */
export interface Notifier {
  requestPermission(): Promise<boolean>;
  /** Shows nothing without the permission. One with the same id as an earlier one replaces it. */
  show(notice: Notice): Promise<void>;
}

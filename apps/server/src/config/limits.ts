const MINUTE = 60 * 1000;

/** What one instance accepts before it refuses. docs/settings.md explains each. */
export const DEFAULT_LIMITS = {
  /** A JSON body, or a message on the socket. */
  jsonBytes: 16 * 1024,
  requestMs: 2 * MINUTE,
  /** A wedding of 500 shares one address, and its guests may all load the page in one minute. */
  requestsAMinuteForAddress: 120_000,
  requestsAMinuteForAccount: 3000,
  eventsAMinuteForConnection: 3000,
  liveSocketsAMinuteForAccount: 60,
  appErrorsAMinuteForAddress: 10,
  appErrorsAMinute: 100,
  queuedCommandsForConnection: 32,
  /** How long a connection may leave what it is sent unread. */
  unreadMs: MINUTE,
  /** An app below this `APP_VERSION` is told to update. */
  oldestAppVersion: 1,
  connections: 20_000,
  connectionsForAccount: 16,
  uploadsForAccount: 8,
  /** Of all the uploads under way. */
  uploadBytes: 64 * 1024 * 1024,
  /** These two count across instances. A strip with all its takes comes to about 4 MB. */
  storedMbADayForPerson: 300,
  storedMbADayForAddress: 10_000,
  /** Null leaves it to the size of the disk. */
  diskReserveMb: null as number | null,
};
export type Limits = typeof DEFAULT_LIMITS;

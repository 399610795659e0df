const SECOND = 1000;
const MINUTE = 60 * SECOND;
const DAY = 24 * 60 * MINUTE;

export const SEAT_COUNT = 4;

/** A booth that does not fill in this time closes. */
export const WAITING_LIMIT_MS = 30 * MINUTE;
/** How long a seat may be away before the booth goes on without it. */
export const AWAY_LIMIT_MS = 90 * SECOND;
/** How long the countdown waits for a connected seat's camera. */
export const CAMERA_WAIT_MS = 15 * SECOND;
/** After this much shooting, a seat that has locked can free one that has not. */
export const STALL_LIMIT_MS = 3 * MINUTE;
/** How long a round waits for a seat that is not looking. */
export const ATTENTION_WAIT_MS = 90 * SECOND;
/** "Strike a pose", before the 3-2-1. */
export const POSE_MS = 4 * SECOND;
export const COUNTDOWN_MS = 3 * SECOND;
/** What each seat gets of "Wait". */
export const HOLD_LIMIT_MS = 30 * SECOND;
export const HOLDS_A_ROUND = 2;
export const REACTIONS_A_MINUTE = 60;
/** A closed booth's code rests this long, so an old invite never reaches strangers. */
export const CODE_REST_MS = DAY;

/** A party that nobody ends lasts this long. */
export const PARTY_LIMIT_MS = 30 * DAY;
/** A party's code is printed on cards, so it rests for longer than a booth's. */
export const PARTY_CODE_REST_MS = 30 * DAY;
/** How often a guest's app asks who is waiting, while it shows that. */
export const PARTY_SEATS_POLL_MS = 3 * SECOND;
/** The pause between a party screen's requests. */
export const SCREEN_POLL_MS = 300;
export const SCREEN_STRIPS = 12;

/** Both ends treat a socket as dead once a ping is this late. */
export const PING_INTERVAL_MS = 10 * SECOND;
export const PING_TIMEOUT_MS = 8 * SECOND;

export const CUT_LONG_SIDE = 1080;
export const CUT_JPEG_QUALITY = 0.85;
export const VOICE_LIMIT_MS = 10 * SECOND;

export const MAX_PICTURE_BYTES = 10 * 1024 * 1024;
export const MAX_PICTURE_PIXELS = 50_000_000;
export const MAX_VOICE_BYTES = 1024 * 1024;

export const PAGE_SIZE = 20;
export const MAX_PAGE_SIZE = 100;

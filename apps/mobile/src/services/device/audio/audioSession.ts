// For browsers. An iPhone's silent switch mutes Web Audio unless the page's session is of the type
// "playback". That type also pauses other apps' music and forbids the microphone, so it is brief.

/** Longer than the pause between two ticks. */
const PLAYBACK_MS = 1500;

let isOpeningMicrophone = false;
let microphone: MediaStream | undefined;
let timer: ReturnType<typeof setTimeout> | undefined;

function setType(type: "auto" | "playback"): void {
  // Only Safari has it.
  const { audioSession } = navigator as { audioSession?: { type: string } };
  if (audioSession) audioSession.type = type;
}

export function overrideSilentSwitch(): void {
  if (isOpeningMicrophone || microphone?.active) return;
  setType("playback");
  clearTimeout(timer);
  timer = setTimeout(() => setType("auto"), PLAYBACK_MS);
}

export async function requestMicrophone(): Promise<MediaStream> {
  setType("auto");
  isOpeningMicrophone = true;
  try {
    microphone = await navigator.mediaDevices.getUserMedia({ audio: true });
    return microphone;
  } finally {
    isOpeningMicrophone = false;
  }
}

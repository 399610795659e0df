// For browsers: the sounds that the app makes itself.
import { overrideSilentSwitch } from "./audioSession";

const VOLUME = 0.2;
const CHIME_HERTZ = [784, 988, 1175];

let shared: AudioContext | undefined;
export function audioContext(): AudioContext {
  shared ??= new AudioContext();
  // It stays suspended until the person has touched the page.
  void shared.resume();
  return shared;
}

function sound(hertz: number, seconds: number, delaySeconds = 0): void {
  const context = audioContext();
  // Tones that queued up in a suspended context would all sound at the first touch.
  if (context.state !== "running") return;
  const start = context.currentTime + delaySeconds;
  const tone = new OscillatorNode(context, { frequency: hertz });
  const envelope = new GainNode(context);
  envelope.gain
    .setValueAtTime(VOLUME, start)
    .exponentialRampToValueAtTime(0.001, start + seconds);
  tone.connect(envelope).connect(context.destination);
  tone.start(start);
  tone.stop(start + seconds);
}

export function prepareTick(): () => void {
  audioContext();
  // Safari wakes a context only from within a touch.
  addEventListener("click", audioContext, true);
  return () => {
    removeEventListener("click", audioContext, true);
    void shared?.suspend();
  };
}

export function tick(): void {
  overrideSilentSwitch();
  sound(1200, 0.06);
}

/** For a tab in the background, whose context may have to wake first. */
export function chime(): void {
  void audioContext()
    .resume()
    .then(() => {
      if (document.visibilityState !== "hidden") return;
      CHIME_HERTZ.forEach((hertz, step) => sound(hertz, 0.6, step * 0.15));
    });
}

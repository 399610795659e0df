import { shootSession } from "../../services/appShoot";
import type { Shoot } from "../../types/shoot";
import { useVoicePlayer } from "../strips/useVoicePlayer";
import { useSignal } from "../useSignal";

const { recorder } = shootSession;

/** Recording, hearing, redoing and removing my voice tag. */
export function useVoiceTag({
  voice,
  voiceSave,
}: Pick<Shoot, "voice" | "voiceSave">) {
  // Apart from the shoot's snapshot, since the level meter changes many times a second.
  const state = useSignal(recorder.changed, () => recorder.state);
  const player = useVoicePlayer((uri) => uri);

  return {
    state,
    save: voiceSave,
    ms: voice?.ms ?? null,
    isPlaying: player.playing !== null,
    onPlay: () => voice && player.toggle(voice.uri),
    onRecord() {
      player.stop();
      void recorder.start();
    },
    onStop: () => void recorder.stop(),
    onRemove() {
      player.stop();
      if (voiceSave) shootSession.cancelVoice();
      else shootSession.removeVoice();
    },
  };
}

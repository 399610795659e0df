import { useSyncExternalStore } from "react";
import { shootSession } from "../../services/appShoot";
import type { Shoot } from "../../types/shoot";
import { useVoicePlayer } from "../strips/useVoicePlayer";

const { recorder } = shootSession;
const subscribe = (listener: () => void) => recorder.changed.on(listener);

/** Recording, hearing, redoing and removing my voice tag. */
export function useVoiceTag(voice: Shoot["voice"]) {
  // Apart from the shoot's snapshot, since the level meter changes many times a second.
  const state = useSyncExternalStore(subscribe, () => recorder.state);
  const player = useVoicePlayer((uri) => uri);

  return {
    state,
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
      if (state.phase === "waiting") recorder.discard();
      else shootSession.removeVoice();
    },
  };
}

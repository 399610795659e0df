import { useEffect } from "react";
import { client } from "../../services/appClient";
import { recorder } from "../../services/appDevices";
import { useRecorderStore, useShootStore } from "../../stores/shoot";
import { useVoicePlayer } from "../strips/useVoicePlayer";

/** Whether the microphone is at work, so that the cut is not yet complete. */
export const useIsRecording = () =>
  useRecorderStore(
    ({ recorder: { phase } }) => phase !== "idle" && phase !== "denied",
  );

/** Recording, hearing, redoing and removing my voice tag. */
export function useVoiceTag() {
  const state = useRecorderStore((store) => store.recorder);
  const voice = useShootStore((store) => store.voice);
  const player = useVoicePlayer((uri) => uri);

  useEffect(() => {
    void recorder.checkPermission();
    return () => void recorder.stop();
  }, []);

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
      client.cuts.setVoice(null);
    },
  };
}

import { Refusal } from "@booth/protocol";
import { useCallback, useEffect, useRef, useState } from "react";
import { media } from "../../services/appClient";
import { audio } from "../../services/device/audio/audio";
import type { Playback } from "../../types/audio";
import { showError } from "../../utils/toast";

/** Stops whichever voice tag is playing, on any screen. */
let stopLast = () => {};

/** Plays one voice tag at a time. */
export function useVoicePlayer(
  uriOf: (tag: string) => string | Promise<string>,
) {
  const [playing, setPlaying] = useState<string | null>(null);
  const current = useRef<{ playback?: Playback } | null>(null);

  const stop = useCallback(() => {
    current.current?.playback?.stop();
    current.current = null;
    setPlaying(null);
  }, []);
  useEffect(() => stop, [stop]);
  useEffect(
    () =>
      media.removed.on((isRemoved) => playing && isRemoved(playing) && stop()),
    [playing, stop],
  );

  async function play(tag: string) {
    stopLast();
    stopLast = stop;
    const turn: { playback?: Playback } = {};
    current.current = turn;
    setPlaying(tag);
    try {
      const uri = await uriOf(tag);
      if (current.current !== turn) return;
      turn.playback = audio.play(uri);
      await turn.playback.ended;
    } catch (error) {
      showError(
        error instanceof Refusal ? error : "That voice tag can't be played.",
      );
    }
    if (current.current === turn) stop();
  }

  const toggle = (tag: string) => (tag === playing ? stop() : void play(tag));
  return { playing, toggle, stop };
}

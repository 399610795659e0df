import type { PropsWithChildren } from "react";
import { View } from "react-native";
import type { RecorderState } from "../../types/audio";
import AppText from "../AppText";
import Button from "../Button";
import IconButton from "../IconButton";
import LevelMeter from "./LevelMeter";

function Bar({ children }: PropsWithChildren) {
  return (
    <View className="min-h-touch flex-row items-center gap-1 rounded-control bg-white/20">
      {children}
    </View>
  );
}

interface VoiceTagBarProps {
  state: RecorderState;
  /** The length of my voice tag, if there is one. */
  ms: number | null;
  isPlaying: boolean;
  disabled: boolean;
  onRecord: () => void;
  onStop: () => void;
  onPlay: () => void;
  onRemove: () => void;
}

export default function VoiceTagBar({
  state,
  ms,
  isPlaying,
  disabled,
  onRecord,
  onStop,
  onPlay,
  onRemove,
}: VoiceTagBarProps) {
  const isDenied = state.phase === "denied";
  const isBusy = state.phase === "starting" || state.phase === "saving";

  if (state.phase === "recording") {
    return (
      <Bar>
        <IconButton
          icon="stop-circle"
          label="Stop recording"
          tone="accentBright"
          onPress={onStop}
        />
        <LevelMeter level={state.level} />
        <AppText variant="small" tone="white" className="min-w-20 px-3">
          {`${Math.ceil(state.msLeft / 1000)} s left`}
        </AppText>
      </Bar>
    );
  }

  if (ms === null || isBusy) {
    const label = isDenied
      ? "Add voice tag (microphone is off)"
      : "Add voice tag";
    return (
      <Button
        label={state.phase === "saving" ? "Saving voice tag" : label}
        icon={isDenied ? "mic-off-outline" : "mic-outline"}
        variant="glass"
        compact
        busy={isBusy}
        disabled={disabled || isDenied}
        onPress={onRecord}
      />
    );
  }

  return (
    <Bar>
      <IconButton
        icon={isPlaying ? "stop-circle" : "play-circle"}
        label={isPlaying ? "Stop voice tag" : "Play voice tag"}
        tone="white"
        onPress={onPlay}
      />
      <AppText
        variant="small"
        weight="semibold"
        tone="white"
        className="flex-1"
      >
        {`Voice tag, ${Math.max(1, Math.round(ms / 1000))} s`}
      </AppText>
      <IconButton
        icon="mic-outline"
        label="Redo voice tag"
        tone="white"
        disabled={disabled || isDenied}
        onPress={onRecord}
      />
      <IconButton
        icon="trash-outline"
        label="Remove voice tag"
        tone="white"
        onPress={onRemove}
      />
    </Bar>
  );
}

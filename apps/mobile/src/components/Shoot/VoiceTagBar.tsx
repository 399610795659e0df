import { View } from "react-native";
import type { RecorderState } from "../../types/audio";
import type { Shoot } from "../../types/shoot";
import AppText from "../AppText";
import Icon, { type IconName } from "../Icon";
import IconButton from "../IconButton";
import Spinner from "../Spinner";
import Touchable from "../Touchable";
import LevelMeter from "./LevelMeter";

interface VoiceTagBarProps {
  state: RecorderState;
  save: Shoot["voiceSave"];
  /** The length of my voice tag, if there is one. */
  ms: number | null;
  isPlaying: boolean;
  isOffline: boolean;
  onRecord: () => void;
  onStop: () => void;
  onPlay: () => void;
  onRemove: () => void;
}

interface MainAction {
  label: string;
  /** Without one, it is busy. */
  icon?: IconName;
  note?: string;
  disabled?: boolean;
  onPress?: () => void;
}

function mainActionOf(props: VoiceTagBarProps): MainAction {
  const { state, ms, isPlaying, isOffline, onRecord, onStop, onPlay } = props;
  if (state.phase === "starting") return { label: "Starting the microphone" };
  if (props.save === "saving") return { label: "Saving voice tag" };
  if (props.save === "needsReload") {
    return { label: "Voice tag kept. Reload the page" };
  }
  if (props.save === "waiting") {
    return { label: "Voice tag kept. Waiting for the connection" };
  }
  if (state.phase === "recording") {
    return { label: "Stop", icon: "stop-circle", onPress: onStop };
  }
  if (ms !== null) {
    return {
      label: isPlaying ? "Stop voice tag" : "Play voice tag",
      icon: isPlaying ? "stop-circle" : "play-circle",
      note: `${Math.max(1, Math.round(ms / 1000))} s`,
      onPress: onPlay,
    };
  }
  const isDenied = state.phase === "denied";
  return {
    label: "Add voice tag",
    icon: isDenied ? "mic-off-outline" : "mic-outline",
    note: isDenied ? "Microphone is off" : "Up to 10 s",
    disabled: isDenied || isOffline,
    onPress: onRecord,
  };
}

/** One button goes from recording to playing, so the keyboard's focus stays where it is. */
export default function VoiceTagBar(props: VoiceTagBarProps) {
  const { state, ms, isOffline, onRecord, onRemove } = props;
  const { label, icon, note, disabled, onPress } = mainActionOf(props);
  const isRecording = state.phase === "recording";
  const hasTag = ms !== null && icon && !isRecording;
  const tone = disabled ? "fieldLine" : "white";

  return (
    <View
      className={`flex-row items-center rounded-control ${disabled ? "bg-white/10" : "bg-white/20"}`}
    >
      <Touchable
        aria-label={isRecording ? "Stop recording" : undefined}
        aria-busy={!icon}
        disabled={disabled}
        onPress={() => onPress?.()}
        className={`min-h-touch flex-row items-center gap-2 rounded-control px-3 ${isRecording ? "" : "flex-1"}`}
      >
        {icon ? (
          <Icon name={icon} tone={isRecording ? "accentBright" : tone} />
        ) : (
          <Spinner tone="white" />
        )}
        <AppText
          variant="small"
          weight="semibold"
          tone={tone}
          className="shrink grow"
        >
          {label}
        </AppText>
      </Touchable>
      {note && (
        <AppText
          className="px-3"
          variant="small"
          tone={disabled ? "fieldLine" : "line"}
        >
          {note}
        </AppText>
      )}
      {isRecording && (
        <>
          <LevelMeter level={state.level} />
          <AppText
            variant="small"
            tone="white"
            className="min-w-20 pr-3 text-right"
          >
            {`${Math.ceil(state.msLeft / 1000)} s left`}
          </AppText>
        </>
      )}
      {hasTag && (
        <IconButton
          icon="mic-outline"
          label="Redo voice tag"
          tone="white"
          disabled={isOffline || state.phase === "denied"}
          onPress={onRecord}
        />
      )}
      {(hasTag || props.save) && (
        <IconButton
          icon="trash-outline"
          label="Remove voice tag"
          tone="white"
          onPress={onRemove}
        />
      )}
    </View>
  );
}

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
  /** Shown in place of the label, where other controls need the room. */
  shortLabel?: string;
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
    return {
      label: "Stop recording",
      shortLabel: "Stop",
      icon: "stop-circle",
      onPress: onStop,
    };
  }
  if (ms !== null) {
    return {
      label: isPlaying ? "Stop voice tag" : "Play voice tag",
      shortLabel: isPlaying ? "Stop" : "Play",
      icon: isPlaying ? "stop-circle" : "play-circle",
      note: `${Math.max(1, Math.round(ms / 1000))} s`,
      onPress: onPlay,
    };
  }
  const isDenied = state.phase === "denied";
  return {
    label: "Add voice tag",
    icon: isDenied ? "mic-off-outline" : "mic-outline",
    note: isDenied ? "Microphone is off" : undefined,
    disabled: isDenied || isOffline,
    onPress: onRecord,
  };
}

/** One button goes from recording to playing, so the keyboard's focus stays where it is. */
export default function VoiceTagBar(props: VoiceTagBarProps) {
  const { state, ms, isOffline, onRecord, onRemove } = props;
  const { label, shortLabel, icon, note, disabled, onPress } =
    mainActionOf(props);
  const isRecording = state.phase === "recording";
  const hasTag = ms !== null && icon && !isRecording;
  const tone = disabled ? "fieldLine" : "white";

  return (
    <View
      className={`flex-row items-center max-w-full rounded-full bg-white/10 ${isRecording ? "flex-1" : ""}`}
    >
      <Touchable
        aria-label={label}
        aria-busy={!icon}
        disabled={disabled}
        onPress={() => onPress?.()}
        className={`min-h-touch shrink flex-row items-center gap-1.5 rounded-full pl-3 ${note ? "pr-2" : "pr-4"}`}
      >
        {icon ? (
          <Icon
            name={icon}
            size={20}
            tone={isRecording ? "accentBright" : tone}
          />
        ) : (
          <Spinner tone="white" />
        )}
        <AppText
          variant="caption"
          weight="semibold"
          tone={tone}
          className="shrink"
        >
          {shortLabel ?? label}
        </AppText>
      </Touchable>
      {note && (
        <AppText
          variant="caption"
          tone={disabled ? "fieldLine" : "line"}
          className={hasTag ? "" : "max-w-20 pr-2"}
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

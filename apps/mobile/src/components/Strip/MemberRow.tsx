import type { Person, StripMember } from "@booth/protocol";
import { View } from "react-native";
import AppText from "../AppText";
import Icon from "../Icon";
import IconButton from "../IconButton";
import Portrait from "../Portrait";

interface MemberRowProps {
  member: StripMember;
  isMe: boolean;
  /** The path of the voice tag that is playing. */
  playing: string | null;
  onToggleVoice: (path: string) => void;
  onMore: (person: Person) => void;
}

export default function MemberRow({
  member: { person, voice, isPractice },
  isMe,
  playing,
  onToggleVoice,
  onMore,
}: MemberRowProps) {
  const row = "min-h-14 flex-row items-center gap-3 py-1.5 pl-4 pr-2";
  if (!person) {
    return (
      <View className={row}>
        <View className="size-10 items-center justify-center rounded-full bg-fill">
          <Icon
            name={isPractice ? "paw-outline" : "person-outline"}
            size={20}
            tone="muted"
          />
        </View>
        <AppText tone="muted">
          {isPractice ? "Practice guest" : "Cut removed"}
        </AppText>
      </View>
    );
  }
  const name = person.displayName;
  const isPlaying = playing === voice?.path;
  return (
    <View className={row}>
      <Portrait person={person} />
      <View className="flex-1">
        <AppText weight="medium" numberOfLines={1}>
          {isMe ? `${name} (you)` : name}
        </AppText>
        {voice && (
          <AppText variant="caption" tone="muted">
            Voice tag, {Math.max(1, Math.round(voice.ms / 1000))} s
          </AppText>
        )}
      </View>
      {voice && (
        <IconButton
          icon={isPlaying ? "stop" : "play"}
          label={`${isPlaying ? "Stop" : "Play"} ${name}'s voice tag`}
          variant="fill"
          tone="accent"
          onPress={() => onToggleVoice(voice.path)}
        />
      )}
      {!isMe && (
        <IconButton
          icon="ellipsis-horizontal"
          label={`Report or block ${name}`}
          tone="muted"
          onPress={() => onMore(person)}
        />
      )}
    </View>
  );
}

import type { Person } from "@booth/protocol";
import { View } from "react-native";
import Icon from "../../../components/Icon";
import Touchable from "../../../components/Touchable";
import { openMemberForm } from "../../../hooks/booth/useMemberForm";

interface GuestActionsProps {
  person: Person;
  mayRemove: boolean;
}

/** Lies over another person's cell while the booth waits. */
export default function GuestActions({ person, mayRemove }: GuestActionsProps) {
  return (
    <>
      {!person.isPractice && (
        <Touchable
          aria-label={`Report or block ${person.displayName}`}
          onPress={() => openMemberForm("report", person)}
          className="absolute inset-0 active:bg-white/30 web:-outline-offset-2"
        />
      )}
      {mayRemove && (
        <Touchable
          aria-label={`Remove ${person.displayName}`}
          onPress={() => openMemberForm("remove", person)}
          className="absolute right-0 top-0 size-touch items-end p-1.5 web:-outline-offset-2"
        >
          <View className="size-5 items-center justify-center rounded-full bg-black/70">
            <Icon name="close" size={14} tone="white" />
          </View>
        </Touchable>
      )}
    </>
  );
}

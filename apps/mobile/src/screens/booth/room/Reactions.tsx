import { isRefusal, Reaction } from "@booth/protocol";
import { View } from "react-native";
import ReactionMark, {
  REACTIONS,
} from "../../../components/Shoot/ReactionMark";
import Touchable from "../../../components/Touchable";
import { useShootSession } from "../../../hooks/shoot/useShoot";
import { useOnline } from "../../../hooks/useOnline";
import { showError } from "../../../utils/toast";

/** Tapping faster than the server passes them on is no fault. */
const handleError = (error: unknown) =>
  void (isRefusal(error, "busy") || showError(error));

/** One tap floats one over my cell, on all four screens. */
export default function Reactions() {
  const { react } = useShootSession();
  const isOff = !useOnline();
  return (
    <View
      role="group"
      aria-label="Reactions"
      className="flex-row flex-wrap justify-center"
      style={{ opacity: isOff ? 0.25 : 1 }}
    >
      {Reaction.options.map((reaction) => (
        <Touchable
          key={reaction}
          aria-label={REACTIONS[reaction].name}
          repeatable
          disabled={isOff}
          onPress={() => void react(reaction).catch(handleError)}
          className="size-touch items-center justify-center rounded-full"
        >
          <ReactionMark reaction={reaction} size={32} />
        </Touchable>
      ))}
    </View>
  );
}

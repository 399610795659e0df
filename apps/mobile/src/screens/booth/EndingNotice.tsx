import { View } from "react-native";
import Notice from "../../components/Notice";
import { useEnding } from "../../hooks/booth/useEnding";
import { endingWordsOf } from "../../utils/words/boothWords";

const WAYS = { rejoin: "Rejoin", reopen: "Open it again" };

/** Above the tabs, where the way back to my booth was: why I am no longer in it. */
export default function EndingNotice() {
  const ending = useEnding();
  if (!ending) return null;
  const { reason, way, busy, goBack, dismiss } = ending;
  const message = endingWordsOf(reason);
  return (
    <View className="bg-page p-3">
      <Notice
        message={message}
        action={way && { label: WAYS[way], busy, onPress: goBack }}
        onDismiss={dismiss}
      />
    </View>
  );
}

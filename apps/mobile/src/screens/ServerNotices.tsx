import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Announcement from "../components/Announcement";
import Banner from "../components/Banner";
import Button from "../components/Button";
import { BELOW_HEADER } from "../components/PushedHeader";
import Sheet from "../components/Sheet";
import { useServerNotices } from "../hooks/useServerNotices";

const OVERDUE = "No answer from the server yet. That may still go through.";

/** Lies over every screen and dialog. */
export default function ServerNotices() {
  const { isOverdue, isOutdated, dismissOutdated, reloadApp } =
    useServerNotices();
  const { top } = useSafeAreaInsets();
  return (
    <View
      pointerEvents="none"
      className="absolute w-full max-w-column self-center px-3"
      style={{ top: top + BELOW_HEADER }}
    >
      <Announcement text={isOverdue ? OVERDUE : ""} />
      {isOverdue && (
        <View aria-hidden>
          <Banner icon="time-outline" message={OVERDUE} />
        </View>
      )}
      <Sheet
        visible={isOutdated}
        title="Update the app"
        subtitle={`This version is too old for its server. ${reloadApp ? "Reload the page" : "Install the newest one"} to go on. Your seat, takes and strips are safe.`}
        cancelLabel="Not now"
        onClose={dismissOutdated}
        footer={reloadApp && <Button label="Reload" onPress={reloadApp} />}
      />
    </View>
  );
}

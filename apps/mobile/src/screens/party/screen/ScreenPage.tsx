import { useWindowDimensions, View } from "react-native";
import { useScreenAwake } from "../../../hooks/booth/useScreenAwake";
import { useScreenFeed } from "../../../hooks/party/useScreenFeed";
import ScreenInvite from "./ScreenInvite";
import ScreenText from "./ScreenText";
import ScreenWall from "./ScreenWall";

/** The windows in which the page's sizes are exact. It is scaled to fit any other. */
const WIDE = { width: 1920, height: 1080 };
const UPRIGHT = { width: 736, height: 1560 };

const NO_SCREEN = {
  loading: "Finding the party…",
  live: "",
  offline: "The server can't be reached. This page keeps trying.",
  revoked:
    "This link no longer works. The organiser gets a new one with “Show on a screen”.",
};

/** A party on a laptop or TV. It fills the window, over the app's column, and has nothing to press. */
export default function ScreenPage({ secret }: { secret: string }) {
  const { feed, status, screen } = useScreenFeed(secret);
  useScreenAwake(status !== "revoked");
  const { width, height } = useWindowDimensions();
  const layout = width > height ? WIDE : UPRIGHT;
  const scale = Math.min(width / layout.width, height / layout.height);
  return (
    <View
      className="inset-0 justify-center bg-black web:fixed"
      style={{
        flexDirection: layout === WIDE ? "row" : "column",
        gap: 48 * scale,
        paddingHorizontal: 48 * scale,
        paddingVertical: layout === WIDE ? 0 : 32 * scale,
      }}
    >
      {screen ? (
        <>
          <ScreenInvite
            screen={screen}
            isOffline={status === "offline"}
            scale={scale}
          />
          <ScreenWall
            strips={screen.strips}
            pictures={feed}
            hint={
              status === "live" && screen.code
                ? "Scan the code, and your strip lands here"
                : ""
            }
            scale={scale}
          />
        </>
      ) : (
        <ScreenText role="status" size={42 * scale} className="self-center">
          {NO_SCREEN[status]}
        </ScreenText>
      )}
    </View>
  );
}

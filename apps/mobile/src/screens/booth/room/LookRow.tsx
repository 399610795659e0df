import { DEFAULT_LOOK_ID, LOOKS } from "@booth/protocol";
import { useState } from "react";
import { View } from "react-native";
import AppText from "../../../components/AppText";
import IconButton from "../../../components/IconButton";
import LookSwatches from "../../../components/Look/LookSwatches";
import { useBoothStyle } from "../../../hooks/booth/useBoothStyle";
import type { ShootParts } from "../../../types/shoot";
import FrameAndTitleSheet from "./FrameAndTitleSheet";
import { isAnyoneLocked } from "../../../utils/shootControls";

function HostChoices({ room: { booth }, shoot, controls }: ShootParts) {
  const { look } = useBoothStyle(booth);
  const [sheet, setSheet] = useState<"unopened" | "open" | "closed">(
    "unopened",
  );
  const isOnBlack = booth.state === "shooting";
  const isOff = controls.changeStyle !== "on";
  return (
    <>
      {controls.changeStyle && !isAnyoneLocked(booth) && (
        // Seven swatches and the button need more than lies between the gutters.
        <View className="-mx-3 flex-row items-center">
          <LookSwatches
            chosenId={look.value}
            onChoose={look.choose}
            isOnBlack={isOnBlack}
            disabled={isOff}
          />
          <IconButton
            icon="text-outline"
            label="Frame and title"
            tone={isOnBlack ? "white" : "ink"}
            disabled={isOff}
            onPress={() => setSheet("open")}
          />
        </View>
      )}
      {sheet !== "unopened" && (
        <FrameAndTitleSheet
          booth={booth}
          // It steps aside for a countdown, so that nobody is shot behind it.
          visible={
            sheet === "open" && !shoot.countdown && shoot.stage !== "taking"
          }
          onClose={() => setSheet("closed")}
        />
      )}
    </>
  );
}

/** Right under the cover: the host's swatches, or for whoever cannot choose, what was chosen. */
export default function LookRow(parts: ShootParts) {
  const { booth, isHost } = parts.room;
  const { lookId, title } = booth;
  const isHeld = parts.controls.changeStyle && isAnyoneLocked(booth);
  const isLookNamed =
    isHeld || (!parts.controls.changeStyle && lookId !== DEFAULT_LOOK_ID);
  // The marks around the title keep one in a right-to-left script from turning the line.
  const words = [
    isLookNamed && `${LOOKS[lookId].name} look`,
    title && `“\u2068${title}\u2069”`,
    isHeld && "Fixed while a cut is locked",
  ].filter(Boolean);
  return (
    <>
      {isHost && <HostChoices {...parts} />}
      {words.length > 0 && (
        <AppText
          variant="caption"
          tone={booth.state === "shooting" ? "line" : "muted"}
          center
          aria-live="polite"
          className={isLookNamed ? "pt-1" : ""}
        >
          {words.join(" · ")}
        </AppText>
      )}
    </>
  );
}

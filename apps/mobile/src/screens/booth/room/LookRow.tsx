import { DEFAULT_LOOK_ID, hasBackdrop, LookId, LOOKS } from "@booth/protocol";
import { useState } from "react";
import { useWindowDimensions, View } from "react-native";
import AppText from "../../../components/AppText";
import IconButton from "../../../components/IconButton";
import LookSwatches from "../../../components/Look/LookSwatches";
import { useIsTallWindow } from "../../../components/useIsTallWindow";
import { TOUCH_TARGET } from "../../../config/tokens";
import { useBoothStyle } from "../../../hooks/booth/useBoothStyle";
import type { ShootParts } from "../../../types/shoot";
import FrameAndTitleSheet from "./FrameAndTitleSheet";
import { isAnyoneLocked } from "../../../utils/shootControls";

const ROW_WIDTH = (LookId.options.length + 1) * TOUCH_TARGET;

interface LookRowProps extends ShootParts {
  /** The page's, on either side. */
  gutter: number;
}

function HostChoices({
  room: { booth },
  shoot,
  controls,
  gutter,
}: LookRowProps) {
  const { look } = useBoothStyle(booth);
  const [sheet, setSheet] = useState<"unopened" | "open" | "closed">(
    "unopened",
  );
  const isOnBlack = booth.state === "shooting";
  const isOff = controls.changeStyle !== "on";
  // The row may use the gutters if it then fits. Otherwise a swatch cut in half shows that it scrolls.
  const spare = useWindowDimensions().width - ROW_WIDTH;
  const marginHorizontal = spare < 0 ? 0 : Math.min(0, spare / 2 - gutter);
  return (
    <>
      {controls.changeStyle && !isAnyoneLocked(booth) && (
        <View className="flex-row items-center" style={{ marginHorizontal }}>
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
export default function LookRow(parts: LookRowProps) {
  const { booth, isHost } = parts.room;
  const { lookId, title } = booth;
  const isTall = useIsTallWindow();
  const isHeld = parts.controls.changeStyle && isAnyoneLocked(booth);
  const isLookNamed =
    isHeld || (!parts.controls.changeStyle && lookId !== DEFAULT_LOOK_ID);
  // On a short screen the cover needs that line more than the host does, who wrote the title.
  const isCrowded =
    !isTall && parts.controls.changeStyle && !isHeld && hasBackdrop(lookId);
  // The marks around the title keep one in a right-to-left script from turning the line.
  const words = [
    isLookNamed && `${LOOKS[lookId].name} look`,
    title && !isCrowded && `“\u2068${title}\u2069”`,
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
          className={isTall && !isLookNamed ? "pt-3" : "pt-1"}
        >
          {words.join(" · ")}
        </AppText>
      )}
    </>
  );
}

import { isGathering, type Booth } from "@booth/protocol";
import { StatusBar } from "expo-status-bar";
import { useState } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Announcement from "../../../components/Announcement";
import AppText from "../../../components/AppText";
import IconButton from "../../../components/IconButton";
import Concealed from "../../../components/Shoot/Concealed";
import CountdownDigit from "../../../components/Shoot/CountdownDigit";
import Lamps from "../../../components/Shoot/Lamps";
import { POSES } from "../../../components/Shoot/poses";
import { useIsTallWindow } from "../../../components/useIsTallWindow";
import type { TypeName } from "../../../config/tokens";
import { useServerTime } from "../../../hooks/booth/useServerTime";
import { usePose } from "../../../hooks/shoot/usePose";
import type { ShootParts } from "../../../types/shoot";
import { isShutterNear } from "../../../utils/shootControls";
import { isReady, waitEndsAt } from "../../../utils/shootSeats";
import { headlineOf } from "../../../utils/words/shootWords";
import LeaveBoothDialog from "../LeaveBoothDialog";
import GuestsSheet from "./GuestsSheet";

const ALL_LIT = Array<boolean>(7).fill(true);

function SecondsLeft({ booth, variant }: { booth: Booth; variant: TypeName }) {
  const now = useServerTime(1000);
  const until = waitEndsAt(booth);
  if (until === null) return null;
  const seconds = Math.max(0, Math.ceil((until - now) / 1000));
  return (
    <AppText
      role="timer"
      aria-label={`The booth waits ${seconds} more seconds`}
      variant={variant}
      tone="lamp"
      maxFontSizeMultiplier={1.3}
      className="shrink-0"
      style={{ fontVariant: ["tabular-nums"] }}
    >
      {`${seconds} s`}
    </AppText>
  );
}

/** A lamp for each seat that is ready, and after the shot for each that has locked. */
function SeatLamps({ room: { booth }, shoot: { stage } }: ShootParts) {
  if (stage === "posing") return <Lamps lit={ALL_LIT} size={6} />;
  const [word, lit] = isGathering(booth)
    ? ["ready", booth.seats.map(isReady)]
    : ["locked", booth.seats.map((seat) => seat.cut !== null)];
  const label = `${lit.filter(Boolean).length} of ${lit.length} ${word}`;
  return <Lamps lit={lit} size={6} label={label} />;
}

/** Pinned to the top, so that the digit is by the lens and on screen whatever scrolls. */
export default function ShootHeader(parts: ShootParts) {
  const { room, shoot } = parts;
  const [opened, setOpened] = useState<"leave" | "guests" | null>(null);
  const handleClose = () => setOpened(null);
  const { top } = useSafeAreaInsets();
  const isTall = useIsTallWindow();
  const height = isTall ? 104 : 56;
  const hintType = isTall ? "small" : "caption";
  const isLit = isShutterNear(shoot);
  const { poseId } = usePose(room.booth);
  const myPart = poseId && POSES[poseId].parts[room.mySeat.index];
  const [title, hint] = headlineOf(parts, myPart?.hint);
  const digit = shoot.stage === "counting" ? shoot.countdown?.digit : null;

  // What is open at the 3 would cover the countdown. After that, only Leave can be opened.
  const [wasLit, setWasLit] = useState(isLit);
  if (isLit !== wasLit) {
    setWasLit(isLit);
    if (isLit) setOpened(null);
  }

  return (
    <View style={{ paddingTop: top }}>
      <StatusBar style={isLit ? "dark" : "light"} />
      <Announcement text={digit ? `${digit}` : `${title}. ${hint}.`} />
      <View
        className="flex-row items-center px-1"
        style={{ minHeight: height }}
      >
        <IconButton
          icon="close"
          label="Leave booth"
          tone={isLit ? "ink" : "white"}
          onPress={() => setOpened("leave")}
        />
        {digit ? (
          <CountdownDigit digit={digit} height={height} />
        ) : (
          <View className="flex-1">
            {!isLit && <SeatLamps {...parts} />}
            <AppText
              role="heading"
              variant={isTall ? "title" : "section"}
              tone={isLit ? "ink" : "white"}
              center
              numberOfLines={2}
              className={isTall ? "mt-2" : "mt-0.5"}
            >
              {title}
            </AppText>
            {!isLit && (
              <View className="flex-row justify-center gap-1.5">
                <AppText
                  variant={hintType}
                  tone="line"
                  center
                  numberOfLines={3}
                  className="shrink"
                >
                  {hint}
                </AppText>
                {isGathering(room.booth) && (
                  <SecondsLeft booth={room.booth} variant={hintType} />
                )}
              </View>
            )}
          </View>
        )}
        <Concealed when={isLit}>
          <IconButton
            icon="people-outline"
            label={room.isHost ? "Guests" : "People"}
            tone="white"
            onPress={() => setOpened("guests")}
          />
        </Concealed>
      </View>
      <LeaveBoothDialog
        room={room}
        visible={opened === "leave"}
        onClose={handleClose}
      />
      {opened === "guests" && <GuestsSheet room={room} onClose={handleClose} />}
    </View>
  );
}

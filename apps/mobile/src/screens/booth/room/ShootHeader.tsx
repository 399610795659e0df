import { isGathering } from "@booth/protocol";
import { StatusBar } from "expo-status-bar";
import { useState } from "react";
import { useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Announcement from "../../../components/Announcement";
import AppText from "../../../components/AppText";
import IconButton from "../../../components/IconButton";
import CountdownDigit from "../../../components/Shoot/CountdownDigit";
import Lamps from "../../../components/Shoot/Lamps";
import { POSES } from "../../../components/Shoot/poses";
import { useServerTime } from "../../../hooks/booth/useServerTime";
import { usePose } from "../../../hooks/shoot/usePose";
import type { ShootParts } from "../../../types/shoot";
import { isReady } from "../../../utils/shootSeats";
import { headlineOf } from "../../../utils/words/shootWords";
import LeaveBoothDialog from "../LeaveBoothDialog";
import GuestsSheet from "./GuestsSheet";

const TALL_WINDOW = 760;
const ALL_LIT = Array<boolean>(7).fill(true);

function SecondsLeft({ until }: { until: number }) {
  const seconds = Math.max(0, Math.ceil((until - useServerTime(1000)) / 1000));
  return (
    <AppText
      role="timer"
      aria-label={`The booth waits ${seconds} more seconds`}
      variant="caption"
      tone="lamp"
      maxFontSizeMultiplier={1.3}
      style={{ fontVariant: ["tabular-nums"] }}
    >
      {`${seconds} s`}
    </AppText>
  );
}

/** A lamp for each seat that is ready, and after the shot for each that has locked. */
function SeatLamps({ room: { booth }, shoot: { stage } }: ShootParts) {
  if (stage === "posing" || stage === "taking")
    return <Lamps lit={ALL_LIT} size={8} />;
  const [word, lit] = isGathering(booth)
    ? ["ready", booth.seats.map(isReady)]
    : ["locked", booth.seats.map((seat) => seat.cut !== null)];
  const label = `${lit.filter(Boolean).length} of ${lit.length} ${word}`;
  const holds = booth.seats.flatMap((seat) => seat.heldUntil ?? []);
  const until = holds.length > 0 ? Math.max(...holds) : booth.waitsUntil;
  return (
    <>
      <Lamps lit={lit} size={8} label={label} />
      {isGathering(booth) && until !== null && <SecondsLeft until={until} />}
    </>
  );
}

/** Pinned to the top, so that the digit is by the lens and on screen whatever scrolls. */
export default function ShootHeader(parts: ShootParts) {
  const { room, shoot } = parts;
  const [opened, setOpened] = useState<"leave" | "guests" | null>(null);
  const handleClose = () => setOpened(null);
  const { top } = useSafeAreaInsets();
  const isTall = useWindowDimensions().height >= TALL_WINDOW;
  const height = isTall ? 136 : 88;
  const { poseId } = usePose(room.booth);
  const myPart = poseId && POSES[poseId].parts[room.mySeat.index];
  const [title, hint] = headlineOf(parts, myPart?.hint);
  const digit = shoot.stage === "counting" ? shoot.countdown?.digit : null;

  // Nothing may cover a countdown.
  if (digit && opened) setOpened(null);

  return (
    <View style={{ paddingTop: top }}>
      <StatusBar style="light" />
      <Announcement text={digit ? `${digit}` : `${title}. ${hint}.`} />
      <View className="justify-center px-2" style={{ minHeight: height }}>
        {digit ? (
          <CountdownDigit digit={digit} height={height} />
        ) : (
          <View className="flex-row items-center gap-1 px-2 py-1">
            <IconButton
              icon="close"
              label="Leave booth"
              variant="glass"
              onPress={() => setOpened("leave")}
            />
            <View className="flex-1 gap-0.5">
              <View className="min-h-4 flex-row flex-wrap items-center justify-center gap-x-2">
                <SeatLamps {...parts} />
              </View>
              <AppText
                role="heading"
                variant={isTall ? "title" : "section"}
                tone="white"
                center
                numberOfLines={2}
                className={isTall ? "mt-1" : ""}
              >
                {title}
              </AppText>
              <AppText
                variant={isTall ? "small" : "caption"}
                tone="line"
                center
                numberOfLines={3}
              >
                {hint}
              </AppText>
            </View>
            <IconButton
              icon="people-outline"
              label={room.isHost ? "Guests" : "People"}
              variant="glass"
              onPress={() => setOpened("guests")}
            />
          </View>
        )}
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

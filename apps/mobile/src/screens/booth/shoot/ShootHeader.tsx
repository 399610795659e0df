import { StatusBar } from "expo-status-bar";
import { useState } from "react";
import { View } from "react-native";
import Announcement from "../../../components/Announcement";
import AppText from "../../../components/AppText";
import IconButton from "../../../components/IconButton";
import SeatStates from "../../../components/Shoot/SeatStates";
import { useOnline } from "../../../hooks/useOnline";
import { useServerTime } from "../../../hooks/booth/useServerTime";
import type { ShootParts } from "../../../types/shoot";
import { headlineOf } from "../../../utils/words/shootWords";
import LeaveBoothDialog from "../LeaveBoothDialog";
import ReconnectingBanner from "../ReconnectingBanner";
import GuestsSheet from "./GuestsSheet";

/** Longer than any countdown: a tick of the clock must not cause a render at the shutter's moment. */
const RESTING_MS = 60_000;

export default function ShootHeader({ room, shoot }: ShootParts) {
  const [opened, setOpened] = useState<"leave" | "guests" | null>(null);
  const now = useServerTime(shoot.countdown ? RESTING_MS : 1000);
  const isOnline = useOnline();
  const [title, hint] = headlineOf(room, shoot);
  const digit = shoot.countdown?.digit;
  const isCounting = shoot.stage === "posing" || shoot.stage === "counting";
  const handleClose = () => setOpened(null);

  // Nothing may cover a countdown.
  const [wasCounting, setWasCounting] = useState(isCounting);
  if (isCounting !== wasCounting) {
    setWasCounting(isCounting);
    if (isCounting) setOpened(null);
  }

  return (
    <View className="gap-1">
      <StatusBar style="light" />
      <Announcement
        text={isCounting && digit ? `${digit}` : `${title}. ${hint}.`}
      />
      <View className="min-h-[68px] flex-row items-start gap-2 px-4 pt-3">
        <IconButton
          icon="close"
          label="Leave booth"
          variant="glass"
          onPress={() => setOpened("leave")}
        />
        <View className="flex-1">
          <AppText role="heading" variant="section" tone="white" center>
            {title}
          </AppText>
          <AppText variant="caption" tone="line" center numberOfLines={2}>
            {digit && !isCounting ? `The others shoot in ${digit}` : hint}
          </AppText>
        </View>
        {room.isHost ? (
          <IconButton
            icon="people-outline"
            label="Guests"
            variant="glass"
            onPress={() => setOpened("guests")}
          />
        ) : (
          <View className="w-touch" />
        )}
      </View>
      {/* Offline, what is known of the other seats is stale. */}
      <View className="min-h-[72px] justify-center">
        {isOnline && (
          <SeatStates booth={room.booth} mySeat={room.mySeat} now={now} />
        )}
        <ReconnectingBanner className="mx-4" />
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

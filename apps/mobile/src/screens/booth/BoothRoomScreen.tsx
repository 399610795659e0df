import { useState } from "react";
import { View } from "react-native";
import { useBoothRoom } from "../../hooks/booth/useBoothRoom";
import { useScreenAwake } from "../../hooks/booth/useScreenAwake";
import type { RootScreenProps } from "../../navigation/types";
import NoRoomView from "./NoRoomView";
import ShootView from "./ShootView";
import StripLabView from "./StripLabView";
import WaitingView from "./WaitingView";

export default function BoothRoomScreen({
  navigation,
}: RootScreenProps<"BoothRoom">) {
  const room = useBoothRoom();
  useScreenAwake(room !== null);
  const handleBack = () => navigation.popTo("Tabs");

  // Once a seat has gone, the screen is on its way out and has nothing more to say.
  const [hadRoom, setHadRoom] = useState(false);
  if (room && !hadRoom) setHadRoom(true);

  if (!room) return hadRoom ? null : <NoRoomView onBack={handleBack} />;
  // The shooting view keeps its place from waiting into shooting, so that its camera stays warm.
  return (
    <View key={room.booth.id} className="flex-1 bg-page">
      {room.booth.state === "waiting" && (
        <WaitingView room={room} onBack={handleBack} />
      )}

      {room.booth.state !== "lab" && <ShootView room={room} />}

      {room.booth.state === "lab" && (
        <StripLabView
          room={room}
          onBack={handleBack}
          onShop={() => navigation.navigate("PrintLab")}
        />
      )}
    </View>
  );
}

import { useState } from "react";
import { useBoothRoom } from "../../hooks/booth/useBoothRoom";
import { useScreenAwake } from "../../hooks/booth/useScreenAwake";
import type { RootScreenProps } from "../../navigation/types";
import NoRoomView from "./NoRoomView";
import RoomView from "./room/RoomView";
import StripLabView from "./StripLabView";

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
  return room.booth.state === "lab" ? (
    <StripLabView
      key={room.booth.id}
      room={room}
      onBack={handleBack}
      onShop={() => navigation.navigate("PrintLab")}
    />
  ) : (
    <RoomView key={room.booth.id} room={room} onBack={handleBack} />
  );
}

import { View } from "react-native";
import Icon from "../../../components/Icon";
import { useMediaUri } from "../../../components/MediaContext";
import CutThumbnail from "../../../components/Shoot/CutThumbnail";
import type { ShootParts } from "../../../types/shoot";

/** What the dock's small square holds when it is not the mirror. */
export default function DockSquare({ room, shoot }: ShootParts) {
  const { cut } = room.mySeat;
  const { uri } = useMediaUri(cut?.picture);
  if (cut) return <CutThumbnail uri={uri} focus={cut.focus} label="Your cut" />;
  if (shoot.camera === "live") return null;
  return (
    <View className="flex-1 items-center justify-center">
      <Icon name="camera-outline" size={28} tone="muted" />
    </View>
  );
}

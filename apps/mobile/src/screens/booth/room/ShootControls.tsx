import { View } from "react-native";
import AppText from "../../../components/AppText";
import TakeRow from "../../../components/Shoot/TakeRow";
import VoiceTagBar from "../../../components/Shoot/VoiceTagBar";
import { useCamera, useShootSession } from "../../../hooks/shoot/useShoot";
import { useVoiceTag } from "../../../hooks/shoot/useVoiceTag";
import { useOnline } from "../../../hooks/useOnline";
import type { Shoot, ShootParts } from "../../../types/shoot";
import { explain, isCameraProblem } from "../../../utils/words/cameraWords";
import ContinueInBrowser from "../ContinueInBrowser";
import Reactions from "./Reactions";
import ShootTools from "./ShootTools";

/** On its own, so that the level meter redraws nothing else. */
function MyVoiceTag({ shoot }: { shoot: Shoot }) {
  return <VoiceTagBar {...useVoiceTag(shoot)} isOffline={!useOnline()} />;
}

function Notice({ title, message }: { title: string; message: string }) {
  return (
    <View className="rounded-card bg-white/10 px-4 py-3">
      <AppText variant="small" weight="semibold" tone="white" center>
        {title}
      </AppText>
      <AppText variant="caption" tone="line" center>
        {message}
      </AppText>
    </View>
  );
}

/** What lies between the cover and the footer during the shoot. */
export default function ShootControls(parts: ShootParts) {
  const { stage, camera, pictures, picture } = parts.shoot;
  const { choosePicture } = useShootSession();
  const { help } = useCamera();
  const isReview = stage === "review";
  return (
    <View className="grow justify-evenly gap-1">
      {stage === "empty" && isCameraProblem(camera) ? (
        <View className="gap-2 py-1">
          <Notice {...explain(camera, help)} />
          <ContinueInBrowser />
        </View>
      ) : (
        <Reactions disabled={stage === "counting" || stage === "taking"} />
      )}
      {stage === "elsewhere" && (
        <Notice
          title="The camera is on your other device"
          message="One device shoots for your seat."
        />
      )}
      {isReview && pictures.length > 1 && (
        <TakeRow
          takes={pictures}
          chosenId={picture?.id}
          onChoose={choosePicture}
        />
      )}
      <ShootTools {...parts} />
      {isReview && <MyVoiceTag shoot={parts.shoot} />}
    </View>
  );
}

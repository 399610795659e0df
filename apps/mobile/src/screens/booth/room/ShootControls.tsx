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
  const { stage, camera, pictures, picture, isRecording, voiceSave } =
    parts.shoot;
  const { choosePicture } = useShootSession();
  const { help } = useCamera();
  // A recording needs the whole row.
  const showsTakes = pictures.length > 1 && !isRecording && !voiceSave;
  return (
    <>
      <View className="grow justify-center">
        {stage === "empty" && isCameraProblem(camera) && (
          <View className="gap-2 py-2">
            <Notice {...explain(camera, help)} />
            <ContinueInBrowser />
          </View>
        )}
        {stage === "elsewhere" && (
          <Notice
            title="The camera is on your other device"
            message="One device shoots for your seat."
          />
        )}
        {stage === "locked" && <Reactions />}
        {stage === "review" && (
          <View className="flex-row flex-wrap items-center justify-center gap-x-2">
            {showsTakes && (
              <View className="min-w-20 flex-1">
                <TakeRow
                  takes={pictures}
                  chosenId={picture?.id}
                  onChoose={choosePicture}
                />
              </View>
            )}
            <MyVoiceTag shoot={parts.shoot} />
          </View>
        )}
      </View>
      <ShootTools {...parts} />
    </>
  );
}

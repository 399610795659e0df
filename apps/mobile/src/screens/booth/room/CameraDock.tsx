import type { ReactNode } from "react";
import { View } from "react-native";
import AppText from "../../../components/AppText";
import Button from "../../../components/Button";
import IconButton from "../../../components/IconButton";
import { useCameraSwitch } from "../../../hooks/shoot/useCameraSwitch";
import { useLiveChoice } from "../../../hooks/shoot/useLiveChoice";
import { useCamera, useShootSession } from "../../../hooks/shoot/useShoot";
import { useTask } from "../../../hooks/useTask";
import type { FriendsView } from "../../../types/live";
import type { ShootParts } from "../../../types/shoot";
import { friendsSee } from "../../../utils/friendsSee";
import {
  explain,
  isCameraProblem,
  MUTED_CAMERA,
} from "../../../utils/words/cameraWords";
import { LIVE_BLOCKED } from "../../../utils/words/shootWords";
import ContinueInBrowser from "../ContinueInBrowser";

const MIRROR_HINTS: Partial<Record<FriendsView, string>> = {
  soon: "Your friends will see you in a moment.",
  camera: "Your friends can see you.",
};

/** A party may seat anyone beside me. */
const PARTY_MIRROR_HINTS: typeof MIRROR_HINTS = {
  soon: "Whoever sits down here will see you.",
  camera: "Whoever sits down here can see you.",
};

const VOICE_SAVE_HINTS = {
  saving: "Then you can lock your cut.",
  waiting: "It is kept, and waits for the connection.",
  needsReload: "It is kept. Reload the page to finish it.",
};

interface Note {
  title: string;
  hint: string;
  action?: ReactNode;
}

/** Pinned under the waiting room: how my camera or my cut stands, and who sees it. */
export default function CameraDock({ room, shoot, controls }: ShootParts) {
  const { camera, stage } = shoot;
  const session = useShootSession();
  const { help } = useCamera();
  const switchCamera = useCameraSwitch(session.camera, camera);
  const unlocking = useTask(session.unlock);
  const liveChoice = useLiveChoice(controls);
  const minor = {
    variant: "outline",
    compact: true,
    className: "grow",
  } as const;

  function noteOf(): Note {
    if (stage === "locked") {
      return {
        title: room.mySeat.cut ? "Your cut is locked" : "Locking your cut",
        hint: "It is kept for the strip.",
        action: (
          <Button
            {...minor}
            label="Unlock"
            busy={unlocking.busy}
            disabled={controls.unlock === "off"}
            onPress={() => void unlocking.run()}
          />
        ),
      };
    }
    if (stage === "elsewhere") {
      return {
        title: "The camera is on your other device",
        hint: "One device shoots for your seat.",
        action: (
          <Button
            {...minor}
            label="Shoot here"
            disabled={controls.shootHere === "off"}
            onPress={session.takeCamera}
          />
        ),
      };
    }
    if (controls.cancelVoice) {
      return {
        title: "Saving voice tag",
        hint: VOICE_SAVE_HINTS[shoot.voiceSave ?? "saving"],
        action: (
          <Button
            {...minor}
            key="cancel"
            label="Remove voice tag"
            onPress={session.cancelVoice}
          />
        ),
      };
    }
    if (stage === "review") {
      return {
        title: "Your picture is kept",
        hint: "Lock it, or shoot again when all four are in.",
        action: (
          <Button
            {...minor}
            variant="accent"
            label="Lock cut"
            disabled={controls.lock === "off"}
            onPress={() => void session.lock()}
          />
        ),
      };
    }
    if (isCameraProblem(camera)) {
      const { title, message } = explain(camera, help);
      const openSettings = camera === "denied" ? help.openSettings : undefined;
      return {
        title,
        hint: message,
        action: controls.retryCamera && (
          <Button
            {...minor}
            label={openSettings ? "Open Settings" : "Try again"}
            onPress={openSettings ?? session.askForCamera}
          />
        ),
      };
    }
    if (camera === "muted") {
      return {
        title: MUTED_CAMERA.title,
        hint: `${MUTED_CAMERA.hint}.`,
        action: (
          <Button {...minor} label="Try again" onPress={session.askForCamera} />
        ),
      };
    }
    if (controls.askForCamera) {
      return {
        title: "Your camera is not on yet",
        hint: "The shoot starts when all four are in.",
        action: (
          <Button
            {...minor}
            variant={liveChoice ? "outline" : "dark"}
            label="Get camera ready"
            busy={camera === "asking"}
            onPress={session.askForCamera}
          />
        ),
      };
    }
    const title =
      camera === "live" ? "Your camera is ready" : "Starting your camera";
    if (shoot.isLiveChosen && shoot.liveLink === "blocked")
      return { title, hint: LIVE_BLOCKED };
    const hints = room.booth.party ? PARTY_MIRROR_HINTS : MIRROR_HINTS;
    const hint = hints[friendsSee(shoot)] ?? "Only you see this mirror.";
    return { title, hint };
  }

  const { title, hint, action } = noteOf();
  return (
    <View className="gap-2">
      <View className="min-h-touch flex-row flex-wrap items-center gap-2">
        <View className="min-w-36 flex-[100]" aria-live="polite">
          <AppText variant="small" weight="semibold">
            {title}
          </AppText>
          <AppText variant="caption" tone="muted">
            {hint}
          </AppText>
        </View>
        <View className="max-w-full grow flex-row flex-wrap gap-2">
          {switchCamera && (
            <IconButton
              icon="camera-reverse-outline"
              label="Switch camera"
              variant="fill"
              onPress={switchCamera}
            />
          )}
          {action}
          {liveChoice && (
            <Button
              {...minor}
              {...liveChoice}
              variant={controls.hideLive ? "outline" : "dark"}
            />
          )}
        </View>
      </View>
      {isCameraProblem(camera) && <ContinueInBrowser />}
    </View>
  );
}

import { CameraService } from "./shoot/cameraService";
import { audio } from "./device/audio/audio";
import { cameraDriver } from "./device/camera/camera";
import { VoiceRecorder } from "./shoot/voiceRecorder";

/** This device's one camera and one microphone. */
export const camera = new CameraService(cameraDriver);
export const recorder = new VoiceRecorder(audio);

import { CameraService } from "./cameraService";
import { audio } from "./device/audio";
import { cameraDriver } from "./device/camera";
import { VoiceRecorder } from "./voiceRecorder";

/** This device's one camera and one microphone. */
export const camera = new CameraService(cameraDriver);
export const recorder = new VoiceRecorder(audio);

import { Refusal } from "@booth/protocol";
import { File } from "expo-file-system";
import { SaveFormat } from "expo-image-manipulator";
import * as ImagePicker from "expo-image-picker";
import type { Photo } from "../../../types/takes";
import { openPicture } from "../../../utils/openPicture";
import { readPhoto } from "./photoFile";

const MAY_BE_TRANSPARENT = /\.(png|webp|gif)$/i;

async function launchLibrary() {
  // The system's picker hands over the chosen photo whatever the answer is.
  await ImagePicker.requestMediaLibraryPermissionsAsync();
  return ImagePicker.launchImageLibraryAsync({ mediaTypes: "images" });
}

async function launchCamera() {
  const { granted } = await ImagePicker.requestCameraPermissionsAsync();
  if (!granted) throw new Refusal("camera_denied");
  return ImagePicker.launchCameraAsync({
    mediaTypes: "images",
    cameraType: ImagePicker.CameraType.front,
  });
}

/** Lets the person choose or take a photo. Null if they change their mind. */
export async function pickPhoto(
  from: "library" | "camera",
  onChosen?: () => void,
): Promise<Photo | null> {
  const { assets } = await (from === "camera"
    ? launchCamera()
    : launchLibrary());
  const uri = assets?.[0]?.uri;
  if (!uri) return null;
  onChosen?.();

  // The picker makes a copy for the app; the library's own file is never touched.
  const copy = new File(uri);
  // The manipulator turns transparency black in a JPEG. From a PNG, the server makes it white.
  const format = MAY_BE_TRANSPARENT.test(uri)
    ? SaveFormat.PNG
    : SaveFormat.JPEG;
  try {
    return await openPicture(await copy.bytes(), async (mended) => {
      if (mended) await copy.write(mended);
      return readPhoto(uri, { format });
    });
  } finally {
    copy.delete();
  }
}

import { jpegWithDpi } from "@booth/protocol";
import { File } from "expo-file-system";
import {
  requestPermissionsAsync,
  saveToLibraryAsync,
} from "expo-media-library/legacy";
import { shareAsync } from "expo-sharing";
import { Linking } from "react-native";
import type { OutgoingPicture, PictureExport } from "../../../types/strip";

/** The copy stays, since another app may read it later. Beside the original, it goes at sign-out. */
function namedCopy({ uri, fileName, dpi }: OutgoingPicture): string {
  const original = new File(uri);
  const copy = new File(original.parentDirectory, fileName);
  const bytes = original.bytesSync();
  copy.create({ overwrite: true });
  copy.writeSync(dpi ? jpegWithDpi(bytes, dpi) : bytes);
  return copy.uri;
}

export const pictureExport: PictureExport = {
  async share(picture) {
    await shareAsync(namedCopy(picture), {
      mimeType: "image/jpeg",
      UTI: "public.jpeg",
    });
    return "offered";
  },

  async save(picture) {
    // Only to add: the app never reads the library.
    const { granted } = await requestPermissionsAsync(true, []);
    if (!granted) return "denied";
    await saveToLibraryAsync(namedCopy(picture));
    return "saved";
  },

  openSettings: () => void Linking.openSettings(),
};

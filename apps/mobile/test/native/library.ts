// After expo-image-picker, expo-media-library's first API and expo-sharing.
import { cacheUri, readFile, writeFile } from "./disk";
import { permissions } from "./permissions";

export const library = {
  /** What the person picks. Null if they cancel. */
  choice: null as { extension: string; bytes: Uint8Array } | null,
  saved: [] as Uint8Array[],
  shared: [] as string[],
};

async function pick() {
  if (!library.choice) return { canceled: true, assets: null };
  const { extension, bytes } = library.choice;
  const uri = writeFile(cacheUri("ImagePicker", extension), bytes);
  return { canceled: false, assets: [{ uri }] };
}

export const libraryModules = {
  ExponentImagePicker: {
    requestMediaLibraryPermissionsAsync: permissions.photos.request,
    requestCameraPermissionsAsync: permissions.camera.request,
    launchImageLibraryAsync: pick,
    launchCameraAsync: pick,
  },
  ExpoMediaLibrary: {
    requestPermissionsAsync(writeOnly) {
      if (!writeOnly) throw new Error("The app never reads the library.");
      return permissions.photos.request();
    },
    async saveToLibraryAsync(uri) {
      if (permissions.photos.state !== "granted")
        throw new Error("Missing MEDIA_LIBRARY write permission.");
      if (!/\.\w+$/.test(uri)) throw new Error("No file extension");
      library.saved.push(readFile(uri));
    },
  },
  ExpoSharing: {
    async shareAsync(uri) {
      readFile(uri);
      library.shared.push(uri);
    },
  },
};

import * as Clipboard from "expo-clipboard";
import { Share } from "react-native";

/** On plain HTTP, where a browser has no clipboard API, the library copies a selection instead. */
export function copyText(text: string): Promise<boolean> {
  return Clipboard.setStringAsync(text);
}

/** False where there is no share sheet, as in most desktop browsers and on plain HTTP. */
export async function shareText(message: string): Promise<boolean> {
  try {
    await Share.share({ message });
    return true;
  } catch (error) {
    // A browser reports a sheet that the person closed as an error.
    return error instanceof Error && error.name === "AbortError";
  }
}

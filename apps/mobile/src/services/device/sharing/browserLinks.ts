import { Linking } from "react-native";

export const openPage = (url: string): Promise<unknown> => Linking.openURL(url);

/** The phone's browser streams the file to its downloads, and goes on if the app is closed. */
export const downloadFile = openPage;

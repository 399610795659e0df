import type { ConfigContext } from "expo/config";

/** Adds what lets an installed app open its server's invite links. docs/invites.md has the settings. */
export default function withInviteLinks({ config }: ConfigContext) {
  const { IOS_APP_ID, ANDROID_APP_ID, PUBLIC_URL, EXPO_PUBLIC_SERVER_URL } =
    process.env;
  const address = PUBLIC_URL || EXPO_PUBLIC_SERVER_URL;
  // Both systems fetch the association files only over HTTPS.
  if (!address?.startsWith("https://")) return config;
  const host = new URL(address).hostname;

  const ios = IOS_APP_ID && {
    bundleIdentifier: IOS_APP_ID.slice(IOS_APP_ID.indexOf(".") + 1),
    associatedDomains: [`applinks:${host}`],
  };
  const android = ANDROID_APP_ID && {
    package: ANDROID_APP_ID,
    intentFilters: [
      {
        action: "VIEW",
        autoVerify: true,
        category: ["BROWSABLE", "DEFAULT"],
        data: [{ scheme: "https", host, pathPrefix: "/j/" }],
      },
    ],
  };
  return {
    ...config,
    ios: { ...config.ios, ...ios },
    android: { ...config.android, ...android },
  };
}

import type { ConfigContext } from "expo/config";

/** Adds what lets an installed app open its server's invite links. docs/settings.md has the settings. */
export default function withInviteLinks({ config }: ConfigContext) {
  const iosAppId = process.env.IOS_APP_ID;
  const androidAppId = process.env.ANDROID_APP_ID;
  const address = process.env.PUBLIC_URL || process.env.EXPO_PUBLIC_SERVER_URL;
  // Both systems fetch the association files only over HTTPS.
  if (!address?.startsWith("https://")) return config;
  const host = new URL(address).hostname;

  const ios = iosAppId && {
    bundleIdentifier: iosAppId.slice(iosAppId.indexOf(".") + 1),
    associatedDomains: [`applinks:${host}`],
  };
  const android = androidAppId && {
    package: androidAppId,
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

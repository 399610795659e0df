const configured: unknown = process.env.EXPO_PUBLIC_SERVER_URL;

if (typeof configured !== "string" || !/^https?:\/\//.test(configured)) {
  throw new Error(
    "Set EXPO_PUBLIC_SERVER_URL to the server's address, such as https://booth.example.org. `npm run phone` does this for you.",
  );
}

/** The server's origin, with no trailing slash. It is fixed when the app is built. */
export const SERVER_URL = configured.replace(/\/+$/, "");

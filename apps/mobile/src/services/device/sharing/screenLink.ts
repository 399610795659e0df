/** A party's screen is a page in a browser, never the phone app. */
export const screenSecret: string | null = null;

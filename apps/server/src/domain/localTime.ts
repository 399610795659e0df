/** Writes a moment as "2027-01-06" in a time zone, or with a `timeStyle` as "2027-01-06 21:04:33". */
export function isoFormatIn(
  timeZone: string | undefined,
  timeStyle?: "medium",
): Intl.DateTimeFormat {
  try {
    // Swedish dates are ISO dates.
    return new Intl.DateTimeFormat("sv-SE", {
      timeZone,
      dateStyle: "short",
      timeStyle,
    });
  } catch {
    // A phone can name a zone that is newer than this runtime's list.
    return isoFormatIn("UTC", timeStyle);
  }
}

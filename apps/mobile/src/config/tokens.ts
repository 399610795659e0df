// The whole look. Tailwind's theme is made from this file; props that need raw values import it.

/** Every text colour reaches a contrast of 4.5 on `surface`, `page` and its own tint. */
export const COLORS = {
  surface: "#FFFFFF",
  page: "#F7F7F7",
  fill: "#F3F4F6",
  line: "#E5E7EB",
  fieldLine: "#8A8A8A",
  ink: "#111827",
  inkSoft: "#374151",
  muted: "#666666",
  hint: "#717171",
  accent: "#D42F4D",
  /** Too pale for small text: spinners, rings, the logo and the countdown. */
  accentBright: "#FF385C",
  accentTint: "#FFF6F7",
  success: "#0B815A",
  successTint: "#ECFDF5",
  warning: "#9D6507",
  warningTint: "#FFFBEB",
  danger: "#B91C1C",
  dangerTint: "#FEF2F2",
  info: "#326FD2",
  infoTint: "#F4F8FF",
  /** The booth's bulbs, and text only on black. The next two are for reactions. */
  lamp: "#FFC145",
  flame: "#E8590C",
  violet: "#7C3AED",
  scrim: "rgba(0, 0, 0, 0.5)",
  black: "#000000",
  white: "#FFFFFF",
} as const;
export type ColorName = keyof typeof COLORS;

/** The ground of each seat's cell, in seat order. */
export const SEAT_COLORS = [
  "#FFC9BD",
  "#BCE3DC",
  "#FFE297",
  "#D2CDFA",
] as const;

/** One family for each weight, as phones need it. */
export const FONTS = {
  regular: "Inter_400Regular",
  medium: "Inter_500Medium",
  semibold: "Inter_600SemiBold",
  bold: "Inter_700Bold",
} as const;
export type FontWeight = keyof typeof FONTS;
export const ICON_FONT = "ionicons";

export const TYPE = {
  display: { fontSize: 32, lineHeight: 38, weight: "bold" },
  hero: { fontSize: 28, lineHeight: 34, letterSpacing: -0.5, weight: "bold" },
  title: { fontSize: 24, lineHeight: 30, weight: "bold" },
  heading: { fontSize: 20, lineHeight: 26, weight: "bold" },
  section: { fontSize: 18, lineHeight: 24, weight: "semibold" },
  body: { fontSize: 16, lineHeight: 24, weight: "regular" },
  small: { fontSize: 14, lineHeight: 20, weight: "regular" },
  caption: { fontSize: 12, lineHeight: 16, weight: "medium" },
} as const;
export type TypeName = keyof typeof TYPE;

export const RADII = { control: 8, card: 12, photo: 16, sheet: 20 } as const;

export const SHADOWS = {
  low: { y: 1, blur: 2, opacity: 0.05, elevation: 1 },
  card: { y: 2, blur: 4, opacity: 0.1, elevation: 3 },
  float: { y: 8, blur: 24, opacity: 0.1, elevation: 12 },
} as const;

/** On a wider window the app sits in a centred column of this width. */
export const COLUMN_WIDTH = 440;
export const TOUCH_TARGET = 44;
/** How long a reaction floats. */
export const REACTION_MS = 2000;

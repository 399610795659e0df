import { FONTS } from "./tokens";

/** The text style that selects each weight. */
export const TYPEFACES = {
  regular: { fontFamily: FONTS.regular },
  medium: { fontFamily: FONTS.medium },
  semibold: { fontFamily: FONTS.semibold },
  bold: { fontFamily: FONTS.bold },
};

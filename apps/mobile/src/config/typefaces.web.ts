import { FONTS } from "./tokens";

/** For scripts that Inter lacks, a browser needs to be told the font and the weight to use. */
export const TYPEFACES = {
  regular: { fontFamily: `${FONTS.regular}, System`, fontWeight: "400" },
  medium: { fontFamily: `${FONTS.medium}, System`, fontWeight: "500" },
  semibold: { fontFamily: `${FONTS.semibold}, System`, fontWeight: "600" },
  bold: { fontFamily: `${FONTS.bold}, System`, fontWeight: "700" },
};

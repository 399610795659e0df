/** Of the JPEGs that the host uploads. The server encodes them once more. */
export const RENDER_QUALITY = 0.92;

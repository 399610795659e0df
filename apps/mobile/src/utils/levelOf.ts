/** Quieter than this is room noise. */
const FLOOR_DECIBELS = -55;

/** A microphone's level from 0 to 1, for a meter. */
export const levelOf = (decibels: number): number =>
  Math.min(1, Math.max(0, 1 - decibels / FLOOR_DECIBELS));

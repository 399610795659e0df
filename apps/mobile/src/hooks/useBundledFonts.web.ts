/** The page declares cut-down fonts itself (scripts/web/fonts.ts), and text never waits for them. */
export function useBundledFonts(): boolean {
  return true;
}

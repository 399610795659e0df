/** The phone app asks for the camera itself, so it neither makes nor follows these links. */
export const isInAppBrowser = false;

export const openInRealBrowser: ((link: string) => void) | null = null;

export function watchHandoverLinks(_listener: (code: string) => void): void {}

/** How long my own rolls wait for the server, before they show, play and save from the cache. */
export const OWN_ROLLS_WAIT_MS = 2000;

/** The web build talks to the origin that served it. */
export const SERVER_URL = location.origin;

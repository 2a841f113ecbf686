/** The web build is served by its own server. */
export const serverUrl = window.location.origin;

// The server also serves the web app, so the two share an origin.
export const serverUrl = window.location.origin;

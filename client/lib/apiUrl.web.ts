/** The server serves the browser build, so the API is at the page's own origin. */
export const API_URL: string = window.location.origin;

/** Set when the page was opened from a share link. */
export const followedTripToken: string | null = /^\/follow\/([^/]+)/.exec(window.location.pathname)?.[1] ?? null;

export function setPageLanguage(language: string): void {
  document.documentElement.lang = language;
}

/** Share links open in a browser, never in the phone app. */
export const followedTripToken: string | null = null;

export function setPageLanguage(_language: string): void {
  // Only a browser has a page.
}

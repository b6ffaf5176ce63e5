import { dismissAuthSession, openAuthSessionAsync } from 'expo-web-browser';

/** Resolves when the window closes, and rejects if the browser blocks it. */
export async function showCheckout(url: string): Promise<void> {
  // An earlier checkout's window would be kept in place of the new one.
  dismissAuthSession();
  await openAuthSessionAsync(url);
}

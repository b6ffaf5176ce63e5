import { openAuthSessionAsync } from 'expo-web-browser';

import { APP_RETURN_URL } from '@shared/contract/payments';

/** Resolves when the in-app browser closes. How it closed says nothing of the payment. */
export async function showCheckout(url: string): Promise<void> {
  // Otherwise iOS asks for leave to "sign in".
  await openAuthSessionAsync(url, APP_RETURN_URL, { preferEphemeralSession: true });
}

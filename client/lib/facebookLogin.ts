import { AuthRequest, makeRedirectUri, ResponseType } from 'expo-auth-session';

import type { Config } from '@shared/contract/service';

import { absoluteUrl } from './absoluteUrl';

/** Gives an access token, or null if the person backed out. Call it straight from a tap, or a browser blocks it. */
export async function askFacebook(
  { appId, dialogUrl }: NonNullable<Config['facebookLogin']>,
  isDemo: boolean,
): Promise<string | null> {
  const request = new AuthRequest({
    clientId: appId,
    // The only app address that the real Facebook returns to.
    redirectUri: makeRedirectUri({ path: 'app/facebook', native: isDemo ? undefined : `fb${appId}://authorize` }),
    responseType: ResponseType.Token,
    scopes: ['public_profile'],
    usePKCE: false,
  });
  const result = await request.promptAsync({ authorizationEndpoint: absoluteUrl(dialogUrl) });
  // An answer with somebody else's `state` is also an error.
  if (result.type === 'error' && result.params.error !== 'access_denied') throw result.error;
  return result.type === 'success' ? (result.authentication?.accessToken ?? null) : null;
}

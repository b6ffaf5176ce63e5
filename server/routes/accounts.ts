import { accountsApi } from '@shared/contract/accounts';
import { RULES } from '@shared/rules';

import { addressOf } from '../middleware/address';
import { languageOf } from '../middleware/language';
import { type Route, route } from '../middleware/route';
import type { Services } from '../services';

export function accountRoutes({ codes, signIn, sessions, profiles, photos, deleteAccount }: Services): Route[] {
  return [
    route(accountsApi.requestCode, async ({ body, request }) => {
      await codes.send(body.phone, languageOf(request), addressOf(request));
      return { resendAfterSec: RULES.codeResendSec };
    }),
    route(accountsApi.verifyCode, ({ body }) => signIn.withCode(body.phone, body.code)),
    route(accountsApi.signInWithFacebook, ({ body }) => signIn.withFacebook(body.accessToken)),
    route(accountsApi.signOut, ({ token, callerId }) => sessions.revoke(token, callerId)),
    route(accountsApi.getProfile, ({ callerId }) => profiles.get(callerId)),
    route(accountsApi.updateProfile, ({ callerId, body }) => profiles.update(callerId, body)),
    route(accountsApi.deleteAccount, ({ callerId }) => deleteAccount(callerId)),
    route(accountsApi.setPhoto, ({ callerId, body }) => photos.replace(callerId, body)),
    route(accountsApi.removePhoto, ({ callerId }) => photos.remove(callerId)),
    route(accountsApi.getPhoto, ({ params }) => photos.read(params.id)),
  ];
}

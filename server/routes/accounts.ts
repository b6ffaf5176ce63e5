import { accountsApi } from '@shared/contract/accounts';
import { RULES } from '@shared/rules';

import { languageOf } from '../middleware/language';
import { type Route, route } from '../middleware/route';
import type { Services } from '../services';

export function accountRoutes({ codes, signIn, sessions, profiles }: Services): Route[] {
  return [
    route(accountsApi.requestCode, async ({ body, request }) => {
      await codes.send(body.phone, languageOf(request));
      return { resendAfterSec: RULES.codeResendSec };
    }),
    route(accountsApi.verifyCode, ({ body }) => signIn.withCode(body.phone, body.code)),
    route(accountsApi.signOut, ({ token }) => sessions.revoke(token)),
    route(accountsApi.getProfile, ({ callerId }) => profiles.get(callerId)),
    route(accountsApi.updateProfile, ({ callerId, body }) => profiles.update(callerId, body)),
  ];
}

import { randomUUID } from 'node:crypto';

import { nameInput, type Session } from '@shared/contract/accounts';

import type { Db } from '../../db/database';
import { users } from '../../db/schema/accounts';
import { found, Refusal } from '../../refusal';
import type { Context } from '../context';
import type { Codes } from './codes';
import { facebookFailed, facebookOff, facebookRefused } from './refusals';
import type { Sessions } from './sessions';

export interface SignIn {
  withCode(phone: string, code: string): Promise<Session>;
  withFacebook(accessToken: string): Promise<Session>;
}

export function createSignIn({ db, clock, logger, facebook }: Context, codes: Codes, sessions: Sessions): SignIn {
  /** The upsert locks the account, so a deletion either takes this session with it or leaves room for a new account. */
  async function enter(
    transaction: Db,
    key: 'phone' | 'facebookId',
    value: string,
    suggestedName?: string,
  ): Promise<Session> {
    const id = randomUUID();
    const [user] = await transaction
      .insert(users)
      .values({ id, [key]: value, suggestedName, createdAt: clock.now() })
      .onConflictDoUpdate({ target: users[key], set: { [key]: value } })
      .returning({ id: users.id });
    const userId = found(user).id;
    return { token: await sessions.open(transaction, userId), isNewUser: userId === id };
  }

  return {
    async withCode(phone, code) {
      const outcome = await db.transaction(
        async (transaction) => (await codes.redeem(transaction, phone, code)) ?? enter(transaction, 'phone', phone),
      );
      if (outcome instanceof Refusal) throw outcome;
      return outcome;
    },

    async withFacebook(accessToken) {
      if (!facebook) throw facebookOff();
      const owner = await facebook.ownerOf(accessToken, clock.now()).catch((error: unknown) => {
        logger.error({ error }, 'Facebook could not check a token');
        throw facebookFailed();
      });
      if (!owner) throw facebookRefused();
      const name = nameInput.safeParse(owner.name).data;
      return db.transaction((transaction) => enter(transaction, 'facebookId', owner.id, name));
    },
  };
}

import { randomUUID } from 'node:crypto';

import type { Db } from '../../db/database';
import { users } from '../../db/schema/accounts';
import { found, Refusal } from '../../refusal';
import type { Context } from '../context';
import type { Codes } from './codes';
import type { Sessions } from './sessions';

interface SignedIn {
  token: string;
  isNewUser: boolean;
}

export interface SignIn {
  withCode(phone: string, code: string): Promise<SignedIn>;
}

export function createSignIn({ db, clock }: Context, codes: Codes, sessions: Sessions): SignIn {
  /** The upsert locks the account, so a deletion either takes this session with it or leaves room for a new account. */
  async function enter(transaction: Db, key: 'phone' | 'facebookId', value: string): Promise<SignedIn> {
    const id = randomUUID();
    const [user] = await transaction
      .insert(users)
      .values({ id, [key]: value, createdAt: clock.now() })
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
  };
}

import { eq, sql } from 'drizzle-orm';

import type { Db } from '../../db/database';
import { sessions } from '../../db/schema/accounts';
import { batchedLookup } from '../batches';
import type { Context } from '../context';
import { hashToken, newToken } from '../tokens';
import { changeUser } from './profiles';

export interface Sessions {
  /** Returns the new session's token. */
  open(db: Db, userId: string): Promise<string>;
  passengerIdOf(token: string): Promise<string | null>;
  /** Also forgets the push token, so that no news reaches a device that has changed hands. */
  revoke(token: string, userId: string): Promise<void>;
}

export function createSessions({ db, clock }: Context): Sessions {
  const owners = db
    .select({ key: sessions.tokenHash, userId: sessions.userId })
    .from(sessions)
    .where(sql`${sessions.tokenHash} = any(${sql.placeholder('keys')})`)
    .prepare('session_owners');
  const sessionOf = batchedLookup((keys) => owners.execute({ keys }));

  return {
    async open(transaction, userId) {
      const token = newToken();
      await transaction.insert(sessions).values({ tokenHash: hashToken(token), userId, createdAt: clock.now() });
      return token;
    },
    async passengerIdOf(token) {
      const session = await sessionOf(hashToken(token));
      return session?.userId ?? null;
    },
    revoke: (token, userId) =>
      db.transaction(async (transaction) => {
        await changeUser(transaction, userId, { pushToken: null });
        await transaction.delete(sessions).where(eq(sessions.tokenHash, hashToken(token)));
      }),
  };
}

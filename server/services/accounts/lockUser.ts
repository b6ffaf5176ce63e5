import { eq, sql } from 'drizzle-orm';

import type { Db } from '../../db/database';
import { perConnection } from '../../db/perConnection';
import { users } from '../../db/schema/accounts';
import { unauthorized } from '../../refusal';

const lockedUser = perConnection((db) =>
  db
    .select()
    .from(users)
    .where(eq(users.id, sql.placeholder('id')))
    .for('no key update')
    .prepare('lock_user'),
);

/** Makes one passenger's writes take turns, so that none slips in beside the account's deletion. */
export async function lockUser(transaction: Db, id: string): Promise<typeof users.$inferSelect> {
  const [user] = await lockedUser(transaction).execute({ id });
  if (!user || user.deletedAt) throw unauthorized();
  return user;
}

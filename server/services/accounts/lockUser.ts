import { eq } from 'drizzle-orm';

import type { Db } from '../../db/database';
import { users } from '../../db/schema/accounts';
import { unauthorized } from '../../refusal';

/** Makes one passenger's writes take turns, so that none slips in beside the account's deletion. */
export async function lockUser(transaction: Db, id: string): Promise<typeof users.$inferSelect> {
  const [user] = await transaction.select().from(users).where(eq(users.id, id)).for('no key update');
  if (!user || user.deletedAt) throw unauthorized();
  return user;
}

import { and, eq, isNull, sql } from 'drizzle-orm';

import type { ProfileChanges, User } from '@shared/contract/accounts';

import type { Db } from '../../db/database';
import { users } from '../../db/schema/accounts';
import { unauthorized } from '../../refusal';
import type { Context } from '../context';

export interface Profiles {
  get(userId: string): Promise<User>;
  update(userId: string, changes: ProfileChanges): Promise<User>;
}

type UserRow = typeof users.$inferSelect;

function toUser(row: UserRow | undefined): User {
  if (!row || row.deletedAt) throw unauthorized();
  const { photoId, createdAt, ...fields } = row;
  return { ...fields, photoUrl: photoId && `/photos/${photoId}`, createdAt: createdAt.toISOString(), deletedAt: null };
}

/** Locks the account until the transaction ends. A deleted account takes no more changes. */
export async function changeUser(handle: Db, userId: string, changes: Partial<UserRow>): Promise<User> {
  const [row] = await handle
    .update(users)
    .set({ ...changes, version: sql`${users.version} + 1` })
    .where(and(eq(users.id, userId), isNull(users.deletedAt)))
    .returning();
  return toUser(row);
}

export function createProfiles({ db }: Context): Profiles {
  return {
    async get(userId) {
      const [row] = await db.select().from(users).where(eq(users.id, userId));
      return toUser(row);
    },
    update: (userId, changes) => changeUser(db, userId, changes),
  };
}

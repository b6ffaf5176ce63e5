import { StartupError } from '../startupError';
import type { Db } from './database';
import { installation } from './schema/operations';

type Purpose = typeof installation.$inferSelect.purpose;

const MIX_UPS: Record<Purpose, string> = {
  demo: 'DATABASE_URL names a production database, and the demo lets anyone sign in as anyone. Give it another.',
  production: 'DATABASE_URL names a demo database, whose accounts were never verified. Give production an empty one.',
};

/** Marks a new database as the demo's or as production's, and refuses one that has the other mark. */
export async function claimDatabase(db: Db, purpose: Purpose): Promise<void> {
  await db.insert(installation).values({ purpose }).onConflictDoNothing();
  const [mark] = await db.select().from(installation);
  if (mark?.purpose !== purpose) throw new StartupError(MIX_UPS[purpose]);
}

import { sql } from 'drizzle-orm';
import { expect, it } from 'vitest';

import { sharedServer } from '../demo/testing/sharedServer';
import { createLogger } from './logger';

const server = sharedServer();
const phone = '+59899123456';

it.each([
  ['23505', sql`insert into users (phone, created_at) values (${phone}, now()), (${phone}, now())`],
  ['22P02', sql`select * from users where id = ${phone}`],
])('logs SQL error %s without the values in the query', async (code, query) => {
  let line = '';
  const logger = createLogger('error', { write: (text) => (line += text) });
  await server.db.execute(query).catch((error: unknown) => logger.error({ error }, 'Failed'));
  expect(JSON.parse(line).error).toMatchObject({ code, stack: expect.stringContaining(' at ') });
  expect(line).not.toContain(phone.slice(1));
});

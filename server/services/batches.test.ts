import { expect, it } from 'vitest';

import { inBatches } from './batches';

it('shares one run among simultaneous callers, and gives a latecomer the next', async () => {
  let latecomer: Promise<string> | undefined;
  const join = inBatches(async (letters: string[]) => {
    latecomer ??= join('c');
    return letters.join('');
  });
  expect(await Promise.all([join('a'), join('b')])).toEqual(['ab', 'ab']);
  expect(await latecomer).toBe('c');
});

it('fails only the callers of the run that failed', async () => {
  const check = inBatches(async (items: string[]) => (items.includes('bad') ? Promise.reject(new Error('bad')) : 'ok'));
  await expect(check('bad')).rejects.toThrow('bad');
  expect(await check('good')).toBe('ok');
});

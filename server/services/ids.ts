import { z } from 'zod';

import { notFound } from '../refusal';

const uuid = z.guid();

/** An id from outside, made safe to compare with a uuid column. One that cannot exist is simply not found. */
export function recordId(id: string): string {
  if (!uuid.safeParse(id).success) throw notFound();
  return id.toLowerCase();
}

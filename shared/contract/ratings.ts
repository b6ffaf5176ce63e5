import { z } from 'zod';

import { endpoint } from './endpoint';
import { label, text, timestamp } from './fields';

export const rating = z.object({
  tripId: z.string(),
  passengerId: z.string(),
  driverId: z.string(),
  stars: z.number().int(),
  tags: z.array(z.string()),
  comment: z.string().nullable(),
  createdAt: timestamp,
});
export type Rating = z.output<typeof rating>;

export const commentInput = text(0, 300, 'comment');

export const ratingsApi = {
  rate: endpoint({
    method: 'POST',
    path: '/trips/:id/rating',
    role: 'passenger',
    summary: 'Rate a completed trip, once, within 7 days',
    body: z.object({
      stars: z.number().int().min(1).max(5),
      tags: z.array(label).max(10).default([]),
      comment: commentInput.nullish().transform((comment) => comment || null),
    }),
    response: rating,
  }),
};

import type { Chore } from '../chores';
import type { Context } from '../context';
import { type Cards, createCards } from './cards';
import { type Cash, createCash } from './cash';
import { createFollowUps, type FollowUps } from './followUps';

export interface PaymentServices {
  cards: Cards;
  cash: Cash;
  followUps: FollowUps;
}

export function createPayments(context: Context): { services: PaymentServices; chores: Chore[] } {
  const followUps = createFollowUps(context);
  return {
    services: { cards: createCards(context), cash: createCash(context, followUps), followUps },
    chores: [{ name: 'checkout follow-ups', everyMs: 1000, run: followUps.runDue }],
  };
}

import { timingSafeEqual } from 'node:crypto';

import type { Role } from '@shared/contract/endpoint';

import { type AccountServices, createAccounts } from './accounts/accounts';
import type { Chore } from './chores';
import type { Context } from './context';
import { createPayments, type PaymentServices } from './payments';
import { createPlaces, type Places } from './places';
import { createRateLimits, type RateLimits } from './rateLimits';
import { createRatings, type Ratings } from './ratings';
import { createStatus, type Status } from './status';
import { createSupport, type Support } from './support';
import { hashToken } from './tokens';
import { createRides, type RideServices } from './trips/rides';

/** For each role, the id of a token's holder, or null for a token that is not theirs. */
export type Identify = Record<Exclude<Role, 'anyone'>, (token: string) => Promise<string | null>>;

export interface Services extends AccountServices, RideServices, PaymentServices {
  identify: Identify;
  chores: Chore[];
  rateLimits: RateLimits;
  status: Status;
  ratings: Ratings;
  support: Support;
  places: Places;
}

export function createServices(context: Context): Services {
  const accounts = createAccounts(context);
  const rides = createRides(context);
  const payments = createPayments(context);
  const rateLimits = createRateLimits(context);
  const adminHash = Buffer.from(hashToken(context.adminToken));

  return {
    identify: {
      passenger: accounts.services.sessions.passengerIdOf,
      driver: rides.services.drivers.driverIdOf,
      admin: async (token) => (timingSafeEqual(Buffer.from(hashToken(token)), adminHash) ? 'admin' : null),
    },
    chores: [...rides.chores, ...accounts.chores, ...payments.chores, rateLimits.chore],
    rateLimits,
    status: createStatus(context),
    ratings: createRatings(context),
    support: createSupport(context),
    places: createPlaces(context),
    ...rides.services,
    ...payments.services,
    ...accounts.services,
  };
}

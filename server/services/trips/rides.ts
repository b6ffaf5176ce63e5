import type { Chore } from '../chores';
import type { Context } from '../context';
import { createDispatcher } from '../dispatch/dispatcher';
import { createDrivers, type Drivers } from '../fleet/drivers';
import { createNearbyTaxis, type NearbyTaxis } from '../fleet/nearby';
import { createPositions, type Positions } from '../fleet/positions';
import { createTaxiTypes, type TaxiTypes } from '../fleet/taxiTypes';
import { type Bookings, createBookings } from './bookings';
import { type Cancellations, createCancellations } from './cancellations';
import { createDriverJobs, type DriverJobs } from './driverJobs';
import { createDriving, type Driving } from './driving';
import { createQuotes, type Quotes } from './quotes';
import { createSharing, type Sharing } from './sharing';
import { createTripReader, type TripReader } from './tripReader';
import { endOverdueTrips } from './tripStore';

export interface RideServices {
  taxiTypes: TaxiTypes;
  drivers: Drivers;
  positions: Positions;
  nearby: NearbyTaxis;
  quotes: Quotes;
  bookings: Bookings;
  tripReader: TripReader;
  cancellations: Cancellations;
  sharing: Sharing;
  driving: Driving;
  driverJobs: DriverJobs;
}

/** The fleet, dispatch and trip services, wired together. */
export function createRides(context: Context): { services: RideServices; chores: Chore[] } {
  const taxiTypes = createTaxiTypes(context);
  const nearby = createNearbyTaxis(context, taxiTypes);
  const dispatcher = createDispatcher(context);
  const tripReader = createTripReader(context);
  const sharing = createSharing(context, tripReader);

  return {
    services: {
      taxiTypes,
      drivers: createDrivers(context),
      positions: createPositions(context),
      nearby,
      quotes: createQuotes(context, taxiTypes, nearby),
      bookings: createBookings(context, taxiTypes, dispatcher, tripReader),
      tripReader,
      cancellations: createCancellations(context, dispatcher),
      sharing,
      driving: createDriving(context, dispatcher),
      driverJobs: createDriverJobs(context),
    },
    chores: [
      { name: 'trip deadlines', everyMs: 1000, run: () => endOverdueTrips(context.db, context.clock.now()) },
      { name: 'dispatch', everyMs: 500, run: dispatcher.makeOffers },
      { name: 'dead share links', everyMs: 600_000, run: sharing.forgetDeadLinks },
    ],
  };
}

import { ApiRefusal, callApi } from '@shared/apiClient';

import type { City } from '../../server/city/city';
import type { Logger } from '../../server/logger';
import { startChores } from '../../server/services/chores';
import type { DriverCall } from './errands';
import { nthOf } from './nthOf';
import { hireDrivers, TAXIS_PER_STAND } from './roster';
import { planStands } from './stands';
import { Taxi } from './taxi';

export interface FleetOptions {
  url: string;
  adminToken: string;
  city: City;
  logger: Logger;
  taxis?: number;
  speed?: number;
}

export interface Fleet {
  /** Lets one second pass for every taxi. */
  tick(): Promise<void>;
  /** Takes every taxi off the map. A trip under way goes on when the fleet next starts. */
  stop(): Promise<void>;
}

const DEFAULT_TAXIS = 60;
const DEFAULT_SPEED = 7;
/** A free taxi calls in only this often. */
const IDLE_TICKS = 3;

export async function createFleet(options: FleetOptions): Promise<Fleet> {
  const { url, adminToken, city, logger, taxis: count = DEFAULT_TAXIS, speed = DEFAULT_SPEED } = options;
  const stands = count > 0 ? planStands(city, Math.ceil(count / TAXIS_PER_STAND)) : [];
  const taxis = new Set(
    (await hireDrivers(url, adminToken, count)).map(({ token, lastSeen }, index) => {
      const call: DriverCall = (endpoint, request) => callApi(url, endpoint, { ...request, token });
      const stand = nthOf(stands, Math.floor(index / TAXIS_PER_STAND));
      return new Taxi(call, city, { index, stand, lastSeen, speed });
    }),
  );

  async function forEachTaxi(act: (taxi: Taxi) => Promise<void>): Promise<void> {
    const attempts = [...taxis].map((taxi) =>
      act(taxi).catch((error: unknown) => {
        const status = error instanceof ApiRefusal ? error.status : undefined;
        // The office has retired this driver.
        if (status === 401) taxis.delete(taxi);
        // After a 409 the trip has moved on, as when it is cancelled, and the next look at the job shows how.
        else if (status !== 409) logger.warn({ error }, 'A simulated taxi could not call in');
      }),
    );
    await Promise.all(attempts);
  }

  let ticks = 0;
  return {
    tick() {
      const isIdleTurn = ticks++ % IDLE_TICKS === 0;
      return forEachTaxi(async (taxi) => {
        if (taxi.isHired) await taxi.work(1);
        else if (isIdleTurn) await taxi.work(IDLE_TICKS);
      });
    },
    stop: () => forEachTaxi((taxi) => taxi.reportPosition(false)),
  };
}

/** Resolves once every taxi is on the map, and keeps them working in real time. */
export async function startFleet(options: FleetOptions): Promise<Pick<Fleet, 'stop'>> {
  const fleet = await createFleet(options);
  const shift = startChores([{ name: 'simulated fleet', everyMs: 1000, run: fleet.tick }], options.logger);
  await shift.runAll();
  return { stop: () => shift.stop().then(fleet.stop) };
}

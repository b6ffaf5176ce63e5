import { type DriverTrip, drivingApi } from '@shared/contract/driving';
import { fleetApi } from '@shared/contract/fleet';
import type { LatLng, Pose } from '@shared/geo';

import type { City } from '../../server/city/city';
import { type Drive, startDrive } from './drive';
import { type DriverCall, type Errand, errandFor } from './errands';
import { kerbAround } from './stands';

const CRUISE_KM = 0.9;

interface Posting {
  /** Tells the taxis of one stand apart, so that each goes its own way. */
  index: number;
  stand: LatLng;
  lastSeen: Pose | null;
  /** How many times faster than life a ride goes. Cruising keeps a natural pace, so the map looks real. */
  speed: number;
}

/** One driver and their car. It knows the server only through the driver API. */
export class Taxi {
  private pose: Pose;
  private turn: number;
  private stage = '';
  private drive: Drive | null = null;

  constructor(
    private readonly call: DriverCall,
    private readonly city: City,
    private readonly posting: Posting,
  ) {
    this.turn = posting.index;
    const { lastSeen } = posting;
    // The last run may have been in another city.
    this.pose = lastSeen && city.reverse(lastSeen) ? lastSeen : { ...this.nextCorner(), heading: 0 };
  }

  get isHired(): boolean {
    return this.stage !== '';
  }

  async work(seconds: number): Promise<void> {
    const trip = await this.takeJob();
    const stage = trip ? [trip.id, trip.status, trip.leg].join() : '';
    if (!this.drive || stage !== this.stage) {
      const errand: Errand = trip ? errandFor(trip, this.city) : { standSec: 0, to: this.nextCorner() };
      this.drive = startDrive(this.city, this.pose, errand);
      this.stage = stage;
    }

    const { pose, done } = this.drive.advance(trip ? seconds * this.posting.speed : seconds);
    this.pose = pose;
    await this.reportPosition(true);
    if (done) {
      await this.drive.errand.report?.(this.call);
      this.drive = null;
    }
  }

  reportPosition(online: boolean): Promise<void> {
    return this.call(fleetApi.reportPosition, { body: { ...this.pose, online } });
  }

  private async takeJob(): Promise<DriverTrip | undefined> {
    const { offer, trip, cashDue } = await this.call(drivingApi.job, {});
    const [unpaid] = cashDue;
    if (!offer && !trip) return unpaid;
    // With other work in hand, the last passenger's cash is taken at once.
    if (unpaid) await errandFor(unpaid, this.city).report?.(this.call);
    return offer ? this.call(drivingApi.accept, { params: { id: offer.tripId } }) : (trip ?? undefined);
  }

  private nextCorner(): LatLng {
    return kerbAround(this.city, this.posting.stand, CRUISE_KM, this.turn++);
  }
}

export const TRIP_STATUSES = [
  'requested',
  'accepted',
  'arriving',
  'in_progress',
  'completed',
  'cancelled',
  'no_driver',
] as const;
export type TripStatus = (typeof TRIP_STATUSES)[number];

/** The stages of a round trip, in order. It stays `in_progress` through all three. */
export const TRIP_LEGS = ['outbound', 'waiting', 'return'] as const;
export type TripLeg = (typeof TRIP_LEGS)[number];

const NEXT_STATUSES: Record<TripStatus, readonly TripStatus[]> = {
  requested: ['accepted', 'cancelled', 'no_driver'],
  accepted: ['arriving', 'cancelled'],
  arriving: ['in_progress', 'cancelled'],
  in_progress: ['completed'],
  completed: [],
  cancelled: [],
  no_driver: [],
};

export function canMove(from: TripStatus, to: TripStatus): boolean {
  return NEXT_STATUSES[from].includes(to);
}

export function isLive(status: TripStatus): boolean {
  return NEXT_STATUSES[status].length > 0;
}

export const LIVE_STATUSES: readonly TripStatus[] = TRIP_STATUSES.filter(isLive);

export function canCancel(status: TripStatus): boolean {
  return canMove(status, 'cancelled');
}

export function canChangeLeg(from: TripLeg, to: TripLeg): boolean {
  return TRIP_LEGS.indexOf(to) === TRIP_LEGS.indexOf(from) + 1;
}

import type { Tags } from '../osm/readExtract';

/** What a way's tags mean to a taxi. */
export interface CarRoad {
  name: string;
  /** 0 for a motorway, up to 7 for a service road. */
  rank: number;
  forward: boolean;
  backward: boolean;
  /** On an empty road. */
  kmh: number;
  isRamp: boolean;
  isRoundabout: boolean;
  /** Whether a passenger can get in or out here. */
  canStop: boolean;
  /** Set on roads that a driver takes only to reach something on them. */
  minor: MinorRoad | null;
}

export type MinorRoad = 'destination' | 'track' | 'living_street' | 'service';

const CLASSES = new Map([
  ['motorway', { rank: 0, townKmh: 89, countryKmh: 105 }],
  ['trunk', { rank: 1, townKmh: 73, countryKmh: 90 }],
  ['primary', { rank: 2, townKmh: 57, countryKmh: 75 }],
  ['secondary', { rank: 3, townKmh: 49, countryKmh: 60 }],
  ['tertiary', { rank: 4, townKmh: 40, countryKmh: 50 }],
  ['unclassified', { rank: 5, townKmh: 35, countryKmh: 40 }],
  ['residential', { rank: 6, townKmh: 30, countryKmh: 35 }],
  ['road', { rank: 7, townKmh: 20, countryKmh: 25 }],
  ['service', { rank: 7, townKmh: 20, countryKmh: 25 }],
  ['living_street', { rank: 7, townKmh: 20, countryKmh: 20 }],
  ['track', { rank: 7, townKmh: 5, countryKmh: 5 }],
]);

const CLOSED = /^(no|private|agricultural|forestry|emergency|military|official|permit|bus|psv)$/;
const DESTINATION_ONLY = /^(destination|customers|delivery|residents)$/;
const ROUGH = /^(unpaved|dirt|earth|ground|gravel|compacted|sand|grass|mud|clay|rock)$/;
const BLOCKING = /^(bollard|block|jersey_barrier|cycle_barrier|stile|kissing_gate|turnstile|wall|fence|bus_trap)$/;
const GATE = /gate$|^chain$/;
const KMH_PER_MPH = 1.609;

export const GATE_SECONDS = 30;

/** The most specific tag decides. */
function accessOf(tags: Tags): string | undefined {
  return tags.taxi ?? tags.motorcar ?? tags.motor_vehicle ?? tags.vehicle ?? tags.access;
}

function classOf(tags: Tags): ReturnType<typeof CLASSES.get> {
  return CLASSES.get(tags.highway?.replace(/_link$/, '') ?? '');
}

export function isOpenToCars(tags: Tags): boolean {
  if (!classOf(tags) || tags.area === 'yes' || tags.service === 'emergency_access') return false;
  return !CLOSED.test(accessOf(tags) ?? '') && tags.oneway !== 'reversible' && tags.smoothness !== 'impassable';
}

export function isRoundabout(tags: Tags): boolean {
  return tags.junction === 'roundabout' || tags.junction === 'circular';
}

/** 1 where traffic runs only along the way, -1 only against it, and 0 both ways. */
export function onewayOf(tags: Tags): -1 | 0 | 1 {
  const oneway = tags['oneway:motorcar'] ?? tags['oneway:motor_vehicle'] ?? tags.oneway;
  if (oneway === '-1' || oneway === 'reverse') return -1;
  if (oneway === undefined) return isRoundabout(tags) || tags.highway === 'motorway' ? 1 : 0;
  return /^(yes|true|1)$/.test(oneway) ? 1 : 0;
}

/** For a way that `isOpenToCars`. */
export function carRoadOf(tags: Tags, isInTown: boolean): CarRoad {
  const { rank } = classOf(tags)!;
  const isRamp = tags.highway!.endsWith('_link');
  const isTunnel = tags.tunnel !== undefined && tags.tunnel !== 'no' && tags.tunnel !== 'building_passage';
  const isFlyover = tags.bridge !== undefined && tags.bridge !== 'no' && rank <= 2;
  const isFast = rank === 0 || tags.motorroad === 'yes' || (isRamp && rank === 1);
  return {
    name: tags.name ?? tags.ref ?? '',
    rank,
    forward: onewayOf(tags) >= 0,
    backward: onewayOf(tags) <= 0,
    kmh: speedOf(tags, isInTown),
    isRamp,
    isRoundabout: isRoundabout(tags),
    canStop: !isFast && !isTunnel && !isFlyover && tags.service !== 'drive-through',
    minor: minorKindOf(tags),
  };
}

function isParking(tags: Tags): boolean {
  return /^(driveway|parking_aisle|drive-through)$/.test(tags.service ?? '');
}

function minorKindOf(tags: Tags): MinorRoad | null {
  if (DESTINATION_ONLY.test(accessOf(tags) ?? '') || isParking(tags)) return 'destination';
  const { highway } = tags;
  return highway === 'track' || highway === 'living_street' || highway === 'service' ? highway : null;
}

function speedOf(tags: Tags, isInTown: boolean): number {
  const isRough = ROUGH.test(tags.surface ?? '');
  const limit = parseFloat(tags.maxspeed ?? '') * (tags.maxspeed?.includes('mph') ? KMH_PER_MPH : 1);
  if (limit >= 5 && limit <= 150) return isRough && limit > 15 ? limit - (limit >= 50 ? 10 : 5) : limit;
  if (isParking(tags)) return 12;
  const { townKmh, countryKmh } = classOf(tags)!;
  if (tags.highway!.endsWith('_link')) return countryKmh * 0.85;
  return (isInTown ? townKmh : countryKmh) * (isRoundabout(tags) ? 0.5 : 1) * (isRough ? 0.5 : 1);
}

/** What stands in the road at a node. */
export function barrierOf(tags: Tags | undefined): 'closed' | 'gate' | null {
  if (!tags?.barrier) return null;
  const access = accessOf(tags);
  if (access === undefined ? BLOCKING.test(tags.barrier) : CLOSED.test(access)) return 'closed';
  return GATE.test(tags.barrier) && access !== 'yes' ? 'gate' : null;
}

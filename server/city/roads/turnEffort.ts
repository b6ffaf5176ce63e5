import { GATE_SECONDS, type MinorRoad } from './carRules';
import type { Link } from './links';

export interface Junction {
  from: Link;
  to: Link;
  /** Degrees: positive towards the kerb, negative across oncoming traffic. */
  angle: number;
  /** The other roads whose traffic enters the junction. */
  crossing: Link[];
  /** Back along the same road. */
  isAboutTurn: boolean;
  isDeadEnd: boolean;
  hasGate: boolean;
}

/** Reluctance is in seconds: how long a detour a driver would make to avoid the thing. It is never shown as time. */
const RELUCTANCE_TO_ENTER: Record<MinorRoad, number> = {
  destination: 600,
  track: 300,
  living_street: 400,
  service: 75,
};
const RELUCTANCE = { gate: 300, aboutTurn: 600, hairpin: 40, changeOfStreet: 5 };
const ABOUT_TURN_SECONDS = 20;
const QUIET_RANK = 5;

export function driveSeconds({ metres, kmh }: Link): number {
  return (metres * 3.6) / kmh;
}

/** Drivers lean towards roads outside the densest streets. */
export function driveCost(link: Link): number {
  return driveSeconds(link) * (0.85 + 0.375 * link.density) * (link.minor === 'track' ? 4 : 1);
}

export function turnEffort(junction: Junction): { seconds: number; reluctance: number } {
  const { from, to, angle, isAboutTurn, isDeadEnd, hasGate } = junction;
  if (isAboutTurn) return { seconds: ABOUT_TURN_SECONDS, reluctance: isDeadEnd ? 0 : RELUCTANCE.aboutTurn };

  const reluctance =
    (hasGate ? RELUCTANCE.gate : 0) +
    (to.minor && to.minor !== from.minor ? RELUCTANCE_TO_ENTER[to.minor] : 0) +
    (Math.abs(angle) > 160 ? RELUCTANCE.hairpin : 0) +
    (from.name !== to.name && !to.isRamp ? RELUCTANCE.changeOfStreet : 0);
  const congestion = 1 + 2.5 * Math.max(0, (from.density - 0.27) / 0.73) ** 1.8;
  const seconds = steeringSeconds(junction) * giveWayFactor(junction) * congestion + (hasGate ? GATE_SECONDS : 0);
  return { seconds, reluctance };
}

function steeringSeconds({ from, to, angle, crossing }: Junction): number {
  const ramp = from.isRamp === to.isRamp ? 0 : 1.5;
  const size = Math.abs(angle);
  if (size <= 45 && crossing.length >= 2) return ramp + 2;
  if (size <= 10) return ramp + 0.5;
  if (size <= 45) return ramp + 0.75;
  if (size <= 135) return ramp + (angle > 0 ? 1 : 2.5);
  if (size <= 160) return ramp + (angle > 0 ? 1.5 : 3.5);
  return ramp + 9.5;
}

/** 0 where the road has clear priority, up to 7 where it meets a far bigger one. */
function giveWayFactor({ from, to, crossing }: Junction): number {
  if (from.isRoundabout && to.isRoundabout) return 0;
  if (crossing.length === 0 && from.name === to.name) return 0;
  const busiest = Math.min(QUIET_RANK, ...crossing.map((link) => link.rank + (link.isRoundabout ? 2 : 0)));
  return Math.min(7, Math.max(0, Math.min(from.rank, QUIET_RANK) - busiest + 3));
}

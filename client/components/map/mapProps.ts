import type { Subject } from '@/lib/camera';
import type { NearbyTaxi } from '@shared/contract/fleet';
import type { LatLng, Pose } from '@shared/geo';

/** The map moves whenever this changes by value. Null leaves it where the passenger put it. */
export type Camera = Subject | null;

export interface TrackedTaxi {
  taxiTypeId: string;
  pose: Pose;
  /** The road it is driving. It glides along this, and the part still ahead of it is drawn. */
  route: string | null;
}

export interface TaxiMapProps {
  camera: Camera;
  /** How much of the map panels and controls cover. The camera and the map's credit keep clear of it. */
  covered?: { top: number; bottom: number };
  me?: LatLng | null;
  pickup?: LatLng | null;
  drop?: LatLng | null;
  /** An encoded polyline, drawn whole. */
  route?: string | null;
  /** A dotted line from where the passenger stands to where the taxi can stop. */
  walk?: readonly [LatLng, LatLng] | null;
  taxis?: readonly NearbyTaxi[];
  tracked?: TrackedTaxi | null;
  /** A picture that takes no gestures. */
  still?: boolean;
  onTaxiPress?: (taxi: NearbyTaxi) => void;
  /** The passenger began to move the map. */
  onPan?: () => void;
  /** The map came to rest with this point at the centre of its uncovered part. */
  onSettle?: (centre: LatLng) => void;
}

/** What the browser's and the phone's maps each provide. All that moves on them is shared. */
import type { ReactNode, Ref } from 'react';

import type { CameraMove } from '@/lib/camera';
import type { TaxiLook } from '@/lib/taxiLook';
import type { LatLng, Pose } from '@shared/geo';

export interface SurfaceProps {
  /** Each new object moves the camera. */
  move: CameraMove;
  moveMs: number;
  covered: { top: number; bottom: number };
  still: boolean;
  onPan: () => void;
  onSettle: (centre: LatLng) => void;
  /** Markers and lines. */
  children: ReactNode;
}

export type Pin = 'me' | 'pickup' | 'drop';

/** Moves a marker without rendering the map around it. */
export interface MarkerHandle {
  place(pose: Pose): void;
  fade(opacity: number): void;
}

export interface PinMarkerProps {
  pin: Pin;
  at: LatLng;
  label: string;
}

/** Unseen until it is placed and faded in. */
export interface TaxiMarkerProps {
  ref: Ref<MarkerHandle>;
  look: TaxiLook;
  start: Pose;
  label: string;
  onPress?: () => void;
}

export interface LineProps {
  kind: 'route' | 'ahead' | 'walk';
  points: readonly LatLng[];
}

/** How far down its picture each pin's point is. */
export const PIN_ANCHORS: Record<Pin, number> = { me: 0.5, pickup: 0.9, drop: 0.9 };

import { type ReactElement, useEffect, useEffectEvent, useRef, useState } from 'react';

import { animate } from '@/lib/frames';
import { glideBetween, justBehind, type Spot } from '@/lib/glide';
import { useTaxiLook } from '@/hooks/useCatalogue';
import type { Pose } from '@shared/geo';
import type { RouteLine } from '@shared/routeLine';

import { TaxiMarker } from './surface';
import type { MarkerHandle } from './surfaceProps';

const FADE_MS = 500;

interface GlidingTaxiProps {
  taxiTypeId: string;
  pose: Pose;
  label: string;
  /** How long it takes to reach each new pose. With 0 it neither glides nor fades. */
  glideMs: number;
  route?: RouteLine | null;
  rollsIn?: boolean;
  isLeaving?: boolean;
  onLeft?: () => void;
  onPress?: () => void;
  onFrame?: (spot: Spot, end: Spot, progress: number) => void;
}

/** A taxi that glides to each new pose and fades in and out, by moving its marker directly. */
export function GlidingTaxi(props: GlidingTaxiProps): ReactElement {
  const { taxiTypeId, pose, label, glideMs, route = null, rollsIn, isLeaving, onLeft, onPress, onFrame } = props;
  const { lat, lng, heading } = pose;
  const [start] = useState(() => (rollsIn ? justBehind(pose) : pose));
  const marker = useRef<MarkerHandle>(null);
  const drawn = useRef<{ spot: Spot; opacity: number }>({ spot: start, opacity: 0 });
  const tellFrame = useEffectEvent((spot: Spot, end: Spot, progress: number) => onFrame?.(spot, end, progress));
  const tellLeft = useEffectEvent(() => onLeft?.());

  useEffect(() => {
    const glide = glideBetween(drawn.current.spot, { lat, lng, heading }, route);
    const end = glide(1);
    return animate(glideMs, (progress) => {
      drawn.current.spot = glide(progress);
      marker.current?.place(drawn.current.spot);
      tellFrame(drawn.current.spot, end, progress);
    });
  }, [lat, lng, heading, route, glideMs]);

  const fadeMs = Math.min(glideMs, FADE_MS);
  useEffect(() => {
    const [from, to] = [drawn.current.opacity, isLeaving ? 0 : 1];
    return animate(from === to ? 0 : fadeMs, (progress) => {
      drawn.current.opacity = from + (to - from) * progress;
      marker.current?.fade(drawn.current.opacity);
      if (isLeaving && progress === 1) tellLeft();
    });
  }, [isLeaving, fadeMs]);

  return <TaxiMarker ref={marker} look={useTaxiLook(taxiTypeId)} start={start} label={label} onPress={onPress} />;
}

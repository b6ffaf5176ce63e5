import { type ReactElement, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { roadAhead, type Spot } from '@/lib/glide';
import { distanceKm, type LatLng } from '@shared/geo';
import { RouteLine } from '@shared/routeLine';

import { GlidingTaxi } from './GlidingTaxi';
import type { TrackedTaxi } from './mapProps';
import { Line } from './surface';

/** Trimming the line redraws the whole map, so it is done only as often as the taxi can hide the line's end. */
const TRIM = { everyKm: 0.012, mostPerGlide: 20 };

/** The tracked taxi, and the road still ahead of it. */
export function TaxiOnRoute({ taxi, glideMs }: { taxi: TrackedTaxi; glideMs: number }): ReactElement {
  const { t } = useTranslation();
  const route = useMemo(() => (taxi.route ? new RouteLine(taxi.route) : null), [taxi.route]);
  const [ahead, setAhead] = useState<readonly LatLng[]>([]);
  const trimmed = useRef<{ route: RouteLine; spot: Spot; step: number }>(null);

  const trim = (spot: Spot, end: Spot, progress: number): void => {
    const last = trimmed.current;
    const step = Math.floor(progress * TRIM.mostPerGlide);
    const isFresh = last?.route === route && (last.step === step || distanceKm(last.spot, spot) < TRIM.everyKm);
    if (!route || isFresh) return;
    trimmed.current = { route, spot, step: progress === 1 ? -1 : step };
    setAhead(roadAhead(spot, end, route));
  };

  return (
    <>
      {route && <Line kind="ahead" points={ahead} />}
      <GlidingTaxi {...taxi} route={route} label={t('home.map.yourTaxi')} glideMs={glideMs} onFrame={trim} />
    </>
  );
}

import type { ReactElement } from 'react';
import { Polyline } from 'react-native-maps';

import { MAP_PALETTES } from '@/constants/mapPalette';
import { useScheme } from '@/hooks/usePalette';

import type { LineProps } from '../surfaceProps';
import { toCoordinate } from './coordinates';

const DOTS = [2, 10];

export function Line({ kind, points }: LineProps): ReactElement | null {
  const colors = MAP_PALETTES[useScheme()];
  if (points.length < 2) return null;
  const coordinates = points.map(toCoordinate);
  return kind === 'walk' ? (
    <Polyline coordinates={coordinates} strokeColor={colors.walk} strokeWidth={4} lineDashPattern={DOTS} />
  ) : (
    <Polyline coordinates={coordinates} strokeColor={colors.route} strokeWidth={5} />
  );
}

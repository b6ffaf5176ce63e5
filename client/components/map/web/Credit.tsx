import type { ReactElement } from 'react';

import { MAP_PALETTES } from '@/constants/mapPalette';
import { FONT, RADIUS, SPACE } from '@/constants/theme';
import { useConfig } from '@/hooks/useCatalogue';
import { useScheme } from '@/hooks/usePalette';

/** The credit that the street data's licence asks for, just above whatever covers the map's foot. */
export function Credit({ bottom }: { bottom: number }): ReactElement | null {
  const colors = MAP_PALETTES[useScheme()];
  if (!useConfig()?.city.tiles) return null;
  return (
    <a
      href="https://www.openstreetmap.org/copyright"
      target="_blank"
      rel="noreferrer"
      style={{
        position: 'absolute',
        left: SPACE.md,
        bottom: bottom + SPACE.xxs,
        padding: `0 ${SPACE.xs}px`,
        borderRadius: RADIUS.round,
        font: `10px/16px ${FONT.regular}`,
        color: colors.streetName,
        background: colors.halo,
        textDecoration: 'none',
      }}
    >
      © OpenStreetMap
    </a>
  );
}

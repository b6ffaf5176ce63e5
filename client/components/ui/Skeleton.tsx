import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, View } from 'react-native';

import { RADIUS, SPACE } from '@/constants/theme';
import { usePalette } from '@/hooks/usePalette';
import { useReducedMotion } from '@/hooks/useReducedMotion';
import { OFF_THREAD } from '@/lib/motion';

/** Pulsing blocks in the shape of what is on its way. */
export function Skeleton({ rows = 3, height = 64 }: { rows?: number; height?: number }): ReactElement {
  const { t } = useTranslation();
  const backgroundColor = usePalette().mutedTint;
  const isStill = useReducedMotion();
  const [opacity] = useState(() => new Animated.Value(1));
  useEffect(() => {
    if (isStill) return undefined;
    const fades = [0.45, 1].map((toValue) => Animated.timing(opacity, { toValue, duration: 700, ...OFF_THREAD }));
    const pulse = Animated.loop(Animated.sequence(fades));
    pulse.start();
    return pulse.stop;
  }, [isStill, opacity]);

  return (
    <Animated.View accessible role="progressbar" aria-label={t('common.loading')} style={{ opacity, gap: SPACE.sm }}>
      {Array.from({ length: rows }, (_, row) => (
        <View key={row} style={{ height, borderRadius: RADIUS.card, backgroundColor }} />
      ))}
    </Animated.View>
  );
}

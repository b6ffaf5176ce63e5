import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { usePalette } from '@/hooks/usePalette';
import { useSecondsUntil } from '@/hooks/useSecondsUntil';
import { formatCountdown } from '@/lib/format';
import { RULES } from '@shared/rules';

import { layout } from '../ui/layout';
import { Txt } from '../ui/Txt';
import { BADGE_SIZE } from './Headline';

const STROKE = 5;
const RING = {
  cx: BADGE_SIZE / 2,
  cy: BADGE_SIZE / 2,
  r: (BADGE_SIZE - STROKE) / 2,
  strokeWidth: STROKE,
  fill: 'none',
};
const RING_LENGTH = 2 * Math.PI * RING.r;

/** The search for a driver, running down. */
export function SearchClock({ requestedAt }: { requestedAt: string }): ReactElement {
  const { t } = useTranslation();
  const colors = usePalette();
  const seconds = Math.min(RULES.searchSec, useSecondsUntil(Date.parse(requestedAt) + RULES.searchSec * 1000));
  const time = formatCountdown(seconds);

  return (
    <View accessible role="timer" aria-label={t('trip.searchLeft', { time })} style={[layout.centred, styles.clock]}>
      <View style={[StyleSheet.absoluteFill, styles.fromTop]}>
        <Svg width={BADGE_SIZE} height={BADGE_SIZE}>
          <Circle {...RING} stroke={colors.accentTint} />
          <Circle
            {...RING}
            stroke={colors.accent}
            strokeLinecap="round"
            strokeDasharray={[(RING_LENGTH * seconds) / RULES.searchSec, RING_LENGTH]}
          />
        </Svg>
      </View>
      <Txt variant="strong" maxFontSizeMultiplier={1.3}>
        {time}
      </Txt>
    </View>
  );
}

const styles = StyleSheet.create({
  clock: { width: BADGE_SIZE, height: BADGE_SIZE },
  fromTop: { transform: [{ rotate: '-90deg' }] },
});

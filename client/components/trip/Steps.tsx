import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACE } from '@/constants/theme';
import { usePalette } from '@/hooks/usePalette';
import { type Stage, stepsAround } from '@/lib/liveRide';

import { Txt } from '../ui/Txt';

export function Steps({ stage }: { stage: Stage }): ReactElement {
  const { t } = useTranslation();
  const colors = usePalette();
  const steps = stepsAround(stage);
  const reached = steps.indexOf(stage) + 1;

  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('trip.progress')}
      aria-valuemin={0}
      aria-valuemax={steps.length}
      aria-valuenow={reached}
      aria-valuetext={t(`trip.step.${stage}`)}
      style={styles.steps}
    >
      {steps.map((step, index) => (
        <View key={step} style={styles.step}>
          <View style={[styles.bar, { backgroundColor: index < reached ? colors.accent : colors.border }]} />
          <Txt
            variant={step === stage ? 'smallStrong' : 'small'}
            ink={step === stage ? 'accent' : 'muted'}
            numberOfLines={1}
          >
            {t(`trip.step.${step}`)}
          </Txt>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  steps: { flexDirection: 'row', gap: SPACE.xxs },
  step: { flex: 1, gap: SPACE.xxs },
  bar: { height: 4, borderRadius: RADIUS.round },
});

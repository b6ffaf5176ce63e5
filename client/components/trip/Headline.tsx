import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACE } from '@/constants/theme';
import { useFormat } from '@/hooks/useFormat';
import type { LiveRide } from '@/lib/liveRide';

import { BrandFill } from '../ui/BrandFill';
import { IconCircle } from '../ui/Icon';
import { layout } from '../ui/layout';
import { Txt } from '../ui/Txt';

export const BADGE_SIZE = 60;

/** The panel's first line: what is happening, and beside it when. */
export function Headline({ title, hint, badge }: { title: string; hint: string; badge?: ReactNode }): ReactElement {
  return (
    <View style={layout.row}>
      <View style={layout.fill}>
        <Txt variant="title" role="heading" aria-live="polite">
          {title}
        </Txt>
        <Txt ink="muted">{hint}</Txt>
      </View>
      {badge}
    </View>
  );
}

/** The minutes to go, or what stands in their place when the taxi is not driving anywhere. */
export function EtaBadge({ ride: { stage, etaMin } }: { ride: LiveRide }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  if (stage === 'arriving') return <IconCircle name="check" tone="success" size={BADGE_SIZE} />;
  if (etaMin === null) return <IconCircle name={stage === 'requested' ? 'search' : 'clock'} size={BADGE_SIZE} />;
  return (
    <BrandFill
      accessible
      role="img"
      aria-label={t('trip.eta', { minutes: format.minutes(etaMin) })}
      style={[layout.centred, styles.eta]}
    >
      <Txt variant="headline" ink="onBrand">
        {etaMin}
      </Txt>
      <Txt variant="smallStrong" ink="onBrand" style={styles.unit}>
        {t('trip.min')}
      </Txt>
    </BrandFill>
  );
}

const styles = StyleSheet.create({
  eta: { minWidth: BADGE_SIZE, minHeight: BADGE_SIZE, paddingHorizontal: SPACE.xs, borderRadius: RADIUS.card },
  unit: { marginTop: -SPACE.xs },
});

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SHADOW, SIZE, SPACE } from '@/constants/theme';
import { useFormat } from '@/hooks/useFormat';
import { useServerClock } from '@/hooks/useServerClock';
import { useIsOnline } from '@/hooks/useStore';
import { staleFor } from '@/lib/liveRide';
import type { Position } from '@shared/contract/fleet';

import type { IconName } from '../ui/Icon';
import { layout } from '../ui/layout';
import { Pill } from '../ui/Pill';

function Tag(pill: { icon: IconName; label: string }): ReactElement {
  return (
    <View style={styles.tag}>
      <Pill tone="warning" {...pill} />
    </View>
  );
}

/** Says when the map shows the past: this device has lost the server, or the server has lost the taxi. */
export function SignalTags({ position }: { position: Position | null }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const isOnline = useIsOnline();
  const age = useServerClock((nowMs) => {
    const seconds = staleFor(position, nowMs);
    if (seconds === null) return null;
    return seconds < 60 ? t('trip.seconds', { value: seconds }) : format.minutes(Math.floor(seconds / 60));
  });

  return (
    <View style={[layout.fill, layout.centred, styles.tags]}>
      {!isOnline && <Tag icon="wifi-off" label={t('trip.reconnecting')} />}
      {age !== null && <Tag icon="clock" label={t('trip.stale', { age })} />}
    </View>
  );
}

const styles = StyleSheet.create({
  tags: { minHeight: SIZE.target, gap: SPACE.xxs, pointerEvents: 'none' },
  tag: { maxWidth: '100%', borderRadius: RADIUS.card, ...SHADOW.soft },
});

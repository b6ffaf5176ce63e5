import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Pill } from '@/components/ui/Pill';
import { SIZE, SPACE } from '@/constants/theme';
import { useIsOnline } from '@/hooks/useStore';

/** Says why the map is bare. While offline it leaves that to the screen's own banner. */
export function StreetsNotice({ bottom }: { bottom: number }): ReactElement | null {
  const { t } = useTranslation();
  if (!useIsOnline()) return null;
  return (
    <View role="status" style={[styles.notice, { bottom: bottom + SPACE.xxxl }]}>
      <Pill icon="map" tone="warning" label={t('home.map.noStreets')} />
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    position: 'absolute',
    left: SPACE.md,
    right: SIZE.target + SPACE.xl,
    alignItems: 'flex-start',
    pointerEvents: 'none',
  },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BRAND, RADIUS } from '@/constants/theme';
import { usePalette } from '@/hooks/usePalette';

import type { IconName } from './Icon';
import { Row } from './Row';

interface ToggleRowProps {
  title: string;
  hint?: string;
  icon?: IconName;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the switch, which makes a far larger target than the platform's own. */
export function ToggleRow({ value, onChange, ...row }: ToggleRowProps): ReactElement {
  const colors = usePalette();
  const track = (
    <View style={[styles.track, value ? styles.on : { backgroundColor: colors.outline }]}>
      <View style={[styles.thumb, { backgroundColor: colors.onBrand }]} />
    </View>
  );
  return <Row {...row} role="switch" aria-checked={value} onPress={() => onChange(!value)} trailing={track} />;
}

const styles = StyleSheet.create({
  track: { width: 48, padding: 3, borderRadius: RADIUS.round },
  on: { backgroundColor: BRAND.rose, alignItems: 'flex-end' },
  thumb: { width: 22, height: 22, borderRadius: RADIUS.round },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACE } from '@/constants/theme';
import { usePalette } from '@/hooks/usePalette';

import { Txt } from './Txt';

/** A strip of two or three figures side by side. */
export function Figures({ figures }: { figures: readonly { label: string; value: string }[] }): ReactElement {
  const { border: borderColor, surface: backgroundColor } = usePalette();
  return (
    <View style={[styles.strip, { borderColor, backgroundColor }]}>
      {figures.map(({ label, value }, index) => (
        <View key={label} accessible style={[styles.cell, { borderColor, borderLeftWidth: index === 0 ? 0 : 1 }]}>
          <Txt variant="strong" centred>
            {value}
          </Txt>
          <Txt variant="small" ink="muted" centred>
            {label}
          </Txt>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', paddingVertical: SPACE.sm, borderWidth: 1, borderRadius: RADIUS.card },
  cell: { flex: 1, paddingHorizontal: SPACE.xxs },
});

import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { RADIUS, SHADOW, SPACE } from '@/constants/theme';
import { usePalette } from '@/hooks/usePalette';

import { BrandFill } from './BrandFill';

export function Handle(): ReactElement {
  return <BrandFill direction="horizontal" style={styles.handle} />;
}

/** The panel at the foot of a map. Unlike a `Sheet`, it leaves the map usable. */
export function Panel({ style, children, ...view }: ViewProps): ReactElement {
  return (
    <View style={[panelShape, SHADOW.floating, { backgroundColor: usePalette().surface }, style]} {...view}>
      <Handle />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  shape: { borderTopLeftRadius: RADIUS.sheet, borderTopRightRadius: RADIUS.sheet },
  handle: { alignSelf: 'center', width: 40, height: 4, marginVertical: SPACE.sm, borderRadius: RADIUS.round },
});

export const panelShape = styles.shape;

import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import type { ViewProps } from 'react-native';

import { BRAND } from '@/constants/theme';

const START = { x: 0, y: 0 };
const ENDS = { diagonal: { x: 1, y: 1 }, horizontal: { x: 1, y: 0 } };

/** The rose gradient: diagonal on heroes and cards, horizontal on buttons. */
export function BrandFill({
  direction = 'diagonal',
  style,
  ...view
}: ViewProps & { direction?: keyof typeof ENDS }): ReactElement {
  return (
    <LinearGradient
      colors={BRAND.gradient}
      start={START}
      end={ENDS[direction]}
      style={[{ backgroundColor: BRAND.rose }, style]}
      {...view}
    />
  );
}

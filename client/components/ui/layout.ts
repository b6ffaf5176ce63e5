import { StyleSheet } from 'react-native';

import { SIZE, SPACE } from '@/constants/theme';

export const layout = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1, minWidth: 0 },
  centred: { alignItems: 'center', justifyContent: 'center' },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  wrap: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACE.xs },
  /** Two things at the ends of a line, or on a line each when large text or long names leave no room. */
  spread: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACE.xxs,
  },
  stack: { gap: SPACE.md },
  tightStack: { gap: SPACE.xs },
  /** The phone-width column that the app keeps to in a wide window. */
  column: { width: '100%', maxWidth: SIZE.column, alignSelf: 'center' },
});

import { StyleSheet } from 'react-native';

import { SIZE, SPACE } from '@/constants/theme';

export const layout = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  centred: { alignItems: 'center', justifyContent: 'center' },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  wrap: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACE.xs },
  stack: { gap: SPACE.md },
  tightStack: { gap: SPACE.xs },
  /** The phone-width column that the app keeps to in a wide window. */
  column: { width: '100%', maxWidth: SIZE.column, alignSelf: 'center' },
});

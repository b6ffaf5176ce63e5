import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACE, type Tone } from '@/constants/theme';
import { usePalette } from '@/hooks/usePalette';

import { Icon, type IconName } from './Icon';
import { layout } from './layout';
import { Txt } from './Txt';

export function Pill({ label, tone = 'accent', icon }: { label: string; tone?: Tone; icon?: IconName }): ReactElement {
  return (
    <View style={[styles.pill, { backgroundColor: usePalette()[`${tone}Tint`] }]}>
      {icon && <Icon name={icon} size={13} ink={tone} />}
      <Txt variant="smallStrong" ink={tone} style={layout.shrink}>
        {label}
      </Txt>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xxs,
    maxWidth: '100%',
    paddingHorizontal: SPACE.sm,
    paddingVertical: SPACE.xxs,
    borderRadius: RADIUS.card,
  },
});

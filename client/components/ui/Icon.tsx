import Feather from '@expo/vector-icons/Feather';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RADIUS, type Tone } from '@/constants/theme';
import { usePalette } from '@/hooks/usePalette';

import { layout } from './layout';
import type { Ink } from './Txt';

export type IconName = keyof typeof Feather.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  ink?: Ink;
  /** For a ground that is the same in light and dark. */
  color?: string;
}

/** Decoration only: the control around it carries the label. */
export function Icon({ name, size = 20, ink = 'text', color }: IconProps): ReactElement {
  const colors = usePalette();
  return <Feather name={name} size={size} color={color ?? colors[ink]} aria-hidden />;
}

interface IconCircleProps {
  name: IconName;
  tone?: Tone;
  size?: number;
}

export function IconCircle({ name, tone = 'accent', size = 40 }: IconCircleProps): ReactElement {
  const backgroundColor = usePalette()[`${tone}Tint`];
  return (
    <View style={[layout.centred, { width: size, height: size, borderRadius: RADIUS.round, backgroundColor }]}>
      <Icon name={name} size={Math.round(size * 0.45)} ink={tone} />
    </View>
  );
}

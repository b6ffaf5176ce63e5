import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { type Tone, TYPE } from '@/constants/theme';
import { usePalette } from '@/hooks/usePalette';

export type Ink = Tone | 'text' | 'onBrand' | 'star';

interface TxtProps extends TextProps {
  variant?: keyof typeof TYPE;
  ink?: Ink;
  centred?: boolean;
}

const styles = StyleSheet.create({
  ...TYPE,
  base: { fontVariant: ['tabular-nums'] },
  centred: { textAlign: 'center' },
});

export function Txt({ variant = 'body', ink = 'text', centred, style, ...text }: TxtProps): ReactElement {
  const color = usePalette()[ink];
  return <Text style={[styles.base, styles[variant], { color }, centred && styles.centred, style]} {...text} />;
}

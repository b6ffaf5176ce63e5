import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { BRAND, RADIUS, SHADOW, SIZE } from '@/constants/theme';
import { usePalette } from '@/hooks/usePalette';

import { Icon, type IconName } from './Icon';
import { Tappable, type TappableProps } from './Tappable';

const INKS = { floating: 'text', tinted: 'accent', onBrand: 'onBrand', plain: 'muted' } as const;

interface RoundButtonProps extends Pick<TappableProps, 'onPress' | 'disabled' | 'style'> {
  icon: IconName;
  label: string;
  /** `floating` is for over a map, `onBrand` for over the gradient. */
  variant?: keyof typeof INKS;
}

export function RoundButton({ icon, label, variant = 'floating', style, ...tappable }: RoundButtonProps): ReactElement {
  const colors = usePalette();
  const grounds = {
    floating: { backgroundColor: colors.surface, ...SHADOW.soft },
    tinted: { backgroundColor: colors.accentTint },
    onBrand: { backgroundColor: BRAND.veil },
    plain: null,
  };
  return (
    <Tappable aria-label={label} haptic="select" style={[styles.circle, grounds[variant], style]} {...tappable}>
      <Icon name={icon} ink={INKS[variant]} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  circle: { width: SIZE.target, height: SIZE.target, borderRadius: RADIUS.round, alignItems: 'center' },
});

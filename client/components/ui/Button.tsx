import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { RADIUS, SIZE, SPACE } from '@/constants/theme';
import { usePalette } from '@/hooks/usePalette';

import { BrandFill } from './BrandFill';
import { Icon, type IconName } from './Icon';
import { layout } from './layout';
import { Tappable, type TappableProps } from './Tappable';
import { Txt } from './Txt';

const INKS = { primary: 'onBrand', secondary: 'accent', quiet: 'text', danger: 'danger', plain: 'accent' } as const;

export interface ButtonProps extends Pick<TappableProps, 'onPress' | 'style' | 'testID' | 'aria-label'> {
  label: string;
  variant?: keyof typeof INKS;
  icon?: IconName;
  disabled?: boolean;
  busy?: boolean;
}

export function Button({ label, variant = 'primary', icon, disabled, busy, ...tappable }: ButtonProps): ReactElement {
  const { t } = useTranslation();
  const colors = usePalette();
  const ink = INKS[variant];
  const content = (
    <>
      {busy ? (
        <ActivityIndicator color={colors[ink]} aria-label={t('common.loading')} aria-hidden />
      ) : (
        icon && <Icon name={icon} size={18} ink={ink} />
      )}
      <Txt variant="strong" ink={ink} centred style={layout.shrink}>
        {label}
      </Txt>
    </>
  );
  const grounds = {
    secondary: colors.accentTint,
    quiet: colors.mutedTint,
    danger: colors.dangerTint,
    plain: 'transparent',
  };

  return (
    <Tappable
      haptic={variant === 'primary' ? 'submit' : 'select'}
      disabled={disabled || busy}
      aria-busy={busy}
      {...tappable}
    >
      {variant === 'primary' ? (
        <BrandFill direction="horizontal" style={styles.face}>
          {content}
        </BrandFill>
      ) : (
        <View style={[styles.face, { backgroundColor: grounds[variant] }]}>{content}</View>
      )}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  face: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xs,
    minHeight: SIZE.button,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.card,
  },
});

import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE, type Tone } from '@/constants/theme';

import { Icon, IconCircle, type IconName } from './Icon';
import { layout } from './layout';
import { Tappable, type TappableProps } from './Tappable';
import { Txt } from './Txt';

interface RowProps extends Partial<
  Pick<TappableProps, 'onPress' | 'disabled' | 'role' | 'aria-checked' | 'aria-label'>
> {
  title: string;
  hint?: string;
  icon?: IconName;
  tone?: Tone;
  /** In place of the icon circle. */
  leading?: ReactNode;
  /** In place of the chevron. */
  trailing?: ReactNode;
}

export function Row({ title, hint, icon, tone, leading, trailing, onPress, ...tappable }: RowProps): ReactElement {
  const content = (
    <>
      {leading ?? (icon && <IconCircle name={icon} tone={tone} />)}
      <View style={layout.fill}>
        <Txt variant="strong" ink={tone === 'danger' ? 'danger' : 'text'} numberOfLines={2}>
          {title}
        </Txt>
        {hint ? (
          <Txt variant="small" ink="muted">
            {hint}
          </Txt>
        ) : null}
      </View>
      {trailing === undefined ? onPress && <Icon name="chevron-right" ink="muted" /> : trailing}
    </>
  );
  return onPress ? (
    <Tappable onPress={onPress} haptic="select" style={[layout.row, styles.row]} {...tappable}>
      {content}
    </Tappable>
  ) : (
    <View style={[layout.row, styles.row]}>{content}</View>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: SPACE.sm } });

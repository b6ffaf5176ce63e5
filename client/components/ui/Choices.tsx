import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { RADIUS, SPACE } from '@/constants/theme';
import { usePalette } from '@/hooks/usePalette';

import { Icon, type IconName } from './Icon';
import { layout } from './layout';
import { Tappable } from './Tappable';
import { Txt } from './Txt';

interface ChipProps {
  label: string;
  icon?: IconName;
  role: 'radio' | 'checkbox';
  checked: boolean;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

export function Chip({ label, icon, checked, style, ...tappable }: ChipProps): ReactElement {
  const colors = usePalette();
  const ink = checked ? 'accent' : 'muted';
  const face = checked
    ? { borderColor: colors.accent, backgroundColor: colors.accentTint }
    : { borderColor: colors.border };
  return (
    <Tappable aria-checked={checked} haptic="select" style={[styles.chip, face, style]} {...tappable}>
      {icon && <Icon name={icon} size={16} ink={ink} />}
      <Txt variant="strong" ink={ink} style={layout.shrink}>
        {label}
      </Txt>
    </Tappable>
  );
}

export interface Option<Value> {
  value: Value;
  label: string;
  icon?: IconName;
}

interface ChoicesProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
}

/** One of a few, all in view. */
export function Choices<Value extends string>({ label, options, value, onChange }: ChoicesProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} style={layout.wrap}>
      {options.map((option) => (
        <Chip
          key={option.value}
          label={option.label}
          icon={option.icon}
          role="radio"
          checked={option.value === value}
          onPress={() => onChange(option.value)}
          style={styles.evenShare}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    maxWidth: '100%',
    paddingHorizontal: SPACE.md,
    borderWidth: 1.5,
    borderRadius: RADIUS.card,
  },
  evenShare: { flexGrow: 1 },
});

import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SIZE, SPACE } from '@/constants/theme';
import { usePalette } from '@/hooks/usePalette';

import type { Option } from './Choices';
import { Icon } from './Icon';
import { layout } from './layout';
import { Row } from './Row';
import { Sheet } from './Sheet';
import { Tappable } from './Tappable';
import { Txt } from './Txt';

interface SelectProps<Value> {
  label: string;
  options: readonly (Option<Value> & { hint?: string })[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A dropdown: a field that opens its options in a sheet. */
export function Select<Value extends string>({ label, options, value, onChange }: SelectProps<Value>): ReactElement {
  const colors = usePalette();
  const [isOpen, setIsOpen] = useState(false);
  const chosen = options.find((option) => option.value === value)?.label ?? '';

  return (
    <View style={layout.tightStack}>
      <Txt variant="label" ink="muted">
        {label}
      </Txt>
      <Tappable
        aria-label={`${label}: ${chosen}`}
        aria-expanded={isOpen}
        onPress={() => setIsOpen(true)}
        style={[layout.row, styles.box, { borderColor: colors.outline, backgroundColor: colors.field }]}
      >
        <Txt numberOfLines={1} style={layout.fill}>
          {chosen}
        </Txt>
        <Icon name="chevron-down" ink="muted" />
      </Tappable>
      <Sheet visible={isOpen} title={label} onClose={() => setIsOpen(false)}>
        <View role="radiogroup" aria-label={label}>
          {options.map((option) => (
            <Row
              key={option.value}
              role="radio"
              aria-checked={option.value === value}
              icon={option.icon}
              title={option.label}
              hint={option.hint}
              trailing={option.value === value ? <Icon name="check" ink="accent" /> : null}
              onPress={() => {
                setIsOpen(false);
                onChange(option.value);
              }}
            />
          ))}
        </View>
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  box: { minHeight: SIZE.input, paddingHorizontal: SPACE.md, borderWidth: 1, borderRadius: RADIUS.input },
});

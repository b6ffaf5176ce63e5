import { type ReactElement, type ReactNode, type Ref, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';

import { FONT, RADIUS, SIZE, SPACE } from '@/constants/theme';
import { usePalette } from '@/hooks/usePalette';

import { layout } from './layout';
import { Txt } from './Txt';

interface FieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  hint?: string;
  error?: string;
  /** Controls inside the box, before and after the text. */
  leading?: ReactNode;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function Field({ label, hint, error, leading, trailing, onFocus, onBlur, ...input }: FieldProps): ReactElement {
  const colors = usePalette();
  const [focused, setFocused] = useState(false);
  const restingBorder = input.readOnly ? colors.border : colors.outline;
  const borderColor = error ? colors.danger : focused ? colors.accent : restingBorder;

  return (
    <View style={layout.tightStack}>
      <Txt variant="label" ink="muted">
        {label}
      </Txt>
      <View
        style={[
          styles.box,
          { borderColor, backgroundColor: colors.field },
          focused && { boxShadow: `0 0 0 1px ${borderColor}` },
        ]}
      >
        {leading}
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.muted}
          {...input}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            input.multiline && styles.multiline,
            { color: input.readOnly ? colors.muted : colors.text },
          ]}
        />
        {trailing}
      </View>
      {error || hint ? (
        <Txt variant="small" ink={error ? 'danger' : 'muted'} role={error ? 'alert' : undefined}>
          {error || hint}
        </Txt>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { flexDirection: 'row', alignItems: 'center', borderWidth: 1, borderRadius: RADIUS.input },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: SIZE.input - 2,
    paddingHorizontal: SPACE.md,
    fontFamily: FONT.regular,
    // Safari zooms the page on focusing anything smaller.
    fontSize: 16,
    // The box shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: SIZE.input * 2, paddingVertical: SPACE.md, textAlignVertical: 'top' },
});

export const inputStyle = styles.input;

import { parseDigits } from 'libphonenumber-js/min';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CodeField } from 'react-native-confirmation-code-field';

import { RADIUS, SIZE, SPACE } from '@/constants/theme';
import { usePalette } from '@/hooks/usePalette';
import { RULES } from '@shared/rules';

import { layout } from '../ui/layout';
import { Txt } from '../ui/Txt';

interface CodeCellsProps {
  code: string;
  /** Without it the cells are locked. */
  onChange?: (code: string) => void;
  isWrong?: boolean;
}

export function CodeCells({ code, onChange, isWrong }: CodeCellsProps): ReactElement {
  const { t } = useTranslation();
  const colors = usePalette();
  const isLocked = !onChange;
  const resting = isLocked
    ? { borderColor: colors.border, backgroundColor: colors.mutedTint }
    : { borderColor: isWrong ? colors.danger : colors.outline, backgroundColor: colors.field };
  const focused = { borderWidth: 2, borderColor: colors.accent, backgroundColor: colors.accentTint };

  return (
    <CodeField
      aria-label={t('account.code.label')}
      value={code}
      onChangeText={(typed) => onChange?.(parseDigits(typed).slice(0, RULES.codeLength))}
      cellCount={RULES.codeLength}
      // The default would cut a pasted "123 456" short.
      maxLength={undefined}
      readOnly={isLocked}
      autoFocus={!isLocked}
      inputMode="numeric"
      textContentType="oneTimeCode"
      rootStyle={styles.cells}
      textInputStyle={styles.input}
      renderCell={({ index, symbol, isFocused }) => (
        <View key={index} aria-hidden style={[layout.centred, styles.cell, isFocused && !isLocked ? focused : resting]}>
          <Txt variant="headline" maxFontSizeMultiplier={1.5}>
            {symbol}
          </Txt>
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  cells: { gap: SPACE.xs },
  cell: { flex: 1, minHeight: SIZE.input + SPACE.xs, borderWidth: 1, borderRadius: RADIUS.input },
  input: { color: 'transparent' },
});

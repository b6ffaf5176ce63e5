import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import { inputStyle } from '@/components/ui/Field';
import { RoundButton } from '@/components/ui/RoundButton';
import { StopMark } from '@/components/ui/Stops';
import { RADIUS, SPACE } from '@/constants/theme';
import { usePalette } from '@/hooks/usePalette';
import type { End } from '@/store/draft';
import { MAX_LABEL_LENGTH } from '@shared/contract/fields';

interface SearchFieldProps {
  end: End;
  text: string;
  onChange: (text: string) => void;
  onSubmit: () => void;
}

/** The line of an `EndsBox` that is being typed in. */
export function SearchField({ end, text, onChange, onSubmit }: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const colors = usePalette();
  const input = useRef<TextInput>(null);
  const clear = (): void => {
    onChange('');
    input.current?.focus();
  };

  return (
    <View style={[styles.line, { backgroundColor: colors.surface, boxShadow: `0 0 0 2px ${colors.accent}` }]}>
      <StopMark end={end} />
      <TextInput
        ref={input}
        aria-label={t(`common.${end}`)}
        placeholder={t('booking.search.placeholder')}
        placeholderTextColor={colors.muted}
        value={text}
        onChangeText={onChange}
        onSubmitEditing={onSubmit}
        maxLength={MAX_LABEL_LENGTH}
        autoFocus
        autoCorrect={false}
        autoComplete="off"
        enterKeyHint="search"
        style={[inputStyle, styles.input, { color: colors.text }]}
      />
      {text ? <RoundButton icon="x" label={t('booking.search.clear')} variant="plain" onPress={clear} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { zIndex: 1, flexDirection: 'row', alignItems: 'center', paddingLeft: SPACE.md, borderRadius: RADIUS.input },
  input: { paddingHorizontal: SPACE.sm },
});

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PALETTES, RADIUS, SPACE } from '@/constants/theme';

import { Txt } from '../ui/Txt';

/** What to look for in the street. The plate is black on white in any light, as on the car. */
export function Vehicle({ plate, model }: { plate: string; model: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.vehicle}>
      <View accessible role="img" aria-label={t('trip.plate', { plate })} style={styles.plate}>
        <Txt variant="title" centred style={styles.letters}>
          {plate}
        </Txt>
      </View>
      <Txt variant="small" ink="muted" centred numberOfLines={2}>
        {model}
      </Txt>
    </View>
  );
}

const { surface, text } = PALETTES.light;

const styles = StyleSheet.create({
  vehicle: { flexShrink: 1 },
  plate: {
    paddingHorizontal: SPACE.sm,
    paddingVertical: 2,
    borderWidth: 2,
    borderRadius: RADIUS.input,
    borderColor: text,
    backgroundColor: surface,
  },
  letters: { color: text, letterSpacing: 0.5 },
});

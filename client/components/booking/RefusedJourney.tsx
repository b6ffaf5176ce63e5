import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { layout } from '@/components/ui/layout';
import { SPACE } from '@/constants/theme';
import { type End, ENDS } from '@/store/draft';

/** Why no taxi can make this journey. Moving either end may mend it. */
export function RefusedJourney({ reason, onChange }: { reason: string; onChange: (end: End) => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.refusal}>
      <Banner icon="alert-triangle" title={reason} />
      <View style={layout.wrap}>
        {ENDS.map((end) => (
          <Button
            key={end}
            variant="secondary"
            label={t(`booking.change.${end}`)}
            onPress={() => onChange(end)}
            style={styles.change}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ refusal: { gap: SPACE.sm, paddingTop: SPACE.md }, change: { flexGrow: 1 } });

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { layout } from '@/components/ui/layout';
import { Tappable } from '@/components/ui/Tappable';
import { Txt } from '@/components/ui/Txt';
import { RADIUS, SPACE } from '@/constants/theme';
import { usePalette } from '@/hooks/usePalette';
import { useStartBooking } from '@/hooks/useStartBooking';
import { useAppSelector } from '@/hooks/useStore';
import { splitLabel } from '@/lib/format';
import { selectRecentDestinations } from '@/store/recentPlaces';

/** One line of past destinations. A tap opens the booking sheet, where Request is the second tap. */
export function RecentDestinations(): ReactElement | null {
  const { t } = useTranslation();
  const backgroundColor = usePalette().mutedTint;
  const destinations = useAppSelector(selectRecentDestinations);
  const startBooking = useStartBooking();
  if (destinations.length === 0) return null;

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.line}
      contentContainerStyle={styles.chips}
    >
      {destinations.map((drop) => (
        <Tappable
          key={drop.label}
          aria-label={t('booking.rideTo', { place: drop.label })}
          haptic="select"
          onPress={() => startBooking({ drop })}
          style={[layout.row, styles.chip, { backgroundColor }]}
        >
          <Icon name="clock" size={16} ink="muted" />
          <Txt variant="smallStrong" numberOfLines={1} style={layout.shrink}>
            {splitLabel(drop.label).title}
          </Txt>
        </Tappable>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  line: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: SPACE.xs },
  chip: { gap: SPACE.xs, maxWidth: 220, paddingHorizontal: SPACE.md, borderRadius: RADIUS.card },
});

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RecentDestinations } from '@/components/booking/RecentDestinations';
import { EmptyState } from '@/components/ui/EmptyState';
import { layout } from '@/components/ui/layout';
import { SPACE } from '@/constants/theme';
import { useStartBooking } from '@/hooks/useStartBooking';
import { useTabBarSpace } from '@/hooks/useTabBarSpace';

import type { HomeProps } from './HomeMap';
import { ProfileButton } from './ProfileButton';
import { TaxiTypes } from './TaxiTypes';
import { WhereTo } from './WhereTo';

/** Home where no map can be drawn. The types say how near the taxis are, and a tap books one. */
export function HomeList({ whereabouts: { here }, nearby, banner }: HomeProps): ReactElement {
  const { t } = useTranslation();
  const startBooking = useStartBooking();
  const clearance = { paddingTop: useSafeAreaInsets().top + SPACE.md, paddingBottom: useTabBarSpace() };
  return (
    <ScrollView contentContainerStyle={[styles.content, clearance]}>
      {banner}
      <View style={layout.row}>
        <ProfileButton />
        <View style={layout.fill}>
          <WhereTo />
        </View>
      </View>
      <RecentDestinations />
      <TaxiTypes nearby={nearby} isHere={here !== null} onPress={(taxiTypeId) => startBooking({ taxiTypeId })} />
      <View style={styles.middle}>
        <EmptyState icon="map" tone="muted" title={t('home.noMap.title')} hint={t('home.noMap.hint')} />
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACE.md, paddingHorizontal: SPACE.lg },
  middle: { flexGrow: 1, justifyContent: 'center' },
});

import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RecentDestinations } from '@/components/booking/RecentDestinations';
import { TaxiMap } from '@/components/map/TaxiMap';
import { layout } from '@/components/ui/layout';
import { RoundButton } from '@/components/ui/RoundButton';
import { RADIUS, SHADOW, SPACE } from '@/constants/theme';
import { useHeight } from '@/hooks/useHeight';
import type { NearbyState } from '@/hooks/useNearby';
import { useStartBooking } from '@/hooks/useStartBooking';
import type { Whereabouts } from '@/store/whereabouts';

import { FoldingPanel } from './FoldingPanel';
import { ProfileButton } from './ProfileButton';
import { TaxiTypes } from './TaxiTypes';
import { useHomeCamera } from './useHomeCamera';
import { WhereTo } from './WhereTo';

export interface HomeProps {
  whereabouts: Whereabouts;
  nearby: NearbyState;
  banner: ReactNode;
}

/** Home as a full-bleed map of the taxis nearby, which the panel's types filter. */
export function HomeMap({ whereabouts: { here, centre }, nearby, banner }: HomeProps): ReactElement {
  const { t } = useTranslation();
  const top = useSafeAreaInsets().top + SPACE.sm;
  const startBooking = useStartBooking();
  const [bannerHeight, measureBanner] = useHeight();
  const [panelHeight, setPanelHeight] = useState(0);
  const [chosenId, setChosenId] = useState<string | null>(null);
  const isHere = here !== null;
  const taxis = nearby.found?.drivers.filter(({ taxiTypeId }) => !chosenId || taxiTypeId === chosenId);
  const { camera, release, recentre } = useHomeCamera(centre, taxis, `${isHere} ${chosenId}`);

  // The map comes last, so that a keyboard or screen reader meets the controls before thirty taxis.
  return (
    <View style={layout.fill}>
      <View style={[styles.over, styles.top, { top }]}>
        <View onLayout={measureBanner} style={bannerHeight > 0 && styles.banner}>
          {banner}
        </View>
        <ProfileButton />
      </View>
      <View style={[styles.over, styles.bottom]}>
        <RoundButton icon="crosshair" label={t('home.recentre')} onPress={recentre} style={styles.recentre} />
        <FoldingPanel head={<WhereTo />} onCover={setPanelHeight}>
          <RecentDestinations />
          <TaxiTypes
            nearby={nearby}
            isHere={isHere}
            chosenId={chosenId}
            onPress={(id) => setChosenId(id === chosenId ? null : id)}
          />
        </FoldingPanel>
      </View>
      <TaxiMap
        camera={panelHeight > 0 ? camera : null}
        covered={{ top: top + bannerHeight, bottom: panelHeight }}
        me={here}
        taxis={taxis}
        onTaxiPress={({ taxiTypeId }) => startBooking({ taxiTypeId })}
        onPan={release}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  over: { position: 'absolute', zIndex: 1, left: 0, right: 0, pointerEvents: 'box-none' },
  top: { gap: SPACE.xs, paddingHorizontal: SPACE.md },
  bottom: { bottom: 0 },
  banner: { borderRadius: RADIUS.card, ...SHADOW.soft },
  recentre: { alignSelf: 'flex-end', margin: SPACE.md },
});

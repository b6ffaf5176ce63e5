import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADIUS, SIZE, SPACE } from '@/constants/theme';
import { canDrawMap } from '@/lib/canDrawMap';

import type { TaxiMapProps } from '../map/mapProps';
import { TaxiMap } from '../map/TaxiMap';
import { layout } from '../ui/layout';
import { Panel } from '../ui/Panel';
import { RoundButton } from '../ui/RoundButton';

/** The map runs on behind the panel's round corners. */
const UNDER_PANEL = RADIUS.sheet;

interface RideFrameProps {
  scene: TaxiMapProps;
  /** A row that floats over the top of the map. */
  bar: ReactNode;
  /** Lets the panel take most of the screen, once there is no taxi to watch. */
  tall?: boolean;
  children: ReactNode;
}

/** A map over a scrolling panel. The camera follows the scene until the map is moved by hand. */
export function RideFrame({ scene, bar, tall, children }: RideFrameProps): ReactElement {
  const { t } = useTranslation();
  const hasMap = canDrawMap();
  const insets = useSafeAreaInsets();
  const [isFollowing, setIsFollowing] = useState(true);
  const barTop = insets.top + SPACE.sm;
  const barBottom = barTop + SIZE.target;

  return (
    <View style={layout.fill}>
      <View style={[styles.bar, { top: barTop }]}>{bar}</View>
      <View style={[styles.map, hasMap ? layout.fill : { height: barBottom + SPACE.xl + UNDER_PANEL }]}>
        <TaxiMap
          {...scene}
          camera={isFollowing ? scene.camera : null}
          covered={{ top: barBottom - SPACE.lg, bottom: UNDER_PANEL }}
          onPan={() => setIsFollowing(false)}
        />
        {!isFollowing && (
          <RoundButton
            icon="navigation"
            label={t(scene.tracked ? 'trip.followTaxi' : 'home.recentre')}
            onPress={() => setIsFollowing(true)}
            style={styles.recentre}
          />
        )}
      </View>
      <Panel style={hasMap ? { maxHeight: tall ? '82%' : '56%' } : layout.fill}>
        <ScrollView tabIndex={0} contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SPACE.md }]}>
          {children}
        </ScrollView>
      </Panel>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    zIndex: 1,
    left: SPACE.md,
    right: SPACE.md,
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: SPACE.xs,
    pointerEvents: 'box-none',
  },
  map: { marginBottom: -UNDER_PANEL },
  recentre: { position: 'absolute', right: SPACE.md, bottom: UNDER_PANEL + SPACE.md },
  content: { paddingHorizontal: SPACE.lg, gap: SPACE.md },
});

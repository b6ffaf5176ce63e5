import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BrandFill } from '@/components/ui/BrandFill';
import { Icon, type IconName } from '@/components/ui/Icon';
import { layout } from '@/components/ui/layout';
import { Tappable } from '@/components/ui/Tappable';
import { Txt } from '@/components/ui/Txt';
import { BRAND, FONT, RADIUS, SHADOW, SIZE, SPACE } from '@/constants/theme';
import { usePalette, useScheme } from '@/hooks/usePalette';
import { useStartBooking } from '@/hooks/useStartBooking';
import { useAppSelector } from '@/hooks/useStore';
import { useTabBarLift } from '@/hooks/useTabBarSpace';
import { selectLiveTrip } from '@/store/trips';

import type { TabRoutes } from './routes';

const ICONS: Record<keyof TabRoutes, IconName> = {
  Home: 'map',
  History: 'clock',
  Contact: 'message-circle',
  Settings: 'settings',
};

export function TabBar({ state, navigation }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const colors = usePalette();
  // In the dark a shadow cannot lift the bar off a panel, so a lighter ground does.
  const ground = useScheme() === 'dark' ? colors.mutedTint : colors.surface;
  const liveTripId = useAppSelector((store) => selectLiveTrip(store)?.id);
  const startBooking = useStartBooking();

  const tab = (name: keyof TabRoutes): ReactElement => {
    const isOpen = state.routes[state.index]?.name === name;
    return (
      <Tappable
        aria-current={isOpen && 'page'}
        accessibilityState={{ selected: isOpen }}
        haptic="select"
        onPress={() => navigation.navigate(name)}
        style={styles.tab}
      >
        <View style={[layout.centred, styles.disc, isOpen && styles.openDisc]}>
          <Icon name={ICONS[name]} size={19} ink={isOpen ? 'onBrand' : 'muted'} />
        </View>
        <Txt ink={isOpen ? 'accent' : 'muted'} numberOfLines={1} maxFontSizeMultiplier={1.15} style={styles.caption}>
          {t(`common.tabs.${name}`)}
        </Txt>
      </Tappable>
    );
  };

  return (
    <View
      role="navigation"
      style={[styles.bar, { bottom: useTabBarLift(), backgroundColor: ground, borderColor: colors.border }]}
    >
      <View style={styles.half}>
        {tab('Home')}
        {tab('History')}
      </View>
      <Tappable
        aria-label={t(liveTripId ? 'common.tabs.liveTrip' : 'common.bookRide')}
        haptic="submit"
        onPress={() => (liveTripId ? navigation.navigate('TripLive', { tripId: liveTripId }) : startBooking())}
        style={[styles.centre, { backgroundColor: ground }]}
      >
        <BrandFill style={[layout.centred, styles.centreFace]}>
          <Icon name={liveTripId ? 'navigation' : 'plus'} size={26} ink="onBrand" />
        </BrandFill>
      </Tappable>
      <View style={styles.half}>
        {tab('Contact')}
        {tab('Settings')}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    left: SIZE.tabBarInset,
    right: SIZE.tabBarInset,
    flexDirection: 'row',
    height: SIZE.tabBar,
    paddingHorizontal: SPACE.xxs,
    borderWidth: 1,
    borderRadius: RADIUS.round,
    ...SHADOW.floating,
  },
  half: { flex: 1, flexDirection: 'row' },
  // A long caption borrows room from its neighbour.
  tab: { flexGrow: 1, flexShrink: 1, alignItems: 'center' },
  disc: { width: 36, height: 36, borderRadius: RADIUS.round },
  openDisc: { backgroundColor: BRAND.rose },
  caption: { fontFamily: FONT.bold, fontSize: 11, lineHeight: 15 },
  centre: { alignSelf: 'flex-start', marginTop: -SPACE.lg, padding: SPACE.xxs, borderRadius: RADIUS.round },
  centreFace: { width: 56, height: 56, borderRadius: RADIUS.round },
});

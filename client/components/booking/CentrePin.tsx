import { type ReactElement, useEffect, useState } from 'react';
import { Animated, StyleSheet, View } from 'react-native';

import { PIN_PICTURES } from '@/components/art/pinPictures';
import { PIN_ANCHORS } from '@/components/map/surfaceProps';
import { layout } from '@/components/ui/layout';
import { RADIUS, SPACE } from '@/constants/theme';
import { usePalette } from '@/hooks/usePalette';
import { useReducedMotion } from '@/hooks/useReducedMotion';
import { OFF_THREAD } from '@/lib/motion';
import type { End } from '@/store/draft';

const PIN_SIZE = 56;

interface CentrePinProps {
  end: End;
  isLifted: boolean;
  covered: { top: number; bottom: number };
}

/** A pin whose point is the middle of the map's uncovered part. It lifts while the map slides under it. */
export function CentrePin({ end, isLifted, covered }: CentrePinProps): ReactElement {
  const [translateY] = useState(() => new Animated.Value(0));
  const toValue = !useReducedMotion() && isLifted ? -SPACE.md : 0;
  useEffect(() => {
    const hop = Animated.spring(translateY, { toValue, speed: 30, ...OFF_THREAD });
    hop.start();
    return hop.stop;
  }, [toValue, translateY]);

  const standing = { translateY: (0.5 - PIN_ANCHORS[end]) * PIN_SIZE };
  return (
    <View aria-hidden style={[layout.centred, styles.area, covered]}>
      <View style={[styles.spot, { backgroundColor: usePalette().text }]} />
      <Animated.Image
        source={PIN_PICTURES[end]}
        alt=""
        style={[styles.pin, { transform: [standing, { translateY }] }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  area: { position: 'absolute', left: 0, right: 0, pointerEvents: 'none' },
  spot: { position: 'absolute', width: SPACE.xs, height: SPACE.xs, borderRadius: RADIUS.round },
  pin: { width: PIN_SIZE, height: PIN_SIZE },
});

import { type ReactElement, useEffect, useState } from 'react';
import { Animated, type ViewProps } from 'react-native';

import { SPACE } from '@/constants/theme';
import { useReducedMotion } from '@/hooks/useReducedMotion';
import { OFF_THREAD } from '@/lib/motion';

/** A short fade-and-slide entrance. */
export function Appear({ style, ...view }: ViewProps): ReactElement {
  const isStill = useReducedMotion();
  const [shown] = useState(() => new Animated.Value(isStill ? 1 : 0));
  useEffect(() => {
    const entrance = Animated.timing(shown, { toValue: 1, duration: 220, ...OFF_THREAD });
    entrance.start();
    return entrance.stop;
  }, [shown]);

  const translateY = shown.interpolate({ inputRange: [0, 1], outputRange: [SPACE.sm, 0] });
  return <Animated.View style={[style, { opacity: shown, transform: [{ translateY }] }]} {...view} />;
}

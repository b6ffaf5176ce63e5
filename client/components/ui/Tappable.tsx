import { type ReactElement, useState } from 'react';
import { Animated, Pressable, type PressableProps, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { SIZE } from '@/constants/theme';
import { useReducedMotion } from '@/hooks/useReducedMotion';
import { haptics } from '@/lib/haptics';
import { OFF_THREAD } from '@/lib/motion';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

export interface TappableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress: () => void;
  haptic?: keyof typeof haptics;
  style?: StyleProp<ViewStyle>;
}

/** Anything that can be pressed: big enough for a thumb, and it shows the press. */
export function Tappable({ onPress, haptic, style, ...pressable }: TappableProps): ReactElement {
  const [pressed] = useState(() => new Animated.Value(0));
  const between = (rest: number, down: number): Animated.AnimatedInterpolation<number> =>
    pressed.interpolate({ inputRange: [0, 1], outputRange: [rest, down] });
  const springTo = (toValue: number): void =>
    Animated.spring(pressed, { toValue, speed: 40, bounciness: 0, ...OFF_THREAD }).start();
  const feedback = useReducedMotion() ? { opacity: between(1, 0.7) } : { transform: [{ scale: between(1, 0.97) }] };

  return (
    <AnimatedPressable
      role="button"
      {...pressable}
      onPress={() => {
        if (haptic) haptics[haptic]();
        onPress();
      }}
      onPressIn={() => springTo(1)}
      onPressOut={() => springTo(0)}
      style={[styles.target, style, feedback, pressable.disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: SIZE.target, minHeight: SIZE.target, justifyContent: 'center' },
  disabled: { opacity: 0.5 },
});

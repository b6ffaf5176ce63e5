import { useEffect, useMemo, useState } from 'react';
import { Animated, Easing } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';

import { useReducedMotion } from '@/hooks/useReducedMotion';

const SETTLE_MS = 250;
const DRAG_FROM_POINTS = 8;
/** A flick counts for as far as it would carry in this long. */
const FLICK_SEC = 0.15;

interface Fold {
  isOpen: boolean;
  /** From 0, folded, to 1. It follows a dragging finger without a render. */
  openness: Animated.Value;
  drag: PanGesture;
  toggle: () => void;
}

/** Something `height` points tall that a downward drag folds away. */
export function useFold(height: number): Fold {
  // Each drag ends in a new object, so that one too short to change anything still springs back.
  const [rest, setRest] = useState({ isOpen: true });
  const { isOpen } = rest;
  const [openness] = useState(() => new Animated.Value(1));
  const duration = useReducedMotion() ? 0 : SETTLE_MS;

  useEffect(() => {
    const toValue = Number(rest.isOpen);
    const settle = Animated.timing(openness, {
      toValue,
      duration,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: false,
    });
    openness.stopAnimation((value) => value !== toValue && settle.start());
    return settle.stop;
  }, [rest, openness, duration]);

  const drag = useMemo(() => {
    const opennessAfter = (points: number): number => Number(isOpen) - points / Math.max(1, height);
    return Gesture.Pan()
      .runOnJS(true)
      .activeOffsetY([-DRAG_FROM_POINTS, DRAG_FROM_POINTS])
      .onUpdate(({ translationY }) => openness.setValue(opennessAfter(translationY)))
      .onEnd(({ translationY, velocityY }) =>
        setRest({ isOpen: opennessAfter(translationY + velocityY * FLICK_SEC) > 0.5 }),
      );
  }, [isOpen, height, openness]);

  return { isOpen, openness, drag, toggle: () => setRest({ isOpen: !isOpen }) };
}

import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** A view's height, 0 until measured, and the `onLayout` that measures it. */
export function useHeight(): [number, (event: LayoutChangeEvent) => void] {
  const [height, setHeight] = useState(0);
  const measure = ({ nativeEvent: { layout } }: LayoutChangeEvent): void => {
    // A browser gives a hidden screen no size.
    if (layout.width > 0) setHeight(layout.height);
  };
  return [height, measure];
}

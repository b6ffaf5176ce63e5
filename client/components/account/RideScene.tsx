import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { BRAND, SPACE } from '@/constants/theme';
import { useIsKeyboardOpen } from '@/hooks/useIsKeyboardOpen';
import { usePalette } from '@/hooks/usePalette';

import { TaxiArt } from '../art/TaxiArt';

/** On a shorter screen the form needs the room. */
const MIN_WINDOW_HEIGHT = 720;

const BLOCK = { width: 62, height: 34, rx: 10 };
const STREET = 18;
const BLOCKS = [0, 1, 2].flatMap((row) =>
  [0, 1, 2, 3, 4, 5].map((column) => ({ x: column * (BLOCK.width + STREET), y: row * (BLOCK.height + STREET) })),
);

/** A taxi on its way through city blocks to a pickup. */
export function RideScene(): ReactElement | null {
  const { onBrand } = usePalette();
  const { height } = useWindowDimensions();
  if (useIsKeyboardOpen() || height < MIN_WINDOW_HEIGHT) return null;
  return (
    <View aria-hidden style={styles.window}>
      <View>
        <Svg width={462} height={138}>
          {BLOCKS.map(({ x, y }) => (
            <Rect key={`${x} ${y}`} x={x} y={y} {...BLOCK} fill={onBrand} opacity={0.12} />
          ))}
          <Path d="M150 95h69q12 0 12-12V55q0-12 12-12h108" fill="none" stroke={onBrand} strokeWidth={5} />
          <Circle cx={351} cy={43} r={24} fill={onBrand} opacity={0.25} />
          <Circle cx={351} cy={43} r={9} fill={BRAND.rose} stroke={onBrand} strokeWidth={7} />
        </Svg>
        <View style={styles.taxi}>
          <TaxiArt taxiTypeId="standard" size={80} />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  window: { alignSelf: 'stretch', alignItems: 'center', marginHorizontal: -SPACE.lg, overflow: 'hidden' },
  taxi: { position: 'absolute', left: 86, top: 55 },
});

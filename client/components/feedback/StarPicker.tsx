import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { SPACE } from '@/constants/theme';
import { usePalette } from '@/hooks/usePalette';

import { layout } from '../ui/layout';
import { Tappable } from '../ui/Tappable';

const STAR = 'M12 2.5l2.9 6 6.6.9-4.8 4.6 1.2 6.5L12 17.4l-5.9 3.1L7.3 14 2.5 9.4l6.6-.9z';

export function StarPicker({ stars, onChange }: { stars: number; onChange: (stars: number) => void }): ReactElement {
  const { t } = useTranslation();
  const colors = usePalette();
  return (
    <View role="radiogroup" aria-label={t('feedback.rating.question')} style={styles.stars}>
      {[1, 2, 3, 4, 5].map((count) => (
        <Tappable
          key={count}
          role="radio"
          aria-checked={count === stars}
          aria-label={t('feedback.rating.stars', { count })}
          haptic="select"
          onPress={() => onChange(count)}
          style={layout.centred}
        >
          <Svg width={42} height={42} viewBox="0 0 24 24" strokeWidth={1.2} strokeLinejoin="round">
            <Path
              d={STAR}
              fill={count <= stars ? colors.star : 'none'}
              stroke={count <= stars ? colors.star : colors.outline}
            />
          </Svg>
        </Tappable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ stars: { flexDirection: 'row', justifyContent: 'center', gap: SPACE.xs } });

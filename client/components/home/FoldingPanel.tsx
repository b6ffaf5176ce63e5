import { type ReactElement, type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';

import { layout } from '@/components/ui/layout';
import { Handle, panelShape } from '@/components/ui/Panel';
import { RoundButton } from '@/components/ui/RoundButton';
import { SHADOW, SPACE } from '@/constants/theme';
import { useHeight } from '@/hooks/useHeight';
import { usePalette } from '@/hooks/usePalette';
import { useTabBarSpace } from '@/hooks/useTabBarSpace';

import { useFold } from './useFold';

/** The folding part scrolls rather than take more of the screen than this. */
const MOST_OF_SCREEN = 0.34;

interface FoldingPanelProps {
  /** Stays in sight when the rest is folded away. */
  head: ReactNode;
  children: ReactNode;
  /** Told how tall the panel is whenever it comes to rest. */
  onCover: (height: number) => void;
}

/** The panel behind the tab bar. A drag or its button folds it, to show more of the map. */
export function FoldingPanel({ head, children, onCover }: FoldingPanelProps): ReactElement {
  const { t } = useTranslation();
  const paddingBottom = useTabBarSpace();
  const [headHeight, measureHead] = useHeight();
  const [contentHeight, measureContent] = useHeight();
  const bodyHeight = Math.min(contentHeight, useWindowDimensions().height * MOST_OF_SCREEN);
  const { isOpen, openness, drag, toggle } = useFold(bodyHeight);
  const height = openness.interpolate({ inputRange: [0, 1], outputRange: [0, bodyHeight], extrapolate: 'clamp' });

  const covers = headHeight && headHeight + (isOpen ? bodyHeight : 0) + paddingBottom;
  useEffect(() => onCover(covers), [covers, onCover]);

  return (
    <GestureHandlerRootView
      style={[panelShape, SHADOW.floating, { paddingBottom, backgroundColor: usePalette().surface }]}
    >
      <GestureDetector gesture={drag}>
        <View collapsable={false} onLayout={measureHead}>
          <Handle />
          <View style={styles.head}>
            <View style={layout.fill}>{head}</View>
            <RoundButton
              variant="plain"
              icon={isOpen ? 'chevron-down' : 'chevron-up'}
              label={t(isOpen ? 'home.collapse' : 'home.expand')}
              onPress={toggle}
            />
          </View>
        </View>
      </GestureDetector>
      <Animated.View style={[styles.fold, bodyHeight > 0 && { height }]}>
        <ScrollView>
          {/* A keyboard can still reach what is folded away, so that unfolds it. */}
          <View onLayout={measureContent} onFocus={isOpen ? undefined : toggle} style={styles.content}>
            {children}
          </View>
        </ScrollView>
      </Animated.View>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  head: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xxs, paddingLeft: SPACE.lg, paddingRight: SPACE.sm },
  fold: { overflow: 'hidden' },
  content: { gap: SPACE.sm, paddingTop: SPACE.sm, paddingHorizontal: SPACE.lg },
});

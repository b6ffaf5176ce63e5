import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type LayoutChangeEvent, ScrollView, StyleSheet, View } from 'react-native';
import RBSheet from 'react-native-raw-bottom-sheet';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SHADOW, SPACE } from '@/constants/theme';
import { usePalette } from '@/hooks/usePalette';

import { Appear } from './Appear';
import { layout } from './layout';
import { Handle, panelShape } from './Panel';
import { RoundButton } from './RoundButton';
import { Txt } from './Txt';

/** How much of a map stays in view above the tallest sheet. */
const MAP_KEPT = 120;

interface SheetProps {
  visible: boolean;
  title: string;
  onClose: () => void;
  /** In place of the title and the close button. */
  head?: ReactNode;
  /** Stays in view below the scrolling children. */
  footer?: ReactNode;
  /** Leaves what is behind undimmed, and stays open when that is tapped. */
  overMap?: boolean;
  onLayout?: (event: LayoutChangeEvent) => void;
  children?: ReactNode;
}

/** A modal bottom sheet as tall as its content. Also the app's way to ask for confirmation. */
export function Sheet({
  visible,
  title,
  onClose,
  head,
  footer,
  overMap,
  onLayout,
  children,
}: SheetProps): ReactElement | null {
  const { t } = useTranslation();
  const colors = usePalette();
  const insets = useSafeAreaInsets();
  if (!visible) return null;

  return (
    <RBSheet
      closeOnPressMask={!overMap}
      closeDuration={0}
      onClose={onClose}
      customModalProps={{ visible, onRequestClose: onClose, statusBarTranslucent: true, 'aria-label': title }}
      // A browser focuses the first thing in a dialog that takes focus, and would draw a ring round the mask.
      customAvoidingViewProps={{ tabIndex: -1 }}
      customStyles={{
        wrapper: {
          outlineStyle: 'solid',
          outlineWidth: 0,
          backgroundColor: overMap ? 'transparent' : colors.scrim,
          paddingTop: insets.top + (overMap ? MAP_KEPT : SPACE.xl),
        },
        container: [layout.column, panelShape, styles.container, { backgroundColor: colors.surface }],
      }}
    >
      <Appear onLayout={onLayout} style={[layout.shrink, { paddingBottom: insets.bottom + SPACE.md }]}>
        <Handle />
        {head ?? (
          <View style={[layout.row, styles.head]}>
            <Txt variant="title" role="heading" style={layout.fill}>
              {title}
            </Txt>
            <RoundButton icon="x" label={t('common.close')} variant="plain" onPress={onClose} />
          </View>
        )}
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.section}>
          {children}
        </ScrollView>
        {footer ? <View style={[styles.section, styles.footer]}>{footer}</View> : null}
      </Appear>
    </RBSheet>
  );
}

const styles = StyleSheet.create({
  container: { height: 'auto', flexShrink: 1, ...SHADOW.floating },
  head: { paddingLeft: SPACE.lg, paddingRight: SPACE.xs, marginTop: -SPACE.xs },
  section: { paddingHorizontal: SPACE.lg, gap: SPACE.sm },
  footer: { paddingTop: SPACE.sm },
});

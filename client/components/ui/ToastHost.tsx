import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADIUS, SHADOW, SIZE, SPACE } from '@/constants/theme';
import { useOpenTarget } from '@/hooks/useOpenTarget';
import { usePalette } from '@/hooks/usePalette';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { toastDismissed } from '@/store/toast';

import { Appear } from './Appear';
import { Row } from './Row';

const SHOWN_FOR_MS = 5000;

export function ToastHost(): ReactElement {
  const dispatch = useAppDispatch();
  const toast = useAppSelector((state) => state.toast);
  const openTarget = useOpenTarget();
  const colors = usePalette();
  const top = useSafeAreaInsets().top + SPACE.xs;

  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.title);
    const timer = setTimeout(() => dispatch(toastDismissed()), SHOWN_FOR_MS);
    return () => clearTimeout(timer);
  }, [dispatch, toast]);

  const open = (): void => {
    dispatch(toastDismissed());
    if (toast?.target) openTarget(toast.target);
  };

  return (
    <View role="status" style={[styles.host, { top }]}>
      {toast && (
        <Appear
          key={toast.title}
          style={[styles.toast, { backgroundColor: colors.surface, borderColor: colors.border }]}
        >
          <Row
            icon={toast.target ? 'bell' : 'info'}
            title={toast.title}
            hint={toast.body}
            trailing={null}
            onPress={open}
          />
        </Appear>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // Clear of the back button, which would otherwise be out of reach while a message shows.
  host: { position: 'absolute', left: SPACE.lg + SIZE.target + SPACE.xs, right: SPACE.sm, pointerEvents: 'box-none' },
  toast: { paddingHorizontal: SPACE.sm, borderWidth: 1, borderRadius: RADIUS.card, ...SHADOW.floating },
});

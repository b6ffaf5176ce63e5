import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BRAND, SPACE } from '@/constants/theme';
import { usePalette } from '@/hooks/usePalette';
import { useTabBarSpace } from '@/hooks/useTabBarSpace';

import { Appear } from './Appear';
import { Hero, type HeroProps } from './Hero';
import { layout } from './layout';

/** What surrounds a screen that starts with a hero: room for the keyboard, and a status bar that content never runs under. */
export function PageFrame({ children }: { children: ReactNode }): ReactElement {
  const { top } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" style={[layout.fill, { backgroundColor: usePalette().page }]}>
      {useIsFocused() && <StatusBar style="light" />}
      <View style={{ height: top, backgroundColor: BRAND.rose }} />
      {children}
    </KeyboardAvoidingView>
  );
}

interface PageProps extends HeroProps {
  /** Set on a tab's screen, to keep its end clear of the tab bar. */
  inTabs?: boolean;
  /** Stays in view below the scrolling children. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A scrolling screen: a hero, then its children evenly spaced. */
export function Page({ inTabs, footer, children, ...hero }: PageProps): ReactElement {
  const tabBarSpace = useTabBarSpace();
  const { bottom } = useSafeAreaInsets();
  const borderColor = usePalette().border;
  return (
    <PageFrame>
      <ScrollView keyboardShouldPersistTaps="handled">
        <Hero {...hero} />
        <Appear style={[styles.content, { paddingBottom: inTabs ? tabBarSpace : bottom + SPACE.xl }]}>
          {children}
        </Appear>
      </ScrollView>
      {footer ? <View style={[styles.footer, { borderColor, paddingBottom: bottom + SPACE.sm }]}>{footer}</View> : null}
    </PageFrame>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACE.lg, gap: SPACE.lg },
  footer: { paddingHorizontal: SPACE.lg, paddingTop: SPACE.sm, gap: SPACE.sm, borderTopWidth: 1 },
});

import '@/i18n';

import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';

import { CrashGuard } from '@/components/ui/CrashGuard';
import { layout } from '@/components/ui/layout';
import { useChosenLanguage } from '@/hooks/useChosenLanguage';
import { usePalette } from '@/hooks/usePalette';
import { AppNavigator } from '@/navigation/AppNavigator';
import type { AppStore } from '@/store';
import { watchConnection } from '@/store/watchConnection';

function Shell(): ReactElement {
  const colors = usePalette();
  useChosenLanguage();
  return (
    <View style={[layout.fill, { backgroundColor: colors.backdrop }]}>
      <StatusBar style="auto" />
      <View role="main" style={[layout.fill, layout.column, styles.clipped, { backgroundColor: colors.page }]}>
        <CrashGuard>
          <AppNavigator />
        </CrashGuard>
      </View>
    </View>
  );
}

export function App({ store }: { store: AppStore }): ReactElement {
  useEffect(() => watchConnection(store), [store]);
  return (
    <Provider store={store}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <Shell />
      </SafeAreaProvider>
    </Provider>
  );
}

const styles = StyleSheet.create({ clipped: { overflow: 'hidden' } });

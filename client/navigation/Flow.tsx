import { DarkTheme, DefaultTheme, type LinkingOptions, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ReactElement, type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { ToastHost } from '@/components/ui/ToastHost';
import { usePalette, useScheme } from '@/hooks/usePalette';

import type { Routes } from './routes';

export const Stack = createNativeStackNavigator<Routes>();

interface FlowProps {
  /** The browser's address for each screen. All but the first are under `/app`, clear of the API's paths. */
  paths: NonNullable<LinkingOptions<Routes>['config']>;
  /** Mounted beside the screens, with navigation at hand. */
  beside?: ReactNode;
  children: ReactNode;
}

/** One stage of the app, such as signing in: a stack of screens with a history of its own. */
export function Flow({ paths, beside, children }: FlowProps): ReactElement {
  const { t } = useTranslation();
  const base = useScheme() === 'dark' ? DarkTheme : DefaultTheme;
  const { page } = usePalette();
  const theme = useMemo(() => ({ ...base, colors: { ...base.colors, background: page } }), [base, page]);
  const linking = useMemo(() => ({ enabled: Platform.OS === 'web', prefixes: [], config: paths }), [paths]);

  return (
    <NavigationContainer theme={theme} linking={linking} documentTitle={{ formatter: () => t('common.appName') }}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>{children}</Stack.Navigator>
      {beside}
      <ToastHost />
    </NavigationContainer>
  );
}

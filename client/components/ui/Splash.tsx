import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { usePalette } from '@/hooks/usePalette';

import { NotLoaded } from './EmptyState';
import { layout } from './layout';

/** The whole screen, while something that the app cannot start without is on its way. */
export function Splash({ error, onRetry }: { error?: unknown; onRetry?: () => unknown }): ReactElement {
  const { t } = useTranslation();
  const colors = usePalette();
  return (
    <View style={[layout.fill, layout.centred]}>
      {error && onRetry ? (
        <NotLoaded error={error} onRetry={onRetry} />
      ) : (
        <ActivityIndicator size="large" color={colors.accent} aria-label={t('common.loading')} />
      )}
    </View>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACE, type Tone } from '@/constants/theme';
import { describeFailure, isUnanswered } from '@/lib/failure';

import type { Action } from './Banner';
import { Button } from './Button';
import { IconCircle, type IconName } from './Icon';
import { Skeleton } from './Skeleton';
import { Txt } from './Txt';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  hint: string;
  tone?: Tone;
  action?: Action;
}

export function EmptyState({ icon, title, hint, tone, action }: EmptyStateProps): ReactElement {
  return (
    <View style={styles.empty}>
      <IconCircle name={icon} tone={tone} size={72} />
      <Txt variant="heading" role="heading" aria-level={2} centred>
        {title}
      </Txt>
      <Txt ink="muted" centred>
        {hint}
      </Txt>
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

/** Stands where content will be: a skeleton while it loads, or why it did not and a way to try again. */
export function NotLoaded({ error, onRetry }: { error: unknown; onRetry: () => unknown }): ReactElement {
  const { t } = useTranslation();
  if (!error) return <Skeleton />;
  const action = { label: t('common.retry'), onPress: onRetry };
  return isUnanswered(error) ? (
    <EmptyState
      icon="wifi-off"
      tone="warning"
      title={t('common.offline')}
      hint={t('common.offlineWait')}
      action={action}
    />
  ) : (
    <EmptyState
      icon="alert-circle"
      tone="danger"
      title={t('common.failed')}
      hint={describeFailure(error, t)}
      action={action}
    />
  );
}

const styles = StyleSheet.create({
  empty: { alignItems: 'center', gap: SPACE.sm, paddingVertical: SPACE.xl, paddingHorizontal: SPACE.sm },
  action: { minWidth: 180, maxWidth: '100%', marginTop: SPACE.sm },
});

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACE, type Tone } from '@/constants/theme';
import { usePalette } from '@/hooks/usePalette';
import { useIsOnline } from '@/hooks/useStore';
import { describeFailure, isUnanswered } from '@/lib/failure';

import { Icon, type IconName } from './Icon';
import { layout } from './layout';
import { Tappable } from './Tappable';
import { Txt } from './Txt';

export interface Action {
  label: string;
  onPress: () => void;
}

interface BannerProps {
  icon: IconName;
  title: string;
  hint?: string;
  tone?: Tone;
  action?: Action;
}

export function Banner({ icon, title, hint, tone = 'warning', action }: BannerProps): ReactElement {
  return (
    <View role="alert" style={[layout.row, styles.banner, { backgroundColor: usePalette()[`${tone}Tint`] }]}>
      <Icon name={icon} size={18} ink={tone} />
      <View style={[layout.fill, styles.words]}>
        <Txt variant="smallStrong">{title}</Txt>
        {hint ? <Txt variant="small">{hint}</Txt> : null}
      </View>
      {action && (
        <Tappable onPress={action.onPress} style={styles.action}>
          <Txt variant="smallStrong" ink={tone === 'muted' ? 'text' : tone} centred style={styles.link}>
            {action.label}
          </Txt>
        </Tappable>
      )}
    </View>
  );
}

/** Shows itself only while the API cannot be reached. */
export function OfflineBanner({ hint }: { hint?: string }): ReactElement | null {
  const { t } = useTranslation();
  if (useIsOnline()) return null;
  return <Banner icon="wifi-off" title={t('common.offline')} hint={hint ?? t('common.offlineWait')} />;
}

/** Why a call failed. While offline it leaves the telling to the `OfflineBanner` on the same screen. */
export function FailureBanner({ error, onRetry }: { error: unknown; onRetry?: () => void }): ReactElement | null {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (!error || (isUnanswered(error) && !isOnline)) return null;
  const title = isUnanswered(error) ? t('common.interrupted') : describeFailure(error, t);
  return (
    <Banner
      icon="alert-circle"
      tone="danger"
      title={title}
      action={onRetry && { label: t('common.retry'), onPress: onRetry }}
    />
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: SPACE.md, borderRadius: RADIUS.card },
  words: { paddingVertical: SPACE.sm },
  action: { maxWidth: '35%' },
  link: { textDecorationLine: 'underline' },
});

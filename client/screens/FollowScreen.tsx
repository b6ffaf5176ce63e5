import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { BrandMark } from '@/components/art/BrandMark';
import { FollowedRide } from '@/components/trip/FollowedRide';
import { EmptyState, NotLoaded } from '@/components/ui/EmptyState';
import { Hero } from '@/components/ui/Hero';
import { SPACE } from '@/constants/theme';
import { useFollowedTrip } from '@/hooks/useFollowedTrip';
import { useFormat } from '@/hooks/useFormat';
import { RULES } from '@shared/rules';
import { isLive } from '@shared/tripStatus';

/** Opened from a share link, by anyone, outside the signed-in app. */
export function FollowScreen({ token }: { token: string }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { trip, isExpired, error, refetch } = useFollowedTrip(token);
  if (trip && isLive(trip.status)) return <FollowedRide trip={trip} />;

  const hasArrived = trip?.status === 'completed';
  return (
    <ScrollView>
      <Hero title={t('trip.follow.title')} tile={<BrandMark size={48} />} />
      <View style={styles.content}>
        {trip && (
          <EmptyState
            icon={hasArrived ? 'check' : 'x'}
            tone={hasArrived ? 'success' : 'muted'}
            title={t(`common.status.${trip.status}`)}
            hint={t('trip.follow.endedHint')}
          />
        )}
        {isExpired && (
          <EmptyState
            icon="link"
            tone="muted"
            title={t('trip.follow.expired')}
            hint={t('trip.follow.expiredHint', { minutes: format.minutes(RULES.shareAfterEndSec / 60) })}
          />
        )}
        {!trip && !isExpired && <NotLoaded error={error} onRetry={refetch} />}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { paddingHorizontal: SPACE.lg } });

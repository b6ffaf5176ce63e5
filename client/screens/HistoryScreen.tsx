import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TripCard } from '@/components/history/TripCard';
import { FailureBanner, OfflineBanner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { EmptyState, NotLoaded } from '@/components/ui/EmptyState';
import { ListPage } from '@/components/ui/ListPage';
import { useHistory } from '@/hooks/useHistory';
import { useStartBooking } from '@/hooks/useStartBooking';

export function HistoryScreen(): ReactElement {
  const { t } = useTranslation();
  const { trips, error, isLoadingMore, loadMore, refresh } = useHistory();
  const startBooking = useStartBooking();

  return (
    <ListPage
      title={t('history.title')}
      items={trips ?? []}
      renderItem={(trip) => <TripCard trip={trip} />}
      onEndReached={error ? null : loadMore}
      before={
        trips && (
          <>
            <OfflineBanner hint={t('common.offlineSaved')} />
            <FailureBanner error={error} onRetry={refresh} />
          </>
        )
      }
      after={
        <>
          {!trips && <NotLoaded error={error} onRetry={refresh} />}
          {trips?.length === 0 && (
            <EmptyState
              icon="clock"
              title={t('history.empty')}
              hint={t('history.emptyHint')}
              action={{ label: t('common.bookRide'), onPress: () => startBooking() }}
            />
          )}
          {loadMore && <Button variant="plain" label={t('common.loadMore')} busy={isLoadingMore} onPress={loadMore} />}
        </>
      }
    />
  );
}

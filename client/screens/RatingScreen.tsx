import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RatingForm } from '@/components/feedback/RatingForm';
import { EmptyState, NotLoaded } from '@/components/ui/EmptyState';
import { Page } from '@/components/ui/Page';
import { useCanRate } from '@/hooks/useCanRate';
import { useTrip } from '@/hooks/useTrip';
import type { ScreenProps } from '@/navigation/routes';
import { RULES } from '@shared/rules';

export function RatingScreen({ route, navigation }: ScreenProps<'Rating'>): ReactElement {
  const { t } = useTranslation();
  const { tripId } = route.params;
  const { trip, error, refetch } = useTrip(tripId);
  const canRate = useCanRate(trip);
  const toReceipt = (): void => navigation.popTo('Receipt', { tripId });

  const content = (): ReactElement => {
    if (!trip) return <NotLoaded error={error} onRetry={refetch} />;
    if (trip.rating)
      return (
        <EmptyState
          icon="check"
          tone="success"
          title={t('feedback.rating.done')}
          hint={t('feedback.rating.doneHint')}
        />
      );
    if (canRate) {
      return <RatingForm trip={trip} onRated={toReceipt} />;
    }
    return (
      <EmptyState
        icon="clock"
        title={t('feedback.rating.closed')}
        hint={t('feedback.rating.closedHint', { days: RULES.ratingDays })}
      />
    );
  };

  return (
    <Page title={t('feedback.rating.title')} subtitle={t('feedback.rating.question')} onBack={navigation.goBack}>
      {content()}
    </Page>
  );
}

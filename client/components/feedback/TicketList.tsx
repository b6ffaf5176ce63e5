import { useFocusEffect } from '@react-navigation/native';
import { type ReactElement, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAppSelector } from '@/hooks/useStore';
import { ticketsApi } from '@/store/tickets';

import { FailureBanner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { EmptyState, NotLoaded } from '../ui/EmptyState';
import { layout } from '../ui/layout';
import { Txt } from '../ui/Txt';
import { TicketCard } from './TicketCard';

export function TicketList(): ReactElement {
  const { t } = useTranslation();
  const tickets = useAppSelector((state) => state.tickets);
  const { error, refetch, hasNextPage, isFetchingNextPage, fetchNextPage } = ticketsApi.useTicketsInfiniteQuery();
  useFocusEffect(useCallback(() => void refetch(), [refetch]));

  return (
    <View style={layout.stack}>
      <Txt variant="heading" role="heading" aria-level={2}>
        {t('feedback.contact.yours')}
      </Txt>
      {tickets ? <FailureBanner error={error} onRetry={refetch} /> : <NotLoaded error={error} onRetry={refetch} />}
      {tickets?.length === 0 && (
        <EmptyState icon="message-circle" title={t('feedback.contact.empty')} hint={t('feedback.contact.emptyHint')} />
      )}
      {tickets?.map((ticket) => (
        <TicketCard key={ticket.id} ticket={ticket} />
      ))}
      {hasNextPage && (
        <Button variant="plain" label={t('common.loadMore')} busy={isFetchingNextPage} onPress={fetchNextPage} />
      )}
    </View>
  );
}

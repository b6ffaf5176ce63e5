import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TicketForm } from '@/components/feedback/TicketForm';
import { TicketList } from '@/components/feedback/TicketList';
import { OfflineBanner } from '@/components/ui/Banner';
import { Page } from '@/components/ui/Page';
import type { TabRoutes } from '@/navigation/routes';

export function ContactScreen({ route, navigation }: BottomTabScreenProps<TabRoutes, 'Contact'>): ReactElement {
  const { t } = useTranslation();
  return (
    <Page inTabs title={t('feedback.contact.title')} subtitle={t('feedback.contact.subtitle')}>
      <OfflineBanner hint={t('feedback.contact.offlineHint')} />
      <TicketForm tripId={route.params?.tripId} onTripChange={(tripId) => navigation.setParams({ tripId })} />
      <TicketList />
    </Page>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Receipt } from '@/lib/receipt/receipt';
import type { Trip } from '@shared/contract/trips';

import { Avatar } from '../ui/Avatar';
import { Banner, OfflineBanner } from '../ui/Banner';
import { Card } from '../ui/Card';
import { Figures } from '../ui/Figures';
import { Pill } from '../ui/Pill';
import { Row } from '../ui/Row';
import { Stops } from '../ui/Stops';
import { AmountDueNotice } from './AmountDueNotice';
import { EntryRows } from './EntryRow';
import { FareCard } from './FareCard';
import { ReceiptLinks } from './ReceiptLinks';
import { RoutePicture } from './RoutePicture';
import { TotalCard } from './TotalCard';

export function ReceiptBody({ trip, receipt }: { trip: Trip; receipt: Receipt }): ReactElement {
  const { t } = useTranslation();
  const { driver, rating } = trip;
  const { outcome, stops, figures } = receipt;
  return (
    <>
      <OfflineBanner hint={t('common.offlineSaved')} />
      <TotalCard {...receipt.total} standing={receipt.standing} />
      {outcome && <Banner icon="slash" tone="muted" title={outcome.label} hint={outcome.value} />}
      <AmountDueNotice tripId={trip.id} receipt={receipt} />
      <Card>
        <RoutePicture trip={trip} path={receipt.path} />
        <Stops pickup={trip.pickup} drop={trip.drop} notes={{ pickup: stops.pickup.time, drop: stops.drop.time }} />
        <EntryRows entries={receipt.returned} />
      </Card>
      {figures.length > 0 && <Figures figures={figures} />}
      <FareCard receipt={receipt} />
      {driver && (
        <Card label={t('payment.receipt.driver')} divided>
          <Row
            leading={<Avatar photoUrl={driver.photoUrl} />}
            title={driver.name}
            hint={`${driver.vehicleModel} · ${driver.plate}`}
          />
          {rating && (
            <Row
              title={t('payment.receipt.rated')}
              trailing={<Pill icon="star" tone="warning" label={t('feedback.rating.stars', { count: rating.stars })} />}
            />
          )}
        </Card>
      )}
      <Card label={t('payment.receipt.details')}>
        <EntryRows entries={receipt.details} />
      </Card>
      <ReceiptLinks tripId={trip.id} receipt={receipt} />
    </>
  );
}

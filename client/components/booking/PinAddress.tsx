import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, FailureBanner, OfflineBanner } from '@/components/ui/Banner';
import { Row } from '@/components/ui/Row';
import type { Address } from '@/hooks/useAddress';
import { useIsOnline } from '@/hooks/useStore';
import { refusalIn } from '@/lib/failure';
import { splitLabel } from '@/lib/format';

/** What is under the pin, or why a taxi cannot go there. */
export function PinAddress({ address: { place, walk, error, retry } }: { address: Address }): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const refusal = refusalIn(error);

  if (place) {
    const { title, hint } = splitLabel(place.label);
    const lines = [hint, walk && t('booking.pin.walk', { metres: walk.metres })];
    return <Row icon="map-pin" title={title} hint={lines.filter(Boolean).join('\n')} />;
  }
  if (!isOnline) return <OfflineBanner />;
  if (refusal?.code === 'outside_area') return <Banner icon="slash" title={refusal.message} />;
  if (error) return <FailureBanner error={error} onRetry={retry} />;
  return <Row icon="map-pin" tone="muted" title={t('booking.pin.finding')} />;
}

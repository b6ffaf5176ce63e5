import type { ReactElement } from 'react';

import { Page } from '@/components/ui/Page';
import { Skeleton } from '@/components/ui/Skeleton';

export function BookingScreen(): ReactElement {
  return (
    <Page title="Booking">
      <Skeleton />
    </Page>
  );
}

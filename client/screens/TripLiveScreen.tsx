import type { ReactElement } from 'react';

import { Page } from '@/components/ui/Page';
import { Skeleton } from '@/components/ui/Skeleton';

export function TripLiveScreen(): ReactElement {
  return (
    <Page title="TripLive">
      <Skeleton />
    </Page>
  );
}

import type { ReactElement } from 'react';

import { Page } from '@/components/ui/Page';
import { Skeleton } from '@/components/ui/Skeleton';

export function HistoryScreen(): ReactElement {
  return (
    <Page title="History">
      <Skeleton />
    </Page>
  );
}

import type { ReactElement } from 'react';

import { Page } from '@/components/ui/Page';
import { Skeleton } from '@/components/ui/Skeleton';

export function ReceiptScreen(): ReactElement {
  return (
    <Page title="Receipt">
      <Skeleton />
    </Page>
  );
}

import type { ReactElement } from 'react';

import { Page } from '@/components/ui/Page';
import { Skeleton } from '@/components/ui/Skeleton';

export function PaymentScreen(): ReactElement {
  return (
    <Page title="Payment">
      <Skeleton />
    </Page>
  );
}

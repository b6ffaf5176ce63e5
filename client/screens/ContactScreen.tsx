import type { ReactElement } from 'react';

import { Page } from '@/components/ui/Page';
import { Skeleton } from '@/components/ui/Skeleton';

export function ContactScreen(): ReactElement {
  return (
    <Page title="Contact">
      <Skeleton />
    </Page>
  );
}

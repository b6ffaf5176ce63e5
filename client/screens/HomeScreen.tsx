import type { ReactElement } from 'react';

import { Page } from '@/components/ui/Page';
import { Skeleton } from '@/components/ui/Skeleton';

export function HomeScreen(): ReactElement {
  return (
    <Page title="Home">
      <Skeleton />
    </Page>
  );
}

import type { ReactElement } from 'react';

import { Page } from '@/components/ui/Page';
import { Skeleton } from '@/components/ui/Skeleton';

export function RatingScreen(): ReactElement {
  return (
    <Page title="Rating">
      <Skeleton />
    </Page>
  );
}

import type { ReactElement } from 'react';

import { Page } from '@/components/ui/Page';
import { Skeleton } from '@/components/ui/Skeleton';

export function ProfileScreen(): ReactElement {
  return (
    <Page title="Profile">
      <Skeleton />
    </Page>
  );
}

import type { ReactElement } from 'react';

import { Page } from '@/components/ui/Page';
import { Skeleton } from '@/components/ui/Skeleton';

export function ProfileSetupScreen(): ReactElement {
  return (
    <Page title="ProfileSetup">
      <Skeleton />
    </Page>
  );
}

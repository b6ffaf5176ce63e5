import type { ReactElement } from 'react';

import { Page } from '@/components/ui/Page';
import { Skeleton } from '@/components/ui/Skeleton';

export function SettingsScreen(): ReactElement {
  return (
    <Page title="Settings">
      <Skeleton />
    </Page>
  );
}

import type { ReactElement } from 'react';

import { Page } from '@/components/ui/Page';
import { Skeleton } from '@/components/ui/Skeleton';

export function SignInScreen(): ReactElement {
  return (
    <Page title="SignIn">
      <Skeleton />
    </Page>
  );
}

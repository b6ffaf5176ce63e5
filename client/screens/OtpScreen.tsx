import type { ReactElement } from 'react';

import { Page } from '@/components/ui/Page';
import { Skeleton } from '@/components/ui/Skeleton';

export function OtpScreen(): ReactElement {
  return (
    <Page title="Otp">
      <Skeleton />
    </Page>
  );
}

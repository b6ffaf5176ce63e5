import type { ReactElement } from 'react';

import { Splash } from '@/components/ui/Splash';

export function FollowScreen(_props: { token: string }): ReactElement {
  return <Splash />;
}

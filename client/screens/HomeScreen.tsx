import type { ReactElement } from 'react';

import { HomeBanner } from '@/components/home/HomeBanner';
import { HomeList } from '@/components/home/HomeList';
import { HomeMap } from '@/components/home/HomeMap';
import { canDrawMap } from '@/lib/canDrawMap';
import { useNearby } from '@/hooks/useNearby';
import { useWhereabouts } from '@/hooks/useWhereabouts';

export function HomeScreen(): ReactElement {
  const whereabouts = useWhereabouts();
  const nearby = useNearby(whereabouts.centre);
  const Home = canDrawMap() ? HomeMap : HomeList;
  return <Home whereabouts={whereabouts} nearby={nearby} banner={<HomeBanner status={whereabouts.status} />} />;
}

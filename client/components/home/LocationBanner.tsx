import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { useConfig } from '@/hooks/useCatalogue';
import { useEnableLocation } from '@/hooks/useEnableLocation';
import { useStartBooking } from '@/hooks/useStartBooking';
import type { Whereabouts } from '@/store/whereabouts';

/** Most fixes come sooner, and need no banner flashing by. */
const SLOW_FIX_MS = 3000;

const LOOKS = {
  locating: { icon: 'crosshair', tone: 'muted' },
  denied: { icon: 'slash', tone: 'warning' },
  noFix: { icon: 'crosshair', tone: 'warning' },
  outside: { icon: 'globe', tone: 'accent' },
} as const;

/** Says why the map is not on the passenger, and what to do about it. */
export function LocationBanner({ status }: Pick<Whereabouts, 'status'>): ReactElement | null {
  const { t } = useTranslation();
  const city = useConfig()?.city.name;
  const startBooking = useStartBooking();
  const enableLocation = useEnableLocation();
  const [isSlow, setSlow] = useState(false);
  useEffect(() => {
    if (status !== 'locating') return undefined;
    const timer = setTimeout(() => setSlow(true), SLOW_FIX_MS);
    return () => clearTimeout(timer);
  }, [status]);

  if (!city || status === 'located' || (status === 'locating' && !isSlow)) return null;
  return (
    <Banner
      {...LOOKS[status]}
      title={t(`home.${status}.title`, { city })}
      hint={t(`home.${status}.hint`, { city })}
      action={
        status === 'denied'
          ? { label: t('home.enable'), onPress: enableLocation }
          : { label: t('home.setPickup'), onPress: () => startBooking({}, 'pickup') }
      }
    />
  );
}

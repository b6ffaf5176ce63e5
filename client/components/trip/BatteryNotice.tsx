import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { chooseBackground } from '@/store/background';

import { Banner } from '../ui/Banner';

export function BatteryNotice(): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const status = useAppSelector((state) => state.tracking.background);
  if (!status) return null;

  const toggle = {
    label: t(status === 'on' ? 'trip.background.turnOff' : 'trip.background.turnOn'),
    onPress: (): void => void dispatch(chooseBackground(status === 'off')),
  };
  return (
    <Banner
      icon="battery"
      tone="muted"
      title={t('trip.background.notice')}
      hint={t(`trip.background.${status}`)}
      action={status === 'unavailable' ? undefined : toggle}
    />
  );
}

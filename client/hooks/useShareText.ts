import { useTranslation } from 'react-i18next';

import { shareText } from '@/lib/shareText';
import { toastShown } from '@/store/toast';

import { useAppDispatch } from './useStore';

export function useShareText(): (message: string) => Promise<void> {
  const dispatch = useAppDispatch();
  const { t } = useTranslation();
  return async (message) => {
    const outcome = await shareText(message).catch(() => 'failed' as const);
    if (outcome !== 'shared') dispatch(toastShown({ title: t(`common.${outcome}`) }));
  };
}

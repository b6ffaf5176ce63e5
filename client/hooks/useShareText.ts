import { useTranslation } from 'react-i18next';

import { shareText } from '@/lib/shareText';
import { toastShown } from '@/store/toast';

import { useAppDispatch } from './useStore';

/** `onFailure` takes the place of the toast that says so. */
export function useShareText(onFailure?: (message: string) => void): (message: string) => Promise<void> {
  const dispatch = useAppDispatch();
  const { t } = useTranslation();
  return async (message) => {
    const outcome = await shareText(message).catch(() => 'failed' as const);
    if (outcome === 'failed' && onFailure) onFailure(message);
    else if (outcome !== 'shared') dispatch(toastShown({ title: t(`common.${outcome}`) }));
  };
}

import { useLayoutEffect } from 'react';

import { deviceLanguage, i18n } from '@/i18n';
import { setPageLanguage } from '@/lib/page';

import { useAppSelector } from './useStore';

/** Keeps the app in the language chosen in Settings, or else the device's. */
export function useChosenLanguage(): void {
  const language = useAppSelector((state) => state.settings.language) ?? deviceLanguage();
  useLayoutEffect(() => {
    if (i18n.language !== language) void i18n.changeLanguage(language);
    setPageLanguage(language);
  }, [language]);
}

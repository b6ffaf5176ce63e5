import { useTranslation } from 'react-i18next';

import { type Format, formatFor } from '@/lib/format';

export function useFormat(): Format {
  return formatFor(useTranslation().i18n.language);
}

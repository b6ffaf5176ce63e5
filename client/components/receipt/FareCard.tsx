import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Receipt } from '@/lib/receipt/receipt';

import { Card, Divider } from '../ui/Card';
import { Txt } from '../ui/Txt';
import { EntryRow, EntryRows } from './EntryRow';

export function FareCard({ receipt: { lines, total, explanation } }: { receipt: Receipt }): ReactElement | null {
  const { t } = useTranslation();
  if (lines.length === 0 && !explanation) return null;
  return (
    <Card label={t('payment.receipt.fare')}>
      <EntryRows entries={lines} />
      {lines.length > 0 && <Divider />}
      <EntryRow {...total} isTotal />
      {explanation ? (
        <Txt variant="small" ink="muted">
          {explanation}
        </Txt>
      ) : null}
    </Card>
  );
}

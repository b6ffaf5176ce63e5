import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '@/hooks/useFormat';
import { useShareText } from '@/hooks/useShareText';
import { useAppDispatch, useIsOnline } from '@/hooks/useStore';
import { describeFailure } from '@/lib/failure';
import { shareMessage } from '@/lib/messages';
import { toastShown } from '@/store/toast';
import { tripActionsApi } from '@/store/tripActions';
import type { Trip } from '@shared/contract/trips';

import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { layout } from '../ui/layout';
import { Sheet } from '../ui/Sheet';
import { Txt } from '../ui/Txt';

/** Shares the trip's status, with a link to follow the taxi. */
export function ShareTrip({ trip, etaMin }: { trip: Trip; etaMin: number | null }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const [makeLink, made] = tripActionsApi.useShareLinkMutation();
  // A browser refuses to share too long after the tap, as when the link was slow. The sheet offers a fresh tap.
  const [unsent, setUnsent] = useState('');
  const share = useShareText(setUnsent);

  async function shareStatus(): Promise<void> {
    setUnsent('');
    const { data: link, error } = made.data ? made : await makeLink(trip.id);
    if (link) await share(shareMessage({ ...trip, etaMin }, link.url, t, format));
    else dispatch(toastShown({ title: describeFailure(error, t) }));
  }

  const button = { icon: 'share-2', label: t('trip.share.action'), onPress: shareStatus } as const;
  return (
    <>
      <Button {...button} variant="secondary" busy={made.isLoading} disabled={!isOnline} style={layout.fill} />
      <Sheet
        visible={unsent !== ''}
        title={t('trip.share.title')}
        onClose={() => setUnsent('')}
        footer={<Button {...button} />}
      >
        <Txt ink="muted">{t('trip.share.hint')}</Txt>
        <Card>
          <Txt selectable>{unsent}</Txt>
        </Card>
      </Sheet>
    </>
  );
}

import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useCancelTrip } from '@/hooks/useCancelTrip';
import { useFormat } from '@/hooks/useFormat';
import { useIsOnline } from '@/hooks/useStore';
import { describeProblem } from '@/lib/failure';
import { cancelReasonInput, type Trip } from '@shared/contract/trips';
import { isCharge } from '@shared/fare';

import { Banner, FailureBanner, OfflineBanner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Choices } from '../ui/Choices';
import { Field } from '../ui/Field';
import { layout } from '../ui/layout';
import { Sheet } from '../ui/Sheet';
import { Txt } from '../ui/Txt';
import { CancelTerms } from './CancelTerms';

const REASONS = ['plans', 'slow', 'mistake', 'other'] as const;

interface CancelSheetProps {
  trip: Trip;
  visible: boolean;
  onClose: () => void;
}

export function CancelSheet({ trip, visible, onClose }: CancelSheetProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const isOnline = useIsOnline();
  const { fee, isFeeNew, wasFeeRaised, cancel, isCancelling, error } = useCancelTrip(trip);
  const [choice, setChoice] = useState<(typeof REASONS)[number] | null>(null);
  const [ownReason, setOwnReason] = useState('');

  const ownWords = choice === 'other' ? ownReason.trim() : '';
  const reason = ownWords || (choice && t(`trip.cancel.reason.${choice}`));
  const problem = reason ? describeProblem(cancelReasonInput, reason, t) : undefined;

  const footer = (
    <>
      <OfflineBanner />
      <FailureBanner error={error} />
      {wasFeeRaised && <Banner icon="clock" title={t('trip.cancel.feeChanged')} />}
      <View style={layout.row}>
        <Button
          variant="quiet"
          label={t('trip.cancel.keep')}
          disabled={isCancelling}
          onPress={onClose}
          style={layout.fill}
        />
        <Button
          variant="danger"
          label={
            isCharge(fee)
              ? t('trip.cancel.confirmFee', { fee: format.money(fee, trip.currency) })
              : t('trip.cancel.confirm')
          }
          disabled={!reason || problem !== undefined || !isOnline || isFeeNew}
          busy={isCancelling}
          onPress={() => reason && cancel(reason)}
          style={layout.fill}
        />
      </View>
    </>
  );

  return (
    <Sheet visible={visible} title={t('trip.cancel.title')} onClose={onClose} footer={footer}>
      <Card divided>
        <CancelTerms trip={trip} fee={fee} />
      </Card>
      <Txt variant="label" ink="muted">
        {t('trip.cancel.why')}
      </Txt>
      <Choices
        label={t('trip.cancel.why')}
        options={REASONS.map((value) => ({ value, label: t(`trip.cancel.reason.${value}`) }))}
        value={choice}
        onChange={setChoice}
      />
      {choice === 'other' && (
        <Field
          label={t('trip.cancel.ownReason')}
          value={ownReason}
          onChangeText={setOwnReason}
          error={problem}
          autoFocus
          returnKeyType="done"
        />
      )}
    </Sheet>
  );
}

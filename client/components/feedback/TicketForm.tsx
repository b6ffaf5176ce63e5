import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '@/hooks/useFormat';
import { useSendText } from '@/hooks/useSendText';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { splitLabel } from '@/lib/format';
import { ticketsApi } from '@/store/tickets';
import { toastShown } from '@/store/toast';
import { selectTripsNewestFirst } from '@/store/trips';
import { messageInput, type SupportTicket, TICKET_SUBJECTS } from '@shared/contract/support';
import { RULES } from '@shared/rules';

import { FailureBanner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Field } from '../ui/Field';
import { Select } from '../ui/Select';

interface TicketFormProps {
  tripId: string | undefined;
  onTripChange: (tripId: string | undefined) => void;
}

export function TicketForm({ tripId, onTripChange }: TicketFormProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const dispatch = useAppDispatch();
  const [openTicket] = ticketsApi.useOpenTicketMutation();
  const [subject, setSubject] = useState<SupportTicket['subject']>('trip');
  const trips = useAppSelector(selectTripsNewestFirst).filter(
    (trip, index) => index < RULES.historyPageSize || trip.id === tripId,
  );
  const form = useSendText(
    messageInput,
    (message) => openTicket({ subject, message, tripId }),
    () => {
      onTripChange(undefined);
      dispatch(toastShown({ title: t('feedback.contact.sent') }));
    },
  );

  return (
    <>
      <Select
        label={t('feedback.contact.subject')}
        options={TICKET_SUBJECTS.map((value) => ({ value, label: t(`feedback.contact.subjects.${value}`) }))}
        value={subject}
        onChange={setSubject}
      />
      {trips.length > 0 && (
        <Select
          label={t('feedback.contact.trip')}
          options={[
            { value: '', label: t('feedback.contact.noTrip') },
            ...trips.map((trip) => ({
              value: trip.id,
              label: splitLabel(trip.drop.label).title,
              hint: format.dateTime(trip.requestedAt),
            })),
          ]}
          value={tripId ?? ''}
          onChange={(id) => onTripChange(id || undefined)}
        />
      )}
      <Field label={t('feedback.contact.message')} hint={t('problem.message')} multiline {...form.field} />
      <FailureBanner error={form.failure} />
      <Button label={t('feedback.contact.send')} icon="send" {...form.button} />
    </>
  );
}

import { memo, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACE } from '@/constants/theme';
import { useFormat } from '@/hooks/useFormat';
import { usePalette } from '@/hooks/usePalette';
import { useSendText } from '@/hooks/useSendText';
import { useAppSelector } from '@/hooks/useStore';
import { splitLabel } from '@/lib/format';
import { ticketsApi } from '@/store/tickets';
import { replyInput, type SupportTicket } from '@shared/contract/support';

import { FailureBanner, OfflineBanner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Field } from '../ui/Field';
import { layout } from '../ui/layout';
import { Pill } from '../ui/Pill';
import { Sheet } from '../ui/Sheet';
import { Txt } from '../ui/Txt';

const TONES = { open: 'warning', answered: 'success', closed: 'muted' } as const;

function ReplyBox({ ticket }: { ticket: SupportTicket }): ReactElement {
  const { t } = useTranslation();
  const [reply] = ticketsApi.useReplyToTicketMutation();
  const [isOpen, setIsOpen] = useState(false);
  const form = useSendText(
    replyInput,
    (text) => reply({ id: ticket.id, text }),
    () => setIsOpen(false),
  );

  return (
    <>
      <Button
        variant="plain"
        icon="corner-up-left"
        label={t('feedback.contact.reply')}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        visible={isOpen}
        title={t(`feedback.contact.subjects.${ticket.subject}`)}
        onClose={() => setIsOpen(false)}
        footer={<Button label={t('feedback.contact.sendReply')} {...form.button} />}
      >
        <Field label={t('feedback.contact.reply')} multiline autoFocus {...form.field} />
        <OfflineBanner hint={t('feedback.contact.offlineHint')} />
        <FailureBanner error={form.failure} />
      </Sheet>
    </>
  );
}

export const TicketCard = memo(function TicketCard({ ticket }: { ticket: SupportTicket }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const colors = usePalette();
  const trip = useAppSelector((state) => (ticket.tripId ? state.trips[ticket.tripId] : undefined));
  const messages = [{ from: 'passenger', text: ticket.message, at: ticket.createdAt } as const, ...ticket.replies];

  return (
    <Card>
      <View>
        <View style={layout.spread}>
          <Txt variant="strong">{t(`feedback.contact.subjects.${ticket.subject}`)}</Txt>
          <Pill tone={TONES[ticket.status]} label={t(`feedback.contact.status.${ticket.status}`)} />
        </View>
        {trip && (
          <Txt variant="small" ink="muted">
            {t('feedback.contact.linkedTrip', { trip: splitLabel(trip.drop.label).title })}
          </Txt>
        )}
      </View>
      {messages.map(({ from, text, at }, index) => (
        <View
          key={index}
          style={[styles.message, { backgroundColor: from === 'admin' ? colors.accentTint : colors.mutedTint }]}
        >
          <Txt variant="small" ink="muted">
            {t(`feedback.contact.from.${from}`)} · {format.dateTime(at)}
          </Txt>
          <Txt selectable>{text}</Txt>
        </View>
      ))}
      {ticket.status !== 'closed' && <ReplyBox ticket={ticket} />}
    </Card>
  );
});

const styles = StyleSheet.create({ message: { padding: SPACE.sm, borderRadius: RADIUS.input } });

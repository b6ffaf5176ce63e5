import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useTransition } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppDispatch } from '@/hooks/useStore';
import { exportPage, EXPORTS_AS } from '@/lib/receipt/exportPage';
import type { Receipt } from '@/lib/receipt/receipt';
import { receiptPage } from '@/lib/receipt/receiptPage';
import { toastShown } from '@/store/toast';

import { Card } from '../ui/Card';
import { Row } from '../ui/Row';

export function ReceiptLinks({ tripId, receipt }: { tripId: string; receipt: Receipt }): ReactElement {
  const { t, i18n } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const [isExporting, startExport] = useTransition();
  const exportPdf = (): Promise<void> =>
    exportPage(receiptPage(receipt, i18n.language)).catch(() => {
      dispatch(toastShown({ title: t('common.failed'), body: t('payment.receipt.pdfFailed') }));
    });

  return (
    <Card divided>
      <Row
        icon="file-text"
        title={t(`payment.receipt.${EXPORTS_AS}`)}
        disabled={isExporting}
        onPress={() => startExport(exportPdf)}
      />
      <Row
        icon="message-circle"
        title={t('payment.receipt.help')}
        onPress={() => navigation.navigate('Tabs', { screen: 'Contact', params: { tripId } }, { pop: true })}
      />
    </Card>
  );
}

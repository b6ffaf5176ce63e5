import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MethodChoices } from '@/components/payment/MethodChoices';
import { layout } from '@/components/ui/layout';
import { Pill } from '@/components/ui/Pill';
import { useConfig } from '@/hooks/useCatalogue';
import { useAppDispatch } from '@/hooks/useStore';
import { draftChanged } from '@/store/draft';
import type { PaymentMethod } from '@shared/contract/fields';

export function PaymentChoice({ method }: { method: PaymentMethod }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  if (!useConfig()?.card) {
    return (
      <View style={layout.centred}>
        <Pill icon="dollar-sign" tone="muted" label={t('booking.cashOnly')} />
      </View>
    );
  }
  return (
    <MethodChoices
      label={t('booking.payment')}
      value={method}
      onChange={(paymentMethod) => dispatch(draftChanged({ paymentMethod }))}
    />
  );
}

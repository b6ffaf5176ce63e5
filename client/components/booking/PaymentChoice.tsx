import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Choices } from '@/components/ui/Choices';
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
    <Choices
      label={t('booking.payment')}
      options={[
        { value: 'cash', label: t('common.method.cash'), icon: 'dollar-sign' },
        { value: 'card', label: t('common.method.card'), icon: 'credit-card' },
      ]}
      value={method}
      onChange={(paymentMethod) => dispatch(draftChanged({ paymentMethod }))}
    />
  );
}

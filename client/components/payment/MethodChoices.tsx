import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { PaymentMethod } from '@shared/contract/fields';

import { Choices } from '../ui/Choices';

interface MethodChoicesProps {
  label: string;
  value: PaymentMethod;
  onChange: (method: PaymentMethod) => void;
}

export function MethodChoices(props: MethodChoicesProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Choices
      {...props}
      options={[
        { value: 'cash', label: t('common.method.cash'), icon: 'dollar-sign' },
        { value: 'card', label: t('common.method.card'), icon: 'credit-card' },
      ]}
    />
  );
}

import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, type ButtonProps } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import { Txt } from '../ui/Txt';

interface ConfirmationProps {
  visible: boolean;
  title: string;
  hint: string;
  confirm: ButtonProps;
  onClose: () => void;
  children?: ReactNode;
}

/** Asks before something is thrown away. */
export function Confirmation({ hint, confirm, children, ...sheet }: ConfirmationProps): ReactElement {
  const { t } = useTranslation();
  const footer = (
    <>
      <Button variant="danger" {...confirm} />
      <Button label={t('common.cancel')} variant="plain" onPress={sheet.onClose} />
    </>
  );
  return (
    <Sheet {...sheet} footer={footer}>
      <Txt ink="muted">{hint}</Txt>
      {children}
    </Sheet>
  );
}

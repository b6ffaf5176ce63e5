import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppDispatch } from '@/hooks/useStore';
import { signOut } from '@/store/signIn';

import { Row } from '../ui/Row';
import { Confirmation } from './Confirmation';

export function SignOut(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [isAsking, setIsAsking] = useState(false);
  const label = t('account.settings.signOut');

  return (
    <>
      <Row icon="log-out" tone="danger" title={label} trailing={null} onPress={() => setIsAsking(true)} />
      <Confirmation
        visible={isAsking}
        title={t('account.settings.signOutTitle')}
        hint={t('account.settings.signOutHint')}
        confirm={{ label, onPress: () => dispatch(signOut()) }}
        onClose={() => setIsAsking(false)}
      />
    </>
  );
}

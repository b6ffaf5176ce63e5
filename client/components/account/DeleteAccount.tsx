import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppDispatch, useIsOnline } from '@/hooks/useStore';
import { repeatIfUnanswered } from '@/lib/failure';
import { profileApi } from '@/store/profile';
import { signedOut } from '@/store/session';
import { toastShown } from '@/store/toast';

import { FailureBanner, OfflineBanner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Confirmation } from './Confirmation';

export function DeleteAccount(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const disabled = !useIsOnline();
  const [isAsking, setIsAsking] = useState(false);
  const [deleteAccount, { isLoading, error, reset }] = profileApi.useDeleteAccountMutation();

  const ask = (): void => {
    reset();
    setIsAsking(true);
  };
  const confirm = async (): Promise<void> => {
    const outcome = await repeatIfUnanswered(() => deleteAccount());
    if (outcome.error) return;
    dispatch(signedOut());
    dispatch(toastShown({ title: t('account.deletion.done') }));
  };

  return (
    <>
      <Button label={t('account.deletion.action')} icon="trash-2" variant="danger" onPress={ask} disabled={disabled} />
      <Confirmation
        visible={isAsking}
        title={t('account.deletion.title')}
        hint={t('account.deletion.hint')}
        confirm={{ label: t('account.deletion.confirm'), onPress: confirm, busy: isLoading, disabled }}
        onClose={() => setIsAsking(false)}
      >
        <OfflineBanner />
        <FailureBanner error={error} />
      </Confirmation>
    </>
  );
}

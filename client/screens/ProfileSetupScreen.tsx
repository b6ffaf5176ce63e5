import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ProfileFields } from '@/components/account/ProfileFields';
import { Button } from '@/components/ui/Button';
import { Page } from '@/components/ui/Page';
import { useProfileForm } from '@/hooks/useProfileForm';
import { useAppDispatch } from '@/hooks/useStore';
import { signOut } from '@/store/signIn';

export function ProfileSetupScreen(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const form = useProfileForm();
  return (
    <Page tile="smile" title={t('account.setup.title')} subtitle={t('account.setup.subtitle')}>
      <ProfileFields form={form} saveLabel={t('account.continue')} />
      <Button label={t('account.setup.otherAccount')} variant="plain" onPress={() => dispatch(signOut())} />
    </Page>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DeleteAccount } from '@/components/account/DeleteAccount';
import { ProfileFields } from '@/components/account/ProfileFields';
import { UnsavedGuard } from '@/components/account/UnsavedGuard';
import { Field } from '@/components/ui/Field';
import { Page } from '@/components/ui/Page';
import { Row } from '@/components/ui/Row';
import { useProfileForm } from '@/hooks/useProfileForm';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import type { ScreenProps } from '@/navigation/routes';
import { toastShown } from '@/store/toast';
import { formatPhone } from '@shared/phone';

export function ProfileScreen({ navigation }: ScreenProps<'Profile'>): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const phone = useAppSelector((state) => state.profile?.phone);
  const form = useProfileForm(() => dispatch(toastShown({ title: t('account.profile.saved') })));

  return (
    <Page title={t('account.profile.title')} onBack={navigation.goBack}>
      <ProfileFields form={form} saveLabel={t('account.profile.save')}>
        {phone ? (
          <Field
            label={t('account.signIn.phone')}
            hint={t('account.profile.phoneFixed')}
            value={formatPhone(phone)}
            readOnly
          />
        ) : (
          <Row icon="facebook" title={t('account.profile.viaFacebook')} />
        )}
      </ProfileFields>
      <DeleteAccount />
      <UnsavedGuard isEdited={form.isEdited} />
    </Page>
  );
}

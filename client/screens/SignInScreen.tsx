import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FacebookSignIn } from '@/components/account/FacebookSignIn';
import { PhoneForm } from '@/components/account/PhoneForm';
import { RideScene } from '@/components/account/RideScene';
import { BrandMark } from '@/components/art/BrandMark';
import { OfflineBanner } from '@/components/ui/Banner';
import { Page } from '@/components/ui/Page';
import type { ScreenProps } from '@/navigation/routes';

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>): ReactElement {
  const { t } = useTranslation();
  return (
    <Page
      tile={<BrandMark size={52} />}
      title={t('account.signIn.title')}
      subtitle={t('account.signIn.subtitle')}
      trailing={<RideScene />}
    >
      <OfflineBanner />
      <PhoneForm onCodeSent={() => navigation.navigate('Otp')} />
      <FacebookSignIn />
    </Page>
  );
}

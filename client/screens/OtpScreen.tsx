import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { CodeForm } from '@/components/account/CodeForm';
import { CodeLock } from '@/components/account/CodeLock';
import { ResendCode } from '@/components/account/ResendCode';
import { OfflineBanner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Page } from '@/components/ui/Page';
import { useSecondsUntil } from '@/hooks/useSecondsUntil';
import { useAppSelector } from '@/hooks/useStore';
import type { ScreenProps } from '@/navigation/routes';
import { formatPhone } from '@shared/phone';

const NO_BREAK_SPACE = '\u00A0';

export function OtpScreen({ navigation }: ScreenProps<'Otp'>): ReactElement | null {
  const { t } = useTranslation();
  const { phone, resendAt, lockedUntil } = useAppSelector((state) => state.signIn);
  const lockedSec = useSecondsUntil(lockedUntil);

  // A browser can be pointed here before any code was asked for.
  useEffect(() => {
    if (!phone) navigation.popTo('SignIn');
  }, [navigation, phone]);
  if (!phone) return null;

  return (
    <Page
      tile={lockedSec > 0 ? 'lock' : 'message-square'}
      title={t('account.code.title')}
      subtitle={t('account.code.subtitle', { phone: formatPhone(phone).replaceAll(' ', NO_BREAK_SPACE) })}
      onBack={navigation.goBack}
    >
      <OfflineBanner />
      {lockedSec > 0 ? (
        <>
          <CodeLock secondsLeft={lockedSec} />
          <Button label={t('account.code.changeNumber')} variant="secondary" onPress={navigation.goBack} />
        </>
      ) : (
        <>
          <CodeForm key={resendAt} phone={phone} />
          <ResendCode phone={phone} resendAt={resendAt} />
        </>
      )}
    </Page>
  );
}

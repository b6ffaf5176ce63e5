import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useConfig } from '@/hooks/useCatalogue';
import { useAppDispatch, useIsOnline } from '@/hooks/useStore';
import { askFacebook } from '@/lib/facebookLogin';
import { repeatIfUnanswered } from '@/lib/failure';
import { signedIn } from '@/store/session';
import { signInApi } from '@/store/signIn';

import { Banner, FailureBanner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Divider } from '../ui/Card';
import { layout } from '../ui/layout';
import { Txt } from '../ui/Txt';

const rule = (
  <View style={layout.fill}>
    <Divider />
  </View>
);

/** Shows itself only where the firm has connected Facebook. */
export function FacebookSignIn(): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const config = useConfig();
  const [trade, { isLoading, error, reset }] = signInApi.useSignInWithFacebookMutation();
  const [dialog, setDialog] = useState<'closed' | 'open' | 'failed'>('closed');
  const login = config?.facebookLogin;
  if (!login) return null;

  const start = async (): Promise<void> => {
    reset();
    setDialog('open');
    const accessToken = await askFacebook(login, config.demo);
    setDialog('closed');
    if (!accessToken) return;
    const { data } = await repeatIfUnanswered(() => trade(accessToken));
    if (data) dispatch(signedIn(data.token));
  };

  return (
    <>
      <View style={layout.row}>
        {rule}
        <Txt variant="small" ink="muted">
          {t('account.signIn.or')}
        </Txt>
        {rule}
      </View>
      <Button
        label={t('account.signIn.facebook')}
        icon="facebook"
        variant="secondary"
        onPress={() => start().catch(() => setDialog('failed'))}
        busy={dialog === 'open' || isLoading}
        disabled={!isOnline}
      />
      {dialog === 'failed' && (
        <Banner
          icon="alert-circle"
          tone="danger"
          title={t('account.signIn.facebookFailed')}
          hint={t('account.signIn.facebookHint')}
        />
      )}
      <FailureBanner error={error} />
    </>
  );
}

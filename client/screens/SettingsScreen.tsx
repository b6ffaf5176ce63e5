import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SignOut } from '@/components/account/SignOut';
import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { Choices } from '@/components/ui/Choices';
import { Page } from '@/components/ui/Page';
import { Row } from '@/components/ui/Row';
import { ToggleRow } from '@/components/ui/ToggleRow';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { settingsChanged } from '@/store/settings';
import { type Language, LANGUAGES } from '@shared/language';
import { formatPhone } from '@shared/phone';

/** Each in its own words, so that it can be found from any other. */
const LANGUAGE_NAMES: Record<Language, string> = { en: 'English', es: 'Español' };

export function SettingsScreen(): ReactElement {
  const { t, i18n } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const user = useAppSelector((state) => state.profile);
  const isNotified = useAppSelector((state) => state.settings.notifications);

  return (
    <Page inTabs title={t('account.settings.title')}>
      <Card label={t('account.profile.title')} divided>
        <Row
          leading={<Avatar photoUrl={user?.photoUrl} size={56} />}
          title={user?.name ?? ''}
          hint={user?.phone ? formatPhone(user.phone) : t('account.profile.viaFacebook')}
          onPress={() => navigation.navigate('Profile')}
        />
      </Card>
      <Card label={t('account.settings.language')}>
        <Choices
          label={t('account.settings.language')}
          options={LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }))}
          value={i18n.language as Language}
          onChange={(language) => dispatch(settingsChanged({ language }))}
        />
      </Card>
      <Card label={t('account.settings.device')} divided>
        <ToggleRow
          icon="bell"
          title={t('account.settings.notifications')}
          hint={t('account.settings.notificationsHint')}
          value={isNotified}
          onChange={(notifications) => dispatch(settingsChanged({ notifications }))}
        />
        <SignOut />
      </Card>
    </Page>
  );
}

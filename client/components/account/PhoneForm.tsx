import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACE } from '@/constants/theme';
import { useConfig } from '@/hooks/useCatalogue';
import { usePalette } from '@/hooks/usePalette';
import { useRequestCode } from '@/hooks/useSignInCode';
import { useAppSelector, useIsOnline } from '@/hooks/useStore';
import { type Country, countryOf } from '@/lib/countries';
import { selectCountry } from '@/store/signIn';
import { formatPhone, toE164 } from '@shared/phone';

import { FailureBanner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Field } from '../ui/Field';
import { Icon } from '../ui/Icon';
import { layout } from '../ui/layout';
import { Tappable } from '../ui/Tappable';
import { Txt } from '../ui/Txt';

/** From a range kept for fiction, with spaces that do not break. */
const EXAMPLE_NUMBER = '+1\u00a0202\u00a0555\u00a00123';

function CountryButton({ country }: { country: Country }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Tappable
      aria-label={`${t('account.country.title')}: ${country.name} ${country.prefix}`}
      onPress={() => navigation.navigate('Country')}
      style={[layout.row, styles.country, { borderColor: usePalette().border }]}
    >
      <Txt variant="smallStrong" ink="muted">
        {country.code}
      </Txt>
      <Txt variant="strong">{country.prefix}</Txt>
      <Icon name="chevron-down" size={16} ink="muted" />
    </Tappable>
  );
}

export function PhoneForm({ onCodeSent }: { onCodeSent: () => void }): ReactElement {
  const { t, i18n } = useTranslation();
  const isOnline = useIsOnline();
  const isDemo = useConfig()?.demo;
  const lastPhone = useAppSelector((state) => state.signIn.phone);
  const { request, busy, failure } = useRequestCode();
  const [typed, setTyped] = useState(lastPhone ? formatPhone(lastPhone) : '');
  const [hasTried, setHasTried] = useState(false);

  const country = countryOf(useAppSelector(selectCountry), i18n.language);
  const phone = toE164(typed, country.code);
  const hasOwnPrefix = typed.includes('+');
  const problem =
    hasOwnPrefix || !typed ? t('problem.phone') : t('account.signIn.badNumber', { country: country.name });

  const submit = async (): Promise<void> => {
    setHasTried(true);
    if (phone && !busy && (await request(phone))) onCodeSent();
  };

  return (
    <>
      <Field
        label={t('account.signIn.phone')}
        hint={isDemo ? t('account.signIn.demoHint', { example: EXAMPLE_NUMBER }) : t('account.signIn.phoneHint')}
        error={hasTried && !phone ? problem : undefined}
        leading={!hasOwnPrefix && <CountryButton country={country} />}
        value={typed}
        onChangeText={(text) => {
          setTyped(text);
          setHasTried(false);
        }}
        onSubmitEditing={submit}
        inputMode="tel"
        autoComplete="tel"
        enterKeyHint="send"
      />
      <FailureBanner error={failure} />
      <Button label={t('account.continue')} onPress={submit} busy={busy} disabled={!isOnline} />
    </>
  );
}

const styles = StyleSheet.create({
  country: { gap: SPACE.xxs, paddingLeft: SPACE.md, paddingRight: SPACE.sm, borderRightWidth: 1 },
});

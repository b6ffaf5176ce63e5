import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useConfig } from '@/hooks/useCatalogue';
import type { ProfileForm } from '@/hooks/useProfileForm';

import { MethodChoices } from '../payment/MethodChoices';
import { FailureBanner, OfflineBanner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Field } from '../ui/Field';
import { layout } from '../ui/layout';
import { Txt } from '../ui/Txt';
import { PhotoPicker } from './PhotoPicker';

interface ProfileFieldsProps {
  form: ProfileForm;
  saveLabel: string;
  /** Shown after the e-mail. */
  children?: ReactNode;
}

export function ProfileFields({ form, saveLabel, children }: ProfileFieldsProps): ReactElement {
  const { t } = useTranslation();
  const takesCards = useConfig()?.card;
  const { values, problems, edit } = form;

  return (
    <>
      <OfflineBanner />
      <PhotoPicker />
      <Field
        label={t('account.profile.name')}
        value={values.name}
        error={problems.name}
        onChangeText={(name) => edit({ name })}
        onSubmitEditing={form.button.onPress}
        autoComplete="name"
        autoCapitalize="words"
        autoCorrect={false}
      />
      <Field
        label={t('account.profile.email')}
        value={values.email}
        error={problems.email}
        onChangeText={(email) => edit({ email })}
        onSubmitEditing={form.button.onPress}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
      />
      {children}
      {takesCards && (
        <View style={layout.tightStack}>
          <Txt variant="label" ink="muted">
            {t('account.profile.payment')}
          </Txt>
          <MethodChoices
            label={t('account.profile.payment')}
            value={values.defaultPayment}
            onChange={(defaultPayment) => edit({ defaultPayment })}
          />
        </View>
      )}
      <FailureBanner error={form.failure} />
      <Button label={saveLabel} {...form.button} />
    </>
  );
}

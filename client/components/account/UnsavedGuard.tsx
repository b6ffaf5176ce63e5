import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Confirmation } from './Confirmation';

/** Asks before the screen is left with edits that are not saved. */
export function UnsavedGuard({ isEdited }: { isEdited: boolean }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);
  usePreventRemove(isEdited, ({ data }) => setLeaving(data.action));

  const discard = (): void => {
    setLeaving(null);
    if (leaving) navigation.dispatch(leaving);
  };

  return (
    <Confirmation
      visible={leaving !== null}
      title={t('account.profile.discardTitle')}
      hint={t('account.profile.discardHint')}
      confirm={{ label: t('account.profile.discard'), onPress: discard }}
      onClose={() => setLeaving(null)}
    />
  );
}

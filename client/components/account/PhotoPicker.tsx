import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAppSelector, useIsOnline } from '@/hooks/useStore';
import { repeatIfUnanswered } from '@/lib/failure';
import { pickPhoto } from '@/lib/pickPhoto';
import { profileApi } from '@/store/profile';
import { RULES } from '@shared/rules';

import { Avatar } from '../ui/Avatar';
import { Banner, FailureBanner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { layout } from '../ui/layout';
import { RoundButton } from '../ui/RoundButton';

const LIMIT = { megabytes: RULES.maxPhotoBytes / 2 ** 20 };

/** A photo is saved as soon as it is picked. */
export function PhotoPicker(): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const photoUrl = useAppSelector((state) => state.profile?.photoUrl);
  const [setPhoto, { isLoading, error, reset }] = profileApi.useSetPhotoMutation();
  const [problem, setProblem] = useState<'tooLarge' | 'unreadable' | null>(null);
  const save = (photo: Blob | null): Promise<unknown> => repeatIfUnanswered(() => setPhoto(photo));

  const choose = async (): Promise<void> => {
    reset();
    setProblem(null);
    const photo = await pickPhoto();
    if (photo && photo.size > RULES.maxPhotoBytes) setProblem('tooLarge');
    else if (photo) await save(photo);
  };

  return (
    <>
      <View style={layout.row}>
        <Avatar photoUrl={photoUrl} size={72} />
        <Button
          label={t(photoUrl ? 'account.photo.change' : 'account.photo.add')}
          icon="camera"
          variant="secondary"
          onPress={() => choose().catch(() => setProblem('unreadable'))}
          busy={isLoading}
          disabled={!isOnline}
          style={layout.shrink}
        />
        {photoUrl ? (
          <RoundButton
            icon="trash-2"
            label={t('account.photo.remove')}
            variant="plain"
            onPress={() => save(null)}
            disabled={!isOnline || isLoading}
          />
        ) : null}
      </View>
      {problem && <Banner icon="alert-circle" tone="danger" title={t(`account.photo.${problem}`, LIMIT)} />}
      <FailureBanner error={error} />
    </>
  );
}

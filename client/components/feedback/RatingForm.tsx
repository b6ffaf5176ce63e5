import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useSendText } from '@/hooks/useSendText';
import { useAppDispatch } from '@/hooks/useStore';
import { refusalIn } from '@/lib/failure';
import { ratingApi } from '@/store/rating';
import { toastShown } from '@/store/toast';
import { tripsReceived } from '@/store/trips';
import { commentInput } from '@shared/contract/ratings';
import type { Trip } from '@shared/contract/trips';

import { Avatar } from '../ui/Avatar';
import { FailureBanner, OfflineBanner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Chip } from '../ui/Choices';
import { Field } from '../ui/Field';
import { layout } from '../ui/layout';
import { Row } from '../ui/Row';
import { Txt } from '../ui/Txt';
import { StarPicker } from './StarPicker';

const PRAISE = ['friendly', 'safe_driving', 'clean_car', 'on_time'] as const;
const COMPLAINTS = ['rude', 'unsafe_driving', 'dirty_car', 'poor_route'] as const;
const GOOD_STARS = 4;

export function RatingForm({ trip, onRated }: { trip: Trip; onRated: () => void }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [rate] = ratingApi.useRateMutation();
  const [stars, setStars] = useState(0);
  const [ticked, setTicked] = useState<string[]>([]);
  const offered = stars === 0 || stars >= GOOD_STARS ? PRAISE : COMPLAINTS;

  const send = async (comment: string): Promise<{ error?: unknown }> => {
    const tags = offered.filter((tag) => ticked.includes(tag));
    const { data: rating, error } = await rate({ params: { id: trip.id }, body: { stars, tags, comment } });
    // The server has moved the trip on by one version too, so the receipt is right even if the connection now drops.
    if (rating) dispatch(tripsReceived([{ ...trip, rating, version: trip.version + 1 }]));
    return refusalIn(error)?.code === 'already_rated' ? {} : { error };
  };
  const form = useSendText(commentInput, send, () => {
    dispatch(toastShown({ title: t('feedback.rating.thanks') }));
    onRated();
  });

  return (
    <>
      <OfflineBanner hint={t('feedback.contact.offlineHint')} />
      <Card>
        {trip.driver && (
          <Row
            leading={<Avatar photoUrl={trip.driver.photoUrl} size={52} />}
            title={trip.driver.name}
            hint={`${trip.driver.vehicleModel} · ${trip.driver.plate}`}
          />
        )}
        <StarPicker stars={stars} onChange={setStars} />
      </Card>
      <View style={layout.tightStack}>
        <Txt variant="label" ink="muted">
          {t('feedback.rating.tagsLabel')}
        </Txt>
        <View style={layout.wrap}>
          {offered.map((tag) => (
            <Chip
              key={tag}
              role="checkbox"
              label={t(`feedback.rating.tags.${tag}`)}
              checked={ticked.includes(tag)}
              onPress={() =>
                setTicked(ticked.includes(tag) ? ticked.filter((other) => other !== tag) : [...ticked, tag])
              }
            />
          ))}
        </View>
      </View>
      <Field label={t('feedback.rating.comment')} hint={t('problem.comment')} multiline {...form.field} />
      <FailureBanner error={form.failure} />
      <Button label={t('feedback.rating.submit')} {...form.button} disabled={form.button.disabled || stars === 0} />
    </>
  );
}

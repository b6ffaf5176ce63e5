import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { layout } from '@/components/ui/layout';
import { Skeleton } from '@/components/ui/Skeleton';
import { Txt } from '@/components/ui/Txt';
import { useFormat } from '@/hooks/useFormat';
import type { Offer } from '@/hooks/useOffer';
import { useAppDispatch } from '@/hooks/useStore';
import { draftChanged } from '@/store/draft';

import { TaxiChoice } from './TaxiChoice';

export function TaxiChoices({ offer: { quote, options, chosen, isPricing } }: { offer: Offer }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const dispatch = useAppDispatch();
  if (!options) return <Skeleton height={56} />;
  if (options.length === 0) return <Banner icon="slash" title={t('booking.noTypes')} />;

  return (
    <View style={layout.tightStack}>
      <View style={layout.row}>
        <Txt variant="strong" role="heading" style={layout.fill}>
          {t('booking.title')}
        </Txt>
        {quote && (
          <Txt variant="smallStrong" ink="muted">
            {`${format.km(quote.distanceKm)} · ${format.minutes(quote.durationMin)}`}
          </Txt>
        )}
      </View>
      <View role="radiogroup" aria-label={t('booking.title')}>
        {options.map((option) => (
          <TaxiChoice
            key={option.type.id}
            option={option}
            isChosen={option === chosen}
            isPricing={isPricing}
            onPress={() => dispatch(draftChanged({ taxiTypeId: option.type.id }))}
          />
        ))}
      </View>
    </View>
  );
}

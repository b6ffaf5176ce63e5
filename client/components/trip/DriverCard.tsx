import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '@/constants/theme';
import { useFormat } from '@/hooks/useFormat';
import type { Trip } from '@shared/contract/trips';

import { Avatar } from '../ui/Avatar';
import { Icon } from '../ui/Icon';
import { layout } from '../ui/layout';
import { Txt } from '../ui/Txt';
import { Vehicle } from './Vehicle';

export function DriverCard({ driver }: { driver: NonNullable<Trip['driver']> }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const rating = driver.ratingAvg === null ? null : format.number(driver.ratingAvg, 1);

  return (
    <View style={[layout.spread, styles.card]}>
      <View style={[layout.row, styles.person]}>
        <Avatar photoUrl={driver.photoUrl} size={52} />
        <View style={layout.fill}>
          <Txt variant="strong" numberOfLines={2}>
            {driver.name}
          </Txt>
          <View
            accessible
            role="img"
            aria-label={rating ? t('trip.rated', { rating }) : t('trip.newDriver')}
            style={[layout.row, styles.rating]}
          >
            <Icon name="star" size={14} ink="star" />
            <Txt variant="smallStrong" ink="muted">
              {rating ?? t('trip.newDriver')}
            </Txt>
          </View>
        </View>
      </View>
      <Vehicle plate={driver.plate} model={driver.vehicleModel} />
    </View>
  );
}

const styles = StyleSheet.create({
  // The plate comes first when the two cannot share a line.
  card: { flexWrap: 'wrap-reverse', rowGap: SPACE.sm },
  person: { flexGrow: 1, flexBasis: 130 },
  rating: { gap: SPACE.xxs },
});

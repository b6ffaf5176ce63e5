import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Divider } from '@/components/ui/Card';
import type { IconName } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Txt } from '@/components/ui/Txt';
import { useFormat } from '@/hooks/useFormat';
import { splitLabel } from '@/lib/format';
import type { Place } from '@shared/contract/fields';
import { distanceKm, type LatLng } from '@shared/geo';

interface PlaceListProps {
  label: string;
  icon: IconName;
  places: readonly Place[];
  /** Each place says how far it is from here. */
  from: LatLng | null;
  onChoose: (place: Place) => void;
}

export function PlaceList({ label, icon, places, from, onChoose }: PlaceListProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <View role="list" aria-label={label}>
      {places.map((place, index) => (
        <View role="listitem" key={`${place.label} ${place.lat} ${place.lng}`}>
          {index > 0 && <Divider />}
          <Row
            {...splitLabel(place.label)}
            icon={icon}
            tone="muted"
            onPress={() => onChoose(place)}
            trailing={
              from && (
                <Txt variant="small" ink="muted">
                  {t('common.km', { value: format.number(distanceKm(from, place), 1) })}
                </Txt>
              )
            }
          />
        </View>
      ))}
    </View>
  );
}

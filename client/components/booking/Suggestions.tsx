import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Row } from '@/components/ui/Row';
import { Txt } from '@/components/ui/Txt';
import { useConfig } from '@/hooks/useCatalogue';
import type { Ends } from '@/hooks/useEnds';
import { useAppSelector, useIsOnline } from '@/hooks/useStore';
import type { End } from '@/store/draft';
import { isSameSpot, selectRecentPlaces } from '@/store/recentPlaces';
import type { Place } from '@shared/contract/fields';

import { PlaceList } from './PlaceList';

interface SuggestionsProps {
  end: End;
  ends: Ends;
  onChoose: (place: Place | null) => void;
  onPin?: () => void;
}

/** The ways to choose a place without typing. */
export function Suggestions({ end, ends, onChoose, onPin }: SuggestionsProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const city = useConfig()?.city.name;
  const here = end === 'pickup' ? ends.here : null;
  const otherEnd = end === 'pickup' ? ends.drop : ends.pickup;
  const recent = useAppSelector(selectRecentPlaces).filter((place) => !otherEnd || !isSameSpot(place, otherEnd));

  return (
    <>
      {(here === 'outside' || here === 'unknown') && (
        <Banner
          icon="navigation"
          tone="muted"
          title={here === 'outside' ? t('booking.search.outside', { city }) : t('booking.search.noLocation')}
          hint={t('booking.search.byHand')}
        />
      )}
      <View>
        {here === 'usable' && <Row icon="navigation" title={t('booking.here')} onPress={() => onChoose(null)} />}
        {onPin && <Row icon="map" title={t('booking.search.onMap')} onPress={onPin} />}
      </View>
      {recent.length > 0 && (
        <View>
          <Txt variant="label" ink="muted" role="heading" aria-level={2}>
            {t('booking.search.recent')}
          </Txt>
          <PlaceList label={t('booking.search.recent')} icon="clock" places={recent} from={null} onChoose={onChoose} />
        </View>
      )}
      {recent.length === 0 && isOnline && city ? <Txt ink="muted">{t('booking.search.tip', { city })}</Txt> : null}
    </>
  );
}
